"""Follows docs/deployment.md. Needs a package index. The git URL installs the last commit."""

import sys
from uuid import uuid4
from zipfile import ZipFile

import pytest

from dev.databases import create_database
from dev.processes import CHECKOUT, PythonEnvironment, run_program
from fault_tests.cluster import run_command, run_postgres_program
from tests.admin.browser import Browser
from tests.curators.factories import CURATOR_EMAIL, CURATOR_PASSWORD
from tests.support.api import generate_pitch, list_items, put_entry
from tests.support.clients import set_session_token
from tests.support.databases import create_app_on_database
from tests.support.factories import create_brand, create_user

SERVER_DIRECTORY = CHECKOUT.working_directory
PAGE_PATHS = (
    "/admin/brands",
    "/admin/static/tokens.css",
    "/admin/import/templates/brands.csv",
    "/privacy",
)


@pytest.fixture(scope="module")
async def wheel_path(tmp_path_factory):
    output_directory = tmp_path_factory.mktemp("dist")
    options = ["--wheel", "--no-isolation", "--outdir", output_directory]
    await run_command(sys.executable, "-m", "build", *options, SERVER_DIRECTORY)
    return next(output_directory.glob("*.whl"))


@pytest.fixture(params=["wheel", "git"])
async def environment(request, wheel_path, tmp_path):
    """A new virtual environment outside the checkout, with only the server installed."""
    git_url = f"git+{SERVER_DIRECTORY.parent.as_uri()}#subdirectory=server"
    source = {"wheel": wheel_path, "git": git_url}[request.param]
    await run_command(sys.executable, "-m", "venv", tmp_path / "venv")
    executable = tmp_path / "venv/bin/python"
    requirements_path = SERVER_DIRECTORY / "requirements.txt"
    await run_command(executable, "-m", "pip", "install", "-r", requirements_path, source)
    return PythonEnvironment(executable, tmp_path)


@pytest.fixture
async def empty_database_url(cluster, settings):
    """The servers and commands of the test use this database."""
    settings["DATABASE_URL"] = cluster.get_url(f"{uuid4().hex}_test")
    await create_database(settings["DATABASE_URL"])
    return settings["DATABASE_URL"]


async def create_user_and_brand(app, database_url):
    state = create_app_on_database(app, database_url).state
    async with state.session_factory() as session:
        rows = await create_user(session), await create_brand(session)
    await state.engine.dispose()
    return rows


def test_wheel_has_every_package_file_and_nothing_else(wheel_path):
    source_directory = SERVER_DIRECTORY / "src"
    expected_names = {
        path.relative_to(source_directory).as_posix()
        for path in source_directory.rglob("*.*")
        if path.suffix != ".pyc"
    }

    with ZipFile(wheel_path) as wheel:
        assert {name for name in wheel.namelist() if ".dist-info/" not in name} == expected_names


async def test_installed_server_migrates_serves_pages_and_generates_a_pitch(
    app, environment, start_server, settings, empty_database_url
):
    for arguments in (
        ["migrate"],
        ["create-curator", CURATOR_EMAIL, "--password", CURATOR_PASSWORD],
    ):
        exit_code, output = await run_program(
            ["pitchfinch", *arguments], settings, environment=environment
        )
        assert exit_code == 0, output
    user, brand = await create_user_and_brand(app, empty_database_url)

    client = (await start_server("--workers", "2", environment=environment)).client
    await Browser(client).sign_in()

    assert {(await client.get(path)).status_code for path in PAGE_PATHS} == {200}
    assert (await generate_pitch(set_session_token(client, user), brand)).status_code == 201


async def test_restored_backup_serves_the_same_data(
    start_server, database_url, empty_database_url, client, user, brand, tmp_path
):
    await generate_pitch(client, brand)
    await put_entry(client, brand, stage="won", note="Signed")
    dump_path = tmp_path / "pitchfinch.dump"

    await run_postgres_program("pg_dump", "--format=custom", "--file", dump_path, database_url)
    await run_postgres_program(
        "pg_restore",
        "--no-owner",
        "--single-transaction",
        "--dbname",
        empty_database_url,
        dump_path,
    )
    await run_postgres_program("vacuumdb", "--analyze", empty_database_url)

    restored_client = set_session_token((await start_server()).client, user)
    for path in ("/brands", "/pitches", "/pipeline"):
        [expected_item] = await list_items(client, path)
        assert await list_items(restored_client, path) == [expected_item]

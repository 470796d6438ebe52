import re

import asyncpg
import pytest

from dev.databases import get_configured_database_url
from dev.processes import find_free_port, run_program, run_server

DEV_ARGUMENTS = ["python", "-m", "dev"]


async def test_temporary_database_is_dropped_on_sigterm(database_url, tmp_path):
    arguments = [*DEV_ARGUMENTS, "--temporary-database"]
    log_path = tmp_path / "server.log"
    settings = {"DATABASE_URL": get_configured_database_url()}

    async with run_server(arguments, settings, log_path=log_path) as server:
        assert (await server.client.get("/health")).status_code == 200

    [database_name] = re.findall(r"pitchfinch_\w+_test", log_path.read_text())
    with pytest.raises(asyncpg.InvalidCatalogNameError):
        await asyncpg.connect(database_url, database=database_name)


@pytest.mark.parametrize(
    ("database_name", "expected_text"),
    [("pitchfinch_dev", "set DATABASE_URL"), ("pitchfinch", "must end in _dev or _test")],
)
async def test_unusable_database_url_is_explained(database_name, expected_text):
    database_url = f"postgresql://127.0.0.1:{find_free_port()}/{database_name}"

    exit_code, output = await run_program(DEV_ARGUMENTS, {"DATABASE_URL": database_url})

    assert exit_code == 1
    assert expected_text in output
    assert "Traceback" not in output

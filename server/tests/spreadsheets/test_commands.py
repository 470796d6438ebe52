import asyncio

import pytest
from typer.testing import CliRunner

from pitchfinch.brands.models import Brand, BrandEvent
from pitchfinch.spreadsheets import commands
from pitchfinch.spreadsheets.service import export_brands
from tests.spreadsheets.support import BRAND_HEADER, BRAND_ROW, encode_lines, load_all
from tests.support.factories import create_brand

AMBIGUOUS_EVENT_LINES = ("Brand,Type,Headline,Date", "Dewleaf Skin,News,New shop,02/03/2027")


@pytest.fixture
def run_command(app, database_url):
    async def invoke_command(*arguments):
        # A command starts its own event loop, so it needs another thread.
        runner = CliRunner(env={"DATABASE_URL": database_url})
        return await asyncio.to_thread(runner.invoke, commands.app, arguments)

    return invoke_command


@pytest.fixture
def write_file(tmp_path):
    def write_lines(*lines):
        path = tmp_path / "import.csv"
        path.write_bytes(encode_lines(*lines))
        return str(path)

    return write_lines


async def test_an_import_stores_the_rows_and_prints_counts(session, run_command, write_file):
    result = await run_command("import-brands", write_file(BRAND_HEADER, BRAND_ROW))

    assert (result.exit_code, result.stdout) == (0, "1 new, 0 updated, 0 unchanged, 0 to fix\n")
    assert [brand.pro_only_until for brand in await load_all(session, Brand)] == [None]


async def test_an_invalid_row_is_listed_and_skipped(session, run_command, write_file):
    path = write_file(f"{BRAND_HEADER},Notes", BRAND_ROW, "Paws,Pets,paws.example")

    result = await run_command("import-brands", path)

    assert result.exit_code == 1
    assert result.stdout.splitlines() == [
        "Row 3 skipped, “Paws”: “Pets” is not one of the six categories",
        "Unknown columns, ignored: Notes",
        "1 new, 0 updated, 0 unchanged, 1 to fix",
    ]
    assert len(await load_all(session, Brand)) == 1


async def test_a_dry_run_stores_nothing(session, run_command, write_file):
    result = await run_command("import-brands", write_file(BRAND_HEADER, BRAND_ROW), "--dry-run")

    assert result.stdout.startswith("1 new")
    assert await load_all(session, Brand) == []


async def test_pro_only_days_are_applied(session, run_command, write_file):
    await run_command("import-brands", write_file(BRAND_HEADER, BRAND_ROW), "--pro-only-days", "7")

    [brand] = await load_all(session, Brand)
    assert brand.pro_only_until > brand.added_at


async def test_an_unreadable_file_exits_with_its_cause(run_command, write_file):
    result = await run_command("import-brands", write_file())

    assert (result.exit_code, result.stderr) == (1, "The file is empty.\n")


async def test_an_ambiguous_date_asks_for_the_option(run_command, write_file):
    result = await run_command("import-events", write_file(*AMBIGUOUS_EVENT_LINES))

    assert result.exit_code == 1
    assert "“02/03/2027” in row 2. Add --date-order" in result.stderr


async def test_the_date_order_is_applied(session, run_command, write_file):
    await create_brand(session)

    await run_command("import-events", write_file(*AMBIGUOUS_EVENT_LINES), "--date-order", "dmy")

    [event] = await load_all(session, BrandEvent)
    assert event.event_date.isoformat() == "2027-03-02"


async def test_an_export_is_written_to_standard_output(session, run_command):
    await create_brand(session, name="Café Solène")

    result = await run_command("export-brands")

    assert result.stdout_bytes == await export_brands(session)

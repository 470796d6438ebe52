import asyncio
from unittest.mock import AsyncMock, call

import pytest

from pitchfinch.brands.models import Brand, BrandEvent
from pitchfinch.spreadsheets import writing
from pitchfinch.spreadsheets.columns import COLUMNS_BY_KIND
from pitchfinch.spreadsheets.schemas import ImportKind
from pitchfinch.spreadsheets.service import apply_import, plan_import, read_template
from tests.spreadsheets.support import BRAND_HEADER, BRAND_ROW, encode_lines, import_data, load_all
from tests.support.factories import create_brand


@pytest.fixture
async def plan(session, monkeypatch):
    """Three new brands, written in two batches."""
    monkeypatch.setattr(writing, "BATCH_SIZE", 2)
    data = encode_lines(BRAND_HEADER, *(f"{name},Tech,{name}.example" for name in "abc"))
    return await plan_import(session, kind=ImportKind.BRANDS, data=data)


async def test_planning_writes_nothing(session, plan):
    assert plan.counts == {"new": 3}
    assert await load_all(session, Brand) == []


async def test_progress_is_reported_after_each_batch(session, plan):
    report_progress = AsyncMock()

    await apply_import(session, plan=plan, report_progress=report_progress)

    assert report_progress.await_args_list == [call(2, 3), call(3, 3)]


async def test_a_failure_after_the_first_batch_stores_nothing(session, session_factory, plan):
    with pytest.raises(ConnectionError):
        async with session_factory.begin() as import_session:
            await apply_import(
                import_session, plan=plan, report_progress=AsyncMock(side_effect=ConnectionError)
            )

    assert await load_all(session, Brand) == []


async def test_concurrent_imports_store_each_event_once(session, session_factory):
    await import_data(session, read_template(ImportKind.BRANDS))
    barrier = asyncio.Barrier(2)

    async def import_events():
        async with session_factory.begin() as import_session:
            data = read_template(ImportKind.EVENTS)
            plan = await plan_import(import_session, kind=ImportKind.EVENTS, data=data)
            await barrier.wait()
            return await apply_import(import_session, plan=plan)

    results = await asyncio.gather(import_events(), import_events())

    assert sorted(result.counts["new"] for result in results) == [0, 2]
    assert len(await load_all(session, BrandEvent)) == 2


async def test_an_edit_made_after_planning_is_taken_into_account(session):
    brand = await create_brand(session, website="https://dewleaf.example")
    data = encode_lines(BRAND_HEADER, BRAND_ROW)
    plan = await plan_import(session, kind=ImportKind.BRANDS, data=data)
    brand.category = "tech"
    await session.commit()

    result = await apply_import(session, plan=plan)

    assert (plan.counts, result.counts) == ({"unchanged": 1}, {"updated": 1})


async def test_the_templates_import_without_invalid_rows(session):
    results = [await import_data(session, read_template(kind), kind) for kind in ImportKind]

    assert [result.counts for result in results] == [{"new": 3}, {"new": 2}]


@pytest.mark.parametrize("kind", ImportKind)
def test_a_template_has_every_column(kind):
    header = read_template(kind).decode().splitlines()[0]

    assert header.split(",") == [column.label for column in COLUMNS_BY_KIND[kind]]

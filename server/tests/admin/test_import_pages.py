from datetime import date

import pytest
from sqlalchemy import func, select

from pitchfinch.brands.models import Brand, BrandEvent
from pitchfinch.jobs.models import JobKind, JobRun, JobStatus
from pitchfinch.jobs.service import create_job_run
from pitchfinch.spreadsheets.limits import MEGABYTE
from tests.admin.browser import get_field_error, get_row_titles, get_text
from tests.curators.factories import create_curator
from tests.support.factories import insert_row

BRANDS_CSV = b"""Name,Category,Website,Notes
Alder Run,Fitness,alder.example,
Paws Supply,Pets,paws.example,
"""
AMBIGUOUS_EVENTS_CSV = b"Brand,Type,Headline,Date\nDewleaf Skin,Launch,Night balm,03/04/2027"


async def count_brands(session):
    return await session.scalar(select(func.count(Brand.id)))


async def apply_preview(browser, preview, **values):
    return await browser.submit_form(f"{preview.url.path}/apply", values)


async def test_preview_counts_rows_and_writes_nothing(browser, session):
    preview = await browser.upload_file(BRANDS_CSV)

    assert "1 New 0 Updated 0 Unchanged 1 Need fixing" in get_text(preview)
    assert await count_brands(session) == 0


async def test_preview_names_unknown_columns(browser):
    preview = await browser.upload_file(BRANDS_CSV)

    assert "will be ignored: “Notes”" in get_text(preview)


async def test_preview_filters_rows_by_result(browser):
    preview = await browser.upload_file(BRANDS_CSV)

    page = await browser.open_page(preview.url.path, status="new")

    assert get_row_titles(page) == ["Alder Run"]


async def test_preview_pages_through_every_row(browser):
    rows = "".join(f"Brand {number},Tech,b{number}.example\n" for number in range(101))
    preview = await browser.upload_file(f"Name,Category,Website\n{rows}".encode())

    page = await browser.follow_link(preview, "next")

    assert get_row_titles(page) == ["Brand 100"]


async def test_pro_only_access_is_unticked_for_an_empty_directory(browser):
    preview = await browser.upload_file(BRANDS_CSV)

    assert "data-persists >" in preview.text


@pytest.mark.usefixtures("brand")
async def test_pro_only_access_is_ticked_once_the_directory_has_brands(browser):
    preview = await browser.upload_file(BRANDS_CSV)

    assert "data-persists checked>" in preview.text


@pytest.mark.parametrize(("values", "expected_count"), [({}, 1), ({"pro_only_days": 7}, 0)])
async def test_pro_only_choice_decides_what_free_creators_see(
    browser, client, values, expected_count
):
    await apply_preview(browser, await browser.upload_file(BRANDS_CSV), **values)

    assert len((await client.get("/brands")).json()["items"]) == expected_count


async def test_result_lists_skipped_rows_with_number_and_cause(browser):
    page = await apply_preview(browser, await browser.upload_file(BRANDS_CSV))

    assert "3 Paws Supply Pets paws.example Needs fixing “Pets” is not one of" in get_text(page)


async def test_upload_is_applied_only_once(browser):
    preview = await browser.upload_file(BRANDS_CSV)
    await apply_preview(browser, preview)

    page = await apply_preview(browser, preview)

    assert page.status_code == 410


async def test_canceled_upload_cannot_be_applied(browser, session):
    preview = await browser.upload_file(BRANDS_CSV)
    await browser.submit_form(f"{preview.url.path}/cancel")

    await apply_preview(browser, preview)

    assert await count_brands(session) == 0


async def test_upload_belongs_to_its_curator(browser, anonymous_browser, session):
    preview = await browser.upload_file(BRANDS_CSV)
    other_curator = await create_curator(session, email="other@pitchfinch.example")
    await anonymous_browser.sign_in(email=other_curator.email)

    page = await anonymous_browser.open_page(preview.url.path)

    assert page.status_code == 410


async def test_running_import_returns_another_to_its_preview(browser, session):
    await create_job_run(session, kind=JobKind.IMPORT)
    await session.commit()
    preview = await browser.upload_file(BRANDS_CSV)

    page = await apply_preview(browser, preview)

    assert page.url.path == preview.url.path
    assert "Another import is still running." in get_text(page)


async def test_failed_import_names_its_cause(browser, session):
    values = {"kind": JobKind.IMPORT, "status": JobStatus.FAILED, "errors": ["It was interrupted."]}
    run = await insert_row(session, JobRun, values, {})

    page = await browser.open_page(f"/admin/import/runs/{run.id}")

    assert "The file was not imported It was interrupted." in get_text(page)


@pytest.mark.usefixtures("brand")
async def test_preview_asks_for_an_ambiguous_date_order(browser):
    page = await browser.upload_file(AMBIGUOUS_EVENTS_CSV, kind="events")

    assert "Day or month first?" in get_text(page)


@pytest.mark.usefixtures("brand")
async def test_chosen_date_order_is_applied(browser, session):
    preview = await browser.upload_file(AMBIGUOUS_EVENTS_CSV, kind="events")

    await apply_preview(browser, preview, date_order="dmy")

    assert await session.scalar(select(BrandEvent.event_date)) == date(2027, 4, 3)


@pytest.mark.parametrize(
    ("content", "expected_cause"),
    [(b"%PDF-1.7", "PDF"), (b"", "empty"), (b"Name,Category\nAlder Run,Fitness", "Website")],
)
async def test_unreadable_file_is_reported_beside_its_field(browser, content, expected_cause):
    page = await browser.upload_file(content)

    assert expected_cause in get_field_error(page, "brands")


async def test_oversized_file_is_refused_with_the_limit(browser):
    page = await browser.upload_file(bytes(21 * MEGABYTE))

    assert page.status_code == 413
    assert "larger than 20 MB" in get_text(page)


async def test_templates_import_without_invalid_rows(browser):
    for kind in ("brands", "events"):
        template = await browser.open_page(f"/admin/import/templates/{kind}.csv")

        page = await apply_preview(browser, await browser.upload_file(template.content, kind))

        assert "0 Skipped" in get_text(page)


@pytest.mark.usefixtures("brand")
async def test_export_imports_back_unchanged(browser):
    export = await browser.open_page("/admin/export/brands.csv")

    preview = await browser.upload_file(export.content)

    assert "0 New 0 Updated 1 Unchanged 0 Need fixing" in get_text(preview)

import pytest

from pitchfinch.curators import schemas
from tests.support.factories import create_contact, create_event, create_spark

INVALID_TEXTS = [
    "\x00",
    "{0}",
    "9" * 5000,
    "NaN",
    "-1",
    "0001-01-01",
    "9999-12-31",
    "http://[",
    "İ",
]
FORM_SCHEMAS = [
    schemas.BrandFields,
    schemas.ContactFields,
    schemas.Credentials,
    schemas.EventFields,
    schemas.ImportOptions,
    schemas.SparkFields,
]
PARAMETER_NAMES = ["q", "after", "weekStart", "page"]


@pytest.mark.parametrize("text", INVALID_TEXTS)
async def test_no_form_value_causes_a_server_error(browser, session, brand, text):
    contact = await create_contact(session, brand)
    event = await create_event(session, brand)
    spark = await create_spark(session, event)
    preview = await browser.upload_file(b"Name,Category,Website\nTin,Tech,tin.example")
    paths = ["login", f"brands/{brand.id}/edit", f"contacts/{contact.id}", f"events/{event.id}"]
    paths += [f"sparks/{spark.id}", f"{preview.url.path.removeprefix('/admin/')}/apply"]
    values = {name: text for schema in FORM_SCHEMAS for name in schema.model_fields}

    pages = [await browser.submit_form(f"/admin/{path}", values) for path in paths]

    assert {page.status_code for page in pages} <= {200, 422}


@pytest.mark.parametrize("text", INVALID_TEXTS)
async def test_no_parameter_causes_a_server_error(browser, text):
    preview = await browser.upload_file(b"Name,Category,Website\nTin,Tech,tin.example")
    paths = ["/admin/brands", "/admin/contacts", "/admin/events", "/admin/sparks", preview.url.path]

    pages = [
        await browser.open_page(path, **{name: text}) for path in paths for name in PARAMETER_NAMES
    ]

    assert {page.status_code for page in pages} <= {200, 422}

import pytest

from tests.admin.browser import get_field_error, get_row_titles
from tests.support.factories import create_brand, create_contact

CONTACT_VALUES = {"name": "Omar Reyes", "role": "", "email": " Omar@Dewleaf.example "}
DUPLICATE_MESSAGE = "This brand already has a contact with this email."


async def test_new_contact_is_served_to_pro_creators(browser, pro_client, brand):
    await browser.submit_form(f"/admin/brands/{brand.id}/contacts/new", CONTACT_VALUES)

    response = await pro_client.get(f"/brands/{brand.id}/contacts")
    [contact] = response.json()["items"]
    expected = {"name": "Omar Reyes", "role": "", "email": "omar@dewleaf.example"}
    assert expected.items() <= contact.items()


async def test_incomplete_email_is_reported(browser, brand):
    page = await browser.submit_form(f"/admin/brands/{brand.id}/contacts/new", {"email": "lea@"})

    assert get_field_error(page, "email") == "There must be something after the @-sign."


async def test_new_contact_cannot_reuse_an_email_of_its_brand(browser, session, brand):
    await create_contact(session, brand, email="omar@dewleaf.example")

    page = await browser.submit_form(f"/admin/brands/{brand.id}/contacts/new", CONTACT_VALUES)

    assert get_field_error(page, "email") == DUPLICATE_MESSAGE


async def test_edit_cannot_reuse_an_email_of_its_brand(browser, session, brand):
    await create_contact(session, brand, email="omar@dewleaf.example")
    contact = await create_contact(session, brand)

    page = await browser.submit_form(f"/admin/contacts/{contact.id}", CONTACT_VALUES)

    assert get_field_error(page, "email") == DUPLICATE_MESSAGE


async def test_edit_shows_on_the_brand_page(browser, session, brand):
    contact = await create_contact(session, brand)

    page = await browser.submit_form(f"/admin/contacts/{contact.id}", CONTACT_VALUES)

    assert get_row_titles(page) == ["omar@dewleaf.example"]


async def test_deletion_leaves_the_other_contacts(browser, session, brand):
    contact = await create_contact(session, brand)
    await create_contact(session, brand, email="omar@dewleaf.example")

    page = await browser.submit_form(f"/admin/contacts/{contact.id}/delete")

    assert get_row_titles(page) == ["omar@dewleaf.example"]


@pytest.mark.parametrize("search_text", ["alder", "REYES", "Omar@"])
async def test_search_matches_brand_name_or_email(browser, session, brand, search_text):
    other_brand = await create_brand(session, name="Alder Run")
    await create_contact(session, other_brand, name="O. Reyes", email="omar@run.example")
    await create_contact(session, brand)

    page = await browser.open_page("/admin/contacts", q=search_text)

    assert get_row_titles(page) == ["omar@run.example"]

from datetime import UTC, date, datetime, timedelta

import pytest
import time_machine

from pitchfinch.brands.models import Brand, BrandContact
from pitchfinch.clock import get_current_date
from tests.spreadsheets.support import (
    BRAND_HEADER,
    BRAND_ROW,
    encode_lines,
    get_outcomes,
    import_data,
    load_all,
)
from tests.support.factories import create_brand, create_contact

CONTACT_HEADER = f"{BRAND_HEADER},Contact name,Contact role,Contact email"


@pytest.fixture
async def brand(session):
    return await create_brand(session, website="https://dewleaf.example")


async def import_lines(session, *lines, **options):
    return await import_data(session, encode_lines(*lines), **options)


async def test_a_new_brand_is_stored_with_defaults(session):
    await import_lines(session, BRAND_HEADER, "Café Solène,Food,www.solene.example")

    [stored] = await load_all(session, Brand)
    assert (stored.name, stored.search_name) == ("Café Solène", "cafe solene")
    assert (stored.website, stored.website_key) == ("https://www.solene.example", "solene.example")
    assert (stored.category, stored.description) == ("food", "")
    assert stored.open_since == stored.added_at.date() == get_current_date()
    assert (stored.pro_only_until, stored.is_active) == (None, True)


@pytest.mark.parametrize("website", ["http://WWW.Dewleaf.example/", "dewleaf.example?ref=list"])
async def test_another_spelling_of_a_website_is_the_same_brand(session, brand, website):
    result = await import_lines(session, BRAND_HEADER, f"Dewleaf Skin,Beauty,{website}")

    assert get_outcomes(result) == {2: ("unchanged", "")}


async def test_another_path_is_another_brand(session, brand):
    result = await import_lines(session, BRAND_HEADER, f"{BRAND_ROW}/men")

    assert get_outcomes(result) == {2: ("new", "")}


async def test_a_renamed_brand_is_updated_with_its_search_name(session, brand):
    result = await import_lines(session, BRAND_HEADER, "Dewléaf,Beauty,dewleaf.example")

    [stored] = await load_all(session, Brand)
    assert get_outcomes(result) == {2: ("updated", "Name changes from “Dewleaf Skin”")}
    assert (stored.name, stored.search_name) == ("Dewléaf", "dewleaf")


async def test_an_update_names_each_change(session, brand):
    header = f"{BRAND_HEADER},Description,Active,Email"

    result = await import_lines(session, header, f"{BRAND_ROW},Vegan,no,lena@dewleaf.example")

    assert result.rows[0].detail == "Description changes, becomes inactive, 1 new contact"


async def test_empty_cells_and_missing_columns_keep_stored_values(session, brand):
    await import_lines(session, f"{BRAND_HEADER},Description", ",Tech,dewleaf.example,")

    [stored] = await load_all(session, Brand)
    assert (stored.name, stored.category) == ("Dewleaf Skin", "tech")
    assert (stored.description, stored.open_since) == ("Fragrance-free skincare.", date(2025, 3, 1))


async def test_a_new_brand_without_a_category_is_invalid(session):
    result = await import_lines(session, BRAND_HEADER, "Dewleaf Skin,,dewleaf.example")

    assert get_outcomes(result) == {2: ("invalid", "Category is empty")}
    assert await load_all(session, Brand) == []


async def test_several_rows_of_one_brand_add_contacts(session):
    rows = [f"{BRAND_ROW},Lena,PR,lena@dewleaf.example", f"{BRAND_ROW},Omar,,omar@dewleaf.example"]

    result = await import_lines(session, CONTACT_HEADER, *rows)

    contacts = await load_all(session, BrandContact, BrandContact.email)
    assert [(item.name, item.role) for item in contacts] == [("Lena", "PR"), ("Omar", "")]
    assert get_outcomes(result) == {2: ("new", ""), 3: ("new", "Adds to row 2")}
    assert result.new_brand_count == 1


async def test_a_contact_is_identified_by_its_email_in_any_case(session, brand):
    await create_contact(session, brand)

    await import_lines(session, CONTACT_HEADER, f"{BRAND_ROW},,Founder,LENA@dewleaf.example")

    [contact] = await load_all(session, BrandContact)
    assert (contact.name, contact.role) == ("Lena Park", "Founder")


@pytest.mark.parametrize(
    ("row", "expected_detail"),
    [
        ("Alder,Beauty,dewleaf.example,,,a@b.example", "Same website as row 2, but another name"),
        ("Dewleaf Skin,Tech,dewleaf.example", "Same website as row 2, but another category"),
        (f"{BRAND_ROW},Omar,,l@b.example", "Same contact email as row 2, but another contact name"),
        (f"{BRAND_ROW},Omar,,", "Contact email is empty, but the contact has a name or a role"),
    ],
)
async def test_an_inconsistent_row_is_skipped(session, row, expected_detail):
    result = await import_lines(session, CONTACT_HEADER, f"{BRAND_ROW},Lena,,l@b.example", row)

    assert get_outcomes(result) == {2: ("new", ""), 3: ("invalid", expected_detail)}
    assert [contact.name for contact in await load_all(session, BrandContact)] == ["Lena"]


async def test_importing_a_file_again_changes_nothing(session):
    lines = [
        CONTACT_HEADER,
        "Dewleaf Skin,,dewleaf.example,,,lena@dewleaf.example",
        "DEWLEAF SKIN,Beauty,www.dewleaf.example,Lena,,lena@dewleaf.example",
        "Alder Run,Beauty,dewleaf.example",
    ]
    await import_lines(session, *lines, pro_only_days=7)

    result = await import_lines(session, *lines, pro_only_days=7)

    assert result.counts == {"unchanged": 2, "invalid": 1}


async def test_pro_only_days_apply_only_to_new_brands_without_a_date(session, brand):
    now = datetime(2027, 1, 10, 9, tzinfo=UTC)
    rows = [BRAND_ROW, "Oak,Food,oak.example", "Pico,Tech,pico.example,2027-03-01"]

    with time_machine.travel(now, tick=False):
        await import_lines(session, f"{BRAND_HEADER},Pro only until", *rows, pro_only_days=7)

    times = [item.pro_only_until for item in await load_all(session, Brand, Brand.name)]
    assert times == [None, now + timedelta(days=7), datetime(2027, 3, 1, tzinfo=UTC)]


async def test_a_custom_brand_with_the_same_website_is_not_matched(session, user):
    await create_brand(session, name="Mine", website="https://dewleaf.example", owner_id=user.id)

    await import_lines(session, BRAND_HEADER, BRAND_ROW)

    names = [item.name for item in await load_all(session, Brand, Brand.name)]
    assert names == ["Dewleaf Skin", "Mine"]


async def test_rows_that_need_attention_are_listed_first(session, brand):
    rows = ["Oak,Food,oak.example", "Dewleaf,Beauty,dewleaf.example", "Paws,Pets,paws.example"]

    result = await import_lines(session, BRAND_HEADER, *rows)

    assert [row.status for row in result.rows] == ["invalid", "updated", "new"]

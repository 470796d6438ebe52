import pytest

from tests.support.api import get_error, list_all_pages, list_items
from tests.support.factories import create_brand, create_contact, create_event
from tests.support.times import get_date_from_today, get_time_from_now


async def list_names(client, **parameters):
    return [item["name"] for item in await list_items(client, "/brands", **parameters)]


async def test_brands_are_ordered_by_name_ignoring_case_and_accents(session, client):
    for name in ("Zephyr", "éclat", "alder", "Fenwick"):
        await create_brand(session, name=name)

    assert await list_names(client) == ["alder", "éclat", "Fenwick", "Zephyr"]


async def test_category_filter_lists_only_that_category(session, client, brand):
    await create_brand(session, name="Alder Run", category="fitness")

    assert await list_names(client, category="fitness") == ["Alder Run"]


async def test_new_filter_lists_brands_added_in_the_last_30_days(session, client):
    await create_brand(session, name="Recent", added_at=get_time_from_now(days=-29))
    await create_brand(session, name="Older", added_at=get_time_from_now(days=-31))

    assert await list_names(client, new=True) == ["Recent"]


async def test_empty_parameters_apply_no_filter(client, brand):
    assert await list_names(client, category="", q="", new="", cursor="") == [brand.name]


@pytest.mark.parametrize(
    ("search_text", "expected_name"),
    [
        ("CAFE sol", "Café Solène"),
        ("  solène ", "Café Solène"),
        ("%", "100% Oats"),
        ("_", "pico_audio"),
        ("\\", "Back\\Slash"),
        ("/", "And/Or"),
    ],
)
async def test_search_matches_text_literally(session, client, search_text, expected_name):
    for name in ("Café Solène", "100% Oats", "pico_audio", "Back\\Slash", "And/Or"):
        await create_brand(session, name=name)

    assert await list_names(client, q=search_text) == [expected_name]


async def test_search_text_over_100_characters_is_refused_with_the_limit(client):
    response = await client.get("/brands", params={"q": "a" * 101})

    assert response.status_code == 422
    assert "100" in response.json()["fieldErrors"]["q"]


@pytest.mark.parametrize(("brand_count", "expected_sizes"), [(30, [30]), (61, [30, 30, 1])])
async def test_pages_hold_each_brand_once_when_names_are_equal(
    session, client, brand_count, expected_sizes
):
    for _ in range(brand_count):
        await create_brand(session)

    pages = await list_all_pages(client, "/brands")

    assert [len(page) for page in pages] == expected_sizes
    assert len({item["id"] for page in pages for item in page}) == brand_count


@pytest.mark.parametrize("path", ["/brands", "/pitches"])
@pytest.mark.parametrize("cursor", ["abc", "e30=", "é", "////"])
async def test_invalid_cursor_is_refused(client, path, cursor):
    assert get_error(await client.get(path, params={"cursor": cursor})) == (422, "invalid_cursor")


async def test_detail_lists_the_latest_event_first(session, client, brand):
    await create_event(session, brand, headline="Past", event_date=get_date_from_today(-5))
    await create_event(session, brand, headline="Upcoming", event_date=get_date_from_today(5))

    detail = (await client.get(f"/brands/{brand.id}")).json()

    assert [event["headline"] for event in detail["events"]] == ["Upcoming", "Past"]


async def test_detail_counts_contacts(session, client, brand):
    await create_contact(session, brand)
    await create_contact(session, await create_brand(session))

    assert (await client.get(f"/brands/{brand.id}")).json()["contactCount"] == 1


async def test_pro_user_reads_contacts(session, pro_client, brand):
    contact = await create_contact(session, brand)

    assert await list_items(pro_client, f"/brands/{brand.id}/contacts") == [
        {
            "id": str(contact.id),
            "name": "Lena Park",
            "role": "Partnerships",
            "email": "lena@dewleaf.example",
        }
    ]


async def test_free_user_is_refused_contacts(client, brand):
    assert get_error(await client.get(f"/brands/{brand.id}/contacts")) == (403, "pro_required")

"""A search gives the same pages whether or not its matches lie within the scan window."""

import pytest

from pitchfinch.brands import listing
from tests.support.api import list_all_pages
from tests.support.factories import create_brand


@pytest.mark.parametrize("search_text", ["wild", "wi", "W"])
@pytest.mark.parametrize("window_size", [5, 40, 1000])
async def test_pages_hold_every_match_in_order(
    session, client, monkeypatch, window_size, search_text
):
    monkeypatch.setattr(listing, "SCAN_WINDOW_SIZE", window_size)
    monkeypatch.setattr(listing, "SEARCH_STATEMENT", listing.build_search_statement())
    names = [f"{index:02} {'Tame' if index % 4 == 0 else 'Wild'}" for index in range(50)]
    for name in reversed(names):
        await create_brand(session, name=name)

    pages = await list_all_pages(client, "/brands", q=search_text)

    assert [len(page) for page in pages] == [30, 7]
    assert [item["name"] for page in pages for item in page] == [
        name for name in names if "Wild" in name
    ]

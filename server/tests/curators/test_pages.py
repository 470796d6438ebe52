from uuid import uuid4

import pytest

from pitchfinch.curators.contacts import list_contacts
from pitchfinch.curators.events import list_events
from pitchfinch.curators.schemas import EventQuery
from tests.support.factories import create_brand, create_contact, create_event

ROW_COUNT = 55

# Contacts ascend by email. Events descend by date, which is the same for all of them.
pytestmark = pytest.mark.parametrize("list_rows", [list_contacts, list_events])


@pytest.fixture(autouse=True)
async def create_rows(session):
    brand = await create_brand(session)
    for number in range(ROW_COUNT):
        await create_contact(session, brand, email=f"{number}@dewleaf.example")
        await create_event(session, brand)


async def fetch_all_pages(session, list_rows):
    pages = [await list_rows(session, query=EventQuery())]
    while pages[-1].after:
        pages.append(await list_rows(session, query=EventQuery(after=pages[-1].after)))
    return pages


async def test_pages_hold_every_row_once(session, list_rows):
    pages = await fetch_all_pages(session, list_rows)

    row_ids = [row[0].id for page in pages for row in page.rows]
    assert len(row_ids) == len(set(row_ids)) == ROW_COUNT


async def test_paging_back_returns_the_same_pages(session, list_rows):
    pages = await fetch_all_pages(session, list_rows)

    previous_pages = [
        await list_rows(session, query=EventQuery(before=page.before)) for page in pages[1:]
    ]

    assert previous_pages == pages[:-1]


async def test_position_of_a_deleted_row_selects_the_first_page(session, list_rows):
    page = await list_rows(session, query=EventQuery(after=uuid4()))

    assert page == await list_rows(session, query=EventQuery())

import csv
import io
from datetime import UTC, datetime

import pytest
from hypothesis import given
from hypothesis import strategies as st
from sqlalchemy import delete

from pitchfinch.brands.models import Brand
from pitchfinch.spreadsheets.cells import escape_formula, unescape_formula
from pitchfinch.spreadsheets.service import export_brands
from tests.spreadsheets.support import import_data
from tests.support.factories import create_brand, create_contact

FORMULA_PREFIXES = ("=", "+", "-", "@")


@pytest.fixture
async def exported_data(session):
    """The export of six rows that cover every kind of stored value."""
    pro_only_until = datetime(2027, 1, 17, 8, 30, 15, 123456, tzinfo=UTC)
    brand = await create_brand(session, name="=1+1", pro_only_until=pro_only_until)
    await create_contact(session, brand, name="@lena", role="-", email="+lena@dewleaf.example")
    await create_contact(session, brand, name="", role="", email="omar@dewleaf.example")
    await create_brand(session, name="Café 東京", description='"A", b;\nc', is_active=False)
    await create_brand(session, name="'=Quoted", website="http://www.shop.example/a?b=1")
    await create_brand(session, name="'Tis", pro_only_until=datetime(2027, 2, 1, tzinfo=UTC))
    await create_brand(session, name="#N/A", description="")
    return await export_brands(session)


def read_rows(data):
    return list(csv.reader(io.StringIO(data.decode("utf-8-sig"), newline="")))


async def test_importing_an_export_changes_nothing(session, exported_data):
    result = await import_data(session, exported_data, pro_only_days=7)

    assert (result.counts, result.unknown_columns) == ({"unchanged": 6}, [])


async def test_an_export_restores_an_empty_directory(session, exported_data):
    await session.execute(delete(Brand))

    await import_data(session, exported_data)

    assert await export_brands(session) == exported_data


async def test_no_exported_cell_is_a_formula(exported_data):
    cells = [cell for row in read_rows(exported_data) for cell in row]

    assert "'=1+1" in cells
    assert not [cell for cell in cells if cell.startswith(FORMULA_PREFIXES)]


async def test_a_description_with_crlf_imports_back_unchanged(session):
    await create_brand(session, description="First line\r\nSecond line")

    result = await import_data(session, await export_brands(session))

    assert result.counts == {"unchanged": 1}


async def test_custom_brands_are_not_exported(session, user):
    await create_brand(session, name="Dewleaf Skin")
    await create_brand(session, name="Mine", owner_id=user.id)

    assert [row[0] for row in read_rows(await export_brands(session))] == ["Name", "Dewleaf Skin"]


@given(st.text("'=+-@\ta"))
def test_unescaping_reverses_escaping(text):
    assert unescape_formula(escape_formula(text)) == text

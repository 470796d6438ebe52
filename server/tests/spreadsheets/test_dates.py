from datetime import UTC, date, datetime

import pytest
from hypothesis import given
from hypothesis import strategies as st

from pitchfinch.spreadsheets.dates import parse_time
from pitchfinch.spreadsheets.errors import AmbiguousDateOrderError
from pitchfinch.spreadsheets.schemas import DateOrder
from tests.spreadsheets.support import BRAND_HEADER, BRAND_ROW, encode_lines, parse_brand_values

DATES = st.dates(date(1900, 1, 1), date(2100, 12, 31))
UNAMBIGUOUS_FORMATS = [
    *("%Y-%m-%d", "%Y/%m/%d", "%Y%m%d", "%Y-%m-%dT23:30:00-08:00"),
    *("%d %b %Y", "%d-%b-%Y", "%b %d, %Y", "%A, %B %d, %Y"),
]


def parse_column(cells, date_order=None):
    data = encode_lines(f"{BRAND_HEADER},Open since", *(f"{BRAND_ROW},{cell}" for cell in cells))
    return [values.get("open_since") for values in parse_brand_values(data, date_order)]


@given(DATES, st.sampled_from(UNAMBIGUOUS_FORMATS), st.sampled_from([None, *DateOrder]))
def test_an_unambiguous_format_ignores_the_order(expected, date_format, order):
    assert parse_time(expected.strftime(date_format), order).date() == expected


@given(DATES, st.sampled_from("/.-"), st.sampled_from(DateOrder))
def test_a_numeric_date_follows_the_order(expected, separator, order):
    parts = ["%d", "%m", "%Y"] if order is DateOrder.DAY_FIRST else ["%m", "%d", "%Y"]

    assert parse_time(expected.strftime(separator.join(parts)), order).date() == expected


@given(st.lists(st.sampled_from(["1", "19", "2027", "Jan", "/", "-", ".", ":", " ", "+", "EST"])))
def test_arbitrary_text_gives_none_or_a_time_with_a_valid_offset(tokens):
    time = parse_time("".join(tokens), None)

    assert time is None or time.utcoffset() is not None


@pytest.mark.parametrize(
    "text",
    [
        *("Jan 2027", "19 Jan", "Jan 27", "2027", "46406", "soon"),
        *("31/02/2027", "2027-19-01", "2027/19/01", "19 Jan 2027 10:00 +99:00"),
    ],
)
def test_an_incomplete_or_impossible_date_is_rejected(text):
    assert parse_time(text, None) is None


@pytest.mark.parametrize(
    "text",
    [
        "1/19/2027 2:30 PM",
        "19.01.2027 14:30",
        "2027-01-19 14:30 UTC",
        "2027-01-19T15:30+01:00",
        "19 Jan 2027 16:30 UTC+2",
    ],
)
def test_a_time_of_day_is_kept(text):
    assert parse_time(text, None) == datetime(2027, 1, 19, 14, 30, tzinfo=UTC)


@pytest.mark.parametrize(
    ("deciding_cell", "expected"),
    [("19/01/2027", date(2027, 3, 2)), ("1/19/27", date(2027, 2, 3))],
)
def test_one_value_determines_the_order_of_its_column(deciding_cell, expected):
    assert parse_column(["02/03/2027", deciding_cell]) == [expected, date(2027, 1, 19)]


@pytest.mark.parametrize(
    "other_cells",
    [[], ["2027-01-19"], ["19/01/2027", "01/19/2027"], ["31/02/2027"]],
    ids=["alone", "ISO date", "both orders", "impossible date"],
)
def test_an_undetermined_order_raises_with_an_example(other_cells):
    with pytest.raises(AmbiguousDateOrderError) as raised:
        parse_column(["02.03.2027", *other_cells])

    error = raised.value
    assert (error.column, error.row_number, error.example) == ("Open since", 2, "02.03.2027")


def test_an_equal_day_and_month_need_no_order():
    assert parse_column(["05/05/2027"]) == [date(2027, 5, 5)]


def test_the_given_order_applies_to_an_undetermined_column():
    assert parse_column(["02/03/2027"], DateOrder.DAY_FIRST) == [date(2027, 3, 2)]


def test_a_determined_order_takes_precedence_over_the_given_one():
    assert parse_column(["02/03/2027", "19/01/2027"], DateOrder.MONTH_FIRST)[0] == date(2027, 3, 2)


def test_a_value_against_the_given_order_is_rejected_in_a_mixed_column():
    dates = parse_column(["19/01/2027", "01/19/2027"], DateOrder.DAY_FIRST)

    assert dates == [date(2027, 1, 19), None]

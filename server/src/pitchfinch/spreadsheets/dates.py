"""Parses dates as people and spreadsheet programs write them, without guessing."""

import re
from collections.abc import Mapping
from datetime import UTC, datetime, timedelta, timezone
from functools import lru_cache

from dateutil import parser

from pitchfinch.spreadsheets.errors import AmbiguousDateOrderError
from pitchfinch.spreadsheets.schemas import DateOrder

MONTH_COUNT = 12
MAX_DATE_LENGTH = 60
ISO_DATE_PATTERN = re.compile(r"\d{4}-\d\d-\d\d([T ]\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)?)?")
YEAR_FIRST_PATTERN = re.compile(r"\d{4}[./-] ?\d\d?[./-] ?\d\d?(?!\d)|\d{8}$")
YEAR_LAST_PATTERN = re.compile(r"(\d\d?)[./-] ?(\d\d?)[./-] ?(\d{4}|\d\d)(?!\d)")
MONTH_NAME_PATTERN = re.compile("jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec", re.IGNORECASE)
# dateutil fills omitted parts from a default, so a complete date parses alike under both.
DEFAULT_TIMES = (datetime(2000, 1, 1, tzinfo=UTC), datetime(2004, 3, 3, tzinfo=UTC))


def determine_date_order(
    column: str, cells_by_row_number: Mapping[int, str], fallback: DateOrder | None
) -> DateOrder | None:
    """Return the order that the cells prove, or `fallback` if they prove neither or both."""
    proven_orders = set()
    ambiguous_row_numbers = []
    for row_number, text in cells_by_row_number.items():
        if match := YEAR_LAST_PATTERN.match(text):
            orders = [order for order in DateOrder if parse_time(text, order)]
            if len(orders) == 1:
                proven_orders.add(orders[0])
            elif orders and int(match[1]) != int(match[2]):
                ambiguous_row_numbers.append(row_number)
    if len(proven_orders) == 1:
        return proven_orders.pop()
    if ambiguous_row_numbers and fallback is None:
        row_number = ambiguous_row_numbers[0]
        raise AmbiguousDateOrderError(
            column=column, row_number=row_number, example=cells_by_row_number[row_number]
        )
    return fallback


@lru_cache(maxsize=4096)
def parse_time(text: str, order: DateOrder | None) -> datetime | None:
    """Return None unless `text` is a complete date. Its time defaults to midnight UTC.

    With `order` None, a numeric date is read in whichever order is valid. The caller must have
    excluded ambiguous values through `determine_date_order`.
    """
    if len(text) > MAX_DATE_LENGTH:
        return None
    try:
        if ISO_DATE_PATTERN.fullmatch(text):
            time = datetime.fromisoformat(text)
            return time if time.tzinfo else time.replace(tzinfo=UTC)
        if match := YEAR_LAST_PATTERN.match(text):
            return parse_year_last_time(match, order)
        if YEAR_FIRST_PATTERN.match(text) or MONTH_NAME_PATTERN.search(text):
            return parse_complete_time(text)
    except (ValueError, ArithmeticError):
        return None
    return None


def parse_year_last_time(match: re.Match[str], order: DateOrder | None) -> datetime | None:
    first, second = int(match[1]), int(match[2])
    is_day_first = order is DateOrder.DAY_FIRST if order else first > MONTH_COUNT
    day, month = (first, second) if is_day_first else (second, first)
    # dateutil would swap the day and the month to make such a date valid.
    if month > MONTH_COUNT:
        return None
    return parse_complete_time(f"{month}/{day}/{match[3]}{match.string[match.end() :]}")


def parse_complete_time(text: str) -> datetime | None:
    # dateutil reads "UTC+2" with the POSIX sign, as two hours behind UTC.
    text = re.sub(r"(UTC|GMT)(?=[+-])", "", text)
    first, second = (
        parser.parse(text, default=default, tzinfos=get_time_zone) for default in DEFAULT_TIMES
    )
    return first if first == second else None


def get_time_zone(zone_name: str | None, offset_seconds: int | None) -> timezone:
    if zone_name and offset_seconds is None:
        raise ValueError(f"zone_name {zone_name!r} has no known offset")
    return timezone(timedelta(seconds=offset_seconds or 0))

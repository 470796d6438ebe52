"""The columns of each kind of import, and the headers that name them."""

from collections.abc import Sequence
from dataclasses import dataclass

from pitchfinch.brands.normalization import normalize_search_text
from pitchfinch.spreadsheets.cells import quote_text
from pitchfinch.spreadsheets.errors import UnreadableFileError
from pitchfinch.spreadsheets.schemas import ImportKind


@dataclass(frozen=True)
class Column:
    field: str
    label: str
    synonyms: tuple[str, ...] = ()
    # Vague headers, which name this column only when no other header does.
    fallback_synonyms: tuple[str, ...] = ()
    is_required: bool = False
    is_date: bool = False


BRAND_NAME_HEADERS = ("brand", "brand name", "company", "company name")
WEBSITE_HEADERS = ("website", "website url", "brand website", "brand url", "company website")

BRAND_COLUMNS = (
    Column("name", "Name", BRAND_NAME_HEADERS, is_required=True),
    Column("category", "Category", ("brand category",), ("niche", "industry"), is_required=True),
    Column(
        "website",
        "Website",
        WEBSITE_HEADERS,
        ("url", "site", "web", "web address", "homepage", "domain", "link"),
        is_required=True,
    ),
    Column("description", "Description", ("brand description",), ("about", "summary")),
    Column("open_since", "Open since", ("open to creators since",), ("since",), is_date=True),
    Column("pro_only_until", "Pro only until", ("pro until",), is_date=True),
    Column("is_active", "Active", ("is active",)),
    Column("contact_name", "Contact name", ("contact person",), ("contact",)),
    Column("contact_role", "Contact role", ("contact title",), ("role", "job title", "position")),
    Column(
        "contact_email", "Contact email", ("contact email address",), ("email", "email address")
    ),
)

EVENT_COLUMNS = (
    Column("brand", "Brand", BRAND_NAME_HEADERS, WEBSITE_HEADERS, is_required=True),
    Column("type", "Type", ("event type",), ("kind",), is_required=True),
    Column("headline", "Headline", ("event headline",), ("title", "event"), is_required=True),
    Column("event_date", "Date", ("event date",), is_required=True, is_date=True),
    Column("source_url", "Source URL", ("source link",), ("source", "url", "link")),
)

COLUMNS_BY_KIND = {ImportKind.BRANDS: BRAND_COLUMNS, ImportKind.EVENTS: EVENT_COLUMNS}
LABELS_BY_FIELD = {column.field: column.label for column in BRAND_COLUMNS + EVENT_COLUMNS}


def get_header_key(header: str) -> str:
    """Reduce `header` to lowercase letters and digits, without a remark such as "(required)"."""
    return "".join(filter(str.isalnum, normalize_search_text(header.partition("(")[0])))


def find_column_indexes(column: Column, header_keys: Sequence[str]) -> list[int]:
    for names in ((column.label, *column.synonyms), column.fallback_synonyms):
        keys = set(map(get_header_key, names))
        if indexes := [index for index, key in enumerate(header_keys) if key in keys]:
            return indexes
    return []


def find_missing_columns(columns: Sequence[Column], headers: Sequence[str]) -> list[Column]:
    header_keys = [get_header_key(header) for header in headers]
    required_columns = [column for column in columns if column.is_required]
    return [column for column in required_columns if not find_column_indexes(column, header_keys)]


def map_fields_to_indexes(columns: Sequence[Column], headers: Sequence[str]) -> dict[str, int]:
    header_keys = [get_header_key(header) for header in headers]
    indexes_by_field = {}
    for column in columns:
        indexes = find_column_indexes(column, header_keys)
        if len(indexes) > 1:
            first, second = (quote_text(headers[index]) for index in indexes[:2])
            raise UnreadableFileError(
                f"The columns {first} and {second} could both be the “{column.label}” column. "
                "Rename or remove one."
            )
        if indexes:
            indexes_by_field[column.field] = indexes[0]
    return indexes_by_field

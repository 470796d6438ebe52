"""Turns a file into validated rows, without access to the database."""

from datetime import datetime
from typing import Any

from pydantic import TypeAdapter, ValidationError

from pitchfinch.spreadsheets.cells import FORMULA_ERRORS, quote_text, unescape_formula
from pitchfinch.spreadsheets.columns import COLUMNS_BY_KIND, LABELS_BY_FIELD
from pitchfinch.spreadsheets.dates import determine_date_order, parse_time
from pitchfinch.spreadsheets.records import BrandRecord, EventRecord, describe_error
from pitchfinch.spreadsheets.schemas import (
    DateOrder,
    FieldValues,
    ImportKind,
    ParsedFile,
    ParsedRow,
)
from pitchfinch.spreadsheets.table import TableRow, read_table

RECORD_ADAPTERS: dict[ImportKind, TypeAdapter[Any]] = {
    ImportKind.BRANDS: TypeAdapter(BrandRecord),
    ImportKind.EVENTS: TypeAdapter(EventRecord),
}
DISPLAY_FIELDS_BY_COLUMN = {
    ImportKind.BRANDS: {"Brand": "name", "Category": "category", "Website": "website"},
    ImportKind.EVENTS: {
        "Brand": "brand",
        "Type": "type",
        "Headline": "headline",
        "Date": "event_date",
    },
}

DateOrdersByField = dict[str, DateOrder | None]


def parse_file(data: bytes, kind: ImportKind, date_order: DateOrder | None) -> ParsedFile:
    columns = COLUMNS_BY_KIND[kind]
    table = read_table(data, columns)
    date_orders = {
        column.field: determine_date_order(
            column.label, get_column_cells(table.rows, column.field), date_order
        )
        for column in columns
        if column.is_date
    }
    return ParsedFile(
        kind=kind,
        display_columns=tuple(DISPLAY_FIELDS_BY_COLUMN[kind]),
        unknown_columns=table.unknown_columns,
        rows=[parse_row(row, kind, date_orders) for row in table.rows],
    )


def get_column_cells(rows: list[TableRow], field: str) -> dict[int, str]:
    return {
        row.row_number: row.cells_by_field[field] for row in rows if field in row.cells_by_field
    }


def parse_row(row: TableRow, kind: ImportKind, date_orders: DateOrdersByField) -> ParsedRow:
    cells = row.cells_by_field
    values: FieldValues = {}
    error = None
    try:
        values = RECORD_ADAPTERS[kind].validate_python(convert_cells(row, date_orders))
    except ValidationError as validation_error:
        error = "; ".join(describe_error(item, cells) for item in validation_error.errors())
    except ValueError as conversion_error:
        error = str(conversion_error)
    display_fields = DISPLAY_FIELDS_BY_COLUMN[kind].values()
    display_values = tuple(format_display_value(field, cells, values) for field in display_fields)
    return ParsedRow(row.row_number, display_values, values, error)


def convert_cells(row: TableRow, date_orders: DateOrdersByField) -> FieldValues:
    """Parse the dates and unescape the text of `row`. A `ValueError` is for the curator."""
    if row.has_extra_cells:
        raise ValueError("More cells than columns; put quotation marks around text with commas")
    values: FieldValues = {}
    for field, text in row.cells_by_field.items():
        if text in FORMULA_ERRORS:
            raise ValueError(f"{LABELS_BY_FIELD[field]} holds the formula error {text}")
        if field in date_orders:
            values[field] = convert_date_cell(LABELS_BY_FIELD[field], text, date_orders[field])
        else:
            values[field] = unescape_formula(text)
    return values


def convert_date_cell(label: str, text: str, order: DateOrder | None) -> datetime:
    if time := parse_time(text, order):
        return time
    # A serial number stands for two dates, four years apart, depending on the workbook.
    if text.isdigit():
        raise ValueError(f"{label} {quote_text(text)} is a number; format the cell as a date")
    raise ValueError(f"{label} {quote_text(text)} is not a date such as 2027-01-19")


def format_display_value(field: str, cells: dict[str, str], values: FieldValues) -> str:
    """Show the value that was read or, in an invalid row, the cell as it was typed."""
    if field not in values:
        return cells.get(field, "")
    text = str(values[field])
    if field in ("category", "type"):
        return text.capitalize()
    return text.removeprefix("https://") if field == "website" else text

"""Finds the header in a file and reads the rows below it by field."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import islice

from pitchfinch.spreadsheets.cells import NumberedRow
from pitchfinch.spreadsheets.columns import Column, find_missing_columns, map_fields_to_indexes
from pitchfinch.spreadsheets.errors import RowLimitError, UnreadableFileError
from pitchfinch.spreadsheets.limits import MAX_ROW_COUNT
from pitchfinch.spreadsheets.sheets import Sheet, read_sheets

HEADER_SEARCH_ROW_COUNT = 50


@dataclass(frozen=True, slots=True)
class TableRow:
    row_number: int
    # Holds only the non-empty cells.
    cells_by_field: dict[str, str]
    # True for a text row that an unquoted delimiter has shifted past the last column.
    has_extra_cells: bool


@dataclass(frozen=True)
class Table:
    rows: list[TableRow]
    unknown_columns: list[str]


@dataclass(frozen=True)
class HeaderCandidate:
    sheet: Sheet
    cells: list[str]
    missing_columns: list[Column]
    error: UnreadableFileError | None = None


def read_table(data: bytes, columns: Sequence[Column]) -> Table:
    header = find_header(read_sheets(data), columns)
    indexes_by_field = map_fields_to_indexes(columns, header.cells)
    body = read_body(header)
    is_text_file = header.sheet.worksheet_name is None
    rows = [
        TableRow(
            row_number,
            select_cells(cells, indexes_by_field),
            has_extra_cells=is_text_file and any(cells[len(header.cells) :]),
        )
        for row_number, cells in body
    ]
    return Table(rows, list_unknown_columns(header.cells, body, set(indexes_by_field.values())))


def find_header(sheets: list[Sheet], columns: Sequence[Column]) -> HeaderCandidate:
    candidates = [candidate for sheet in sheets for candidate in scan_headers(sheet, columns)]
    if not candidates:
        raise UnreadableFileError("The file is empty.")
    best = min(candidates, key=lambda candidate: len(candidate.missing_columns))
    if best.missing_columns:
        labels = " or ".join(f"“{column.label}”" for column in best.missing_columns)
        raise best.error or UnreadableFileError(
            f"The file has no {labels} column. Compare its header row with the template."
        )
    names = [item.sheet.worksheet_name for item in candidates if not item.missing_columns]
    if len(names) > 1 and best.sheet.worksheet_name:
        raise UnreadableFileError(
            f"The sheets “{names[0]}” and “{names[1]}” both have rows to import. "
            "Save each as its own file, or hide one."
        )
    return best


def scan_headers(sheet: Sheet, columns: Sequence[Column]) -> Iterator[HeaderCandidate]:
    """Consume the rows of `sheet` up to the first that names every required column."""
    try:
        for _, cells in islice(sheet.rows, HEADER_SEARCH_ROW_COUNT):
            missing_columns = find_missing_columns(columns, cells)
            yield HeaderCandidate(sheet, cells, missing_columns)
            if not missing_columns:
                return
    except UnreadableFileError as error:
        # Quoted cells are malformed under the wrong delimiter, so another `sheet` may still fit.
        yield HeaderCandidate(sheet, [], find_missing_columns(columns, []), error)


def read_body(header: HeaderCandidate) -> list[NumberedRow]:
    # Files that were joined together repeat the header.
    rows = (row for row in header.sheet.rows if row[1] != header.cells)
    body = list(islice(rows, MAX_ROW_COUNT + 1))
    if len(body) > MAX_ROW_COUNT:
        raise RowLimitError
    if not body:
        raise UnreadableFileError("The file has no rows below its header.")
    return body


def select_cells(cells: list[str], indexes_by_field: dict[str, int]) -> dict[str, str]:
    return {
        field: cells[index]
        for field, index in indexes_by_field.items()
        if index < len(cells) and cells[index]
    }


def list_unknown_columns(
    headers: list[str], body: list[NumberedRow], known_indexes: set[int]
) -> list[str]:
    names = {index: header for index, header in enumerate(headers) if header}
    filled_indexes = {index for _, cells in body for index, cell in enumerate(cells) if cell}
    return [
        names.get(index, f"Column {index + 1} (no header)")
        for index in sorted((filled_indexes | names.keys()) - known_indexes)
    ]

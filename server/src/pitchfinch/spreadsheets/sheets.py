"""Reads the bytes of a CSV or XLSX file as rows of text."""

import csv
import io
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from zipfile import ZipFile

import charset_normalizer

from pitchfinch.spreadsheets.cells import NumberedRow, clean_text
from pitchfinch.spreadsheets.errors import ColumnLimitError, RowLimitError, UnreadableFileError
from pitchfinch.spreadsheets.limits import (
    MAX_COLUMN_COUNT,
    MAX_FILE_BYTES,
    MAX_ROW_NUMBER,
    MAX_UNPACKED_BYTES,
    MEGABYTE,
)
from pitchfinch.spreadsheets.workbook import WorkbookReader

ENCODINGS = ["utf_8", "utf_16", "cp1252"]
DELIMITERS = ",;\t"
ZIP_SIGNATURE = b"PK\x03\x04"
UNSUPPORTED_FORMATS_BY_SIGNATURE = {
    b"%PDF-": "a PDF",
    b"\xd0\xcf\x11\xe0": "an old or password-protected Office file",
}
FORMAT_ADVICE = "Save the spreadsheet as CSV or XLSX."


@dataclass(frozen=True)
class Sheet:
    """A worksheet, or a text file split by one candidate delimiter. `rows` omits empty rows."""

    rows: Iterator[NumberedRow]
    worksheet_name: str | None = None


def read_sheets(data: bytes) -> list[Sheet]:
    if len(data) > MAX_FILE_BYTES:
        raise UnreadableFileError(f"The file is larger than {MAX_FILE_BYTES // MEGABYTE} MB.")
    for signature, format_name in UNSUPPORTED_FORMATS_BY_SIGNATURE.items():
        if data.startswith(signature):
            raise UnreadableFileError(f"The file is {format_name}. {FORMAT_ADVICE}")
    return read_workbook(data) if data.startswith(ZIP_SIGNATURE) else read_text_file(data)


def read_text_file(data: bytes) -> list[Sheet]:
    matches = charset_normalizer.from_bytes(data, cp_isolation=ENCODINGS)
    # `matches.best()` reads a short UTF-8 file that contains "€5" as Windows-1252.
    match = min(matches, key=lambda match: ENCODINGS.index(match.encoding), default=None)
    if match is None:
        raise UnreadableFileError(
            f"The file is not text in UTF-8, UTF-16 or Windows-1252. {FORMAT_ADVICE}"
        )
    return [Sheet(read_delimited_rows(str(match), delimiter)) for delimiter in DELIMITERS]


def read_delimited_rows(text: str, delimiter: str) -> Iterator[NumberedRow]:
    # Without `strict`, an unclosed quotation mark silently swallows the rows that follow it.
    reader = csv.reader(
        io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    row_number = 0
    try:
        for row_number, row in enumerate(reader, start=1):
            if row_number > MAX_ROW_NUMBER:
                raise RowLimitError
            if not any(row):
                continue
            if any(row[MAX_COLUMN_COUNT:]):
                raise ColumnLimitError
            cells = list(map(clean_text, row[:MAX_COLUMN_COUNT]))
            if any(cells):
                yield row_number, cells
    except csv.Error as error:
        raise UnreadableFileError(
            f"Row {row_number + 1} has a misplaced or unclosed quotation mark, "
            "or a cell that is far too long."
        ) from error


def read_workbook(data: bytes) -> list[Sheet]:
    with translate_workbook_errors():
        archive = ZipFile(io.BytesIO(data))
        if sum(member.file_size for member in archive.infolist()) > MAX_UNPACKED_BYTES:
            raise UnreadableFileError(
                f"The file is larger than {MAX_UNPACKED_BYTES // MEGABYTE} MB when unpacked."
            )
        reader = WorkbookReader(archive)
        paths_by_name = reader.get_visible_sheet_paths()
    return [Sheet(read_worksheet_rows(reader, path), name) for name, path in paths_by_name.items()]


def read_worksheet_rows(reader: WorkbookReader, path: str) -> Iterator[NumberedRow]:
    with translate_workbook_errors():
        yield from reader.read_rows(path)


@contextmanager
def translate_workbook_errors() -> Iterator[None]:
    # The ZIP, compression and XML layers share no exception class for a malformed file.
    try:
        yield
    except UnreadableFileError:
        raise
    except Exception as error:
        raise UnreadableFileError(
            f"The file is damaged or is not an XLSX workbook. {FORMAT_ADVICE}"
        ) from error

"""Streams the cell text of an XLSX workbook.

openpyxl's reader builds objects for every cell and string, which is too slow for large imports.
"""

import posixpath
from collections.abc import Iterator
from contextlib import suppress
from datetime import datetime
from xml.etree.ElementTree import Element, iterparse
from zipfile import ZipFile

from defusedxml.ElementTree import iterparse as defused_iterparse
from openpyxl.styles.numbers import BUILTIN_FORMATS, is_date_format
from openpyxl.utils.cell import column_index_from_string
from openpyxl.utils.datetime import MAC_EPOCH, WINDOWS_EPOCH, from_excel
from openpyxl.utils.escape import unescape

from pitchfinch.spreadsheets.cells import NumberedRow, clean_text
from pitchfinch.spreadsheets.errors import ColumnLimitError
from pitchfinch.spreadsheets.limits import MAX_COLUMN_COUNT

WORKBOOK_PATH = "xl/workbook.xml"
RELATIONSHIPS_PATH = "xl/_rels/workbook.xml.rels"


class WorkbookReader:
    def __init__(self, archive: ZipFile) -> None:
        self.archive = archive
        self.paths_by_id: dict[str, str] = {}
        self.shared_strings: list[str] = []
        self.date_style_ids: set[str] = set()
        for relationship in self.iterate_elements(RELATIONSHIPS_PATH, "Relationship"):
            path = posixpath.join("/xl", relationship.attrib["Target"]).removeprefix("/")
            self.paths_by_id[relationship.attrib["Id"]] = path
            if relationship.attrib["Type"].endswith("/sharedStrings"):
                self.shared_strings = list(map(read_string, self.iterate_elements(path, "si")))
            elif relationship.attrib["Type"].endswith("/styles"):
                self.date_style_ids = self.read_date_style_ids(path)
        is_1904_based = any(
            element.get("date1904") in ("1", "true")
            for element in self.iterate_elements(WORKBOOK_PATH, "workbookPr")
        )
        self.epoch = MAC_EPOCH if is_1904_based else WINDOWS_EPOCH

    def get_visible_sheet_paths(self) -> dict[str, str]:
        """Return the path of each sheet in the archive, by sheet name."""
        return {
            sheet.attrib["name"]: self.paths_by_id[value]
            for sheet in self.iterate_elements(WORKBOOK_PATH, "sheet")
            for attribute, value in sheet.items()
            if attribute.endswith("}id") and sheet.get("state", "visible") == "visible"
        }

    def read_rows(self, sheet_path: str) -> Iterator[NumberedRow]:
        row_number = 0
        for row in self.iterate_elements(sheet_path, "row"):
            row_number = int(row.get("r", row_number + 1))
            if cells := self.read_cells(row):
                yield row_number, cells

    def read_cells(self, row: Element) -> list[str]:
        value_tag = row.tag.removesuffix("row") + "v"
        cells: list[str] = []
        column_number = 0
        for cell in row:
            letters = cell.get("r", "").rstrip("0123456789")
            column_number = column_index_from_string(letters) if letters else column_number + 1
            if text := self.format_cell(cell, cell.findtext(value_tag)):
                if column_number > MAX_COLUMN_COUNT:
                    raise ColumnLimitError
                cells += [""] * (column_number - len(cells))
                cells[column_number - 1] = text
        return cells

    def format_cell(self, cell: Element, value: str | None) -> str:
        cell_type = cell.get("t", "n")
        if cell_type == "inlineStr":
            return read_string(cell[-1]) if len(cell) else ""
        if not value:
            # A script can save a formula without its result, which must not pass as empty.
            has_formula = len(cell) > 0 and cell[0].tag.endswith("}f")
            return "#N/A" if has_formula and cell_type != "str" else ""
        if cell_type == "s":
            return self.shared_strings[int(value)]
        if cell_type == "b":
            return "TRUE" if value == "1" else "FALSE"
        if cell_type == "n":
            return self.format_number(value, is_date=cell.get("s", "0") in self.date_style_ids)
        return decode_text(value)

    def format_number(self, value: str, *, is_date: bool) -> str:
        # A number outside the calendar stays a number, which makes only its own row invalid.
        with suppress(OverflowError):
            if is_date and isinstance(time := from_excel(float(value), self.epoch), datetime):
                return time.isoformat().removesuffix("T00:00:00")
        return f"{float(value):.15g}"

    def read_date_style_ids(self, path: str) -> set[str]:
        formats = dict(BUILTIN_FORMATS)
        for group in self.iterate_elements(path, "numFmts"):
            formats |= {int(item.attrib["numFmtId"]): item.get("formatCode") for item in group}
        return {
            str(index)
            for group in self.iterate_elements(path, "cellXfs")
            for index, style in enumerate(group)
            if is_date_format(formats.get(int(style.get("numFmtId", 0))))
        }

    def iterate_elements(self, path: str, local_name: str) -> Iterator[Element]:
        """Yield each `local_name` element of the XML file `path`, and free it afterwards."""
        # Entities can be declared only before the root, so the slower parser stops there.
        with self.archive.open(path) as file:
            next(defused_iterparse(file, events=("start",), forbid_dtd=True))
        tag_suffix = "}" + local_name
        with self.archive.open(path) as file:
            for _, element in iterparse(file):
                if element.tag.endswith(tag_suffix):
                    yield element
                    element.clear()


def read_string(element: Element) -> str:
    """Join the plain text and the formatted runs of a string, without its phonetic guides."""
    text = ""
    for child in element:
        if child.tag.endswith("}t"):
            text += child.text or ""
        elif child.tag.endswith("}r"):
            text += child.findtext("{*}t", "")
    return decode_text(text)


def decode_text(text: str) -> str:
    # XLSX writes a control character as a sequence such as "_x000D_".
    return clean_text(unescape(text) if "_x" in text else text)

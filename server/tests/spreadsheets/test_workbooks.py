from datetime import UTC, date, datetime

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from openpyxl.utils.datetime import MAC_EPOCH

from pitchfinch.spreadsheets import sheets
from pitchfinch.spreadsheets.errors import UnreadableFileError
from tests.spreadsheets.support import (
    BRAND_HEADER,
    BRAND_ROW,
    create_workbook,
    encode_archive,
    encode_workbook,
    parse_brand_values,
    parse_brands,
)

HEADER_CELLS = BRAND_HEADER.split(",")
BRAND_CELLS = BRAND_ROW.split(",")
NAMESPACE = 'xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"'
RELATIONSHIPS = "http://schemas.openxmlformats.org/officeDocument/2006/relationships"


def encode_excel_workbook(cells_xml, strings_xml="", prolog=""):
    """Build a one-row workbook with shared strings, which Excel writes and openpyxl does not."""
    return encode_archive(
        {
            "xl/workbook.xml": f'<workbook {NAMESPACE} xmlns:r="{RELATIONSHIPS}"><sheets>'
            '<sheet name="Brands" r:id="a"/></sheets></workbook>',
            "xl/_rels/workbook.xml.rels": f'<Relationships xmlns="{RELATIONSHIPS}">'
            f'<Relationship Id="a" Type="{RELATIONSHIPS}/worksheet" Target="sheet.xml"/>'
            f'<Relationship Id="b" Type="{RELATIONSHIPS}/sharedStrings" Target="strings.xml"/>'
            "</Relationships>",
            "xl/strings.xml": f"{prolog}<sst {NAMESPACE}>{strings_xml}</sst>",
            "xl/sheet.xml": f"<worksheet {NAMESPACE}><sheetData><row>{cells_xml}</row>"
            "</sheetData></worksheet>",
        }
    )


def read_rows(data):
    return list(sheets.read_sheets(data)[0].rows)


@settings(max_examples=30)
@given(
    st.dictionaries(
        st.tuples(st.integers(1, 30), st.integers(1, 30)),
        st.text("aé<&日😀", min_size=1) | st.integers(-999, 10**9) | st.dates(date(1901, 1, 1)),
        max_size=10,
    )
)
def test_cells_keep_their_position_and_value(values_by_position):
    workbook = create_workbook([])
    for position, value in values_by_position.items():
        workbook.active.cell(*position, value)

    rows = read_rows(encode_workbook(workbook))

    assert {
        (row_number, column_number): text
        for row_number, cells in rows
        for column_number, text in enumerate(cells, start=1)
        if text
    } == {position: str(value) for position, value in values_by_position.items()}


@pytest.mark.parametrize(
    ("string_xml", "expected_text"),
    [
        ("<t>Dewleaf</t>", "Dewleaf"),
        ("<r><t>Dew</t></r><r><rPr><b/></rPr><t>leaf</t></r>", "Dewleaf"),
        ("<t>東京</t><rPh><t>トウキョウ</t></rPh>", "東京"),
        ("<t>Dew_x000D_\nleaf</t>", "Dew\nleaf"),
    ],
    ids=["plain", "formatted", "phonetic guide", "escape sequence"],
)
def test_a_shared_string_is_read_as_displayed(string_xml, expected_text):
    data = encode_excel_workbook('<c t="s"><v>0</v></c>', f"<si>{string_xml}</si>")

    assert read_rows(data) == [(1, [expected_text])]


def test_a_formula_is_read_as_its_saved_result():
    data = encode_excel_workbook('<c t="str"><f>LOWER("A")</f><v>a</v></c>')

    assert read_rows(data) == [(1, ["a"])]


def test_a_formula_without_a_saved_result_makes_the_row_invalid():
    workbook = create_workbook([[*HEADER_CELLS, "Description"], [*BRAND_CELLS, "=A2"]])

    [row] = parse_brands(encode_workbook(workbook)).rows

    assert row.error == "Description holds the formula error #N/A"


def test_date_time_and_boolean_cells_are_read():
    header = [*HEADER_CELLS, "Open since", "Pro only until", "Active"]
    row = [*BRAND_CELLS, date(2027, 2, 1), datetime.fromisoformat("2027-03-04 09:30"), False]

    [values] = parse_brand_values(encode_workbook(create_workbook([header, row])))

    assert values["open_since"] == date(2027, 2, 1)
    assert values["pro_only_until"] == datetime(2027, 3, 4, 9, 30, tzinfo=UTC)
    assert values["is_active"] is False


def test_dates_are_read_in_the_1904_date_system():
    workbook = create_workbook([[date(2027, 1, 19)]])
    workbook.epoch = MAC_EPOCH

    assert read_rows(encode_workbook(workbook)) == [(1, ["2027-01-19"])]


def test_the_sheet_with_the_required_columns_is_chosen():
    workbook = create_workbook([HEADER_CELLS, BRAND_CELLS])
    workbook.create_sheet("Notes", 0).append(["Read me first"])

    assert parse_brand_values(encode_workbook(workbook))[0]["name"] == "Dewleaf Skin"


def test_a_hidden_sheet_is_ignored():
    workbook = create_workbook([HEADER_CELLS, BRAND_CELLS])
    workbook.copy_worksheet(workbook.active).sheet_state = "hidden"

    assert len(parse_brands(encode_workbook(workbook)).rows) == 1


def test_two_importable_sheets_are_refused():
    workbook = create_workbook([HEADER_CELLS, BRAND_CELLS])
    workbook.copy_worksheet(workbook.active)

    with pytest.raises(UnreadableFileError, match="“Sheet” and “Sheet Copy”"):
        parse_brands(encode_workbook(workbook))


@pytest.mark.parametrize(
    "data",
    [
        encode_excel_workbook("")[:200],
        encode_excel_workbook("<c>"),
        encode_excel_workbook("", prolog='<!DOCTYPE sst [<!ENTITY name "text">]>'),
        encode_archive({"word/document.xml": "<document/>"}),
    ],
    ids=["truncated", "malformed sheet", "entity declaration", "other archive"],
)
def test_a_malformed_workbook_is_refused(data):
    with pytest.raises(UnreadableFileError, match="damaged or is not an XLSX workbook"):
        parse_brands(data)


def test_a_workbook_past_the_column_limit_is_refused():
    with pytest.raises(UnreadableFileError, match="more than 500 columns"):
        parse_brands(encode_excel_workbook('<c r="XFD1"><v>1</v></c>'))


def test_a_workbook_past_the_unpacked_size_limit_is_refused(monkeypatch):
    monkeypatch.setattr(sheets, "MAX_UNPACKED_BYTES", sheets.MEGABYTE)

    with pytest.raises(UnreadableFileError, match="larger than 1 MB when unpacked"):
        parse_brands(encode_excel_workbook(" " * sheets.MEGABYTE))

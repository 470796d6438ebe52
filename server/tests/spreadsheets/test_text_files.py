import csv
import io
from contextlib import suppress

import pytest
from hypothesis import given
from hypothesis import strategies as st

from pitchfinch.errors import DomainError
from pitchfinch.spreadsheets.errors import UnreadableFileError
from pitchfinch.spreadsheets.limits import MAX_FILE_BYTES, MAX_ROW_COUNT, MAX_ROW_NUMBER
from tests.spreadsheets.support import (
    BRAND_HEADER,
    BRAND_ROW,
    encode_lines,
    parse_brand_values,
    parse_brands,
)

EXPECTED_VALUES = {
    "name": "Dewleaf Skin",
    "category": "beauty",
    "website": "https://dewleaf.example",
}


@given(
    descriptions=st.lists(
        st.from_regex(r"[A-Za-z]{1,8}( (café|l’été|€5|a,b|a;b|\"x\"|x\ny)){0,3}", fullmatch=True),
        min_size=1,
        max_size=5,
    ),
    delimiter=st.sampled_from(",;\t"),
    encoding=st.sampled_from(["utf-8", "utf-8-sig", "utf-16", "cp1252"]),
    line_ending=st.sampled_from(["\n", "\r\n", "\r"]),
)
def test_delimiter_encoding_and_line_ending_do_not_change_values(
    descriptions, delimiter, encoding, line_ending
):
    output = io.StringIO()
    writer = csv.writer(output, delimiter=delimiter, lineterminator="\n")
    writer.writerow(["Name", "Category", "Website", "Description"])
    writer.writerows([*BRAND_ROW.split(","), description] for description in descriptions)

    values = parse_brand_values(output.getvalue().replace("\n", line_ending).encode(encoding))

    assert values == [EXPECTED_VALUES | {"description": text} for text in descriptions]


@given(st.binary(max_size=200) | st.text(',;\t"\r\n\x00a1/.@', max_size=80).map(str.encode))
def test_arbitrary_rows_are_parsed_or_refused_with_a_domain_error(body):
    data = encode_lines(f"{BRAND_HEADER},Open since,Email", BRAND_ROW, "") + body

    with suppress(DomainError):
        assert parse_brand_values(data)[0] == EXPECTED_VALUES


@pytest.mark.parametrize(
    "lines",
    [
        ("Brand list, January", "", BRAND_HEADER, BRAND_ROW),
        (BRAND_HEADER, "", ",,", BRAND_ROW, " , , "),
        (" NAME , category,Web site", " Dewleaf\u00a0Skin\u00a0, BEAUTY , dewleaf.example "),
        ("URL,Company,Category (required)", "dewleaf.example,Dewleaf Skin,beauty"),
        (BRAND_HEADER, BRAND_ROW, BRAND_HEADER),
    ],
    ids=["title", "empty rows", "padding and case", "synonyms and order", "repeated header"],
)
def test_layout_does_not_change_values(lines):
    assert parse_brand_values(encode_lines(*lines)) == [EXPECTED_VALUES]


def test_a_short_utf8_file_with_a_symbol_is_not_read_as_windows_1252():
    data = encode_lines(BRAND_HEADER, "€5,Food,a.example")

    assert parse_brand_values(data)[0]["name"] == "€5"


def test_row_numbers_match_those_of_a_spreadsheet_program():
    data = encode_lines("Title", f"{BRAND_HEADER},About", f'{BRAND_ROW},"a\nb"', "", BRAND_ROW)

    assert [row.row_number for row in parse_brands(data).rows] == [3, 5]


def test_unknown_columns_are_named():
    data = encode_lines(f"{BRAND_HEADER},Notes,,", f"{BRAND_ROW},call back,x,")

    assert parse_brands(data).unknown_columns == ["Notes", "Column 5 (no header)"]


def test_a_specific_header_takes_precedence_over_a_vague_one():
    parsed = parse_brands(encode_lines(f"URL,{BRAND_HEADER}", f"other.example,{BRAND_ROW}"))

    assert (parsed.rows[0].values, parsed.unknown_columns) == (EXPECTED_VALUES, ["URL"])


def test_an_unquoted_comma_makes_the_row_invalid():
    data = encode_lines(f"{BRAND_HEADER},Description", f"{BRAND_ROW},Gentle, vegan")

    assert parse_brands(data).rows[0].error.startswith("More cells than columns")


@pytest.mark.parametrize(
    ("data", "expected_message"),
    [
        pytest.param(b"", "is empty", id="empty"),
        pytest.param(b"%PDF-1.7\n", "is a PDF", id="pdf"),
        pytest.param(b"\xd0\xcf\x11\xe0\xa1\xb1", "old or password-protected", id="xls"),
        pytest.param(b"\x89PNG\r\n" + bytes(range(256)), "is not text", id="binary"),
        pytest.param(b"Name;Category\nDewleaf;Beauty", "no “Website” column", id="missing column"),
        pytest.param(BRAND_HEADER.encode(), "no rows below", id="header only"),
        pytest.param(b"Company,Name,Category,URL", "“Company” and “Name”", id="duplicate column"),
        pytest.param(
            encode_lines(BRAND_HEADER, BRAND_ROW, f'"{BRAND_ROW}', BRAND_ROW),
            "Row 3 has a misplaced or unclosed quotation mark",
            id="unclosed quote",
        ),
        pytest.param(encode_lines(f'"{BRAND_HEADER}', BRAND_ROW), "Row 1 has", id="quoted header"),
        pytest.param(b"a," * 501, "more than 500 columns", id="too many columns"),
    ],
)
def test_an_unreadable_file_is_refused_with_its_cause(data, expected_message):
    with pytest.raises(UnreadableFileError, match=expected_message):
        parse_brands(data)


def test_a_file_past_the_size_limit_is_refused():
    with pytest.raises(UnreadableFileError, match="larger than 20 MB"):
        parse_brands(b"a" * (MAX_FILE_BYTES + 1))


def test_more_empty_rows_than_a_spreadsheet_holds_are_refused():
    with pytest.raises(UnreadableFileError, match="more than 50,000 rows"):
        parse_brands(encode_lines(BRAND_HEADER, BRAND_ROW) + b"\n" * MAX_ROW_NUMBER)


def test_a_file_past_the_row_limit_is_refused():
    with pytest.raises(UnreadableFileError, match="more than 50,000 rows"):
        parse_brands(encode_lines(BRAND_HEADER, *[BRAND_ROW] * (MAX_ROW_COUNT + 1)))

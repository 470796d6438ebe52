import pytest
from hypothesis import example, given, settings
from hypothesis import strategies as st
from pydantic import TypeAdapter, ValidationError

from pitchfinch.brands.fields import ContactEmail
from pitchfinch.spreadsheets.records import PLAIN_EMAIL_PATTERN
from tests.spreadsheets.support import encode_lines, parse_brands

VALID_CELLS = {"Name": "Dewleaf Skin", "Category": "Beauty", "Website": "dewleaf.example"}


def parse_row(overrides):
    cells = VALID_CELLS | overrides
    return parse_brands(encode_lines(",".join(cells), ",".join(cells.values()))).rows[0]


@pytest.mark.parametrize(
    ("column", "cell", "expected_error"),
    [
        ("Category", "Pets", "“Pets” is not one of the six categories"),
        ("Website", "", "Website is empty"),
        ("Website", "javascript:alert(1)", "Website “javascript:alert(1)” is not a web address"),
        ("Name", "n" * 101, "Name is longer than 100 characters"),
        ("Name", "Dew\x00leaf", "Name has characters that cannot be saved"),
        ("Description", "#REF!", "Description holds the formula error #REF!"),
        ("Email", "lea@", "Contact email “lea@” is incomplete or mistyped"),
        ("Active", "maybe", "Active “maybe” is not yes or no"),
        ("Open since", "soon", "Open since “soon” is not a date such as 2027-01-19"),
        ("Open since", "46406", "Open since “46406” is a number; format the cell as a date"),
        ("Since", "0227-01-19", "Open since “0227-01-19” is too far in the past or the future"),
        (
            "Pro only until",
            "9999-12-31",
            "Pro only until “9999-12-31” is too far in the past or the future",
        ),
    ],
)
def test_an_invalid_cell_is_described(column, cell, expected_error):
    assert parse_row({column: cell}).error == expected_error


@pytest.mark.parametrize(
    ("cell", "expected"),
    [("Yes", True), ("TRUE", True), ("1", True), ("N", False), ("Inactive", False)],
)
def test_active_accepts_common_spellings(cell, expected):
    assert parse_row({"Active": cell}).values["is_active"] is expected


@settings(max_examples=30)
@given(st.from_regex(PLAIN_EMAIL_PATTERN, fullmatch=True) | st.emails())
@example("Lena@Dewleaf.EXAMPLE")
@example("léa@solène.example")
@example("lena@dewleaf.invalid")
@example(f"lena@{'a' * 64}.example")
def test_an_email_is_validated_as_in_the_contact_form(email):
    try:
        expected = TypeAdapter(ContactEmail).validate_python(email)
    except ValidationError:
        expected = None

    assert parse_row({"Email": email}).values.get("contact_email") == expected


def test_a_valid_row_displays_the_values_that_were_read():
    row = parse_row({"Category": "BEAUTY", "Website": "HTTPS://Dewleaf.example/"})

    assert row.display_values == ("Dewleaf Skin", "Beauty", "dewleaf.example")

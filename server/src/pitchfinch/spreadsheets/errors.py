"""Curators read these messages as they are, on the import page and in the CLI."""

from pitchfinch.errors import DomainError
from pitchfinch.spreadsheets.limits import MAX_COLUMN_COUNT, MAX_ROW_COUNT


class UnreadableFileError(DomainError):
    """The file has an unsupported format, lacks a required column or exceeds a limit."""

    status_code = 422
    code = "unreadable_file"


class RowLimitError(UnreadableFileError):
    def __init__(self) -> None:
        super().__init__(
            f"The file has more than {MAX_ROW_COUNT:,} rows. Split it into smaller files."
        )


class ColumnLimitError(UnreadableFileError):
    def __init__(self) -> None:
        super().__init__(f"The file has more than {MAX_COLUMN_COUNT} columns.")


class AmbiguousDateOrderError(DomainError):
    """The values of `column` do not determine a `DateOrder`, and the caller passed none."""

    status_code = 422
    code = "ambiguous_date_order"

    def __init__(self, *, column: str, row_number: int, example: str) -> None:
        super().__init__(
            f"The “{column}” column does not show whether the day or the month comes first, "
            f"as in “{example}” in row {row_number}."
        )
        self.column = column
        self.row_number = row_number
        self.example = example

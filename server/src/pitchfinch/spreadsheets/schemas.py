"""The types that the curator pages and the CLI exchange with `service.py`."""

from collections import Counter
from collections.abc import Awaitable, Callable
from dataclasses import dataclass, field
from enum import StrEnum
from typing import Any

from pitchfinch.database import Base

# Receives the number of database rows written so far, then the total.
ProgressCallback = Callable[[int, int], Awaitable[None]]

FieldValues = dict[str, Any]


class ImportKind(StrEnum):
    BRANDS = "brands"
    EVENTS = "events"


class DateOrder(StrEnum):
    DAY_FIRST = "dmy"
    MONTH_FIRST = "mdy"


class RowStatus(StrEnum):
    """Members are declared in the order in which a preview lists rows."""

    INVALID = "invalid"
    UPDATED = "updated"
    NEW = "new"
    UNCHANGED = "unchanged"


@dataclass(frozen=True, slots=True)
class PlannedRow:
    """The outcome of one row. `display_values` match `ImportPlan.display_columns`."""

    row_number: int
    display_values: tuple[str, ...]
    status: RowStatus
    detail: str


@dataclass(frozen=True, slots=True)
class ParsedRow:
    """One row's non-empty cells as typed `values`, or the `error` that makes it invalid."""

    row_number: int
    display_values: tuple[str, ...]
    values: FieldValues
    error: str | None = None

    def create_outcome(self, status: RowStatus, detail: str = "") -> PlannedRow:
        return PlannedRow(self.row_number, self.display_values, status, detail)


@dataclass(frozen=True)
class ParsedFile:
    kind: ImportKind
    display_columns: tuple[str, ...]
    unknown_columns: list[str]
    rows: list[ParsedRow]


@dataclass
class ChangeSet:
    """The outcome of each row, and the column values to write, by model."""

    rows: list[PlannedRow] = field(default_factory=list)
    inserts: dict[type[Base], list[FieldValues]] = field(default_factory=dict)
    updates: dict[type[Base], list[FieldValues]] = field(default_factory=dict)


@dataclass(frozen=True)
class ImportPlan:
    """What importing a file does to the directory. `rows` are sorted by status, then number."""

    source: ParsedFile
    pro_only_days: int | None
    rows: list[PlannedRow]
    # Lower than the count of new rows when a brand has several rows. Zero for events.
    new_brand_count: int

    @property
    def kind(self) -> ImportKind:
        return self.source.kind

    @property
    def display_columns(self) -> tuple[str, ...]:
        return self.source.display_columns

    @property
    def unknown_columns(self) -> list[str]:
        return self.source.unknown_columns

    @property
    def counts(self) -> Counter[RowStatus]:
        return Counter(row.status for row in self.rows)

"""The types that the curator pages and the CLI exchange with `service.py`."""

from collections import Counter, defaultdict
from collections.abc import Awaitable, Callable
from dataclasses import dataclass, field
from enum import StrEnum
from functools import cached_property
from typing import Any

from sqlalchemy import Select

from pitchfinch.brands.models import Brand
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


@dataclass(frozen=True)
class DirectorySnapshot:
    """Stored column values. An import loads `contacts` or `events`, according to its kind."""

    brands: list[FieldValues]
    contacts: list[FieldValues] = field(default_factory=list)
    events: list[FieldValues] = field(default_factory=list)


@dataclass
class ChangeSet:
    """The outcome of each row, and the column values to write, by model."""

    rows: list[PlannedRow] = field(default_factory=list)
    inserts: dict[type[Base], list[FieldValues]] = field(default_factory=lambda: defaultdict(list))
    updates: dict[type[Base], list[FieldValues]] = field(default_factory=lambda: defaultdict(list))


@dataclass(frozen=True)
class ImportPlan:
    """What importing a file does to the directory."""

    source: ParsedFile
    pro_only_days: int | None
    referenced_brands: Select[Brand]
    directory_checksum: int
    changes: ChangeSet

    @cached_property
    def rows(self) -> list[PlannedRow]:
        """Every row, sorted by status and then by number."""
        ranks = {status: rank for rank, status in enumerate(RowStatus)}
        return sorted(self.changes.rows, key=lambda row: (ranks[row.status], row.row_number))

    @property
    def new_brand_count(self) -> int:
        """Lower than the count of new rows when a brand has several rows. Zero for events."""
        return len(self.changes.inserts.get(Brand, []))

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

"""Merges the rows that describe one brand, contact or event, and compares them with storage."""

from collections.abc import Iterable
from dataclasses import dataclass, field
from uuid import UUID, uuid4

from pitchfinch.brands.normalization import normalize_search_text
from pitchfinch.database import Base
from pitchfinch.spreadsheets.cells import clean_text
from pitchfinch.spreadsheets.columns import LABELS_BY_FIELD
from pitchfinch.spreadsheets.schemas import ChangeSet, FieldValues

# Rows of one file that spell these fields with other case or accents do not conflict.
CASE_INSENSITIVE_FIELDS = ("name", "headline")


@dataclass(slots=True)
class Draft:
    """The values that a file gives one database row. `stored` is None for a new row."""

    id: UUID
    stored: FieldValues | None
    # Values for the fields that the file leaves out of a new row.
    defaults: FieldValues
    values: FieldValues = field(default_factory=dict)
    changed_values: FieldValues = field(default_factory=dict)
    row_numbers_by_field: dict[str, int] = field(default_factory=dict)

    def find_conflict(self, values: FieldValues, identity: str) -> str | None:
        """Describe the first of `values` that contradicts an earlier row with this `identity`."""
        for name, value in values.items():
            if name in self.values and not are_equivalent(name, self.values[name], value):
                row_number = self.row_numbers_by_field[name]
                return f"Same {identity} as row {row_number}, but {describe_difference(name)}"
        return None

    def merge(self, values: FieldValues, row_number: int) -> list[str]:
        """Take the `values` that no earlier row gave. Return the fields that this changes."""
        changed_fields = []
        for name, value in values.items():
            if name not in self.values:
                self.values[name] = value
                self.row_numbers_by_field[name] = row_number
                if self.stored is None or is_changed(self.stored[name], value):
                    self.changed_values[name] = value
                    changed_fields.append(name)
        return changed_fields

    def add_to(self, changes: ChangeSet, model: type[Base]) -> None:
        """An update holds only changed fields, so that a concurrent edit of another is kept."""
        if self.stored is None:
            changes.inserts[model].append({"id": self.id, **self.defaults, **self.changed_values})
        elif self.changed_values:
            changes.updates[model].append({"id": self.id, **self.changed_values})


def is_changed(stored_value: object, value: object) -> bool:
    if stored_value == value:
        return False
    # Text saved from a form may have CRLF or no-break spaces, which a cell never keeps.
    return not isinstance(stored_value, str) or clean_text(stored_value) != value


def create_draft(stored: FieldValues | None, defaults: FieldValues) -> Draft:
    return Draft(stored["id"] if stored else uuid4(), stored, defaults)


def select_values(values: FieldValues, names: Iterable[str]) -> FieldValues:
    return {name: values[name] for name in names if name in values}


def are_equivalent(name: str, first: object, second: object) -> bool:
    if first != second and name in CASE_INSENSITIVE_FIELDS:
        return normalize_search_text(str(first)) == normalize_search_text(str(second))
    return first == second


def describe_difference(name: str) -> str:
    if name in ("open_since", "pro_only_until", "is_active"):
        return f"another value for “{LABELS_BY_FIELD[name]}”"
    return f"another {LABELS_BY_FIELD[name].lower()}"


def describe_changes(draft: Draft, changed_fields: list[str]) -> list[str]:
    descriptions = []
    for name in changed_fields:
        description = f"{LABELS_BY_FIELD[name].lower()} changes"
        if name == "is_active":
            description = "becomes active" if draft.values[name] else "becomes inactive"
        elif draft.stored and name in ("name", "event_date"):
            description += f" from “{draft.stored[name]}”"
        descriptions.append(description)
    return descriptions


def join_descriptions(descriptions: list[str]) -> str:
    text = ", ".join(descriptions)
    return text[:1].upper() + text[1:]

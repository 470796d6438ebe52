"""Decides what each row of a brand file changes."""

from collections import defaultdict
from dataclasses import dataclass, field
from datetime import timedelta
from uuid import UUID

from pitchfinch.brands.models import Brand, BrandContact
from pitchfinch.brands.normalization import get_website_key, normalize_search_text
from pitchfinch.clock import get_current_date, get_current_time
from pitchfinch.spreadsheets.columns import LABELS_BY_FIELD
from pitchfinch.spreadsheets.drafts import (
    Draft,
    create_draft,
    describe_changes,
    join_descriptions,
    select_values,
)
from pitchfinch.spreadsheets.schemas import (
    ChangeSet,
    DirectorySnapshot,
    FieldValues,
    ParsedRow,
    PlannedRow,
    RowStatus,
)

# Excludes `website`: another spelling of the same website keeps the stored one.
BRAND_FIELDS = ("name", "category", "description", "open_since", "pro_only_until", "is_active")
CONTACT_FIELDS = ("contact_name", "contact_role", "contact_email")
NEW_BRAND_REQUIRED_FIELDS = ("name", "category")

# Keyed by brand id and email.
StoredContacts = dict[tuple[UUID, str], FieldValues]


@dataclass(slots=True)
class BrandGroup:
    """The rows of a file that share one website, merged."""

    brand: Draft
    contacts_by_email: dict[str, Draft] = field(default_factory=dict)
    first_row_number: int | None = None


def compute_brand_changes(
    rows: list[ParsedRow], directory: DirectorySnapshot, pro_only_days: int | None
) -> ChangeSet:
    brands = {brand["website_key"]: brand for brand in directory.brands}
    contacts = {(item["brand_id"], item["contact_email"]): item for item in directory.contacts}
    defaults = get_brand_defaults(pro_only_days)
    changes = ChangeSet(
        [row.create_outcome(RowStatus.INVALID, row.error) for row in rows if row.error]
    )
    for website_key, brand_rows in group_by_website_key(rows).items():
        identity = {"website": brand_rows[0].values["website"], "website_key": website_key}
        group = BrandGroup(create_draft(brands.get(website_key), defaults | identity))
        outcomes = [merge_row(row, group, contacts) for row in brand_rows]
        if error := find_missing_value(group.brand):
            changes.rows += [row.create_outcome(RowStatus.INVALID, error) for row in brand_rows]
        else:
            changes.rows += outcomes
            add_group(changes, group)
    return changes


def get_brand_defaults(pro_only_days: int | None) -> FieldValues:
    pro_only_until = get_current_time() + timedelta(days=pro_only_days) if pro_only_days else None
    return {
        "description": "",
        "open_since": get_current_date(),
        "pro_only_until": pro_only_until,
        "is_active": True,
    }


def group_by_website_key(rows: list[ParsedRow]) -> dict[str, list[ParsedRow]]:
    rows_by_key = defaultdict(list)
    for row in rows:
        if not row.error:
            rows_by_key[get_website_key(row.values["website"])].append(row)
    return rows_by_key


def find_missing_value(brand: Draft) -> str | None:
    for name in NEW_BRAND_REQUIRED_FIELDS:
        if brand.stored is None and name not in brand.values:
            return f"{LABELS_BY_FIELD[name]} is empty"
    return None


def merge_row(row: ParsedRow, group: BrandGroup, stored_contacts: StoredContacts) -> PlannedRow:
    brand_values = select_values(row.values, BRAND_FIELDS)
    contact_values = select_values(row.values, CONTACT_FIELDS)
    if error := find_row_error(group, brand_values, contact_values):
        return row.create_outcome(RowStatus.INVALID, error)
    changed_fields = group.brand.merge(brand_values, row.row_number)
    contact_changes = merge_contact(contact_values, row.row_number, group, stored_contacts)
    group.first_row_number = group.first_row_number or row.row_number
    if group.brand.stored:
        changes = describe_changes(group.brand, changed_fields) + contact_changes
        status = RowStatus.UPDATED if changes else RowStatus.UNCHANGED
        return row.create_outcome(status, join_descriptions(changes))
    if group.first_row_number == row.row_number:
        return row.create_outcome(RowStatus.NEW)
    if changed_fields or contact_changes:
        return row.create_outcome(RowStatus.NEW, f"Adds to row {group.first_row_number}")
    return row.create_outcome(RowStatus.UNCHANGED, "Repeats an earlier row")


def find_row_error(
    group: BrandGroup, brand_values: FieldValues, contact_values: FieldValues
) -> str | None:
    if conflict := group.brand.find_conflict(brand_values, "website"):
        return conflict
    if not contact_values:
        return None
    if "contact_email" not in contact_values:
        return "Contact email is empty, but the contact has a name or a role"
    contact = group.contacts_by_email.get(contact_values["contact_email"])
    return contact.find_conflict(contact_values, "contact email") if contact else None


def merge_contact(
    values: FieldValues, row_number: int, group: BrandGroup, stored_contacts: StoredContacts
) -> list[str]:
    """Add the contact `values` to `group` and describe what that changes."""
    if not values:
        return []
    email = values["contact_email"]
    is_first_occurrence = email not in group.contacts_by_email
    if is_first_occurrence:
        group.contacts_by_email[email] = create_draft(
            stored_contacts.get((group.brand.id, email)),
            {"brand_id": group.brand.id, "contact_name": "", "contact_role": ""},
        )
    contact = group.contacts_by_email[email]
    changed_fields = contact.merge(values, row_number)
    if is_first_occurrence and contact.stored is None:
        return ["1 new contact"]
    return describe_changes(contact, changed_fields)


def add_group(changes: ChangeSet, group: BrandGroup) -> None:
    changed_values = group.brand.changed_values
    if "name" in changed_values:
        changed_values["search_name"] = normalize_search_text(changed_values["name"])
    group.brand.add_to(changes, Brand)
    for contact in group.contacts_by_email.values():
        contact.add_to(changes, BrandContact)

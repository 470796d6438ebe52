"""Decides what each row of an event file changes."""

from collections import defaultdict
from datetime import date, timedelta
from itertools import chain
from uuid import UUID

from pitchfinch.brands.models import BrandEvent
from pitchfinch.brands.normalization import get_website_key, normalize_search_text
from pitchfinch.spreadsheets.cells import quote_text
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
from pitchfinch.urls import normalize_web_url

EVENT_FIELDS = ("type", "headline", "event_date", "source_url")
SAME_EVENT_INTERVAL = timedelta(days=90)

# A brand's id and a normalized headline.
EventKey = tuple[UUID, str]


def parse_website_key(reference: str) -> str | None:
    """Return None if `reference`, a brand's name or website, is not a web address."""
    try:
        return get_website_key(normalize_web_url(reference))
    except ValueError:
        return None


class BrandIndex:
    """Finds directory brands by website or by name."""

    def __init__(self, brands: list[FieldValues]) -> None:
        self.ids_by_website_key = {brand["website_key"]: brand["id"] for brand in brands}
        self.ids_by_search_name: dict[str, list[UUID]] = defaultdict(list)
        for brand in brands:
            self.ids_by_search_name[brand["search_name"]].append(brand["id"])

    def find_ids(self, reference: str) -> list[UUID]:
        if brand_id := self.ids_by_website_key.get(parse_website_key(reference)):
            return [brand_id]
        return self.ids_by_search_name.get(normalize_search_text(reference), [])


def compute_event_changes(rows: list[ParsedRow], directory: DirectorySnapshot) -> ChangeSet:
    brand_index = BrandIndex(directory.brands)
    unmatched_events: dict[EventKey, list[FieldValues]] = defaultdict(list)
    for event in directory.events:
        unmatched_events[event["brand_id"], normalize_search_text(event["headline"])].append(event)
    drafts: dict[EventKey, list[Draft]] = defaultdict(list)
    changes = ChangeSet()
    for row in rows:
        brand_ids = [] if row.error else brand_index.find_ids(row.values["brand"])
        if error := row.error or find_brand_error(row.values["brand"], len(brand_ids)):
            changes.rows.append(row.create_outcome(RowStatus.INVALID, error))
        else:
            key = (brand_ids[0], normalize_search_text(row.values["headline"]))
            changes.rows.append(merge_row(row, brand_ids[0], drafts[key], unmatched_events[key]))
    for draft in chain.from_iterable(drafts.values()):
        draft.add_to(changes, BrandEvent)
    return changes


def find_brand_error(reference: str, match_count: int) -> str | None:
    if match_count == 0:
        return f"No brand has the name or website {quote_text(reference)}"
    if match_count > 1:
        return f"{match_count} brands are named {quote_text(reference)}; give the website instead"
    return None


def merge_row(
    row: ParsedRow, brand_id: UUID, drafts: list[Draft], unmatched_events: list[FieldValues]
) -> PlannedRow:
    """Merge `row` into `drafts`. Both lists hold only events with its brand and headline."""
    values = select_values(row.values, EVENT_FIELDS)
    for draft in drafts:
        if abs(draft.values["event_date"] - values["event_date"]) <= SAME_EVENT_INTERVAL:
            return merge_repeated_row(row, values, draft)
    stored = pop_nearest_event(unmatched_events, values["event_date"])
    draft = create_draft(stored, {"brand_id": brand_id, "source_url": None})
    drafts.append(draft)
    changed_fields = draft.merge(values, row.row_number)
    if stored is None:
        return row.create_outcome(RowStatus.NEW)
    status = RowStatus.UPDATED if changed_fields else RowStatus.UNCHANGED
    return row.create_outcome(status, join_descriptions(describe_changes(draft, changed_fields)))


def merge_repeated_row(row: ParsedRow, values: FieldValues, draft: Draft) -> PlannedRow:
    if conflict := draft.find_conflict(values, "event"):
        return row.create_outcome(RowStatus.INVALID, conflict)
    first_row_number = draft.row_numbers_by_field["headline"]
    if not draft.merge(values, row.row_number):
        return row.create_outcome(RowStatus.UNCHANGED, f"Repeats row {first_row_number}")
    status = RowStatus.UPDATED if draft.stored else RowStatus.NEW
    return row.create_outcome(status, f"Adds to row {first_row_number}")


def pop_nearest_event(events: list[FieldValues], event_date: date) -> FieldValues | None:
    # The id breaks ties, so that a repeated import matches the same event.
    nearest = min(
        events, key=lambda event: (abs(event["event_date"] - event_date), event["id"]), default=None
    )
    if nearest is None or abs(nearest["event_date"] - event_date) > SAME_EVENT_INTERVAL:
        return None
    events.remove(nearest)
    return nearest

"""Merges an edit into an entry. The later edit wins, field by field."""

from datetime import datetime

from pitchfinch.pipeline.models import PipelineEntry
from pitchfinch.pipeline.schemas import PipelineEntryUpdate

# Maps each timestamp column to the fields whose last edit it records.
FIELDS_BY_TIMESTAMP = {
    "stage_updated_at": {"stage"},
    "note_updated_at": {"note"},
    "deal_updated_at": {"deal_value", "currency"},
    "sent_pitch_updated_at": {"sent_pitch_id"},
    "archive_updated_at": {"archive_reason"},
    "follow_up_updated_at": {"follow_up_count"},
}
NON_NULLABLE_FIELDS = {"stage", "note", "follow_up_count"}


def merge_update(entry: PipelineEntry, update: PipelineEntryUpdate, *, edited_at: datetime) -> None:
    edited_fields = update.model_fields_set - {
        name for name in NON_NULLABLE_FIELDS if getattr(update, name) is None
    }
    for timestamp_name, fields in FIELDS_BY_TIMESTAMP.items():
        last_edited_at = getattr(entry, timestamp_name)
        if last_edited_at is not None and edited_at <= last_edited_at:
            continue
        for name in fields & edited_fields:
            setattr(entry, name, getattr(update, name))
            setattr(entry, timestamp_name, edited_at)
            entry.updated_at = max(entry.updated_at, edited_at)
    entry.last_follow_up_at = entry.follow_up_updated_at if entry.follow_up_count else None

from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Numeric, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from pitchfinch.database import Base, UuidPrimaryKey


class Stage(StrEnum):
    SAVED = "saved"
    PITCHED = "pitched"
    RESPONDED = "responded"
    WON = "won"


class ArchiveReason(StrEnum):
    DECLINED = "declined"
    NO_REPLY = "no_reply"


class PipelineEntry(Base):
    __tablename__ = "pipeline_entries"
    __table_args__ = (UniqueConstraint("user_id", "brand_id"),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    brand_id: Mapped[UUID] = mapped_column(ForeignKey("brands.id", ondelete="CASCADE"), index=True)
    stage: Mapped[Stage]
    note: Mapped[str] = mapped_column(default="")
    deal_value: Mapped[Decimal | None] = mapped_column(Numeric(14, 2))
    currency: Mapped[str | None]
    sent_pitch_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("pitches.id", ondelete="SET NULL"), index=True
    )
    archive_reason: Mapped[ArchiveReason | None]
    follow_up_count: Mapped[int] = mapped_column(server_default="0")
    last_follow_up_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]

    # The time of the edit that last set each field. Null until one does, so any edit wins.
    stage_updated_at: Mapped[datetime | None]
    note_updated_at: Mapped[datetime | None]
    deal_updated_at: Mapped[datetime | None]
    sent_pitch_updated_at: Mapped[datetime | None]
    archive_updated_at: Mapped[datetime | None]
    follow_up_updated_at: Mapped[datetime | None]


class StageChange(Base):
    __tablename__ = "stage_changes"
    __table_args__ = (UniqueConstraint("entry_id", "sequence_number"),)

    id: Mapped[UuidPrimaryKey]
    entry_id: Mapped[UUID] = mapped_column(ForeignKey("pipeline_entries.id", ondelete="CASCADE"))
    # Orders an entry's history, in which several changes may have the same `at`.
    sequence_number: Mapped[int]
    from_stage: Mapped[Stage | None]
    to_stage: Mapped[Stage]
    at: Mapped[datetime]


class PipelineDeletion(Base):
    """A tombstone, which stops a delayed edit from restoring a deleted entry."""

    __tablename__ = "pipeline_deletions"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    brand_id: Mapped[UUID] = mapped_column(
        ForeignKey("brands.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    deleted_at: Mapped[datetime]


class PipelineMutation(Base):
    """The outcome of an edit. It never expires, because a phone's queue does not."""

    __tablename__ = "pipeline_mutations"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    mutation_id: Mapped[str] = mapped_column(primary_key=True)
    # Null if the edit was accepted.
    error_code: Mapped[str | None]

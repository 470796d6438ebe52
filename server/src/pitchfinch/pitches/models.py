from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from pitchfinch.database import Base, CreationTime, UuidPrimaryKey


class Tone(StrEnum):
    FRIENDLY = "friendly"
    PROFESSIONAL = "professional"
    BOLD = "bold"


class Pitch(Base):
    __tablename__ = "pitches"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index(None, "brand_id", "user_id"),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    brand_id: Mapped[UUID] = mapped_column(ForeignKey("brands.id", ondelete="CASCADE"))
    angle: Mapped[str]
    tone: Mapped[Tone]
    subject: Mapped[str]
    body: Mapped[str]
    created_at: Mapped[CreationTime]
    follow_up_to_pitch_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("pitches.id", ondelete="SET NULL"), index=True
    )
    # The event in the prompt, which a follow-up must not present as news. It is only compared,
    # and has no foreign key so that deleting the event cannot fail a generation in progress.
    event_id: Mapped[UUID | None]

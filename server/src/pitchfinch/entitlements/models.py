from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from pitchfinch.database import Base, CreationTime, UuidPrimaryKey


class UsageCounter(Base):
    __tablename__ = "usage_counters"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    # YYYY-MM, in UTC.
    month: Mapped[str] = mapped_column(primary_key=True)
    generations: Mapped[int]


class GenerationAttempt(Base):
    """Open from the charge until its pitch is stored or it is refunded."""

    __tablename__ = "generation_attempts"
    __table_args__ = (Index(None, "user_id", "started_at"),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    # The month of the counter that a refund decrements. Null for a Pro user.
    charged_month: Mapped[str | None]
    started_at: Mapped[CreationTime]
    closed_at: Mapped[datetime | None]

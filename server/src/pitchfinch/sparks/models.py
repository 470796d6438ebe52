from datetime import date
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from pitchfinch.database import Base, CreationTime, UuidPrimaryKey


class Spark(Base):
    __tablename__ = "sparks"
    __table_args__ = (
        Index(None, "week_start", "brand_id", unique=True, postgresql_where=text("NOT is_hidden")),
    )

    id: Mapped[UuidPrimaryKey]
    week_start: Mapped[date]
    brand_id: Mapped[UUID] = mapped_column(ForeignKey("brands.id", ondelete="CASCADE"), index=True)
    event_id: Mapped[UUID] = mapped_column(
        ForeignKey("brand_events.id", ondelete="CASCADE"), index=True
    )
    why_now: Mapped[str]
    # A removed spark keeps its row, which excludes its event from later runs.
    is_hidden: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]

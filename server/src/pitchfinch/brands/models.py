from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text, UniqueConstraint, text
from sqlalchemy.orm import Mapped, column_property, mapped_column

from pitchfinch.categories import Category
from pitchfinch.database import Base, CreationTime, UuidPrimaryKey

# With these in its index, a list or search skips non-matching rows without reading the table.
LIST_COLUMNS = ["name", "open_since", "added_at", "pro_only_until", "owner_id", "is_active"]


class EventType(StrEnum):
    LAUNCH = "launch"
    CAMPAIGN = "campaign"
    NEWS = "news"


class Brand(Base):
    """A directory brand, or a custom brand when `owner_id` is set."""

    __tablename__ = "brands"
    __table_args__ = (
        Index(None, "search_name", "id", postgresql_include=["category", *LIST_COLUMNS]),
        Index(None, "category", "search_name", "id", postgresql_include=LIST_COLUMNS),
        Index(
            "ix_brands_search_name_trigrams",
            "search_name",
            "category",
            postgresql_using="gin",
            postgresql_ops={"search_name": "gin_trgm_ops"},
        ),
        # Serves the searches that are too short to have a trigram.
        Index(
            "ix_brands_search_name_characters",
            text("string_to_array(search_name, NULL::text)"),
            postgresql_using="gin",
        ),
    )

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    # `normalize_search_text(name)`. The C collation orders it identically on every server.
    search_name: Mapped[str] = mapped_column(Text(collation="C"))
    category: Mapped[Category]
    description: Mapped[str] = mapped_column(default="")
    website: Mapped[str | None]
    # `get_website_key(website)`, the identity of a directory brand. Null for a custom brand.
    website_key: Mapped[str | None] = mapped_column(unique=True)
    open_since: Mapped[date]
    added_at: Mapped[CreationTime] = mapped_column(index=True)
    pro_only_until: Mapped[datetime | None]
    is_active: Mapped[bool] = mapped_column(default=True)
    owner_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    recent_news: Mapped[str | None]
    is_custom: Mapped[bool] = column_property(owner_id.is_not(None))


class BrandContact(Base):
    __tablename__ = "brand_contacts"
    __table_args__ = (UniqueConstraint("brand_id", "email"),)

    id: Mapped[UuidPrimaryKey]
    brand_id: Mapped[UUID] = mapped_column(ForeignKey("brands.id", ondelete="CASCADE"))
    name: Mapped[str] = mapped_column(default="")
    role: Mapped[str] = mapped_column(default="")
    # Stored in lowercase.
    email: Mapped[str]


class BrandEvent(Base):
    __tablename__ = "brand_events"
    __table_args__ = (Index(None, "brand_id", "event_date"),)

    id: Mapped[UuidPrimaryKey]
    brand_id: Mapped[UUID] = mapped_column(ForeignKey("brands.id", ondelete="CASCADE"))
    type: Mapped[EventType]
    headline: Mapped[str]
    event_date: Mapped[date] = mapped_column(index=True)
    source_url: Mapped[str | None]

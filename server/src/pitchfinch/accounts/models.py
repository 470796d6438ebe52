from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import TypedDict
from uuid import UUID

from sqlalchemy import ForeignKey, Numeric
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from pitchfinch.categories import Category
from pitchfinch.database import Base, CreationTime, UuidPrimaryKey, create_enum_type


class Theme(StrEnum):
    SYSTEM = "system"
    LIGHT = "light"
    DARK = "dark"


class PlatformName(StrEnum):
    INSTAGRAM = "instagram"
    TIKTOK = "tiktok"
    YOUTUBE = "youtube"
    OTHER = "other"


class PlatformRecord(TypedDict):
    name: PlatformName
    followers: int
    handle: str | None


class User(Base):
    __tablename__ = "users"

    id: Mapped[UuidPrimaryKey]
    google_sub: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str] = mapped_column(default="")
    created_at: Mapped[CreationTime]
    is_pro: Mapped[bool] = mapped_column(default=False)
    pro_expires_at: Mapped[datetime | None]
    notifications_on: Mapped[bool] = mapped_column(default=False)
    theme: Mapped[Theme] = mapped_column(default=Theme.SYSTEM)


class CreatorProfile(Base):
    """Exists once the user has completed onboarding."""

    __tablename__ = "creator_profiles"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    niches: Mapped[list[Category]] = mapped_column(ARRAY(create_enum_type(Category)))
    niche_text: Mapped[str]
    platforms: Mapped[list[PlatformRecord]] = mapped_column(JSONB)
    engagement_rate: Mapped[Decimal | None] = mapped_column(Numeric(5, 2))
    bio: Mapped[str]
    portfolio_url: Mapped[str | None]

from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, field_validator

from pitchfinch.accounts.models import PlatformName, Theme
from pitchfinch.categories import Category
from pitchfinch.schemas import ApiModel, TrimmedText, quantize_to_hundredths
from pitchfinch.urls import WebUrl

Percentage = Annotated[
    Decimal, Field(ge=0, le=100, decimal_places=2), AfterValidator(quantize_to_hundredths)
]


class Platform(ApiModel):
    name: PlatformName
    followers: int = Field(ge=0, le=1_000_000_000)
    handle: Annotated[TrimmedText, Field(max_length=200)] | None = None


class ProfileUpdate(ApiModel):
    display_name: TrimmedText = Field(min_length=1, max_length=60)
    niches: list[Category] = Field(default_factory=list, max_length=3)
    niche_text: TrimmedText = Field(default="", max_length=60)
    platforms: list[Platform] = Field(default_factory=list, max_length=len(PlatformName))
    engagement_rate: Percentage | None = None
    bio: TrimmedText = Field(default="", max_length=280)
    portfolio_url: WebUrl | None = None

    @field_validator("niches")
    @classmethod
    def remove_duplicate_niches(cls, niches: list[Category]) -> list[Category]:
        return list(dict.fromkeys(niches))

    @field_validator("platforms")
    @classmethod
    def reject_duplicate_platforms(cls, platforms: list[Platform]) -> list[Platform]:
        if len({platform.name for platform in platforms}) < len(platforms):
            raise ValueError("each platform name may appear only once")
        return platforms


class PreferencesUpdate(ApiModel):
    notifications_on: bool
    theme: Theme


class Profile(ApiModel):
    user_id: UUID
    is_onboarded: bool
    notifications_on: bool
    theme: Theme
    display_name: str
    niches: list[Category]
    niche_text: str
    platforms: list[Platform]
    engagement_rate: Decimal | None
    bio: str
    portfolio_url: str | None

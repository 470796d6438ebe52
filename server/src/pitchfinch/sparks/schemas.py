from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from pitchfinch.brands.fields import CalendarDate
from pitchfinch.brands.models import EventType
from pitchfinch.brands.schemas import BrandReference
from pitchfinch.categories import Category
from pitchfinch.schemas import ApiModel, QueryParameters, TrimmedText

MAX_WHY_NOW_LENGTH = 400

WhyNow = Annotated[TrimmedText, Field(min_length=1, max_length=MAX_WHY_NOW_LENGTH)]


class SparkFilter(QueryParameters):
    week_start: CalendarDate | None = None


class SparkBase(ApiModel):
    id: UUID
    category: Category
    event_type: EventType


class UnlockedSpark(SparkBase):
    is_locked: Literal[False]
    brand: BrandReference
    headline: str
    why_now: str
    event_date: date


class LockedSpark(SparkBase):
    """A spark of a Pro-only brand, as a free user sees it. Nothing here identifies the brand."""

    is_locked: Literal[True]
    unlocks_at: datetime


class PreviousWeek(ApiModel):
    week_start: date
    spark_count: int


class SparkWeek(ApiModel):
    week_start: date
    items: list[UnlockedSpark | LockedSpark]
    previous_weeks: list[PreviousWeek]

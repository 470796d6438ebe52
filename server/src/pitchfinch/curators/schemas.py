from enum import StrEnum
from uuid import UUID

from pydantic import BaseModel, Field

from pitchfinch.brands.fields import (
    BrandDescription,
    BrandName,
    CalendarDate,
    ContactEmail,
    ContactName,
    ContactRole,
    EventHeadline,
    SearchText,
)
from pitchfinch.brands.models import EventType
from pitchfinch.categories import Category
from pitchfinch.schemas import QueryParameters
from pitchfinch.sparks.schemas import WhyNow
from pitchfinch.spreadsheets.limits import MAX_PRO_ONLY_DAYS
from pitchfinch.spreadsheets.schemas import DateOrder, RowStatus
from pitchfinch.urls import WebUrl

MIN_PASSWORD_LENGTH = 12


class Credentials(BaseModel):
    email: ContactEmail
    password: str = Field(repr=False)


class NewCredentials(Credentials):
    password: str = Field(min_length=MIN_PASSWORD_LENGTH, repr=False)


class BrandFields(BaseModel):
    name: BrandName
    category: Category
    website: WebUrl
    description: BrandDescription = ""
    open_since: CalendarDate
    pro_only_until: CalendarDate | None = None


class ContactFields(BaseModel):
    name: ContactName = ""
    role: ContactRole = ""
    email: ContactEmail


class EventFields(BaseModel):
    type: EventType
    headline: EventHeadline
    event_date: CalendarDate
    source_url: WebUrl | None = None


class SparkFields(BaseModel):
    why_now: WhyNow


class ImportOptions(BaseModel):
    date_order: DateOrder | None = None
    pro_only_days: int | None = Field(default=None, ge=1, le=MAX_PRO_ONLY_DAYS)


class BrandStatus(StrEnum):
    ACTIVE = "active"
    PRO_ONLY = "pro only"
    INACTIVE = "inactive"


class EventPeriod(StrEnum):
    UPCOMING = "upcoming"
    PAST = "past"


class ListQuery(QueryParameters):
    """A search text and a page position: the id of the row that the page follows or precedes."""

    q: SearchText = ""
    after: UUID | None = None
    before: UUID | None = None


class BrandQuery(ListQuery):
    category: Category | None = None
    status: BrandStatus | None = None


class EventQuery(ListQuery):
    type: EventType | None = None
    period: EventPeriod | None = None


class ImportRowQuery(QueryParameters):
    date_order: DateOrder | None = None
    status: RowStatus | None = None
    page: int = Field(default=1, ge=1)

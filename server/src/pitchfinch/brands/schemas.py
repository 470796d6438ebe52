from datetime import date
from uuid import UUID

from pydantic import field_validator

from pitchfinch.brands.fields import BrandDescription, BrandName, RecentNews, SearchText
from pitchfinch.brands.models import EventType
from pitchfinch.categories import Category
from pitchfinch.cursors import Cursor
from pitchfinch.schemas import ApiModel, QueryParameters, StorableText
from pitchfinch.urls import WebUrl


class BrandFilter(QueryParameters):
    category: Category | None = None
    q: SearchText | None = None
    new: bool | None = None
    cursor: str | None = None


class BrandCursor(Cursor):
    search_name: StorableText
    id: UUID


class BrandReference(ApiModel):
    id: UUID
    name: str
    category: Category
    is_custom: bool


class BrandSummary(BrandReference):
    open_since: date
    is_new: bool


class BrandPage(ApiModel):
    items: list[BrandSummary]
    next_cursor: str | None


class BrandEvent(ApiModel):
    id: UUID
    type: EventType
    headline: str
    event_date: date
    source_url: str | None


class BrandDetail(BrandSummary):
    description: str
    website: str | None
    recent_news: str | None
    events: list[BrandEvent]
    contact_count: int


class Contact(ApiModel):
    id: UUID
    name: str
    role: str
    email: str


class ContactList(ApiModel):
    items: list[Contact]


class CustomBrandInput(ApiModel):
    name: BrandName
    category: Category
    website: WebUrl | None = None
    description: BrandDescription | None = None
    recent_news: RecentNews | None = None

    @field_validator("website", "description", "recent_news", mode="before")
    @classmethod
    def convert_blank_to_null(cls, value: object) -> object:
        return None if isinstance(value, str) and not value.strip() else value

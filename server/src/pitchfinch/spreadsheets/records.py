"""The typed fields of a row, and the curator's wording of their validation errors."""

import re
from datetime import datetime
from functools import lru_cache
from typing import Annotated, NotRequired

from pydantic import (
    AfterValidator,
    BeforeValidator,
    TypeAdapter,
    ValidationError,
    ValidatorFunctionWrapHandler,
    WrapValidator,
)
from pydantic_core import ErrorDetails
from typing_extensions import TypedDict

from pitchfinch.brands.fields import (
    BrandDescription,
    BrandName,
    CalendarDate,
    ContactEmail,
    ContactName,
    ContactRole,
    EventHeadline,
)
from pitchfinch.brands.models import EventType
from pitchfinch.categories import Category
from pitchfinch.spreadsheets.cells import quote_text
from pitchfinch.spreadsheets.columns import LABELS_BY_FIELD
from pitchfinch.urls import WebUrl

BOOLEAN_SYNONYMS = {"active": "yes", "inactive": "no"}
CALENDAR_DATE_ADAPTER = TypeAdapter(CalendarDate)
CONTACT_EMAIL_ADAPTER = TypeAdapter(ContactEmail)
MAX_PLAIN_EMAIL_LENGTH = 64
PLAIN_EMAIL_PATTERN = re.compile(
    r"[a-z0-9]+(?:[._+-][a-z0-9]+)*@(?:[a-z0-9]+(?:-[a-z0-9]+)*\.)+(?P<top_level_domain>[a-z]+)",
    re.ASCII | re.IGNORECASE,
)
ERROR_TEMPLATES_BY_FIELD = {
    "category": "{value} is not one of the six categories",
    "type": "{label} {value} is not launch, campaign or news",
    "website": "{label} {value} is not a web address",
    "source_url": "{label} {value} is not a web address",
    "is_active": "{label} {value} is not yes or no",
    "contact_email": "{label} {value} is incomplete or mistyped",
}


def normalize_boolean(text: str) -> str:
    return BOOLEAN_SYNONYMS.get(text.lower(), text)


def validate_time_range(time: datetime) -> datetime:
    CALENDAR_DATE_ADAPTER.validate_python(time.date())
    return time


def validate_email(text: str, validate_fully: ValidatorFunctionWrapHandler) -> str:
    """Skip the full validation for a short ASCII address, where only the last label can fail it.

    Its international domain checks would take half the time of a large import.
    """
    match = len(text) <= MAX_PLAIN_EMAIL_LENGTH and PLAIN_EMAIL_PATTERN.fullmatch(text)
    if match and is_valid_top_level_domain(match["top_level_domain"]):
        return text.lower()
    return str(validate_fully(text.removeprefix("mailto:")))


@lru_cache(maxsize=256)
def is_valid_top_level_domain(domain: str) -> bool:
    try:
        CONTACT_EMAIL_ADAPTER.validate_python(f"name@brand.{domain}")
    except ValidationError:
        return False
    return True


CellDate = Annotated[CalendarDate, BeforeValidator(datetime.date)]


class BrandRecord(TypedDict):
    """Only `website` is required, because an empty cell keeps the stored value."""

    name: NotRequired[BrandName]
    category: NotRequired[Annotated[Category, BeforeValidator(str.lower)]]
    website: WebUrl
    description: NotRequired[BrandDescription]
    open_since: NotRequired[CellDate]
    pro_only_until: NotRequired[Annotated[datetime, AfterValidator(validate_time_range)]]
    is_active: NotRequired[Annotated[bool, BeforeValidator(normalize_boolean)]]
    contact_name: NotRequired[ContactName]
    contact_role: NotRequired[ContactRole]
    contact_email: NotRequired[Annotated[ContactEmail, WrapValidator(validate_email)]]


class EventRecord(TypedDict):
    brand: str
    type: Annotated[EventType, BeforeValidator(str.lower)]
    headline: EventHeadline
    event_date: CellDate
    source_url: NotRequired[WebUrl]


def describe_error(error: ErrorDetails, cells_by_field: dict[str, str]) -> str:
    field = str(error["loc"][0])
    label = LABELS_BY_FIELD[field]
    if error["type"] == "missing":
        return f"{label} is empty"
    if error["type"] in ("too_long", "string_too_long"):
        return f"{label} is longer than {error['ctx']['max_length']:,} characters"
    value = quote_text(cells_by_field[field])
    if error["type"] in ("greater_than_equal", "less_than_equal"):
        return f"{label} {value} is too far in the past or the future"
    template = ERROR_TEMPLATES_BY_FIELD.get(field, "{label} has characters that cannot be saved")
    return template.format(label=label, value=value)

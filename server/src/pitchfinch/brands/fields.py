"""Field rules shared by custom brands, the curator forms and spreadsheet imports."""

from datetime import date
from typing import Annotated

from pydantic import AfterValidator, EmailStr, Field

from pitchfinch.schemas import StorableText, TrimmedText

BrandName = Annotated[TrimmedText, Field(min_length=1, max_length=100)]
BrandDescription = Annotated[TrimmedText, Field(max_length=1000)]
ContactName = Annotated[TrimmedText, Field(max_length=100)]
ContactRole = Annotated[TrimmedText, Field(max_length=100)]
ContactEmail = Annotated[EmailStr, AfterValidator(str.lower)]
EventHeadline = Annotated[TrimmedText, Field(min_length=1, max_length=300)]
RecentNews = Annotated[TrimmedText, Field(max_length=300)]
SearchText = Annotated[StorableText, Field(max_length=100)]
CalendarDate = Annotated[date, Field(ge=date(1900, 1, 1), le=date(2100, 12, 31))]

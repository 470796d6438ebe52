from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field

from pitchfinch.brands.schemas import BrandReference
from pitchfinch.cursors import Cursor
from pitchfinch.pitches.models import Tone
from pitchfinch.schemas import ApiModel, QueryParameters, StorableText, TrimmedText

MAX_SUBJECT_LENGTH = 120
MAX_BODY_LENGTH = 3000


class PitchFilter(QueryParameters):
    brand_id: UUID | None = None
    cursor: str | None = None


class PitchCursor(Cursor):
    created_at: AwareDatetime = Field(
        gt=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(9999, 1, 1, tzinfo=UTC)
    )
    id: UUID


class GenerationRequest(ApiModel):
    brand_id: UUID
    tone: Tone
    angle: Annotated[TrimmedText, Field(max_length=200)] | None = None
    spark_id: UUID | None = None
    follow_up_to_pitch_id: UUID | None = None


class PitchUpdate(ApiModel):
    subject: StorableText = Field(max_length=MAX_SUBJECT_LENGTH)
    body: StorableText = Field(max_length=MAX_BODY_LENGTH)


class Pitch(ApiModel):
    id: UUID
    brand: BrandReference
    angle: str
    tone: Tone
    subject: str
    body: str
    created_at: datetime
    follow_up_to_pitch_id: UUID | None


class GeneratedPitch(Pitch):
    remaining_generations: int | None


class PitchPage(ApiModel):
    items: list[Pitch]
    next_cursor: str | None

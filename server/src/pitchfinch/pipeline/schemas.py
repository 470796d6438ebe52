from datetime import UTC, datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, Field, StringConstraints

from pitchfinch.brands.schemas import BrandReference
from pitchfinch.pipeline.models import ArchiveReason, Stage
from pitchfinch.schemas import ApiModel, QueryParameters, StorableText, quantize_to_hundredths

EditTime = Annotated[AwareDatetime, Field(ge=datetime(1970, 1, 1, tzinfo=UTC))]
MutationId = Annotated[StorableText, Field(min_length=1, max_length=100)]
DealValue = Annotated[
    Decimal, Field(ge=0, lt=10**12, decimal_places=2), AfterValidator(quantize_to_hundredths)
]
CurrencyCode = Annotated[str, StringConstraints(pattern=r"^[A-Za-z]{3}$", to_upper=True)]


class PipelineEntryUpdate(ApiModel):
    """An absent field is unchanged, as is a null `stage`, `note` or `followUpCount`.

    Null clears any other field.
    """

    updated_at: EditTime
    mutation_id: MutationId | None = None
    stage: Stage | None = None
    note: Annotated[StorableText, Field(max_length=1000)] | None = None
    deal_value: DealValue | None = None
    currency: CurrencyCode | None = None
    sent_pitch_id: UUID | None = None
    archive_reason: ArchiveReason | None = None
    follow_up_count: Annotated[int, Field(ge=0, le=2)] | None = None


class PipelineEntryDeletion(QueryParameters):
    updated_at: EditTime
    mutation_id: MutationId | None = None


class StageChange(ApiModel):
    from_stage: Stage | None = Field(alias="from")
    to_stage: Stage = Field(alias="to")
    at: datetime


class PipelineEntry(ApiModel):
    brand: BrandReference
    stage: Stage
    note: str
    deal_value: Decimal | None
    currency: str | None
    sent_pitch_id: UUID | None
    sent_pitch_updated_at: datetime | None
    archive_reason: ArchiveReason | None
    follow_up_count: int
    last_follow_up_at: datetime | None
    created_at: datetime
    updated_at: datetime
    stage_changes: list[StageChange]


class Pipeline(ApiModel):
    items: list[PipelineEntry]

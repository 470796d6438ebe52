from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query, status

from pitchfinch.auth.dependencies import CurrentUser
from pitchfinch.dependencies import SessionDependency
from pitchfinch.pipeline import service
from pitchfinch.pipeline.schemas import (
    Pipeline,
    PipelineEntry,
    PipelineEntryDeletion,
    PipelineEntryUpdate,
)

router = APIRouter(prefix="/pipeline", tags=["pipeline"])

BrandId = Annotated[UUID, Path(alias="brandId")]


@router.get("")
async def get_pipeline(session: SessionDependency, user: CurrentUser) -> Pipeline:
    return await service.get_pipeline(session, user=user)


@router.put("/{brandId}")
async def update_pipeline_entry(
    session: SessionDependency, user: CurrentUser, brand_id: BrandId, update: PipelineEntryUpdate
) -> PipelineEntry:
    return await service.update_entry(session, user=user, brand_id=brand_id, update=update)


@router.delete("/{brandId}", status_code=status.HTTP_204_NO_CONTENT)
async def delete_pipeline_entry(
    session: SessionDependency,
    user: CurrentUser,
    brand_id: BrandId,
    deletion: Annotated[PipelineEntryDeletion, Query()],
) -> None:
    await service.delete_entry(session, user=user, brand_id=brand_id, deletion=deletion)

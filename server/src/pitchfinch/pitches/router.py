from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, status

from pitchfinch.auth.dependencies import CurrentUser
from pitchfinch.dependencies import AiClientDependency, SessionDependency
from pitchfinch.pitches import generation, service
from pitchfinch.pitches.schemas import (
    GeneratedPitch,
    GenerationRequest,
    Pitch,
    PitchFilter,
    PitchPage,
    PitchUpdate,
)

router = APIRouter(prefix="/pitches", tags=["pitches"])


@router.post("/generate", status_code=status.HTTP_201_CREATED)
async def generate_pitch(
    session: SessionDependency,
    ai_client: AiClientDependency,
    user: CurrentUser,
    request: GenerationRequest,
) -> GeneratedPitch:
    return await generation.generate_pitch(session, ai_client=ai_client, user=user, request=request)


@router.get("")
async def list_pitches(
    session: SessionDependency, user: CurrentUser, filters: Annotated[PitchFilter, Query()]
) -> PitchPage:
    return await service.list_pitches(session, user=user, filters=filters)


@router.put("/{id}")
async def update_pitch(
    session: SessionDependency, user: CurrentUser, id: UUID, update: PitchUpdate
) -> Pitch:
    return await service.update_pitch(session, user=user, pitch_id=id, update=update)

"""Routes that let the dev app and its tests arrange server state."""

from fastapi import APIRouter, Request, status
from pydantic import AwareDatetime, Field
from sqlalchemy import delete

from dev.ai import AiMode
from dev.sample_pipeline import create_sample_entries
from pitchfinch.auth.dependencies import CurrentUser
from pitchfinch.clock import get_current_date
from pitchfinch.dependencies import AiClientDependency, SessionDependency
from pitchfinch.entitlements.schemas import Entitlement
from pitchfinch.entitlements.service import get_entitlement, set_pro_status
from pitchfinch.jobs.models import JobStatus
from pitchfinch.pipeline.edits import PIPELINE_ENTRY_LIMIT
from pitchfinch.schemas import ApiModel
from pitchfinch.sparks.job import run_weekly_job
from pitchfinch.sparks.models import Spark
from pitchfinch.sparks.weeks import get_week_start

router = APIRouter(prefix="/dev", include_in_schema=False)


class EntitlementUpdate(ApiModel):
    pro: bool
    expires_at: AwareDatetime | None = None


class AiModeUpdate(ApiModel):
    mode: AiMode


class SamplePipelineRequest(ApiModel):
    entry_count: int = Field(ge=1, le=PIPELINE_ENTRY_LIMIT)


class JobOutcome(ApiModel):
    status: JobStatus
    errors: list[str]


@router.post("/entitlement")
async def update_entitlement(
    session: SessionDependency, user: CurrentUser, update: EntitlementUpdate
) -> Entitlement:
    await set_pro_status(session, user_id=user.id, is_pro=update.pro, expires_at=update.expires_at)
    return await get_entitlement(session, user=user)


@router.post("/ai", status_code=status.HTTP_204_NO_CONTENT)
async def set_ai_mode(request: Request, update: AiModeUpdate) -> None:
    request.app.state.fake_ai_transport.mode = update.mode


@router.post("/sparks/generate")
async def generate_sparks(request: Request, ai_client: AiClientDependency) -> JobOutcome:
    run = await run_weekly_job(request.app.state.session_factory, ai_client=ai_client)
    return JobOutcome.model_validate(run)


@router.post("/sparks/clear", status_code=status.HTTP_204_NO_CONTENT)
async def clear_sparks(session: SessionDependency) -> None:
    week_start = get_week_start(get_current_date())
    await session.execute(delete(Spark).where(Spark.week_start == week_start))


@router.post("/pipeline", status_code=status.HTTP_204_NO_CONTENT)
async def create_sample_pipeline(
    session: SessionDependency, user: CurrentUser, request: SamplePipelineRequest
) -> None:
    await create_sample_entries(session, user_id=user.id, entry_count=request.entry_count)

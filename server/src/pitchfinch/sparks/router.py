from typing import Annotated

from fastapi import APIRouter, Query

from pitchfinch.auth.dependencies import CurrentUser
from pitchfinch.clock import get_current_date
from pitchfinch.dependencies import SessionDependency
from pitchfinch.sparks import service
from pitchfinch.sparks.schemas import SparkFilter, SparkWeek

router = APIRouter(tags=["sparks"])


@router.get("/sparks")
async def get_spark_week(
    session: SessionDependency, user: CurrentUser, filters: Annotated[SparkFilter, Query()]
) -> SparkWeek:
    day = filters.week_start or get_current_date()
    return await service.get_spark_week(session, user=user, day=day)

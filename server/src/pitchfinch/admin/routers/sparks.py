from contextlib import suppress
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Query, Request, Response
from sqlalchemy.ext.asyncio import AsyncSession

from pitchfinch.admin.dependencies import SessionFactoryDependency
from pitchfinch.admin.forms import FormValues, parse_form
from pitchfinch.admin.rendering import redirect_to, render_form, render_page
from pitchfinch.clock import get_current_date
from pitchfinch.curators import brands, events, sparks
from pitchfinch.curators.errors import InvalidFieldsError
from pitchfinch.curators.schemas import SparkFields
from pitchfinch.dependencies import AiClientDependency, SessionDependency
from pitchfinch.jobs.errors import JobAlreadyRunningError
from pitchfinch.jobs.models import JobKind
from pitchfinch.jobs.service import create_job_run
from pitchfinch.sparks import service
from pitchfinch.sparks.job import execute_weekly_job
from pitchfinch.sparks.models import Spark
from pitchfinch.sparks.schemas import MAX_WHY_NOW_LENGTH, SparkFilter
from pitchfinch.sparks.weeks import get_week_start

router = APIRouter(prefix="/sparks")


@router.get("")
async def list_sparks(
    request: Request, session: SessionDependency, filters: Annotated[SparkFilter, Query()]
) -> Response:
    current_week_start = get_week_start(get_current_date())
    week_start = get_week_start(filters.week_start or current_week_start)
    return render_page(
        request,
        "sparks/list.html",
        week_start=week_start,
        current_week_start=current_week_start,
        rows=await sparks.list_sparks(session, week_start=week_start),
        previous_weeks=await service.list_previous_weeks(session, week_start=current_week_start),
        last_run=await sparks.find_last_run(session),
    )


@router.post("/run")
async def start_weekly_job(
    request: Request,
    session: SessionDependency,
    session_factory: SessionFactoryDependency,
    ai_client: AiClientDependency,
    tasks: BackgroundTasks,
) -> Response:
    # The page then shows the progress of the run that is already executing.
    with suppress(JobAlreadyRunningError):
        run_id = await create_job_run(session, kind=JobKind.SPARKS)
        tasks.add_task(execute_weekly_job, session_factory, ai_client=ai_client, run_id=run_id)
    return redirect_to(request, "/admin/sparks")


@router.get("/{spark_id}")
async def show_spark_form(request: Request, session: SessionDependency, spark_id: UUID) -> Response:
    spark = await service.get_spark(session, spark_id=spark_id)
    return await render_spark_form(request, session, spark, {"why_now": spark.why_now})


@router.post("/{spark_id}")
async def update_spark(
    request: Request, session: SessionDependency, spark_id: UUID, values: FormValues
) -> Response:
    try:
        fields = parse_form(SparkFields, values)
    except InvalidFieldsError as error:
        spark = await service.get_spark(session, spark_id=spark_id)
        return await render_spark_form(request, session, spark, values, error)
    spark = await service.update_why_now(session, spark_id=spark_id, why_now=fields.why_now)
    return redirect_to(request, get_week_path(spark), notice="Spark saved.")


@router.post("/{spark_id}/remove")
async def remove_spark(request: Request, session: SessionDependency, spark_id: UUID) -> Response:
    spark = await service.hide_spark(session, spark_id=spark_id)
    return redirect_to(request, get_week_path(spark), notice="Spark removed.")


def get_week_path(spark: Spark) -> str:
    return f"/admin/sparks?weekStart={spark.week_start}"


async def render_spark_form(
    request: Request,
    session: AsyncSession,
    spark: Spark,
    values: dict[str, str],
    error: InvalidFieldsError | None = None,
) -> Response:
    return render_form(
        request,
        "sparks/form.html",
        values,
        error,
        brand=await brands.get_brand(session, brand_id=spark.brand_id),
        event=await events.get_event(session, event_id=spark.event_id),
        week_path=get_week_path(spark),
        max_length=MAX_WHY_NOW_LENGTH,
    )

from typing import Annotated

from fastapi import APIRouter, Query, Request, Response

from pitchfinch.admin.rendering import render_page
from pitchfinch.clock import get_current_date
from pitchfinch.curators import brands, sparks
from pitchfinch.curators.schemas import ListQuery
from pitchfinch.dependencies import SessionDependency
from pitchfinch.sparks.weeks import get_week_start

router = APIRouter()


@router.get("/")
async def show_overview(
    request: Request, session: SessionDependency, query: Annotated[ListQuery, Query()]
) -> Response:
    run_date = sparks.get_next_run_date()
    week_start = get_week_start(get_current_date())
    return render_page(
        request,
        "overview.html",
        run_date=run_date,
        brand_counts=await brands.count_active_brands(session),
        event_count=await sparks.count_qualifying_events(session, run_date=run_date),
        event_page=await sparks.list_qualifying_events(session, run_date=run_date, query=query),
        spark_count=len(await sparks.list_sparks(session, week_start=week_start)),
        last_run=await sparks.find_last_run(session),
    )

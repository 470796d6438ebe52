from typing import Literal

from fastapi import APIRouter
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader
from sqlalchemy import select

from pitchfinch.dependencies import SessionDependency
from pitchfinch.entitlements.service import FREE_GENERATION_LIMIT
from pitchfinch.schemas import ApiModel

router = APIRouter(tags=["public"])

templates = Environment(loader=PackageLoader("pitchfinch.public"), autoescape=True)


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health(session: SessionDependency) -> Health:
    await session.execute(select(1))
    return Health(status="ok")


@router.get("/privacy", include_in_schema=False)
async def get_privacy_page() -> HTMLResponse:
    return HTMLResponse(templates.get_template("privacy.html").render())


@router.get("/terms", include_in_schema=False)
async def get_terms_page() -> HTMLResponse:
    template = templates.get_template("terms.html")
    return HTMLResponse(template.render(free_generation_limit=FREE_GENERATION_LIMIT))

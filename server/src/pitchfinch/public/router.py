from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from pitchfinch.dependencies import SessionDependency
from pitchfinch.schemas import ApiModel

router = APIRouter(tags=["public"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health(session: SessionDependency) -> Health:
    await session.execute(select(1))
    return Health(status="ok")

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from pitchfinch.accounts.models import User
from pitchfinch.accounts.service import find_user
from pitchfinch.clock import get_current_time
from pitchfinch.entitlements.models import UsageCounter
from pitchfinch.entitlements.schemas import Entitlement
from pitchfinch.errors import NotFoundError

FREE_GENERATION_LIMIT = 3

GENERATION_COUNT = select(UsageCounter.generations).where(
    UsageCounter.user_id == bindparam("user_id"), UsageCounter.month == bindparam("month")
)


def has_pro(user: User) -> bool:
    return user.is_pro and (user.pro_expires_at is None or user.pro_expires_at > get_current_time())


def get_current_month() -> str:
    return f"{get_current_time():%Y-%m}"


def get_next_month_start() -> datetime:
    now = get_current_time()
    return datetime(now.year + now.month // 12, now.month % 12 + 1, 1, tzinfo=UTC)


async def get_remaining_generations(session: AsyncSession, *, user: User) -> int | None:
    """Return None for a Pro user, who has no quota."""
    if has_pro(user):
        return None
    parameters = {"user_id": user.id, "month": get_current_month()}
    generation_count: int | None = await session.scalar(GENERATION_COUNT, parameters)
    return max(FREE_GENERATION_LIMIT - (generation_count or 0), 0)


async def get_entitlement(session: AsyncSession, *, user: User) -> Entitlement:
    remaining_generations = await get_remaining_generations(session, user=user)
    is_pro = remaining_generations is None
    return Entitlement(
        pro=is_pro,
        expires_at=user.pro_expires_at if is_pro else None,
        remaining_generations=remaining_generations,
        generation_limit=None if is_pro else FREE_GENERATION_LIMIT,
        resets_at=None if is_pro else get_next_month_start(),
    )


async def set_pro_status(
    session: AsyncSession, *, user_id: UUID, is_pro: bool, expires_at: datetime | None
) -> None:
    """The only writer of Pro status. No production route may call it with a client's values."""
    user = await find_user(session, user_id=user_id)
    if user is None:
        raise NotFoundError(f"No user has the id {user_id}.")
    user.is_pro = is_pro
    user.pro_expires_at = expires_at

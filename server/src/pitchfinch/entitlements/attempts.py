"""Charges, rate-limits and refunds pitch generations."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pitchfinch.accounts.models import User
from pitchfinch.accounts.service import lock_user
from pitchfinch.clock import get_current_time
from pitchfinch.entitlements.errors import QuotaExceededError, RateLimitedError
from pitchfinch.entitlements.models import GenerationAttempt, UsageCounter
from pitchfinch.entitlements.service import FREE_GENERATION_LIMIT, get_current_month, has_pro

HOURLY_ATTEMPT_LIMIT = 120
RATE_LIMIT_WINDOW = timedelta(hours=1)
STALE_ATTEMPT_AGE = timedelta(seconds=60)

# Built once, because building them takes longer than executing them.
COUNT_RECENT_ATTEMPTS = select(func.count()).where(
    GenerationAttempt.user_id == bindparam("user_id"),
    GenerationAttempt.started_at > bindparam("window_start"),
)
INCREMENT_COUNTER = (
    insert(UsageCounter)
    .values(generations=1)
    .on_conflict_do_update(
        index_elements=[UsageCounter.user_id, UsageCounter.month],
        set_={"generations": UsageCounter.generations + 1},
        where=UsageCounter.generations < FREE_GENERATION_LIMIT,
    )
    .returning(UsageCounter.month)
    .execution_options(dml_strategy="raw")
)
INSERT_ATTEMPT = (
    insert(GenerationAttempt).returning(GenerationAttempt.id).execution_options(dml_strategy="raw")
)
CLOSE_ATTEMPT = (
    update(GenerationAttempt)
    .where(GenerationAttempt.id == bindparam("attempt_id"), GenerationAttempt.closed_at.is_(None))
    .values(closed_at=bindparam("current_time"))
    .returning(GenerationAttempt)
    .execution_options(synchronize_session=False)
)


async def open_attempt(session: AsyncSession, *, user: User) -> UUID:
    """Charge one generation and return the id of the attempt that records the charge."""
    await lock_user(session, user=user)
    await check_rate_limit(session, user=user)
    charged_month = None if has_pro(user) else await charge_quota(session, user=user)
    values = {"user_id": user.id, "charged_month": charged_month}
    return (await session.scalars(INSERT_ATTEMPT, values)).one()


async def check_rate_limit(session: AsyncSession, *, user: User) -> None:
    parameters = {"user_id": user.id, "window_start": get_current_time() - RATE_LIMIT_WINDOW}
    if (await session.scalars(COUNT_RECENT_ATTEMPTS, parameters)).one() >= HOURLY_ATTEMPT_LIMIT:
        raise RateLimitedError(f"The limit is {HOURLY_ATTEMPT_LIMIT} generations per hour.")


async def charge_quota(session: AsyncSession, *, user: User) -> str:
    """Increment the current month's counter and return that month."""
    values = {"user_id": user.id, "month": get_current_month()}
    charged_month: str | None = await session.scalar(INCREMENT_COUNTER, values)
    if charged_month is None:
        raise QuotaExceededError(f"The free plan has {FREE_GENERATION_LIMIT} generations a month.")
    return charged_month


async def close_attempt(session: AsyncSession, *, attempt_id: UUID) -> GenerationAttempt | None:
    """Return the attempt if this call closed it. Only then may its outcome be written."""
    parameters = {"attempt_id": attempt_id, "current_time": get_current_time()}
    return await session.scalar(CLOSE_ATTEMPT, parameters)


async def refund_attempt(session: AsyncSession, *, attempt_id: UUID) -> None:
    attempt = await close_attempt(session, attempt_id=attempt_id)
    if attempt is None or attempt.charged_month is None:
        return
    await session.execute(
        update(UsageCounter)
        .where(UsageCounter.user_id == attempt.user_id, UsageCounter.month == attempt.charged_month)
        .values(generations=UsageCounter.generations - 1)
    )


async def refund_stale_attempts(session: AsyncSession) -> None:
    """Refund the attempts that a crashed process left open."""
    attempt_ids = await session.scalars(
        select(GenerationAttempt.id)
        .where(
            GenerationAttempt.closed_at.is_(None),
            GenerationAttempt.started_at < get_current_time() - STALE_ATTEMPT_AGE,
        )
        # Every worker runs this, and a consistent lock order prevents deadlocks between them.
        .order_by(GenerationAttempt.user_id, GenerationAttempt.started_at)
    )
    for attempt_id in attempt_ids:
        await refund_attempt(session, attempt_id=attempt_id)


async def delete_expired_attempts(session: AsyncSession) -> None:
    """Delete the closed attempts that no longer count toward the rate limit."""
    await session.execute(
        delete(GenerationAttempt).where(
            GenerationAttempt.closed_at < get_current_time() - RATE_LIMIT_WINDOW
        )
    )

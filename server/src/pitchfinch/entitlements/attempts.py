"""Charges, rate-limits and refunds pitch generations."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, func, select, update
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


async def open_attempt(session: AsyncSession, *, user: User) -> UUID:
    """Charge one generation and return the id of the attempt that records the charge."""
    await lock_user(session, user=user)
    await check_rate_limit(session, user=user)
    charged_month = None if has_pro(user) else await charge_quota(session, user=user)
    statement = insert(GenerationAttempt).values(user_id=user.id, charged_month=charged_month)
    return (await session.scalars(statement.returning(GenerationAttempt.id))).one()


async def check_rate_limit(session: AsyncSession, *, user: User) -> None:
    statement = select(func.count()).where(
        GenerationAttempt.user_id == user.id,
        GenerationAttempt.started_at > get_current_time() - RATE_LIMIT_WINDOW,
    )
    if (await session.scalars(statement)).one() >= HOURLY_ATTEMPT_LIMIT:
        raise RateLimitedError(f"The limit is {HOURLY_ATTEMPT_LIMIT} generations per hour.")


async def charge_quota(session: AsyncSession, *, user: User) -> str:
    """Increment the current month's counter and return that month."""
    charged_month: str | None = await session.scalar(
        insert(UsageCounter)
        .values(user_id=user.id, month=get_current_month(), generations=1)
        .on_conflict_do_update(
            index_elements=[UsageCounter.user_id, UsageCounter.month],
            set_={"generations": UsageCounter.generations + 1},
            where=UsageCounter.generations < FREE_GENERATION_LIMIT,
        )
        .returning(UsageCounter.month)
    )
    if charged_month is None:
        raise QuotaExceededError(f"The free plan has {FREE_GENERATION_LIMIT} generations a month.")
    return charged_month


async def close_attempt(session: AsyncSession, *, attempt_id: UUID) -> GenerationAttempt | None:
    """Return the attempt if this call closed it. Only then may its outcome be written."""
    return await session.scalar(
        update(GenerationAttempt)
        .where(GenerationAttempt.id == attempt_id, GenerationAttempt.closed_at.is_(None))
        .values(closed_at=get_current_time())
        .returning(GenerationAttempt)
    )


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

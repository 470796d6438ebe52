"""Curator accounts, sign-in and the login limit."""

import asyncio
from datetime import timedelta
from uuid import UUID

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError
from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pitchfinch.clock import get_current_time
from pitchfinch.curators.errors import InvalidCredentialsError, LoginLimitError
from pitchfinch.curators.models import Curator, CuratorLogin, LoginAttempt
from pitchfinch.curators.schemas import Credentials, NewCredentials

LOGIN_LIFETIME = timedelta(days=14)
MAX_FAILED_LOGIN_COUNT = 10
LOGIN_LIMIT_MINUTES = 15

password_hasher = PasswordHasher()


async def save_curator(session: AsyncSession, *, credentials: NewCredentials) -> bool:
    """Create the account, or reset its password and end its logins. Return whether it is new."""
    password_hash = await asyncio.to_thread(password_hasher.hash, credentials.password)
    await delete_login_attempts(session, email=credentials.email)
    curator = await session.scalar(select(Curator).where(Curator.email == credentials.email))
    if curator is None:
        session.add(Curator(email=credentials.email, password_hash=password_hash))
        return True
    curator.password_hash = password_hash
    await session.execute(delete(CuratorLogin).where(CuratorLogin.curator_id == curator.id))
    return False


async def create_login(session: AsyncSession, *, credentials: Credentials) -> CuratorLogin:
    curator = await session.scalar(select(Curator).where(Curator.email == credentials.email))
    await record_login_attempt(session, email=credentials.email)
    is_verified = await asyncio.to_thread(verify_password, curator, credentials.password)
    if curator is None or not is_verified:
        raise InvalidCredentialsError("The email or password is incorrect.")

    now = get_current_time()
    await delete_login_attempts(session, email=credentials.email)
    await session.execute(delete(CuratorLogin).where(CuratorLogin.expires_at <= now))
    login = CuratorLogin(curator_id=curator.id, expires_at=now + LOGIN_LIFETIME)
    session.add(login)
    await session.flush()
    return login


async def find_signed_in_curator(session: AsyncSession, *, login_id: UUID) -> Curator | None:
    return await session.scalar(
        select(Curator)
        .join(CuratorLogin)
        .where(CuratorLogin.id == login_id, CuratorLogin.expires_at > get_current_time())
    )


async def delete_login(session: AsyncSession, *, login_id: UUID) -> None:
    await session.execute(delete(CuratorLogin).where(CuratorLogin.id == login_id))


def verify_password(curator: Curator | None, password: str) -> bool:
    if curator is None:
        # Hashing takes as long as verifying, so the response time reveals no account.
        password_hasher.hash(password)
        return False
    try:
        return password_hasher.verify(curator.password_hash, password)
    except VerifyMismatchError:
        return False


async def record_login_attempt(session: AsyncSession, *, email: str) -> None:
    """Commit the attempt before its password is verified, so concurrent attempts all count."""
    window_start = get_current_time() - timedelta(minutes=LOGIN_LIMIT_MINUTES)
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(f"login:{email}"))))
    await session.execute(delete(LoginAttempt).where(LoginAttempt.attempted_at <= window_start))
    result = await session.execute(select(func.count()).where(LoginAttempt.email == email))
    if result.scalar_one() >= MAX_FAILED_LOGIN_COUNT:
        raise LoginLimitError(
            f"This account had {MAX_FAILED_LOGIN_COUNT} failed sign-ins in "
            f"{LOGIN_LIMIT_MINUTES} minutes. Try again later."
        )
    session.add(LoginAttempt(email=email))
    await session.commit()


async def delete_login_attempts(session: AsyncSession, *, email: str) -> None:
    await session.execute(delete(LoginAttempt).where(LoginAttempt.email == email))

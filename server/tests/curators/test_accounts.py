import asyncio
from collections import Counter
from datetime import timedelta

import pytest
import time_machine

from pitchfinch.clock import get_current_time
from pitchfinch.curators.accounts import create_login, find_signed_in_curator, save_curator
from pitchfinch.curators.schemas import Credentials, NewCredentials
from pitchfinch.errors import DomainError
from tests.curators.factories import CURATOR_EMAIL, CURATOR_PASSWORD, create_curator


@pytest.fixture(autouse=True)
async def curator(session):
    return await create_curator(session)


@pytest.fixture
def attempt_login(session_factory):
    async def get_outcome(password=CURATOR_PASSWORD, email=CURATOR_EMAIL):
        async with session_factory() as session:
            try:
                await create_login(session, credentials=Credentials(email=email, password=password))
            except DomainError as error:
                return error.code
            await session.commit()
            return "signed_in"

    return get_outcome


async def fail_logins(attempt_login, attempt_count):
    return await asyncio.gather(*(attempt_login("incorrect") for _ in range(attempt_count)))


async def test_concurrent_attempts_cannot_exceed_the_limit(attempt_login):
    outcomes = await fail_logins(attempt_login, 15)

    assert Counter(outcomes) == {"invalid_credentials": 10, "login_limit": 5}


async def test_limit_ends_after_fifteen_minutes(attempt_login):
    await fail_logins(attempt_login, 10)

    with time_machine.travel(get_current_time() + timedelta(minutes=15, seconds=1)):
        assert await attempt_login() == "signed_in"


async def test_limit_applies_to_one_account(attempt_login, session):
    other_curator = await create_curator(session, email="other@pitchfinch.example")
    await fail_logins(attempt_login, 10)

    assert await attempt_login(email=other_curator.email) == "signed_in"


async def test_successful_login_resets_the_count(attempt_login):
    await fail_logins(attempt_login, 9)
    await attempt_login()

    assert await attempt_login("incorrect") == "invalid_credentials"


async def test_password_reset_lifts_the_limit_for_the_new_password_only(attempt_login, session):
    await fail_logins(attempt_login, 10)
    credentials = NewCredentials(email=CURATOR_EMAIL, password="another long password")

    await save_curator(session, credentials=credentials)
    await session.commit()

    assert await attempt_login() == "invalid_credentials"
    assert await attempt_login(credentials.password) == "signed_in"


async def test_login_expires_after_fourteen_days(session):
    credentials = Credentials(email=CURATOR_EMAIL, password=CURATOR_PASSWORD)
    login = await create_login(session, credentials=credentials)

    with time_machine.travel(get_current_time() + timedelta(days=14, seconds=1)):
        assert await find_signed_in_curator(session, login_id=login.id) is None

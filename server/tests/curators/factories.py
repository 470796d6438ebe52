from argon2 import PasswordHasher

from pitchfinch.curators.models import Curator
from tests.support.factories import insert_row

CURATOR_EMAIL = "ada@pitchfinch.example"
CURATOR_PASSWORD = "correct horse battery"
# A hash records its own cost parameters, so this one verifies in under a millisecond.
PASSWORD_HASH = PasswordHasher(time_cost=1, memory_cost=8, parallelism=1).hash(CURATOR_PASSWORD)


async def create_curator(session, **overrides):
    defaults = {"email": CURATOR_EMAIL, "password_hash": PASSWORD_HASH}
    return await insert_row(session, Curator, defaults, overrides)

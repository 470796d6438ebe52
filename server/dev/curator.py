"""The curator login of the dev server."""

from sqlalchemy.ext.asyncio import AsyncSession

from pitchfinch.curators.accounts import save_curator
from pitchfinch.curators.schemas import NewCredentials

DEV_CREDENTIALS = NewCredentials(email="curator@pitchfinch.example", password="pitchfinch-dev")


async def create_dev_curator(session: AsyncSession) -> None:
    await save_curator(session, credentials=DEV_CREDENTIALS)
    await session.flush()

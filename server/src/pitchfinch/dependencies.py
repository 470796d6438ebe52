"""FastAPI dependencies for the objects that `create_app` stores on the application."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from pitchfinch.ai.client import AiClient
from pitchfinch.database import SessionFactory
from pitchfinch.settings import AppSettings


async def get_settings(connection: HTTPConnection) -> AppSettings:
    settings: AppSettings = connection.app.state.settings
    return settings


async def get_ai_client(connection: HTTPConnection) -> AiClient:
    ai_client: AiClient = connection.app.state.ai_client
    return ai_client


async def get_session(request: Request) -> AsyncIterator[AsyncSession]:
    """Provide the request's session and commit it when the handler returns without an error.

    The session of a GET request has no transaction: each statement commits by itself.
    """
    state, is_read = request.app.state, request.method == "GET"
    session_factory: SessionFactory = (
        state.read_session_factory if is_read else state.session_factory
    )
    async with session_factory() as session:
        yield session
        if not is_read:
            await session.commit()


AiClientDependency = Annotated[AiClient, Depends(get_ai_client)]
SettingsDependency = Annotated[AppSettings, Depends(get_settings)]
# The "function" scope commits before the response is sent, so a failed commit is never a 200.
SessionDependency = Annotated[AsyncSession, Depends(get_session, scope="function")]

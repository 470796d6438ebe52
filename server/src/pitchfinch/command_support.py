"""Database access and error reporting shared by the operator commands."""

import asyncio
from collections.abc import Awaitable, Callable, Iterator
from contextlib import contextmanager
from typing import NoReturn, TypeVar

import typer
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncSession

from pitchfinch.database import (
    UNDEFINED_TABLE,
    SessionFactory,
    create_database_engine,
    create_session_factory,
    get_sqlstate,
)
from pitchfinch.errors import DatabaseUnavailableError, DomainError
from pitchfinch.settings import DatabaseSettings, SettingsError, load_settings

ResultT = TypeVar("ResultT")


def exit_with_error(message: str) -> NoReturn:
    typer.echo(message, err=True)
    raise typer.Exit(code=1)


@contextmanager
def report_errors() -> Iterator[None]:
    """Turn an expected failure into a message and exit code 1, without a traceback."""
    try:
        yield
    except DatabaseUnavailableError as error:
        exit_with_error(f"Cannot connect to PostgreSQL at DATABASE_URL: {error.__cause__}")
    except (SettingsError, DomainError) as error:
        exit_with_error(str(error))
    except DBAPIError as error:
        if error.connection_invalidated:
            exit_with_error("The connection to PostgreSQL at DATABASE_URL was lost.")
        if get_sqlstate(error) == UNDEFINED_TABLE:
            exit_with_error("The database schema is out of date. Run `pitchfinch migrate`.")
        raise


def run_with_session_factory(callback: Callable[[SessionFactory], Awaitable[ResultT]]) -> ResultT:
    """Run `callback`, which manages its own transactions, against `DATABASE_URL`."""

    async def run_callback() -> ResultT:
        engine = create_database_engine(load_settings(DatabaseSettings).database_url)
        try:
            return await callback(create_session_factory(engine))
        finally:
            await engine.dispose()

    with report_errors():
        return asyncio.run(run_callback())


def run_in_session(callback: Callable[[AsyncSession], Awaitable[ResultT]]) -> ResultT:
    """Run `callback` against `DATABASE_URL`, commit, and return its result."""

    async def run_transaction(session_factory: SessionFactory) -> ResultT:
        async with session_factory() as session:
            result = await callback(session)
            await session.commit()
            return result

    return run_with_session_factory(run_transaction)

"""Creates and drops development and test databases."""

import asyncio
import os
import signal
import sys
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from urllib.parse import urlsplit
from uuid import uuid4

import asyncpg

from pitchfinch.settings import SettingsError

DEFAULT_DATABASE_URL = "postgresql://localhost/pitchfinch_dev"
ALLOWED_NAME_SUFFIXES = ("_dev", "_test")
SETUP_HELP = """\
Start PostgreSQL, and set DATABASE_URL to a role that may create databases, for example:
  export DATABASE_URL=postgresql://USER:PASSWORD@localhost/pitchfinch_dev"""


def get_configured_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def get_database_name(database_url: str) -> str:
    """Return the name in `database_url`, refusing one that could be a production database."""
    name = urlsplit(database_url).path.removeprefix("/")
    if not name.endswith(ALLOWED_NAME_SUFFIXES):
        raise SettingsError(
            f"The database name {name!r} in DATABASE_URL must end in _dev or _test."
        )
    return name


def generate_test_database_url() -> str:
    """Return the address of a uniquely named database on the configured PostgreSQL server."""
    parts = urlsplit(get_configured_database_url())
    query = f"?{parts.query}" if parts.query else ""
    return f"{parts.scheme}://{parts.netloc}/pitchfinch_{uuid4().hex[:12]}_test{query}"


async def execute_on_server(database_url: str, statement: str) -> None:
    connection = await asyncpg.connect(database_url, database="postgres", timeout=5)
    try:
        await connection.execute(statement)
    finally:
        await connection.close()


async def create_database(database_url: str) -> None:
    """Create the database unless it exists."""
    name = get_database_name(database_url)
    with suppress(asyncpg.DuplicateDatabaseError):
        await execute_on_server(
            database_url, f"CREATE DATABASE \"{name}\" TEMPLATE template0 ENCODING 'UTF8'"
        )


async def drop_database(database_url: str) -> None:
    name = get_database_name(database_url)
    await execute_on_server(database_url, f'DROP DATABASE IF EXISTS "{name}"')


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Provide the address of an empty database, for a process that exits after this block."""
    database_url = generate_test_database_url()
    asyncio.run(create_database(database_url))
    try:
        yield database_url
    finally:
        # Process managers repeat their signal, which must not interrupt the drop.
        signal.signal(signal.SIGINT, signal.SIG_IGN)
        signal.signal(signal.SIGTERM, signal.SIG_IGN)
        asyncio.run(drop_database(database_url))


@contextmanager
def report_setup_errors() -> Iterator[None]:
    """Exit with instructions instead of a traceback when the environment is not set up."""
    try:
        yield
    except SettingsError as error:
        sys.exit(str(error))
    except (OSError, asyncpg.PostgresError, asyncpg.InterfaceError) as error:
        sys.exit(f"Cannot use PostgreSQL at DATABASE_URL: {error}\n{SETUP_HELP}")

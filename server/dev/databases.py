"""Creates and drops development and test databases."""

import os
from contextlib import suppress
from urllib.parse import urlsplit
from uuid import uuid4

import asyncpg

DEFAULT_DATABASE_URL = "postgresql://localhost/pitchfinch_dev"
ALLOWED_NAME_SUFFIXES = ("_dev", "_test")


def get_configured_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def get_database_name(database_url: str) -> str:
    """Return the name in `database_url`, refusing one that could be a production database."""
    name = urlsplit(database_url).path.removeprefix("/")
    if not name.endswith(ALLOWED_NAME_SUFFIXES):
        raise ValueError(f"The database name {name!r} must end in _dev or _test.")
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

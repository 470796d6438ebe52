"""Alembic's entry point, for both `migrate_database` and the `alembic` command."""

import asyncio

from alembic import context
from sqlalchemy import Connection

from pitchfinch.database import create_database_engine, enable_transactions
from pitchfinch.models import metadata
from pitchfinch.settings import DatabaseSettings, load_settings


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_migrate(database_url: str) -> None:
    engine = create_database_engine(database_url)
    try:
        async with enable_transactions(engine).connect() as connection:
            await connection.run_sync(run_migrations)
    finally:
        await engine.dispose()


asyncio.run(
    connect_and_migrate(
        context.config.attributes.get("database_url")
        or load_settings(DatabaseSettings).database_url
    )
)

"""Fails if the models differ from the schema that the migrations build."""

import asyncio
import sys

from alembic import command
from alembic.util import CommandError

from dev.databases import create_database, drop_database, generate_test_database_url
from pitchfinch.migrations import create_alembic_config, migrate_database


def check_migrations() -> None:
    database_url = generate_test_database_url()
    asyncio.run(create_database(database_url))
    try:
        migrate_database(database_url)
        command.check(create_alembic_config(database_url))
    except CommandError as error:
        sys.exit(str(error))
    finally:
        asyncio.run(drop_database(database_url))


if __name__ == "__main__":
    check_migrations()

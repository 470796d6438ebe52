"""Fails if the models differ from the schema that the migrations build."""

import sys

from alembic import command
from alembic.util import CommandError

from dev.databases import create_temporary_database, report_setup_errors
from pitchfinch.migrations import create_alembic_config, migrate_database


def check_migrations() -> None:
    with report_setup_errors(), create_temporary_database() as database_url:
        try:
            migrate_database(database_url)
            command.check(create_alembic_config(database_url))
        except CommandError as error:
            sys.exit(str(error))


if __name__ == "__main__":
    check_migrations()

"""The dev server: `python -m dev`."""

import asyncio
import signal
from contextlib import ExitStack, suppress
from typing import Annotated

import typer
import uvicorn

from dev.app import create_dev_app
from dev.curator import create_dev_curator
from dev.databases import (
    create_database,
    create_temporary_database,
    get_configured_database_url,
    get_database_name,
    report_setup_errors,
)
from dev.seed import seed_database
from pitchfinch.database import create_database_engine, create_session_factory
from pitchfinch.log_config import configure_logging
from pitchfinch.migrations import migrate_database


async def load_initial_data(database_url: str, *, is_empty: bool) -> None:
    engine = create_database_engine(database_url)
    async with create_session_factory(engine).begin() as session:
        await (create_dev_curator(session) if is_empty else seed_database(session))
    await engine.dispose()


def run_dev_server(
    host: str = "127.0.0.1",
    port: int = 8000,
    temporary_database: Annotated[
        bool, typer.Option("--temporary-database", help="Use a new database, dropped on exit.")
    ] = False,
    empty: Annotated[bool, typer.Option("--empty", help="Load no sample brands.")] = False,
) -> None:
    """Serve the API with sample data, a fake sign-in and a fake AI model."""
    # By default SIGTERM ends the process without running the clean-up below.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with ExitStack() as cleanup, suppress(KeyboardInterrupt):
        with report_setup_errors():
            if temporary_database:
                database_url = cleanup.enter_context(create_temporary_database())
            else:
                database_url = get_configured_database_url()
                asyncio.run(create_database(database_url))
            app = create_dev_app(database_url)
            migrate_database(database_url)
        asyncio.run(load_initial_data(database_url, is_empty=empty))
        typer.echo(f"Using the database {get_database_name(database_url)}.")
        config = uvicorn.Config(app, host=host, port=port, timeout_graceful_shutdown=1)
        configure_logging()
        uvicorn.Server(config).run()


if __name__ == "__main__":
    typer.run(run_dev_server)

"""The operator's `pitchfinch` command."""

import asyncio
from datetime import UTC, datetime, time
from functools import partial
from typing import Annotated
from uuid import UUID

import typer

from pitchfinch.ai.client import create_ai_client
from pitchfinch.command_support import (
    exit_with_error,
    report_errors,
    run_in_session,
    run_with_session_factory,
)
from pitchfinch.curators.commands import app as curator_commands
from pitchfinch.database import SessionFactory
from pitchfinch.entitlements.service import set_pro_status
from pitchfinch.garbage_collection import configure_garbage_collector
from pitchfinch.jobs.errors import JobAlreadyRunningError
from pitchfinch.jobs.models import JobRun
from pitchfinch.log_config import configure_logging
from pitchfinch.migrations import migrate_database
from pitchfinch.settings import AiSettings, DatabaseSettings, load_settings
from pitchfinch.sparks.job import run_weekly_job
from pitchfinch.spreadsheets.commands import app as spreadsheet_commands

RETRY_INTERVAL_SECONDS = 1

app = typer.Typer(
    help="Operate a Pitchfinch server.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
    callback=configure_garbage_collector,
)
app.add_typer(curator_commands)
app.add_typer(spreadsheet_commands)


@app.command("migrate")
def migrate_schema() -> None:
    """Upgrade the database schema to the current version."""
    with report_errors():
        migrate_database(load_settings(DatabaseSettings).database_url)
    typer.echo("The database schema is up to date.")


@app.command()
def grant_pro(
    user_id: Annotated[UUID, typer.Argument(help="The account id shown in the app's Profile.")],
    until: Annotated[
        datetime,
        typer.Option(formats=["%Y-%m-%d"], help="The last day of Pro, in UTC. A past day ends it."),
    ],
) -> None:
    """Give a user Pro through a date."""
    expires_at = datetime.combine(until.date(), time(23, 59, 59), UTC)
    run_in_session(partial(set_pro_status, user_id=user_id, is_pro=True, expires_at=expires_at))
    typer.echo(f"Pro for user {user_id} ends at {expires_at:%Y-%m-%d %H:%M:%S} UTC.")


@app.command()
def generate_sparks() -> None:
    """Top up this week's sparks, after any run that is already in progress."""
    configure_logging()
    run = run_with_session_factory(run_weekly_job_when_idle)
    if run.result:
        typer.echo(
            "Sparks created for the week of {week_start}: {created_count}".format(**run.result)
        )
    if run.errors:
        exit_with_error("\n".join(run.errors))


async def run_weekly_job_when_idle(session_factory: SessionFactory) -> JobRun:
    ai_client = create_ai_client(load_settings(AiSettings))
    async with ai_client.http_client:
        while True:
            try:
                return await run_weekly_job(session_factory, ai_client=ai_client)
            except JobAlreadyRunningError:
                await asyncio.sleep(RETRY_INTERVAL_SECONDS)

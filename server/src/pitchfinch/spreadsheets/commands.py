from pathlib import Path
from typing import Annotated

import typer
from sqlalchemy.ext.asyncio import AsyncSession

from pitchfinch.command_support import exit_with_error, run_in_session
from pitchfinch.spreadsheets import service
from pitchfinch.spreadsheets.cells import quote_text
from pitchfinch.spreadsheets.errors import AmbiguousDateOrderError
from pitchfinch.spreadsheets.limits import MAX_FILE_BYTES, MAX_PRO_ONLY_DAYS
from pitchfinch.spreadsheets.schemas import DateOrder, ImportKind, ImportPlan, RowStatus

app = typer.Typer()

FileArgument = Annotated[
    Path, typer.Argument(exists=True, dir_okay=False, help="A CSV or XLSX file.")
]
DryRunOption = Annotated[bool, typer.Option("--dry-run", help="Show the result and save nothing.")]
DateOrderOption = Annotated[
    DateOrder | None,
    typer.Option(
        case_sensitive=False,
        help="Whether the day (dmy) or the month (mdy) comes first, if the file does not show it.",
    ),
]
ProOnlyDaysOption = Annotated[
    int | None,
    typer.Option(min=0, max=MAX_PRO_ONLY_DAYS, help="Days for which new brands are Pro-only."),
]


@app.command()
def import_brands(
    file: FileArgument,
    dry_run: DryRunOption = False,
    date_order: DateOrderOption = None,
    pro_only_days: ProOnlyDaysOption = None,
) -> None:
    """Add and update brands and their contacts. Exits 1 if any row needs fixing."""
    run_import(
        file, ImportKind.BRANDS, dry_run=dry_run, date_order=date_order, pro_only_days=pro_only_days
    )


@app.command()
def import_events(
    file: FileArgument, dry_run: DryRunOption = False, date_order: DateOrderOption = None
) -> None:
    """Add and update brand events. Exits 1 if any row needs fixing."""
    run_import(file, ImportKind.EVENTS, dry_run=dry_run, date_order=date_order)


@app.command()
def export_brands() -> None:
    """Write all brands and their contacts to standard output as CSV."""
    typer.echo(run_in_session(service.export_brands), nl=False)


def run_import(
    path: Path,
    kind: ImportKind,
    *,
    dry_run: bool,
    date_order: DateOrder | None,
    pro_only_days: int | None = None,
) -> None:
    with path.open("rb") as file:
        # One byte past the limit is enough for the service to refuse the file.
        data = file.read(MAX_FILE_BYTES + 1)

    async def import_data(session: AsyncSession) -> ImportPlan:
        try:
            plan = await service.plan_import(
                session, kind=kind, data=data, date_order=date_order, pro_only_days=pro_only_days
            )
        except AmbiguousDateOrderError as error:
            exit_with_error(f"{error} Add --date-order dmy or --date-order mdy.")
        return plan if dry_run else await service.apply_import(session, plan=plan)

    result = run_in_session(import_data)
    typer.echo("\n".join(format_report(result)))
    if dry_run:
        typer.echo("Dry run: nothing was saved.")
    if result.counts[RowStatus.INVALID]:
        raise typer.Exit(code=1)


def format_report(plan: ImportPlan) -> list[str]:
    labels = {RowStatus.INVALID: "skipped", RowStatus.UPDATED: "updated"}
    lines = [
        f"Row {row.row_number} {labels[row.status]}, {quote_text(row.display_values[0])}: "
        f"{row.detail}"
        for row in plan.rows
        if row.status in labels
    ]
    if plan.unknown_columns:
        lines.append(f"Unknown columns, ignored: {', '.join(plan.unknown_columns)}")
    counts = plan.counts
    lines.append(
        f"{counts[RowStatus.NEW]:,} new, {counts[RowStatus.UPDATED]:,} updated, "
        f"{counts[RowStatus.UNCHANGED]:,} unchanged, {counts[RowStatus.INVALID]:,} to fix"
    )
    return lines

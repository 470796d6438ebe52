"""Imports and exports the directory. Custom brands are neither read nor written."""

import asyncio
from importlib.resources import files

from sqlalchemy.ext.asyncio import AsyncSession

from pitchfinch.spreadsheets.brand_changes import compute_brand_changes
from pitchfinch.spreadsheets.directory import (
    compute_directory_checksum,
    load_directory,
    select_referenced_brands,
)
from pitchfinch.spreadsheets.event_changes import compute_event_changes
from pitchfinch.spreadsheets.export import format_brands_csv, select_export_rows
from pitchfinch.spreadsheets.parsing import parse_file
from pitchfinch.spreadsheets.schemas import (
    DateOrder,
    ImportKind,
    ImportPlan,
    ParsedFile,
    ProgressCallback,
)
from pitchfinch.spreadsheets.writing import acquire_import_lock, write_changes


async def plan_import(
    session: AsyncSession,
    *,
    kind: ImportKind,
    data: bytes,
    date_order: DateOrder | None = None,
    pro_only_days: int | None = None,
) -> ImportPlan:
    """Compare the CSV or XLSX file `data` with the directory, and write nothing.

    `date_order` applies to date columns whose values do not determine one. `pro_only_days`
    applies to new brands without a "pro only until" value. Raises `UnreadableFileError` or
    `AmbiguousDateOrderError`.
    """
    source = await asyncio.to_thread(parse_file, data, kind, date_order)
    return await build_plan(session, source=source, pro_only_days=pro_only_days)


async def apply_import(
    session: AsyncSession, *, plan: ImportPlan, report_progress: ProgressCallback | None = None
) -> ImportPlan:
    """Write the valid rows of `plan` and return the actual outcome. The caller commits.

    Other imports wait for this transaction. If the file's brands have changed since `plan` was
    made, the rows are compared with them again.
    """
    await acquire_import_lock(session)
    checksum = await compute_directory_checksum(
        session, kind=plan.kind, brands=plan.referenced_brands
    )
    if checksum != plan.directory_checksum:
        plan = await build_plan(session, source=plan.source, pro_only_days=plan.pro_only_days)
    await write_changes(session, changes=plan.changes, report_progress=report_progress)
    return plan


async def export_brands(session: AsyncSession) -> bytes:
    """Return the directory as UTF-8 CSV in the import's columns, with one row per contact."""
    result = await session.execute(select_export_rows())
    return await asyncio.to_thread(format_brands_csv, result.all())


def read_template(kind: ImportKind) -> bytes:
    """Return a CSV file with every column of `kind` and example rows."""
    return (files("pitchfinch.spreadsheets") / "templates" / f"{kind}.csv").read_bytes()


async def build_plan(
    session: AsyncSession, *, source: ParsedFile, pro_only_days: int | None
) -> ImportPlan:
    brands = await asyncio.to_thread(select_referenced_brands, source)
    # The checksum comes first, so that an edit between the two queries invalidates the plan.
    checksum = await compute_directory_checksum(session, kind=source.kind, brands=brands)
    directory = await load_directory(session, kind=source.kind, brands=brands)
    if source.kind is ImportKind.BRANDS:
        changes = await asyncio.to_thread(
            compute_brand_changes, source.rows, directory, pro_only_days
        )
    else:
        changes = await asyncio.to_thread(compute_event_changes, source.rows, directory)
    return ImportPlan(source, pro_only_days, brands, checksum, changes)

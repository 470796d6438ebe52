"""Imports and exports the directory. Custom brands are neither read nor written."""

import asyncio
from importlib.resources import files

from sqlalchemy.ext.asyncio import AsyncSession

from pitchfinch.spreadsheets import storage
from pitchfinch.spreadsheets.brand_changes import compute_brand_changes
from pitchfinch.spreadsheets.event_changes import compute_event_changes
from pitchfinch.spreadsheets.export import format_brands_csv
from pitchfinch.spreadsheets.parsing import parse_file
from pitchfinch.spreadsheets.schemas import (
    DateOrder,
    DirectorySnapshot,
    ImportKind,
    ImportPlan,
    ParsedFile,
    ProgressCallback,
)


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
    directory = await storage.load_directory(session, kind=kind)
    return await asyncio.to_thread(build_plan, source, directory, pro_only_days)


async def apply_import(
    session: AsyncSession, *, plan: ImportPlan, report_progress: ProgressCallback | None = None
) -> ImportPlan:
    """Write the valid rows of `plan` and return the actual outcome. The caller commits.

    Other imports wait for this transaction. If the directory has changed since `plan` was made,
    the rows are compared with it again.
    """
    await storage.acquire_import_lock(session)
    directory = await storage.load_directory(session, kind=plan.kind)
    if directory != plan.directory:
        plan = await asyncio.to_thread(build_plan, plan.source, directory, plan.pro_only_days)
    await storage.write_changes(session, changes=plan.changes, report_progress=report_progress)
    return plan


async def export_brands(session: AsyncSession) -> bytes:
    """Return the directory as UTF-8 CSV in the import's columns, with one row per contact."""
    directory = await storage.load_directory(session, kind=ImportKind.BRANDS)
    return await asyncio.to_thread(format_brands_csv, directory)


def read_template(kind: ImportKind) -> bytes:
    """Return a CSV file with every column of `kind` and example rows."""
    return (files("pitchfinch.spreadsheets") / "templates" / f"{kind}.csv").read_bytes()


def build_plan(
    source: ParsedFile, directory: DirectorySnapshot, pro_only_days: int | None
) -> ImportPlan:
    if source.kind is ImportKind.BRANDS:
        changes = compute_brand_changes(source.rows, directory, pro_only_days)
    else:
        changes = compute_event_changes(source.rows, directory)
    return ImportPlan(source, pro_only_days, directory, changes)

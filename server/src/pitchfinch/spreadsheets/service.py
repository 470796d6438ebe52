"""Imports and exports the directory. Custom brands are neither read nor written."""

import asyncio
from importlib.resources import files

from sqlalchemy.ext.asyncio import AsyncSession

from pitchfinch.brands.models import Brand
from pitchfinch.spreadsheets import storage
from pitchfinch.spreadsheets.brand_changes import compute_brand_changes
from pitchfinch.spreadsheets.event_changes import compute_event_changes
from pitchfinch.spreadsheets.export import format_brands_csv
from pitchfinch.spreadsheets.parsing import parse_file
from pitchfinch.spreadsheets.schemas import (
    ChangeSet,
    DateOrder,
    ImportKind,
    ImportPlan,
    ParsedFile,
    ProgressCallback,
    RowStatus,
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
    changes = await compute_changes(session, source=source, pro_only_days=pro_only_days)
    return build_plan(source, pro_only_days, changes)


async def apply_import(
    session: AsyncSession, *, plan: ImportPlan, report_progress: ProgressCallback | None = None
) -> ImportPlan:
    """Write the valid rows of `plan` and return the actual outcome. The caller commits.

    The directory may have changed since `plan` was made, so the rows are compared with it
    again, under a lock that makes other imports wait for this transaction.
    """
    await storage.acquire_import_lock(session)
    changes = await compute_changes(session, source=plan.source, pro_only_days=plan.pro_only_days)
    await storage.write_changes(session, changes=changes, report_progress=report_progress)
    return build_plan(plan.source, plan.pro_only_days, changes)


async def export_brands(session: AsyncSession) -> bytes:
    """Return the directory as UTF-8 CSV in the import's columns, with one row per contact."""
    brands = await storage.load_brands(session)
    contacts = await storage.load_contacts(session)
    return await asyncio.to_thread(format_brands_csv, brands, contacts)


def read_template(kind: ImportKind) -> bytes:
    """Return a CSV file with every column of `kind` and example rows."""
    return (files("pitchfinch.spreadsheets") / "templates" / f"{kind}.csv").read_bytes()


async def compute_changes(
    session: AsyncSession, *, source: ParsedFile, pro_only_days: int | None
) -> ChangeSet:
    brands = await storage.load_brands(session)
    if source.kind is ImportKind.EVENTS:
        events = await storage.load_events(session)
        return await asyncio.to_thread(compute_event_changes, source.rows, brands, events)
    contacts = await storage.load_contacts(session)
    return await asyncio.to_thread(
        compute_brand_changes, source.rows, brands, contacts, pro_only_days
    )


def build_plan(source: ParsedFile, pro_only_days: int | None, changes: ChangeSet) -> ImportPlan:
    status_order = list(RowStatus)
    return ImportPlan(
        source=source,
        pro_only_days=pro_only_days,
        rows=sorted(changes.rows, key=lambda row: (status_order.index(row.status), row.row_number)),
        new_brand_count=len(changes.inserts.get(Brand, [])),
    )

"""Imports a pending upload as a job, so that any worker can report its progress."""

from dataclasses import asdict

from pitchfinch.curators.models import PendingUpload
from pitchfinch.curators.schemas import ImportOptions
from pitchfinch.curators.uploads import delete_upload
from pitchfinch.database import SessionFactory
from pitchfinch.jobs.models import JobResult
from pitchfinch.jobs.runner import JobProgress
from pitchfinch.spreadsheets.schemas import ImportKind, ImportPlan, RowStatus
from pitchfinch.spreadsheets.service import apply_import, plan_import


async def import_upload(
    session_factory: SessionFactory,
    upload: PendingUpload,
    options: ImportOptions,
    progress: JobProgress,
) -> JobResult:
    async def report_progress(done_count: int, total_count: int) -> None:
        progress.done_count = done_count
        progress.total_count = total_count

    async with session_factory.begin() as session:
        plan = await plan_import(
            session,
            kind=ImportKind(upload.kind),
            data=upload.content,
            date_order=options.date_order,
            pro_only_days=options.pro_only_days,
        )
        plan = await apply_import(session, plan=plan, report_progress=report_progress)
        await delete_upload(session, upload_id=upload.id)
    return summarize_import(plan, upload.filename)


def summarize_import(plan: ImportPlan, filename: str) -> JobResult:
    return {
        "kind": plan.kind,
        "filename": filename,
        "counts": {status: plan.counts[status] for status in RowStatus},
        "display_columns": plan.display_columns,
        "invalid_rows": [asdict(row) for row in plan.rows if row.status is RowStatus.INVALID],
    }

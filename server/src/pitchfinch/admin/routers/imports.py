"""An import is an upload, a preview that writes nothing, and a job that applies the file."""

from functools import partial
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Query, Request, Response, UploadFile
from sqlalchemy.ext.asyncio import AsyncSession

from pitchfinch.admin.dependencies import PathUpload, SessionFactoryDependency
from pitchfinch.admin.forms import FormValues, parse_form
from pitchfinch.admin.rendering import redirect_to, render_form, render_page
from pitchfinch.admin.security import CurrentCurator
from pitchfinch.curators import brands, uploads
from pitchfinch.curators.errors import InvalidFieldsError
from pitchfinch.curators.import_job import import_upload
from pitchfinch.curators.schemas import ImportOptions, ImportRowQuery
from pitchfinch.dependencies import SessionDependency
from pitchfinch.errors import NotFoundError
from pitchfinch.jobs.errors import JobAlreadyRunningError
from pitchfinch.jobs.models import JobKind
from pitchfinch.jobs.runner import execute_job_run
from pitchfinch.jobs.service import create_job_run, get_job_run, list_job_runs
from pitchfinch.spreadsheets import limits
from pitchfinch.spreadsheets.errors import AmbiguousDateOrderError, UnreadableFileError
from pitchfinch.spreadsheets.schemas import ImportKind
from pitchfinch.spreadsheets.service import plan_import

RECENT_RUN_COUNT = 5

RowQuery = Annotated[ImportRowQuery, Query()]

router = APIRouter(prefix="/import")


@router.get("")
async def show_upload_forms(request: Request, session: SessionDependency) -> Response:
    return await render_upload_forms(request, session)


@router.post("/{kind}")
async def upload_file(
    request: Request,
    session: SessionDependency,
    curator: CurrentCurator,
    kind: ImportKind,
    file: UploadFile,
) -> Response:
    # PostgreSQL cannot store NUL.
    filename = (file.filename or "").replace("\x00", "")
    upload = await uploads.create_upload(
        session, curator=curator, kind=kind, filename=filename, content=await file.read()
    )
    return redirect_to(request, f"/admin/import/uploads/{upload.id}")


@router.get("/uploads/{upload_id}")
async def show_preview(
    request: Request, session: SessionDependency, upload: PathUpload, query: RowQuery
) -> Response:
    try:
        plan = await plan_import(
            session, kind=ImportKind(upload.kind), data=upload.content, date_order=query.date_order
        )
    except UnreadableFileError as error:
        field_error = InvalidFieldsError({upload.kind: f"{upload.filename}: {error}"})
        return await render_upload_forms(request, session, field_error)
    except AmbiguousDateOrderError as error:
        return render_page(request, "imports/date_order.html", upload=upload, question=str(error))
    return render_page(
        request,
        "imports/preview.html",
        upload=upload,
        plan=plan,
        query=query,
        pro_only_days=brands.PROPOSED_PRO_ONLY_DAYS,
        is_directory_empty=await brands.is_directory_empty(session),
    )


@router.post("/uploads/{upload_id}/apply")
async def start_import(
    request: Request,
    session: SessionDependency,
    session_factory: SessionFactoryDependency,
    upload: PathUpload,
    values: FormValues,
    tasks: BackgroundTasks,
) -> Response:
    options = parse_form(ImportOptions, values)
    try:
        run_id = await create_job_run(session, kind=JobKind.IMPORT)
    except JobAlreadyRunningError:
        path = f"/admin/import/uploads/{upload.id}?dateOrder={options.date_order or ''}"
        notice = "Another import is still running. Try again in a moment."
        return redirect_to(request, path, notice=notice, tint="red")
    job = partial(import_upload, session_factory, upload, options)
    tasks.add_task(execute_job_run, session_factory, run_id=run_id, job=job)
    return redirect_to(request, f"/admin/import/runs/{run_id}")


@router.post("/uploads/{upload_id}/cancel")
async def cancel_import(
    request: Request, session: SessionDependency, upload: PathUpload
) -> Response:
    await uploads.delete_upload(session, upload_id=upload.id)
    return redirect_to(request, "/admin/import", notice="Import canceled. Nothing was changed.")


@router.get("/runs/{run_id}")
async def show_import_run(
    request: Request, session: SessionDependency, run_id: UUID, query: RowQuery
) -> Response:
    run = await get_job_run(session, run_id=run_id)
    if run.kind is not JobKind.IMPORT:
        raise NotFoundError(f"The run {run_id} is not an import.")
    return render_page(request, "imports/run.html", run=run, query=query)


async def render_upload_forms(
    request: Request, session: AsyncSession, error: InvalidFieldsError | None = None
) -> Response:
    runs = await list_job_runs(session, kind=JobKind.IMPORT, limit=RECENT_RUN_COUNT)
    return render_form(request, "imports/upload.html", {}, error, runs=runs, limits=limits)

from fastapi import APIRouter, Response

from pitchfinch.clock import get_current_date
from pitchfinch.dependencies import SessionDependency
from pitchfinch.spreadsheets import service
from pitchfinch.spreadsheets.schemas import ImportKind

router = APIRouter()


@router.get("/export/brands.csv")
async def export_brands(session: SessionDependency) -> Response:
    content = await service.export_brands(session)
    return create_csv_response(content, f"pitchfinch-brands-{get_current_date()}.csv")


@router.get("/import/templates/{kind}.csv")
async def download_template(kind: ImportKind) -> Response:
    return create_csv_response(service.read_template(kind), f"{kind}-template.csv")


def create_csv_response(content: bytes, filename: str) -> Response:
    headers = {"Content-Disposition": f'attachment; filename="{filename}"'}
    return Response(content, media_type="text/csv", headers=headers)

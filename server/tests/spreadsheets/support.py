import io
from zipfile import ZIP_DEFLATED, ZipFile

from openpyxl import Workbook
from sqlalchemy import select

from pitchfinch.spreadsheets.parsing import parse_file
from pitchfinch.spreadsheets.schemas import ImportKind
from pitchfinch.spreadsheets.service import apply_import, plan_import

BRAND_HEADER = "Name,Category,Website"
BRAND_ROW = "Dewleaf Skin,Beauty,dewleaf.example"


def encode_lines(*lines):
    return "\n".join(lines).encode()


def create_workbook(rows):
    workbook = Workbook()
    for row in rows:
        workbook.active.append(row)
    return workbook


def encode_workbook(workbook):
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def encode_archive(contents_by_path):
    output = io.BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        for path, content in contents_by_path.items():
            archive.writestr(path, content)
    return output.getvalue()


def parse_brands(data, date_order=None):
    return parse_file(data, ImportKind.BRANDS, date_order)


def parse_brand_values(data, date_order=None):
    return [row.values for row in parse_brands(data, date_order).rows]


async def import_data(session, data, kind=ImportKind.BRANDS, **options):
    plan = await plan_import(session, kind=kind, data=data, **options)
    result = await apply_import(session, plan=plan)
    await session.commit()
    return result


def get_outcomes(plan):
    """Return each row's status and detail, by row number."""
    return {row.row_number: (row.status, row.detail) for row in plan.rows}


async def load_all(session, model, order_by=None):
    statement = select(model).order_by(order_by).execution_options(populate_existing=True)
    return (await session.scalars(statement)).all()

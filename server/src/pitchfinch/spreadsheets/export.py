import csv
import io
from collections.abc import Iterable
from datetime import datetime, time
from typing import Any

from sqlalchemy import ColumnElement, Select

from pitchfinch.brands.models import Brand, BrandContact
from pitchfinch.brands.service import select_directory_brands
from pitchfinch.categories import Category
from pitchfinch.spreadsheets.cells import escape_formula
from pitchfinch.spreadsheets.columns import BRAND_COLUMNS


def get_model_column(field: str) -> ColumnElement[Any]:
    model = BrandContact if field.startswith("contact_") else Brand
    return model.__table__.columns[field.removeprefix("contact_")]


def select_export_rows() -> Select[*tuple[Any, ...]]:
    """Select the values of `BRAND_COLUMNS`: one row per contact, or per brand that has none."""
    columns = [get_model_column(column.field) for column in BRAND_COLUMNS]
    return (
        select_directory_brands()
        .outerjoin(BrandContact)
        .with_only_columns(*columns)
        .order_by(Brand.search_name, Brand.website_key, BrandContact.email)
    )


def format_brands_csv(rows: Iterable[Iterable[object]]) -> bytes:
    output = io.StringIO()
    writer = csv.writer(output)
    writer.writerow(column.label for column in BRAND_COLUMNS)
    writer.writerows(map(format_cell, row) for row in rows)
    # Without a byte order mark, Excel reads the file in the system's legacy encoding.
    return output.getvalue().encode("utf-8-sig")


def format_cell(value: object) -> str:
    match value:
        case Category():
            return value.capitalize()
        case str():
            return escape_formula(value)
        case None:
            return ""
        case bool():
            return "yes" if value else "no"
        case datetime():
            return value.date().isoformat() if value.time() == time.min else value.isoformat()
        case _:
            return str(value)

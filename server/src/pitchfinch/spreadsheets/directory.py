"""Reads the stored directory in bulk, as plain values without ORM instances."""

from typing import Any

from sqlalchemy import Select, Text, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pitchfinch.brands.models import Brand, BrandContact, BrandEvent
from pitchfinch.brands.service import select_directory_brands
from pitchfinch.database import convert_to_dicts
from pitchfinch.spreadsheets.schemas import DirectorySnapshot, ImportKind

ValuesQuery = Select[*tuple[Any, ...]]


def build_directory_queries(kind: ImportKind) -> dict[str, ValuesQuery]:
    """Return the queries that an import of `kind` depends on, by `DirectorySnapshot` field."""
    directory = select_directory_brands()
    brands = directory.with_only_columns(
        Brand.id,
        Brand.name,
        Brand.search_name,
        Brand.category,
        Brand.description,
        Brand.website,
        Brand.website_key,
        Brand.open_since,
        Brand.pro_only_until,
        Brand.is_active,
    )
    if kind is ImportKind.EVENTS:
        events = directory.join(BrandEvent).with_only_columns(*BrandEvent.__table__.columns)
        return {"brands": brands, "events": events}
    contacts = directory.join(BrandContact).with_only_columns(
        BrandContact.id,
        BrandContact.brand_id,
        BrandContact.name.label("contact_name"),
        BrandContact.role.label("contact_role"),
        BrandContact.email.label("contact_email"),
    )
    return {"brands": brands, "contacts": contacts}


async def load_directory(session: AsyncSession, *, kind: ImportKind) -> DirectorySnapshot:
    queries = build_directory_queries(kind)
    return DirectorySnapshot(
        **{name: convert_to_dicts(await session.execute(query)) for name, query in queries.items()}
    )


async def compute_directory_checksum(session: AsyncSession, *, kind: ImportKind) -> int:
    """Hash the rows of `load_directory` in PostgreSQL, which is much faster than loading them."""
    checksum = 0
    for query in build_directory_queries(kind).values():
        row_text = cast(query.subquery().table_valued(), Text)
        checksum += int(
            await session.scalar(select(func.sum(func.hashtextextended(row_text, 0)))) or 0
        )
    return checksum

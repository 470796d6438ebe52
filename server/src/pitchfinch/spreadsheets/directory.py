"""Reads the stored directory in bulk, as plain values without ORM instances."""

from collections.abc import Iterable
from typing import Any

from sqlalchemy import ARRAY, Select, Text, cast, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from pitchfinch.brands.models import Brand, BrandContact, BrandEvent
from pitchfinch.brands.normalization import get_website_key, normalize_search_text
from pitchfinch.brands.service import select_directory_brands
from pitchfinch.database import convert_to_dicts
from pitchfinch.spreadsheets.event_changes import parse_website_key
from pitchfinch.spreadsheets.schemas import DirectorySnapshot, ImportKind, ParsedFile

ValuesQuery = Select[*tuple[Any, ...]]


def select_texts(texts: Iterable[str | None]) -> Select[str]:
    """One array parameter, since a statement takes at most 32,767 parameters."""
    return select(func.unnest(literal(list(texts), ARRAY(Text))))


def select_referenced_brands(source: ParsedFile) -> Select[Brand]:
    """Select the directory brands that the rows of `source` can match."""
    rows = [row.values for row in source.rows if not row.error]
    if source.kind is ImportKind.BRANDS:
        website_keys = {get_website_key(row["website"]) for row in rows}
        return select_directory_brands().where(Brand.website_key.in_(select_texts(website_keys)))
    references = {row["brand"] for row in rows}
    return select_directory_brands().where(
        Brand.website_key.in_(select_texts(map(parse_website_key, references)))
        | Brand.search_name.in_(select_texts(map(normalize_search_text, references)))
    )


def build_directory_queries(kind: ImportKind, directory: Select[Brand]) -> dict[str, ValuesQuery]:
    """Return the queries that an import of `kind` depends on, by `DirectorySnapshot` field."""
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


async def load_directory(
    session: AsyncSession, *, kind: ImportKind, brands: Select[Brand]
) -> DirectorySnapshot:
    queries = build_directory_queries(kind, brands)
    return DirectorySnapshot(
        **{name: convert_to_dicts(await session.execute(query)) for name, query in queries.items()}
    )


async def compute_directory_checksum(
    session: AsyncSession, *, kind: ImportKind, brands: Select[Brand]
) -> int:
    """Hash the rows of `load_directory` in PostgreSQL, which is much faster than loading them."""
    checksum = 0
    for query in build_directory_queries(kind, brands).values():
        row_text = cast(query.subquery().table_valued(), Text)
        checksum += int(
            await session.scalar(select(func.sum(func.hashtextextended(row_text, 0)))) or 0
        )
    return checksum

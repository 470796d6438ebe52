"""Lists and edits directory brands. Every query excludes custom brands."""

from collections import Counter
from datetime import UTC, datetime, time
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from pitchfinch.brands.models import Brand, BrandContact, BrandEvent
from pitchfinch.brands.normalization import get_website_key, normalize_search_text
from pitchfinch.brands.service import build_name_search_condition, select_directory_brands
from pitchfinch.categories import Category
from pitchfinch.clock import get_current_time
from pitchfinch.curators.errors import InvalidFieldsError
from pitchfinch.curators.pages import Page, fetch_page
from pitchfinch.curators.schemas import BrandFields, BrandQuery, BrandStatus
from pitchfinch.errors import NotFoundError

PROPOSED_PRO_ONLY_DAYS = 7


async def list_brands(session: AsyncSession, *, query: BrandQuery) -> Page:
    """Each row is a brand, its contact count and its event count."""
    statement = select_directory_brands().add_columns(
        select(func.count()).where(BrandContact.brand_id == Brand.id).scalar_subquery(),
        select(func.count()).where(BrandEvent.brand_id == Brand.id).scalar_subquery(),
    )
    if query.q:
        statement = statement.where(build_name_search_condition(query.q))
    if query.category:
        statement = statement.where(Brand.category == query.category)
    if query.status:
        statement = statement.where(build_status_condition(query.status))
    return await fetch_page(
        session, statement=statement, sort_columns=(Brand.search_name, Brand.id), query=query
    )


def build_status_condition(status: BrandStatus) -> ColumnElement[bool]:
    if status is BrandStatus.PRO_ONLY:
        return Brand.is_active & (Brand.pro_only_until > get_current_time())
    return Brand.is_active == (status is BrandStatus.ACTIVE)


def select_matching_brand_ids(search_text: str) -> Select[UUID]:
    """As a subquery, the name search uses its index even inside an OR with another table."""
    return select(Brand.id).where(build_name_search_condition(search_text)).correlate(None)


async def count_active_brands(session: AsyncSession) -> Counter[Category]:
    statement = select_directory_brands().with_only_columns(Brand.category, func.count())
    rows = await session.execute(statement.where(Brand.is_active).group_by(Brand.category))
    return Counter(dict(rows.all()))


async def is_directory_empty(session: AsyncSession) -> bool:
    return not await session.scalar(select(select_directory_brands().exists()))


async def get_brand(session: AsyncSession, *, brand_id: UUID) -> Brand:
    brand = await session.scalar(select_directory_brands().where(Brand.id == brand_id))
    if brand is None:
        raise NotFoundError(f"No directory brand has the id {brand_id}.")
    return brand


async def save_brand(session: AsyncSession, *, brand: Brand, fields: BrandFields) -> None:
    """Write `fields` to `brand`, which may be new."""
    website_key = get_website_key(fields.website)
    try:
        async with session.begin_nested():
            copy_fields(fields, brand)
            brand.website_key = website_key
            session.add(brand)
    except IntegrityError:
        name = await session.scalar(select(Brand.name).where(Brand.website_key == website_key))
        raise InvalidFieldsError({"website": f"“{name}” already has this website."}) from None


def copy_fields(fields: BrandFields, brand: Brand) -> None:
    brand.name = fields.name
    brand.search_name = normalize_search_text(fields.name)
    brand.category = fields.category
    brand.website = fields.website
    brand.description = fields.description
    brand.open_since = fields.open_since
    # The form shows only the day, so an unchanged day keeps the stored time.
    if fields.pro_only_until is None:
        brand.pro_only_until = None
    elif brand.pro_only_until is None or brand.pro_only_until.date() != fields.pro_only_until:
        brand.pro_only_until = datetime.combine(fields.pro_only_until, time.min, UTC)

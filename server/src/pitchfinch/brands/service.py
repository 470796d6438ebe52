from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, or_, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle

from pitchfinch.accounts.models import User
from pitchfinch.brands import schemas
from pitchfinch.brands.errors import BrandNotFoundError
from pitchfinch.brands.models import Brand, BrandContact, BrandEvent
from pitchfinch.brands.normalization import normalize_search_text
from pitchfinch.clock import get_current_time
from pitchfinch.cursors import PAGE_SIZE
from pitchfinch.entitlements.errors import ProRequiredError
from pitchfinch.entitlements.service import has_pro

NEW_BRAND_AGE = timedelta(days=30)
DETAIL_EVENT_LIMIT = 10

REFERENCE_COLUMNS = (
    Brand.id,
    Brand.name,
    Brand.category,
    Brand.owner_id.is_not(None).label("is_custom"),
)
# Selects a row's `brand` attribute in the shape of `schemas.BrandReference`.
BRAND_REFERENCE: Bundle[Any] = Bundle("brand", *REFERENCE_COLUMNS)


def select_directory_brands() -> Select[Brand]:
    """Select the curated brands, inactive and Pro-only ones included, and no custom brand."""
    return select(Brand).where(Brand.owner_id.is_(None))


def select_visible_brands(user: User) -> Select[Brand]:
    """Select the brands that `user` may see. Any other brand is a 404."""
    statement = select(Brand).where(
        Brand.is_active, or_(Brand.owner_id.is_(None), Brand.owner_id == user.id)
    )
    if has_pro(user):
        return statement
    return statement.where(
        or_(Brand.pro_only_until.is_(None), Brand.pro_only_until <= get_current_time())
    )


def build_name_search_condition(search_text: str) -> ColumnElement[bool]:
    """Match names that contain `search_text`, ignoring case and accents."""
    return Brand.search_name.contains(normalize_search_text(search_text), autoescape=True)


def build_is_new_condition() -> ColumnElement[bool]:
    return Brand.added_at > get_current_time() - NEW_BRAND_AGE


def select_brand_summaries(user: User) -> Select[*tuple[Any, ...]]:
    return select_visible_brands(user).with_only_columns(
        *REFERENCE_COLUMNS, Brand.open_since, build_is_new_condition().label("is_new")
    )


def build_filter_conditions(filters: schemas.BrandFilter) -> list[ColumnElement[bool]]:
    conditions = []
    if filters.category:
        conditions.append(Brand.category == filters.category)
    if filters.q:
        conditions.append(build_name_search_condition(filters.q))
    if filters.new:
        conditions.append(build_is_new_condition())
    if filters.cursor:
        cursor = schemas.BrandCursor.decode(filters.cursor)
        conditions.append(tuple_(Brand.search_name, Brand.id) > (cursor.search_name, cursor.id))
    return conditions


async def list_brands(
    session: AsyncSession, *, user: User, filters: schemas.BrandFilter
) -> schemas.BrandPage:
    result = await session.execute(
        select_brand_summaries(user)
        .add_columns(Brand.search_name)
        .where(*build_filter_conditions(filters))
        .order_by(Brand.search_name, Brand.id)
        .limit(PAGE_SIZE + 1)
    )
    rows = [row._asdict() for row in result]
    next_cursor = schemas.BrandCursor.encode_next_page(rows)
    return schemas.BrandPage(items=rows[:PAGE_SIZE], next_cursor=next_cursor)


async def get_visible_brand(session: AsyncSession, *, user: User, brand_id: UUID) -> Brand:
    brand = await session.scalar(select_visible_brands(user).where(Brand.id == brand_id))
    if brand is None:
        raise BrandNotFoundError
    return brand


def select_latest_events(brand_id: UUID) -> Select[BrandEvent]:
    return (
        select(BrandEvent)
        .where(BrandEvent.brand_id == brand_id)
        .order_by(BrandEvent.event_date.desc(), BrandEvent.id)
    )


async def get_brand_detail(
    session: AsyncSession, *, user: User, brand_id: UUID
) -> schemas.BrandDetail:
    contact_count = select(func.count()).where(BrandContact.brand_id == brand_id).scalar_subquery()
    result = await session.execute(
        select_brand_summaries(user)
        .add_columns(Brand.description, Brand.website, Brand.recent_news)
        .add_columns(contact_count.label("contact_count"))
        .where(Brand.id == brand_id)
    )
    row = result.one_or_none()
    if row is None:
        raise BrandNotFoundError
    events = await session.scalars(select_latest_events(brand_id).limit(DETAIL_EVENT_LIMIT))
    return schemas.BrandDetail(**row._asdict(), events=events.all())


async def list_contacts(
    session: AsyncSession, *, user: User, brand_id: UUID
) -> schemas.ContactList:
    await get_visible_brand(session, user=user, brand_id=brand_id)
    if not has_pro(user):
        raise ProRequiredError("Brand contacts require Pro.")
    contacts = await session.scalars(
        select(BrandContact)
        .where(BrandContact.brand_id == brand_id)
        .order_by(BrandContact.name, BrandContact.email)
    )
    return schemas.ContactList(items=contacts.all())

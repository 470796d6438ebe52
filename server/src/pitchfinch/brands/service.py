from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Boolean, ColumnElement, Select, bindparam, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle

from pitchfinch.accounts.models import User
from pitchfinch.brands import schemas
from pitchfinch.brands.errors import BrandNotFoundError
from pitchfinch.brands.models import Brand, BrandContact, BrandEvent
from pitchfinch.brands.normalization import build_search_pattern
from pitchfinch.clock import get_current_time
from pitchfinch.entitlements.errors import ProRequiredError
from pitchfinch.entitlements.service import has_pro

NEW_BRAND_AGE = timedelta(days=30)
DETAIL_EVENT_LIMIT = 10

REFERENCE_COLUMNS = (
    Brand.id,
    Brand.name,
    Brand.category,
    Brand.is_custom.label("is_custom"),
)
# Selects a row's `brand` attribute in the shape of `schemas.BrandReference`.
BRAND_REFERENCE: Bundle[Any] = Bundle("brand", *REFERENCE_COLUMNS)
IS_NEW = Brand.added_at > bindparam(
    "new_since", callable_=lambda: get_current_time() - NEW_BRAND_AGE
)
SUMMARY_COLUMNS = (*REFERENCE_COLUMNS, Brand.open_since, IS_NEW.label("is_new"))
# Takes the parameters of `get_visibility_parameters`.
VISIBLE_BRANDS = select(Brand).where(
    Brand.is_active,
    or_(Brand.owner_id.is_(None), Brand.owner_id == bindparam("viewer_id")),
    or_(
        bindparam("viewer_has_pro", type_=Boolean),
        Brand.pro_only_until.is_(None),
        Brand.pro_only_until <= bindparam("current_time", callable_=get_current_time),
    ),
)
VISIBLE_BRAND_BY_ID = VISIBLE_BRANDS.where(Brand.id == bindparam("brand_id"))
LATEST_EVENTS = (
    select(BrandEvent)
    .where(BrandEvent.brand_id == bindparam("brand_id"))
    .order_by(BrandEvent.event_date.desc(), BrandEvent.id)
)


def get_visibility_parameters(user: User) -> dict[str, object]:
    return {"viewer_id": user.id, "viewer_has_pro": has_pro(user)}


def select_directory_brands() -> Select[Brand]:
    """Select the curated brands, inactive and Pro-only ones included, and no custom brand."""
    return select(Brand).where(Brand.owner_id.is_(None))


def select_visible_brands(user: User) -> Select[Brand]:
    """Select the brands that `user` may see. Any other brand is a 404."""
    return VISIBLE_BRANDS.params(get_visibility_parameters(user))


def build_name_search_condition(search_text: str) -> ColumnElement[bool]:
    """Match names that contain `search_text`, ignoring case and accents."""
    return Brand.search_name.like(build_search_pattern(search_text))


async def get_visible_brand(session: AsyncSession, *, user: User, brand_id: UUID) -> Brand:
    parameters = get_visibility_parameters(user) | {"brand_id": brand_id}
    brand: Brand | None = await session.scalar(VISIBLE_BRAND_BY_ID, parameters)
    if brand is None:
        raise BrandNotFoundError
    return brand


async def get_brand_detail(
    session: AsyncSession, *, user: User, brand_id: UUID
) -> schemas.BrandDetail:
    contact_count = select(func.count()).where(BrandContact.brand_id == brand_id).scalar_subquery()
    result = await session.execute(
        select_visible_brands(user)
        .with_only_columns(*SUMMARY_COLUMNS, Brand.description, Brand.website, Brand.recent_news)
        .add_columns(contact_count.label("contact_count"))
        .where(Brand.id == brand_id)
    )
    row = result.one_or_none()
    if row is None:
        raise BrandNotFoundError
    events = await session.scalars(LATEST_EVENTS.limit(DETAIL_EVENT_LIMIT), {"brand_id": brand_id})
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

"""Brands that a creator adds, which only that creator sees."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pitchfinch.accounts.models import User
from pitchfinch.accounts.service import lock_user
from pitchfinch.brands.errors import BrandNotFoundError
from pitchfinch.brands.models import Brand
from pitchfinch.brands.normalization import normalize_search_text
from pitchfinch.brands.schemas import BrandDetail, CustomBrandInput
from pitchfinch.brands.service import get_brand_detail, get_visible_brand
from pitchfinch.clock import get_current_date
from pitchfinch.errors import LimitExceededError

CUSTOM_BRAND_LIMIT = 2000


def assign_fields(brand: Brand, fields: CustomBrandInput) -> None:
    brand.name = fields.name
    brand.search_name = normalize_search_text(fields.name)
    brand.category = fields.category
    brand.website = fields.website
    brand.description = fields.description or ""
    brand.recent_news = fields.recent_news


async def lock_custom_brand(session: AsyncSession, *, user: User, brand_id: UUID) -> Brand:
    await lock_user(session, user=user)
    brand = await get_visible_brand(session, user=user, brand_id=brand_id)
    if brand.owner_id != user.id:
        raise BrandNotFoundError
    return brand


async def create_custom_brand(
    session: AsyncSession, *, user: User, fields: CustomBrandInput
) -> BrandDetail:
    await lock_user(session, user=user)
    brand_count = await session.scalars(select(func.count()).where(Brand.owner_id == user.id))
    if brand_count.one() >= CUSTOM_BRAND_LIMIT:
        raise LimitExceededError(f"The limit is {CUSTOM_BRAND_LIMIT:,} custom brands per user.")
    brand = Brand(owner_id=user.id, open_since=get_current_date())
    assign_fields(brand, fields)
    session.add(brand)
    await session.flush()
    return await get_brand_detail(session, user=user, brand_id=brand.id)


async def update_custom_brand(
    session: AsyncSession, *, user: User, brand_id: UUID, fields: CustomBrandInput
) -> BrandDetail:
    assign_fields(await lock_custom_brand(session, user=user, brand_id=brand_id), fields)
    return await get_brand_detail(session, user=user, brand_id=brand_id)


async def delete_custom_brand(session: AsyncSession, *, user: User, brand_id: UUID) -> None:
    """Delete the brand and, through `ON DELETE CASCADE`, its pipeline entry and pitches."""
    await session.delete(await lock_custom_brand(session, user=user, brand_id=brand_id))

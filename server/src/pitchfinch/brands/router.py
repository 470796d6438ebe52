from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, status

from pitchfinch.auth.dependencies import CurrentUser
from pitchfinch.brands import custom_brands, listing, service
from pitchfinch.brands.schemas import (
    BrandDetail,
    BrandFilter,
    BrandPage,
    ContactList,
    CustomBrandInput,
)
from pitchfinch.dependencies import SessionDependency

router = APIRouter(prefix="/brands", tags=["brands"])


@router.get("")
async def list_brands(
    session: SessionDependency, user: CurrentUser, filters: Annotated[BrandFilter, Query()]
) -> BrandPage:
    return await listing.list_brands(session, user=user, filters=filters)


@router.get("/{id}")
async def get_brand(session: SessionDependency, user: CurrentUser, id: UUID) -> BrandDetail:
    return await service.get_brand_detail(session, user=user, brand_id=id)


@router.get("/{id}/contacts")
async def list_contacts(session: SessionDependency, user: CurrentUser, id: UUID) -> ContactList:
    return await service.list_contacts(session, user=user, brand_id=id)


@router.post("", status_code=status.HTTP_201_CREATED)
async def create_custom_brand(
    session: SessionDependency, user: CurrentUser, fields: CustomBrandInput
) -> BrandDetail:
    return await custom_brands.create_custom_brand(session, user=user, fields=fields)


@router.put("/{id}")
async def update_custom_brand(
    session: SessionDependency, user: CurrentUser, id: UUID, fields: CustomBrandInput
) -> BrandDetail:
    return await custom_brands.update_custom_brand(session, user=user, brand_id=id, fields=fields)


@router.delete("/{id}", status_code=status.HTTP_204_NO_CONTENT)
async def delete_custom_brand(session: SessionDependency, user: CurrentUser, id: UUID) -> None:
    await custom_brands.delete_custom_brand(session, user=user, brand_id=id)

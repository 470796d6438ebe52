"""Lists and edits the contacts of directory brands."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from pitchfinch.brands.models import Brand, BrandContact
from pitchfinch.brands.service import select_directory_brands
from pitchfinch.curators.brands import select_matching_brand_ids
from pitchfinch.curators.errors import InvalidFieldsError
from pitchfinch.curators.pages import Page, fetch_page
from pitchfinch.curators.schemas import ContactFields, ListQuery
from pitchfinch.errors import NotFoundError


def select_contacts() -> Select[BrandContact, Brand]:
    statement = select_directory_brands().join(BrandContact)
    return statement.with_only_columns(BrandContact, Brand)


async def list_contacts(session: AsyncSession, *, query: ListQuery) -> Page:
    """Each row is a contact and its brand."""
    statement = select_contacts()
    if query.q:
        statement = statement.where(
            BrandContact.brand_id.in_(select_matching_brand_ids(query.q))
            | BrandContact.name.icontains(query.q, autoescape=True)
            | BrandContact.email.contains(query.q.lower(), autoescape=True)
        )
    sort_columns = (BrandContact.email, BrandContact.id)
    return await fetch_page(session, statement=statement, sort_columns=sort_columns, query=query)


async def list_brand_contacts(session: AsyncSession, *, brand: Brand) -> Sequence[BrandContact]:
    statement = select(BrandContact).where(BrandContact.brand_id == brand.id)
    return (await session.scalars(statement.order_by(BrandContact.email))).all()


async def get_contact(session: AsyncSession, *, contact_id: UUID) -> BrandContact:
    statement = select_contacts().where(BrandContact.id == contact_id)
    contact: BrandContact | None = await session.scalar(statement)
    if contact is None:
        raise NotFoundError(f"No contact has the id {contact_id}.")
    return contact


async def save_contact(
    session: AsyncSession, *, contact: BrandContact, fields: ContactFields
) -> None:
    """Write `fields` to `contact`, which may be new."""
    try:
        async with session.begin_nested():
            contact.name = fields.name
            contact.role = fields.role
            contact.email = fields.email
            session.add(contact)
    except IntegrityError:
        message = "This brand already has a contact with this email."
        raise InvalidFieldsError({"email": message}) from None

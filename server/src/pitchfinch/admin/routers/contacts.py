from typing import Annotated

from fastapi import APIRouter, Query, Request, Response

from pitchfinch.admin.dependencies import PathBrand, PathContact
from pitchfinch.admin.forms import FormValues, parse_form, read_form_values
from pitchfinch.admin.rendering import redirect_to, render_form, render_page
from pitchfinch.brands.models import BrandContact
from pitchfinch.curators import brands, contacts
from pitchfinch.curators.errors import InvalidFieldsError
from pitchfinch.curators.schemas import ContactFields, ListQuery
from pitchfinch.dependencies import SessionDependency

router = APIRouter()


@router.get("/contacts")
async def list_contacts(
    request: Request, session: SessionDependency, query: Annotated[ListQuery, Query()]
) -> Response:
    page = await contacts.list_contacts(session, query=query)
    return render_page(request, "contacts/list.html", page=page, query=query)


@router.get("/brands/{brand_id}/contacts/new")
async def show_new_contact_form(request: Request, brand: PathBrand) -> Response:
    return render_form(request, "contacts/form.html", {}, brand=brand, contact=None)


@router.post("/brands/{brand_id}/contacts/new")
async def create_contact(
    request: Request, session: SessionDependency, brand: PathBrand, values: FormValues
) -> Response:
    try:
        fields = parse_form(ContactFields, values)
        await contacts.save_contact(session, contact=BrandContact(brand_id=brand.id), fields=fields)
    except InvalidFieldsError as error:
        return render_form(request, "contacts/form.html", values, error, brand=brand, contact=None)
    return redirect_to(request, f"/admin/brands/{brand.id}", notice="Contact added.")


@router.get("/contacts/{contact_id}")
async def show_contact_form(
    request: Request, session: SessionDependency, contact: PathContact
) -> Response:
    brand = await brands.get_brand(session, brand_id=contact.brand_id)
    values = read_form_values(ContactFields, contact)
    return render_form(request, "contacts/form.html", values, brand=brand, contact=contact)


@router.post("/contacts/{contact_id}")
async def update_contact(
    request: Request, session: SessionDependency, contact: PathContact, values: FormValues
) -> Response:
    try:
        fields = parse_form(ContactFields, values)
        await contacts.save_contact(session, contact=contact, fields=fields)
    except InvalidFieldsError as error:
        # A refused write expires the attributes that the page reads.
        await session.refresh(contact)
        brand = await brands.get_brand(session, brand_id=contact.brand_id)
        return render_form(
            request, "contacts/form.html", values, error, brand=brand, contact=contact
        )
    return redirect_to(request, f"/admin/brands/{contact.brand_id}", notice="Contact saved.")


@router.post("/contacts/{contact_id}/delete")
async def delete_contact(
    request: Request, session: SessionDependency, contact: PathContact
) -> Response:
    await session.delete(contact)
    return redirect_to(request, f"/admin/brands/{contact.brand_id}", notice="Contact deleted.")

from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Query, Request, Response

from pitchfinch.admin.dependencies import PathBrand
from pitchfinch.admin.forms import FormValues, parse_form, read_form_values
from pitchfinch.admin.rendering import redirect_to, render_form, render_page
from pitchfinch.brands.models import Brand
from pitchfinch.clock import get_current_date
from pitchfinch.curators import brands, contacts, events
from pitchfinch.curators.errors import InvalidFieldsError
from pitchfinch.curators.schemas import BrandFields, BrandQuery, BrandStatus
from pitchfinch.dependencies import SessionDependency

router = APIRouter(prefix="/brands")


@router.get("")
async def list_brands(
    request: Request, session: SessionDependency, query: Annotated[BrandQuery, Query()]
) -> Response:
    page = await brands.list_brands(session, query=query)
    return render_page(request, "brands/list.html", page=page, query=query, statuses=BrandStatus)


@router.get("/new")
async def show_new_brand_form(request: Request) -> Response:
    today = get_current_date()
    pro_only_until = today + timedelta(days=brands.PROPOSED_PRO_ONLY_DAYS)
    values = {"open_since": today, "pro_only_until": pro_only_until}
    return render_form(request, "brands/form.html", values, brand=None)


@router.post("/new")
async def create_brand(
    request: Request, session: SessionDependency, values: FormValues
) -> Response:
    brand = Brand()
    try:
        await brands.save_brand(session, brand=brand, fields=parse_form(BrandFields, values))
    except InvalidFieldsError as error:
        return render_form(request, "brands/form.html", values, error, brand=None)
    return redirect_to(request, f"/admin/brands/{brand.id}", notice="Brand added.")


@router.get("/{brand_id}")
async def show_brand(request: Request, session: SessionDependency, brand: PathBrand) -> Response:
    return render_page(
        request,
        "brands/detail.html",
        brand=brand,
        contacts=await contacts.list_brand_contacts(session, brand=brand),
        events=await events.list_brand_events(session, brand=brand),
    )


@router.get("/{brand_id}/edit")
async def show_brand_form(request: Request, brand: PathBrand) -> Response:
    values = read_form_values(BrandFields, brand)
    values["pro_only_until"] = brand.pro_only_until and brand.pro_only_until.date()
    return render_form(request, "brands/form.html", values, brand=brand)


@router.post("/{brand_id}/edit")
async def update_brand(
    request: Request, session: SessionDependency, brand: PathBrand, values: FormValues
) -> Response:
    try:
        await brands.save_brand(session, brand=brand, fields=parse_form(BrandFields, values))
    except InvalidFieldsError as error:
        # A refused write expires the attributes that the page reads.
        await session.refresh(brand)
        return render_form(request, "brands/form.html", values, error, brand=brand)
    return redirect_to(request, f"/admin/brands/{brand.id}", notice="Brand saved.")


@router.post("/{brand_id}/deactivate")
async def deactivate_brand(request: Request, brand: PathBrand) -> Response:
    brand.is_active = False
    return redirect_to(request, f"/admin/brands/{brand.id}", notice="Brand deactivated.")


@router.post("/{brand_id}/activate")
async def activate_brand(request: Request, brand: PathBrand) -> Response:
    brand.is_active = True
    return redirect_to(request, f"/admin/brands/{brand.id}", notice="Brand activated.")

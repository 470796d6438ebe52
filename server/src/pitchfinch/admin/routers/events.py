from typing import Annotated

from fastapi import APIRouter, Query, Request, Response

from pitchfinch.admin.dependencies import PathBrand, PathEvent
from pitchfinch.admin.forms import FormValues, parse_form, read_form_values
from pitchfinch.admin.rendering import redirect_to, render_form, render_page
from pitchfinch.brands.models import BrandEvent
from pitchfinch.curators import brands, events
from pitchfinch.curators.errors import InvalidFieldsError
from pitchfinch.curators.schemas import BrandQuery, EventFields, EventPeriod, EventQuery
from pitchfinch.dependencies import SessionDependency

router = APIRouter()


@router.get("/events")
async def list_events(
    request: Request, session: SessionDependency, query: Annotated[EventQuery, Query()]
) -> Response:
    page = await events.list_events(session, query=query)
    return render_page(request, "events/list.html", page=page, query=query, periods=EventPeriod)


@router.get("/events/new")
async def show_brand_picker(
    request: Request, session: SessionDependency, query: Annotated[BrandQuery, Query()]
) -> Response:
    page = await brands.list_brands(session, query=query)
    return render_page(request, "events/brand_picker.html", page=page, query=query)


@router.get("/brands/{brand_id}/events/new")
async def show_new_event_form(request: Request, brand: PathBrand) -> Response:
    return render_form(request, "events/form.html", {}, brand=brand, event=None)


@router.post("/brands/{brand_id}/events/new")
async def create_event(
    request: Request, session: SessionDependency, brand: PathBrand, values: FormValues
) -> Response:
    try:
        fields = parse_form(EventFields, values)
    except InvalidFieldsError as error:
        return render_form(request, "events/form.html", values, error, brand=brand, event=None)
    events.save_event(session, event=BrandEvent(brand_id=brand.id), fields=fields)
    return redirect_to(request, f"/admin/brands/{brand.id}", notice="Event added.")


@router.get("/events/{event_id}")
async def show_event_form(
    request: Request, session: SessionDependency, event: PathEvent
) -> Response:
    brand = await brands.get_brand(session, brand_id=event.brand_id)
    values = read_form_values(EventFields, event)
    return render_form(request, "events/form.html", values, brand=brand, event=event)


@router.post("/events/{event_id}")
async def update_event(
    request: Request, session: SessionDependency, event: PathEvent, values: FormValues
) -> Response:
    try:
        fields = parse_form(EventFields, values)
    except InvalidFieldsError as error:
        brand = await brands.get_brand(session, brand_id=event.brand_id)
        return render_form(request, "events/form.html", values, error, brand=brand, event=event)
    events.save_event(session, event=event, fields=fields)
    return redirect_to(request, f"/admin/brands/{event.brand_id}", notice="Event saved.")


@router.post("/events/{event_id}/delete")
async def delete_event(request: Request, session: SessionDependency, event: PathEvent) -> Response:
    await session.delete(event)
    return redirect_to(request, f"/admin/brands/{event.brand_id}", notice="Event deleted.")

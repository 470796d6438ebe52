"""Renders templates, and the redirect that ends every write."""

from collections.abc import Mapping
from datetime import date, datetime
from http import HTTPStatus

import jinja2
from fastapi import Request, Response
from fastapi.responses import RedirectResponse
from fastapi.templating import Jinja2Templates

from pitchfinch.admin.security import get_csrf_token
from pitchfinch.brands.models import EventType
from pitchfinch.brands.normalization import get_website_key
from pitchfinch.categories import Category
from pitchfinch.clock import get_current_time
from pitchfinch.curators.errors import InvalidFieldsError


def format_date(value: date) -> str:
    return f"{value:%b} {value.day}, {value.year}"


def format_time(value: datetime) -> str:
    return f"{format_date(value)}, {value:%H:%M} UTC"


def format_number(value: int) -> str:
    return f"{value:,}"


def format_count(count: int, noun: str) -> str:
    return f"{count:,} {noun}{'' if count == 1 else 's'}"


def get_initials(name: str) -> str:
    words = [word for word in name.split() if word[0].isalnum()]
    return ("".join(word[0] for word in words[:2]) or name[0]).upper()


def build_page_href(request: Request, **parameters: object) -> str:
    """Link to the current list with `parameters` changed and its page position reset."""
    url = request.url.remove_query_params(["after", "before", "page"])
    return f"?{url.include_query_params(**parameters).query}"


environment = jinja2.Environment(
    loader=jinja2.PackageLoader("pitchfinch.admin"),
    autoescape=True,
    undefined=jinja2.StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
environment.filters.update(
    date=format_date,
    time=format_time,
    number=format_number,
    count_of=format_count,
    initials=get_initials,
    website_key=get_website_key,
)
environment.globals.update(
    categories=list(Category),
    event_types=list(EventType),
    build_page_href=build_page_href,
    get_csrf_token=get_csrf_token,
    get_current_time=get_current_time,
)
templates = Jinja2Templates(env=environment)


def render_page(
    request: Request, template_name: str, *, status_code: int = HTTPStatus.OK, **context: object
) -> Response:
    return templates.TemplateResponse(request, template_name, context, status_code)


def render_form(
    request: Request,
    template_name: str,
    values: Mapping[str, object],
    error: InvalidFieldsError | None = None,
    **context: object,
) -> Response:
    """Render a page whose form holds `values`, with the messages of `error` beside its fields."""
    return render_page(
        request,
        template_name,
        status_code=error.status_code if error else HTTPStatus.OK,
        values=values,
        field_errors=error.field_errors if error else {},
        **context,
    )


def redirect_to(
    request: Request, path: str, *, notice: str | None = None, tint: str = "green"
) -> Response:
    """Redirect to `path`, whose page shows `notice` once."""
    if notice is not None:
        request.session["notice"] = {"text": notice, "tint": tint}
    return RedirectResponse(path, HTTPStatus.SEE_OTHER)

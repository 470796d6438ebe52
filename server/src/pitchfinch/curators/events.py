"""Lists and edits the events of directory brands."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from pitchfinch.brands.models import Brand, BrandEvent
from pitchfinch.brands.service import select_directory_brands
from pitchfinch.clock import get_current_date
from pitchfinch.curators.brands import select_matching_brand_ids
from pitchfinch.curators.pages import Page, fetch_page
from pitchfinch.curators.schemas import EventFields, EventPeriod, EventQuery
from pitchfinch.errors import NotFoundError


def select_events() -> Select[BrandEvent, Brand]:
    return select_directory_brands().join(BrandEvent).with_only_columns(BrandEvent, Brand)


async def list_events(session: AsyncSession, *, query: EventQuery) -> Page:
    """Each row is an event and its brand: latest first, or soonest first for upcoming events."""
    statement = select_events()
    if query.q:
        statement = statement.where(
            BrandEvent.brand_id.in_(select_matching_brand_ids(query.q))
            | BrandEvent.headline.icontains(query.q, autoescape=True)
        )
    if query.type:
        statement = statement.where(BrandEvent.type == query.type)
    if query.period:
        is_upcoming = BrandEvent.event_date >= get_current_date()
        statement = statement.where(
            is_upcoming if query.period is EventPeriod.UPCOMING else ~is_upcoming
        )
    return await fetch_page(
        session,
        statement=statement,
        sort_columns=(BrandEvent.event_date, BrandEvent.id),
        query=query,
        is_descending=query.period is not EventPeriod.UPCOMING,
    )


async def list_brand_events(session: AsyncSession, *, brand: Brand) -> Sequence[BrandEvent]:
    statement = select(BrandEvent).where(BrandEvent.brand_id == brand.id)
    return (await session.scalars(statement.order_by(BrandEvent.event_date.desc()))).all()


async def get_event(session: AsyncSession, *, event_id: UUID) -> BrandEvent:
    statement = select_events().where(BrandEvent.id == event_id)
    event: BrandEvent | None = await session.scalar(statement)
    if event is None:
        raise NotFoundError(f"No event has the id {event_id}.")
    return event


def save_event(session: AsyncSession, *, event: BrandEvent, fields: EventFields) -> None:
    """Write `fields` to `event`, which may be new."""
    event.type = fields.type
    event.headline = fields.headline
    event.event_date = fields.event_date
    event.source_url = fields.source_url
    session.add(event)

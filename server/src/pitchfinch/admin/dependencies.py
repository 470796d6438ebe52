from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.requests import HTTPConnection

from pitchfinch.admin.security import CurrentCurator
from pitchfinch.brands.models import Brand, BrandContact, BrandEvent
from pitchfinch.curators import brands, contacts, events, uploads
from pitchfinch.curators.models import PendingUpload
from pitchfinch.database import SessionFactory
from pitchfinch.dependencies import SessionDependency


async def get_session_factory(connection: HTTPConnection) -> SessionFactory:
    session_factory: SessionFactory = connection.app.state.session_factory
    return session_factory


async def get_path_brand(session: SessionDependency, brand_id: UUID) -> Brand:
    return await brands.get_brand(session, brand_id=brand_id)


async def get_path_contact(session: SessionDependency, contact_id: UUID) -> BrandContact:
    return await contacts.get_contact(session, contact_id=contact_id)


async def get_path_event(session: SessionDependency, event_id: UUID) -> BrandEvent:
    return await events.get_event(session, event_id=event_id)


async def get_path_upload(
    session: SessionDependency, curator: CurrentCurator, upload_id: UUID
) -> PendingUpload:
    return await uploads.get_upload(session, curator=curator, upload_id=upload_id)


SessionFactoryDependency = Annotated[SessionFactory, Depends(get_session_factory)]
PathBrand = Annotated[Brand, Depends(get_path_brand)]
PathContact = Annotated[BrandContact, Depends(get_path_contact)]
PathEvent = Annotated[BrandEvent, Depends(get_path_event)]
PathUpload = Annotated[PendingUpload, Depends(get_path_upload)]

"""Stores an uploaded file from its preview until its import."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from pitchfinch.clock import get_current_time
from pitchfinch.curators.errors import UploadExpiredError
from pitchfinch.curators.models import Curator, PendingUpload

UPLOAD_LIFETIME = timedelta(days=1)


async def create_upload(
    session: AsyncSession, *, curator: Curator, kind: str, filename: str, content: bytes
) -> PendingUpload:
    oldest_time = get_current_time() - UPLOAD_LIFETIME
    await session.execute(delete(PendingUpload).where(PendingUpload.uploaded_at < oldest_time))
    upload = PendingUpload(curator_id=curator.id, kind=kind, filename=filename, content=content)
    session.add(upload)
    await session.flush()
    return upload


async def get_upload(session: AsyncSession, *, curator: Curator, upload_id: UUID) -> PendingUpload:
    upload = await session.scalar(
        select(PendingUpload).where(
            PendingUpload.id == upload_id, PendingUpload.curator_id == curator.id
        )
    )
    if upload is None:
        raise UploadExpiredError(
            "This file was already imported, or its review was canceled or has expired."
        )
    return upload


async def delete_upload(session: AsyncSession, *, upload_id: UUID) -> None:
    await session.execute(delete(PendingUpload).where(PendingUpload.id == upload_id))

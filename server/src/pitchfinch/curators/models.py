from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from pitchfinch.brands.models import BrandContact
from pitchfinch.database import Base, CreationTime, UuidPrimaryKey

# Only the curators' contact list sorts by email.
Index(None, BrandContact.email)


class Curator(Base):
    __tablename__ = "curators"

    id: Mapped[UuidPrimaryKey]
    # Stored in lowercase.
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    created_at: Mapped[CreationTime]


class CuratorLogin(Base):
    """One signed-in browser. Its cookie holds only `id`, so deleting the row signs it out."""

    __tablename__ = "curator_logins"

    id: Mapped[UuidPrimaryKey]
    curator_id: Mapped[UUID] = mapped_column(ForeignKey("curators.id", ondelete="CASCADE"))
    expires_at: Mapped[datetime]


class LoginAttempt(Base):
    """A sign-in that failed or is still being verified."""

    __tablename__ = "login_attempts"

    id: Mapped[UuidPrimaryKey]
    # Not a foreign key: unknown addresses are limited too, so the limit reveals no account.
    email: Mapped[str] = mapped_column(index=True)
    attempted_at: Mapped[CreationTime] = mapped_column(index=True)


class PendingUpload(Base):
    """A file between its preview and its import, which different workers may serve."""

    __tablename__ = "pending_uploads"

    id: Mapped[UuidPrimaryKey]
    curator_id: Mapped[UUID] = mapped_column(ForeignKey("curators.id", ondelete="CASCADE"))
    kind: Mapped[str]
    filename: Mapped[str]
    content: Mapped[bytes]
    uploaded_at: Mapped[CreationTime]

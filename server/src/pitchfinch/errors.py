"""Errors that services raise. `error_handlers.py` renders them as `{code, message}`."""

from typing import ClassVar


class DomainError(Exception):
    """Base class of expected failures. Clients receive the exception message."""

    status_code: ClassVar[int]
    code: ClassVar[str]
    # For a 422, the key under which `fieldErrors` repeats the message.
    field_name: ClassVar[str | None] = None


class NotFoundError(DomainError):
    """The row does not exist, or the user may not see it."""

    status_code = 404
    code = "not_found"


class LimitExceededError(DomainError):
    """The request would exceed a documented limit, which the message names."""

    status_code = 422
    code = "limit_exceeded"


class DatabaseUnavailableError(DomainError):
    """The cause, which may name a host or a role, stays out of the message."""

    status_code = 503
    code = "database_unavailable"

    def __init__(self) -> None:
        super().__init__("The database is unavailable.")

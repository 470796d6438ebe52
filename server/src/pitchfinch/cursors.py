"""Opaque keyset pagination cursors, which hold the sort key of a page's last row."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from typing import Any, Self

from pydantic import BaseModel

from pitchfinch.errors import DomainError

PAGE_SIZE = 30


class InvalidCursorError(DomainError):
    status_code = 422
    code = "invalid_cursor"
    field_name = "cursor"


class Cursor(BaseModel):
    """A subclass declares the columns of its sort key as fields."""

    @classmethod
    def encode_next_page(cls, rows: list[dict[str, Any]]) -> str | None:
        """`rows` was selected with a limit of `PAGE_SIZE + 1`, which reveals a further page."""
        if len(rows) <= PAGE_SIZE:
            return None
        cursor = cls.model_validate(rows[PAGE_SIZE - 1])
        return urlsafe_b64encode(cursor.model_dump_json().encode()).decode()

    @classmethod
    def decode(cls, cursor: str) -> Self:
        try:
            return cls.model_validate_json(urlsafe_b64decode(cursor))
        except ValueError:
            raise InvalidCursorError("cursor must be the nextCursor of a previous page.") from None

"""Base class and field types shared by all request and response schemas."""

from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel


class ApiModel(BaseModel):
    """A camelCase JSON object that can also be read from a row's attributes."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, from_attributes=True)


def validate_storable_text(value: str) -> str:
    """Reject the code points that a PostgreSQL text column cannot store."""
    if "\x00" in value:
        raise ValueError("text must not contain NUL")
    # Raises UnicodeEncodeError, a ValueError, on a lone surrogate.
    value.encode()
    return value


StorableText = Annotated[str, AfterValidator(validate_storable_text)]
TrimmedText = Annotated[
    str, StringConstraints(strip_whitespace=True), AfterValidator(validate_storable_text)
]


class ErrorResponse(ApiModel):
    code: str
    message: str
    field_errors: dict[str, str] | None = None

"""Base class and field types shared by all request and response schemas."""

from decimal import Decimal
from typing import Annotated, Any

from pydantic import AfterValidator, BaseModel, ConfigDict, StringConstraints, model_validator
from pydantic.alias_generators import to_camel


class ApiModel(BaseModel):
    """A camelCase JSON object that can also be read from a row's attributes."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, from_attributes=True)


class QueryParameters(ApiModel):
    """A query string in which an empty parameter is equivalent to an absent one."""

    @model_validator(mode="before")
    @classmethod
    def remove_empty_parameters(cls, parameters: dict[str, Any]) -> dict[str, Any]:
        return {name: value for name, value in parameters.items() if value != ""}


def quantize_to_hundredths(value: Decimal) -> Decimal:
    """Normalize the exponent, since PostgreSQL rejects a valid zero such as `0e999999`."""
    return value.quantize(Decimal("0.01"))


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

"""Reads submitted forms. Values stay text until parsed, so an invalid form renders as typed."""

from typing import Annotated, TypeVar

from fastapi import Depends, Request
from pydantic import BaseModel, ValidationError
from pydantic_core import ErrorDetails

from pitchfinch.curators.errors import InvalidFieldsError
from pitchfinch.database import Base

SchemaT = TypeVar("SchemaT", bound=BaseModel)

# Keyed by Pydantic's error type, and formatted with the error's context.
ERROR_MESSAGES = {
    "missing": "This field is required.",
    "string_too_long": "Use at most {max_length} characters.",
    "too_long": "Use at most {max_length} characters.",
    "enum": "Choose one of the options.",
    "date_from_datetime_parsing": "Enter a complete date.",
    "greater_than_equal": "Enter a date from {ge} on.",
    "less_than_equal": "Enter a date up to {le}.",
}


async def get_form_values(request: Request) -> dict[str, str]:
    form = await request.form()
    # Browsers submit a textarea's line breaks as CRLF, but count them as one character.
    return {
        name: value.replace("\r\n", "\n") for name, value in form.items() if isinstance(value, str)
    }


def read_form_values(schema: type[BaseModel], row: Base) -> dict[str, object]:
    return {name: getattr(row, name) for name in schema.model_fields}


def describe_error(error: ErrorDetails) -> str:
    context = error.get("ctx", {})
    if error["type"] in ERROR_MESSAGES:
        return ERROR_MESSAGES[error["type"]].format(**context)
    if "error" in context:
        return f"This {context['error']}."
    return str(context.get("reason", error["msg"]))


def parse_form(schema: type[SchemaT], values: dict[str, str]) -> SchemaT:
    """Validate `values` against `schema`. A blank field counts as absent."""
    try:
        return schema.model_validate({name: text for name, text in values.items() if text.strip()})
    except ValidationError as error:
        field_errors = {str(item["loc"][0]): describe_error(item) for item in error.errors()}
        raise InvalidFieldsError(field_errors) from None


FormValues = Annotated[dict[str, str], Depends(get_form_values)]

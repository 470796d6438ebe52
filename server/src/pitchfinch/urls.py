"""The field type for web addresses that people type."""

import re
from typing import Annotated

from pydantic import AfterValidator, Field, HttpUrl, ValidationError

from pitchfinch.schemas import TrimmedText

MAX_URL_LENGTH = 500

# A colon followed by a digit is a port, as in "shop.example:8080", and not a scheme.
SCHEME_PATTERN = re.compile(r"[a-z][a-z0-9+.-]*:(?!\d)", re.IGNORECASE)


def normalize_web_url(value: str) -> str:
    """Return `value` as an absolute http or https URL. The scheme defaults to https."""
    message = "must be a web address, such as brand.example"
    try:
        url = HttpUrl(value if SCHEME_PATTERN.match(value) else f"https://{value}")
    except ValidationError:
        raise ValueError(message) from None
    # A user name means that `value` is an email address or disguises its host.
    if url.username or "." not in (url.host or "").strip("."):
        raise ValueError(message)
    is_site_root = url.path == "/" and not url.query and not url.fragment
    normalized_url = str(url).removesuffix("/") if is_site_root else str(url)
    if len(normalized_url) > MAX_URL_LENGTH:
        raise ValueError(f"must have at most {MAX_URL_LENGTH} characters")
    return normalized_url


WebUrl = Annotated[TrimmedText, Field(max_length=MAX_URL_LENGTH), AfterValidator(normalize_web_url)]

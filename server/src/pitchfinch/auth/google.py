"""Verifies Google ID tokens against Google's public certificates."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from http import HTTPStatus

import httpx
import jwt
from google.auth.exceptions import GoogleAuthError
from google.oauth2.id_token import verify_oauth2_token
from pydantic import TypeAdapter, ValidationError

from pitchfinch.auth.errors import IdentityProviderUnavailableError, InvalidTokenError
from pitchfinch.clock import get_current_time

CERTIFICATES_URL = "https://www.googleapis.com/oauth2/v1/certs"
# Shorter than the max-age of several hours that Google sends with the certificates.
CERTIFICATES_LIFETIME = timedelta(hours=1)
CLOCK_SKEW_SECONDS = 10

CERTIFICATES_BY_KEY_ID = TypeAdapter(dict[str, str])


@dataclass(frozen=True)
class CertificatesResponse:
    """Has the `status` and `data` that google-auth reads from its transport's response."""

    data: bytes
    expires_at: datetime
    status: int = HTTPStatus.OK


def check_token_format(id_token: str) -> None:
    """Reject text that is not a JWT, which needs no request to Google."""
    try:
        jwt.get_unverified_header(id_token)
    except (jwt.InvalidTokenError, RecursionError):
        raise InvalidTokenError("The Google ID token is not a JWT.") from None


class GoogleIdentityVerifier:
    def __init__(self, *, client_ids: list[str], http_client: httpx.AsyncClient) -> None:
        self._client_ids = client_ids
        self._http_client = http_client
        self._certificates: CertificatesResponse | None = None

    async def verify_id_token(self, id_token: str) -> str:
        check_token_format(id_token)
        if self._certificates is None or self._certificates.expires_at <= get_current_time():
            self._certificates = await self._fetch_certificates()
        try:
            claims = verify_oauth2_token(
                id_token,
                # google-auth's own transports block, and fetch the certificates on every call.
                request=lambda url, method: self._certificates,
                audience=self._client_ids,
                clock_skew_in_seconds=CLOCK_SKEW_SECONDS,
            )
            return str(claims["sub"])
        except (GoogleAuthError, ValueError, TypeError, KeyError, RecursionError):
            # The original message can contain the token.
            raise InvalidTokenError("The Google ID token is invalid or expired.") from None

    async def _fetch_certificates(self) -> CertificatesResponse:
        try:
            response = (await self._http_client.get(CERTIFICATES_URL)).raise_for_status()
            CERTIFICATES_BY_KEY_ID.validate_json(response.content)
        except (httpx.HTTPError, ValidationError) as error:
            raise IdentityProviderUnavailableError(
                "Google's certificates are unavailable."
            ) from error
        return CertificatesResponse(response.content, get_current_time() + CERTIFICATES_LIFETIME)

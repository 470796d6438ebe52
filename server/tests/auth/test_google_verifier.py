import time
from base64 import urlsafe_b64encode

import httpx
import jwt
import pytest
import time_machine
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat

from pitchfinch.auth.errors import IdentityProviderUnavailableError, InvalidTokenError
from pitchfinch.auth.google import GoogleIdentityVerifier
from tests.support.api import get_error
from tests.support.times import get_time_from_now

SIGNING_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
PUBLIC_KEY = SIGNING_KEY.public_key().public_bytes(Encoding.PEM, PublicFormat.SubjectPublicKeyInfo)


def sign_token(*, key=SIGNING_KEY, key_id="key-1", issued_in_seconds=0, **overrides):
    issued_at = int(time.time()) + issued_in_seconds
    claims = {
        "iss": "https://accounts.google.com",
        "aud": "ios-client",
        "sub": "1234567890",
        "iat": issued_at,
        "exp": issued_at + 3600,
    }
    return jwt.encode(claims | overrides, key, "RS256", headers={"kid": key_id})


def create_verifier(*responses):
    """Each certificate request consumes one of `responses`, which may be an exception."""
    remaining = list(responses or [create_certificates_response()])

    def respond(request):
        response = remaining.pop(0)
        if isinstance(response, Exception):
            raise response
        return response

    http_client = httpx.AsyncClient(transport=httpx.MockTransport(respond))
    return GoogleIdentityVerifier(
        client_ids=["ios-client", "android-client"], http_client=http_client
    )


def create_certificates_response(key_id="key-1"):
    return httpx.Response(200, json={key_id: PUBLIC_KEY.decode()})


def build_token_with_header(header):
    return f"{urlsafe_b64encode(header.encode()).decode()}.e30.c2ln"


@pytest.mark.parametrize(
    "overrides",
    [{}, {"aud": "android-client"}, {"iss": "accounts.google.com"}, {"issued_in_seconds": 2}],
)
async def test_valid_token_yields_its_subject(overrides):
    assert await create_verifier().verify_id_token(sign_token(**overrides)) == "1234567890"


@pytest.mark.parametrize(
    "overrides",
    [
        {"aud": "another-app"},
        {"aud": "ios"},
        {"iss": "https://issuer.example"},
        {"issued_in_seconds": -7200},
        {"issued_in_seconds": 600},
        {"key_id": "unknown-key"},
        {"key": rsa.generate_private_key(public_exponent=65537, key_size=2048)},
    ],
)
async def test_token_with_an_invalid_claim_or_signature_is_rejected(overrides):
    with pytest.raises(InvalidTokenError):
        await create_verifier().verify_id_token(sign_token(**overrides))


@pytest.mark.parametrize(
    "token",
    [
        "not-a-token",
        "é.é.é",
        build_token_with_header("[1]"),
        build_token_with_header('{"alg": ["RS256"], "kid": {}}'),
        build_token_with_header('{"alg": "none"}'),
        build_token_with_header("[" * 5000),
    ],
    ids=range(6),
)
async def test_malformed_token_is_rejected_without_being_quoted(token):
    with pytest.raises(InvalidTokenError) as raised:
        await create_verifier().verify_id_token(token)

    assert token not in str(raised.value)


async def test_certificates_are_fetched_once_for_several_tokens():
    verifier = create_verifier(create_certificates_response(), httpx.ConnectError("unreachable"))
    await verifier.verify_id_token(sign_token())

    assert await verifier.verify_id_token(sign_token(sub="42")) == "42"


async def test_rotated_key_is_accepted_after_the_cache_expires():
    verifier = create_verifier(create_certificates_response(), create_certificates_response("new"))
    await verifier.verify_id_token(sign_token())

    with time_machine.travel(get_time_from_now(hours=1, seconds=1)):
        assert await verifier.verify_id_token(sign_token(key_id="new")) == "1234567890"


@pytest.mark.parametrize(
    "failure",
    [httpx.ConnectError("unreachable"), httpx.Response(500), httpx.Response(200, text="<html>")],
)
async def test_failed_certificate_request_is_not_cached(failure):
    verifier = create_verifier(failure, create_certificates_response())
    with pytest.raises(IdentityProviderUnavailableError):
        await verifier.verify_id_token(sign_token())

    assert await verifier.verify_id_token(sign_token()) == "1234567890"


async def test_sign_in_is_unavailable_without_certificates(app, anonymous_client, monkeypatch):
    verifier = create_verifier(httpx.ConnectError("unreachable"))
    monkeypatch.setattr(app.state, "identity_verifier", verifier)

    response = await anonymous_client.post("/auth/google", json={"idToken": sign_token()})

    assert get_error(response) == (503, "identity_provider_unavailable")


async def test_sign_in_rejects_a_dev_token(app, anonymous_client, monkeypatch):
    monkeypatch.setattr(app.state, "identity_verifier", create_verifier())

    response = await anonymous_client.post("/auth/google", json={"idToken": "maya"})

    assert get_error(response) == (401, "invalid_token")

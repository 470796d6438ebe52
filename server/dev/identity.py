from hashlib import sha256


class FakeIdentityVerifier:
    """Accepts any token and maps each distinct string to its own subject."""

    async def verify_id_token(self, id_token: str) -> str:
        return f"fake-{sha256(id_token.encode()).hexdigest()}"

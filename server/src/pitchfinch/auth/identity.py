from typing import Protocol


class IdentityVerifier(Protocol):
    async def verify_id_token(self, id_token: str) -> str:
        """Return the stable subject identifier (`sub`) of the account that `id_token` proves.

        Raises `InvalidTokenError` for a rejected token, and `IdentityProviderUnavailableError`
        when the token cannot be checked. Neither message contains the token.
        """
        ...

from pitchfinch.errors import DomainError


class InvalidTokenError(DomainError):
    status_code = 401
    code = "invalid_token"


class IdentityProviderUnavailableError(DomainError):
    status_code = 503
    code = "identity_provider_unavailable"

from pitchfinch.errors import DomainError


class AiError(DomainError):
    """The model produced no usable reply. The provider's own status is never forwarded."""

    status_code = 502
    code = "ai_failed"


class AiTimeoutError(AiError):
    status_code = 504
    code = "ai_timeout"

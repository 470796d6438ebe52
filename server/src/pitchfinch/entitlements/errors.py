from pitchfinch.errors import DomainError


class QuotaExceededError(DomainError):
    status_code = 402
    code = "quota_exceeded"


class ProRequiredError(DomainError):
    status_code = 403
    code = "pro_required"


class RateLimitedError(DomainError):
    status_code = 429
    code = "rate_limited"

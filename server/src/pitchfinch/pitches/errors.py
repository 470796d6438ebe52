from pitchfinch.errors import DomainError


class NicheRequiredError(DomainError):
    status_code = 422
    code = "niche_required"
    field_name = "niches"

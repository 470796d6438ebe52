from pitchfinch.errors import DomainError


class InvalidCredentialsError(DomainError):
    status_code = 401
    code = "invalid_credentials"


class LoginLimitError(DomainError):
    status_code = 429
    code = "login_limit"


class InvalidFieldsError(DomainError):
    """`field_errors` maps each invalid form field to the message that is shown beside it."""

    status_code = 422
    code = "invalid_fields"

    def __init__(self, field_errors: dict[str, str]) -> None:
        super().__init__(f"Invalid fields: {', '.join(field_errors)}.")
        self.field_errors = field_errors


class UploadExpiredError(DomainError):
    status_code = 410
    code = "upload_expired"

from pitchfinch.errors import DomainError


class JobAlreadyRunningError(DomainError):
    status_code = 409
    code = "job_already_running"

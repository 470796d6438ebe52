from pitchfinch.errors import DomainError


class EntryChangedError(DomainError):
    status_code = 409
    code = "entry_changed"


class EntryDeletedError(DomainError):
    status_code = 410
    code = "entry_deleted"

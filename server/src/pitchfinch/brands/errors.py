from pitchfinch.errors import NotFoundError


class BrandNotFoundError(NotFoundError):
    """Identical for a missing and a hidden brand, and never repeats the requested id."""

    def __init__(self) -> None:
        super().__init__("The brand does not exist or is not available.")

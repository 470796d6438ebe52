from datetime import datetime

from pitchfinch.schemas import ApiModel


class Entitlement(ApiModel):
    """`remainingGenerations`, `generationLimit` and `resetsAt` are null for a Pro user."""

    pro: bool
    expires_at: datetime | None
    remaining_generations: int | None
    generation_limit: int | None
    resets_at: datetime | None

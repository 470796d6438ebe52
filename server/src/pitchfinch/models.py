"""Imports every models module, so that `metadata` describes the whole schema."""

from pitchfinch.accounts import models as accounts_models
from pitchfinch.brands import models as brands_models
from pitchfinch.curators import models as curators_models
from pitchfinch.database import Base
from pitchfinch.entitlements import models as entitlements_models
from pitchfinch.jobs import models as jobs_models
from pitchfinch.pipeline import models as pipeline_models
from pitchfinch.pitches import models as pitches_models
from pitchfinch.sparks import models as sparks_models

__all__ = [
    "accounts_models",
    "brands_models",
    "curators_models",
    "entitlements_models",
    "jobs_models",
    "metadata",
    "pipeline_models",
    "pitches_models",
    "sparks_models",
]

metadata = Base.metadata

"""Imports every models module, so that `metadata` describes the whole schema."""

from pitchfinch.accounts import models as accounts_models
from pitchfinch.brands import models as brands_models
from pitchfinch.database import Base

__all__ = ["accounts_models", "brands_models", "metadata"]

metadata = Base.metadata

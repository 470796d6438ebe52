from enum import StrEnum


class Category(StrEnum):
    """A brand's category, and equally a creator's niche."""

    BEAUTY = "beauty"
    FASHION = "fashion"
    FITNESS = "fitness"
    FOOD = "food"
    TECH = "tech"
    LIFESTYLE = "lifestyle"

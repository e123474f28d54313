"""The closed sets of values that venues and reports use."""

from enum import StrEnum


class Category(StrEnum):
    CAFE = "cafe"
    RESTAURANT = "restaurant"
    BAKERY = "bakery"
    PUB = "pub"
    FAST_FOOD = "fast_food"
    OTHER = "other"


class MealType(StrEnum):
    BREAKFAST = "breakfast"
    LUNCH = "lunch"
    DINNER = "dinner"
    SNACKS = "snacks"
    BAKERY = "bakery"


class DietaryTag(StrEnum):
    GLUTEN_FREE = "gluten_free"
    DAIRY_FREE = "dairy_free"
    VEGAN = "vegan"
    NUT_AWARE = "nut_aware"


class Guidance(StrEnum):
    DEDICATED = "dedicated"
    WELL_PREPARED = "well_prepared"
    SOME_SAFEGUARDS = "some_safeguards"
    HIGHER_RISK = "higher_risk"
    UNKNOWN = "unknown"


class InfoLevel(StrEnum):
    NONE = "none"
    LIMITED = "limited"
    MODERATE = "moderate"
    STRONG = "strong"


class Answer(StrEnum):
    YES = "yes"
    NO = "no"
    UNSURE = "unsure"


class Reaction(StrEnum):
    NONE = "none"
    MILD = "mild"
    SIGNIFICANT = "significant"


class ReportStatus(StrEnum):
    VISIBLE = "visible"
    FLAGGED = "flagged"
    HIDDEN = "hidden"


class CautionKind(StrEnum):
    SIGNIFICANT_REACTION = "significant_reaction"
    NO_GF_OPTIONS = "no_gf_options"
    NO_CROSS_CONTACT_CONTROLS = "no_cross_contact_controls"


class OpenState(StrEnum):
    OPEN = "open"
    CLOSED = "closed"
    UNKNOWN = "unknown"

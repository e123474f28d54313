"""Invented sets of reports that, together, show every guidance level and caution."""

from typing import Any

from crumbwise.models.enums import Answer, Reaction

ReportValues = dict[str, Any]

GOOD_KITCHEN: ReportValues = {
    "dedicated_fryer": Answer.YES,
    "separate_prep": Answer.YES,
    "cross_contact_controls": Answer.YES,
    "menu_accurate": Answer.YES,
    "gf_options": Answer.YES,
    "fully_gf_venue": Answer.NO,
    "staff_knowledge": 3,
    "reaction": Reaction.NONE,
}
GLUTEN_FREE_KITCHEN = {**GOOD_KITCHEN, "fully_gf_venue": Answer.YES}
SHARED_FRYER = {**GOOD_KITCHEN, "dedicated_fryer": Answer.NO}
SHARED_KITCHEN = {**SHARED_FRYER, "separate_prep": Answer.NO, "staff_knowledge": 2}
NO_CONTROLS = {**SHARED_KITCHEN, "cross_contact_controls": Answer.NO, "staff_knowledge": 1}

GOOD_COMMENTS = (
    "They asked whether it was coeliac disease, then changed gloves and used a clean pan.",
    "Gluten-free orders come out on a different colour of plate, with a flag.",
    "The chef came out to talk me through the sauces.",
    "",
    "Allergen folder was up to date and the server knew it well.",
    "Separate board and utensils, kept in a closed box.",
)


def build_reports(
    values: ReportValues, count: int, comments: tuple[str, ...]
) -> list[ReportValues]:
    """Return `count` reports, 23 days apart, that cycle through `comments`."""
    return [
        {**values, "age_days": 4 + 23 * index, "comment": comments[index % len(comments)]}
        for index in range(count)
    ]


DEDICATED_REPORTS = build_reports(
    GLUTEN_FREE_KITCHEN,
    5,
    ("No gluten on the premises, and they check their suppliers.", "", "Could order anything."),
)

REPORTS_BY_SCENARIO: dict[str, list[ReportValues]] = {
    "dedicated": DEDICATED_REPORTS,
    "dedicated_with_reaction": [
        *DEDICATED_REPORTS,
        {
            **GLUTEN_FREE_KITCHEN,
            "age_days": 35,
            "reaction": Reaction.SIGNIFICANT,
            "comment": "Unwell that night. It may have been the oats in the crumble.",
        },
    ],
    "well_prepared": [
        *build_reports({**GOOD_KITCHEN, "items": "Dish of the day"}, 11, GOOD_COMMENTS),
        {**SHARED_FRYER, "age_days": 15, "comment": "The second fryer was out of order that day."},
    ],
    "one_report": build_reports(GOOD_KITCHEN, 1, GOOD_COMMENTS),
    "some_safeguards": build_reports(
        SHARED_KITCHEN, 3, ("One fryer for everything, but they wipe down and change gloves.", "")
    ),
    "recent_reaction": [
        *build_reports(SHARED_FRYER, 2, GOOD_COMMENTS),
        {
            **SHARED_FRYER,
            "age_days": 20,
            "reaction": Reaction.SIGNIFICANT,
            "comment": "I was ill afterwards. The garnish turned out to be from the shared fryer.",
        },
    ],
    "higher_risk": build_reports(
        {**NO_CONTROLS, "reaction": Reaction.MILD},
        2,
        ("Everything shares one grill, and staff weren’t sure what was in the sauce.", ""),
    ),
    "no_controls": build_reports(
        {**GOOD_KITCHEN, "cross_contact_controls": Answer.NO, "staff_knowledge": 2},
        2,
        ("Own fryer, but the same tongs went into both.", ""),
    ),
    "no_options": build_reports(
        {**NO_CONTROLS, "gf_options": Answer.NO, "reaction": None},
        2,
        ("They were honest that nothing is made without wheat. I had a drink.", ""),
    ),
    "all_unsure": [{"age_days": 9, "comment": "Too busy to ask about the kitchen."}],
    "old_reports": [{**GOOD_KITCHEN, "age_days": 800, "comment": GOOD_COMMENTS[0]}],
    "under_review": [
        *build_reports(SHARED_KITCHEN, 2, ("",)),
        {"age_days": 2, "is_flagged": True, "comment": "Cheap phone cases, see my page!"},
    ],
    "no_reports": [],
}

from fractions import Fraction

import pytest

from crumbwise.services.guidance import assess_reports
from tests.guidance.facts import TODAY, build_facts
from tests.venue_factories import ALL_PRACTICES_YES as ALL_YES

ALL_NO = dict.fromkeys(ALL_YES, "no")
NO_FRYER = {**ALL_YES, "dedicated_fryer": "no"}
NO_CONTROLS = {**ALL_YES, "cross_contact_controls": "no"}

# Each case: the reports, then the guidance, the info level, the report count and the cautions.
CASES = {
    "no reports": ([], ("unknown", "none", 0, [])),
    "acceptance check 2": (
        [build_facts("a", **ALL_YES, fully_gf_venue="no")],
        ("well_prepared", "limited", 1, []),
    ),
    "acceptance check 2 with staff knowledge 1": (
        [build_facts("a", **ALL_YES, fully_gf_venue="no", staff_knowledge=1)],
        ("well_prepared", "limited", 1, []),
    ),
    "acceptance check 3": (
        [build_facts("a", fully_gf_venue="yes"), build_facts("b", fully_gf_venue="yes")],
        ("dedicated", "moderate", 2, []),
    ),
    "dedicated requires two different contributors": (
        [build_facts("a", day, fully_gf_venue="yes") for day in ("2027-01-10", "2027-01-09")],
        ("unknown", "moderate", 2, []),
    ),
    "fullyGfVenue no within 24 months prevents dedicated": (
        [
            build_facts("a", **ALL_YES, fully_gf_venue="yes"),
            build_facts("b", **ALL_YES, fully_gf_venue="yes"),
            build_facts("c", "2025-03-01", **ALL_YES, fully_gf_venue="no"),
        ],
        ("well_prepared", "moderate", 3, []),
    ),
    "dedicated with a significant reaction": (
        [
            build_facts("a", fully_gf_venue="yes", reaction="significant"),
            build_facts("b", fully_gf_venue="yes"),
        ],
        ("dedicated", "moderate", 2, ["significant_reaction"]),
    ),
    "all no with staff knowledge 3": (
        [build_facts("a", **ALL_NO, staff_knowledge=3)],
        ("higher_risk", "limited", 1, ["no_cross_contact_controls"]),
    ),
    "all unsure with staff knowledge 3": (
        [build_facts("a", staff_knowledge=3)],
        ("unknown", "limited", 1, []),
    ),
    "all unsure with a significant reaction": (
        [build_facts("a", reaction="significant")],
        ("higher_risk", "limited", 1, ["significant_reaction"]),
    ),
    "an all-unsure report is excluded from the share": (
        [build_facts("a", **ALL_YES), build_facts("b")],
        ("well_prepared", "moderate", 2, []),
    ),
    "unsure answers count in the denominator": (
        [build_facts("a", menu_accurate="yes")],
        ("higher_risk", "limited", 1, []),
    ),
    "score of exactly 0.75": ([build_facts("a", **NO_FRYER)], ("well_prepared", "limited", 1, [])),
    "score of exactly 0.45": (
        [
            *(build_facts(name, **ALL_YES, reaction="significant") for name in "ab"),
            *(build_facts(name, **NO_FRYER) for name in "cde"),
        ],
        ("some_safeguards", "strong", 5, ["significant_reaction"]),
    ),
    "a mild reaction is not scored": (
        [build_facts("a", **NO_FRYER, reaction="mild")],
        ("well_prepared", "limited", 1, []),
    ),
    "no gluten-free options": (
        [build_facts("a", **ALL_YES, gf_options="no")],
        ("well_prepared", "limited", 1, ["no_gf_options"]),
    ),
    "a recent report has weight 2": (
        [
            build_facts("a", **ALL_YES),
            build_facts("b", "2026-01-10", **ALL_NO | {"cross_contact_controls": "yes"}),
        ],
        ("well_prepared", "moderate", 2, []),
    ),
    "exactly 6 months old has weight 2": (
        [build_facts("a", "2026-07-10", **ALL_YES), build_facts("b", "2026-01-10", **ALL_YES)],
        ("well_prepared", "moderate", 2, []),
    ),
    "one day past 6 months has weight 1": (
        [build_facts("a", "2026-07-09", **ALL_YES), build_facts("b", "2026-01-10", **ALL_YES)],
        ("well_prepared", "limited", 2, []),
    ),
    "exactly 24 months old counts": (
        [build_facts("a", "2025-01-10", **ALL_YES)],
        ("well_prepared", "limited", 1, []),
    ),
    "one day past 24 months does not count": (
        [build_facts("a", "2025-01-09", **ALL_YES)],
        ("unknown", "none", 0, []),
    ),
    "four recent reports are strong": (
        [build_facts(name, **ALL_YES) for name in "abcd"],
        ("well_prepared", "strong", 4, []),
    ),
    "a caution counts each contributor once": (
        [
            *(build_facts("a", f"2026-12-0{day}", **ALL_YES) for day in range(1, 6)),
            build_facts("b", **NO_CONTROLS),
        ],
        ("well_prepared", "strong", 6, ["no_cross_contact_controls"]),
    ),
    "a later yes withdraws a contributor's no": (
        [build_facts("a", **ALL_YES), build_facts("a", "2026-12-01", **NO_CONTROLS)],
        ("well_prepared", "moderate", 2, []),
    ),
    "a later unsure leaves a contributor's no": (
        [build_facts("a"), build_facts("a", "2026-12-01", gf_options="no")],
        ("unknown", "moderate", 2, ["no_gf_options"]),
    ),
    "a dedicated venue has no cross-contact caution": (
        [build_facts(name, **NO_CONTROLS, fully_gf_venue="yes") for name in "ab"],
        ("dedicated", "moderate", 2, []),
    ),
    "a reaction past 6 months is scored without a caution": (
        [build_facts("a", "2026-07-09", **NO_FRYER, reaction="significant")],
        ("some_safeguards", "limited", 1, []),
    ),
}


@pytest.mark.parametrize(("reports", "expected"), CASES.values(), ids=CASES)
def test_assessment(reports, expected):
    assessment = assess_reports(reports, TODAY)

    assert (
        assessment.guidance,
        assessment.info_level,
        len(assessment.counted_reports),
        [caution["kind"] for caution in assessment.cautions],
    ) == expected


def test_score_is_an_exact_fraction():
    reports = [build_facts("a", **NO_FRYER, staff_knowledge=2, reaction="significant")]

    explanation = assess_reports(reports, TODAY).explanation

    assert (explanation.weighted_share, explanation.score) == (Fraction(11, 15), Fraction(8, 15))


def test_cautions_carry_their_evidence():
    reports = [
        build_facts("a", "2026-12-24", reaction="significant", gf_options="no"),
        build_facts("b", "2026-11-01", reaction="significant", gf_options="yes"),
    ]

    assert assess_reports(reports, TODAY).cautions == [
        {"kind": "significant_reaction", "lastVisitDate": "2026-12-24"},
        {"kind": "no_gf_options", "yesCount": 1, "noCount": 1},
    ]

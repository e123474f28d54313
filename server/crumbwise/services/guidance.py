"""The guidance rule, as a pure function of a venue's visible reports and the date."""

from collections import Counter
from collections.abc import Hashable, Iterable, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from fractions import Fraction
from operator import attrgetter
from typing import NamedTuple, NotRequired, TypedDict

from crumbwise.models.enums import Answer, CautionKind, Guidance, InfoLevel, MealType, Reaction
from crumbwise.services.report_ages import get_counted_cutoff, get_recent_cutoff

RECENT_REPORT_WEIGHT = 2
MAX_STAFF_KNOWLEDGE = 3
REACTION_PENALTY = Fraction("0.2")
MIN_DEDICATED_CONTRIBUTOR_COUNT = 2
MIN_WELL_PREPARED_SCORE = Fraction("0.75")
MIN_SOME_SAFEGUARDS_SCORE = Fraction("0.45")
MIN_WEIGHT_BY_INFO_LEVEL = {
    InfoLevel.STRONG: 8,
    InfoLevel.MODERATE: 3,
    InfoLevel.LIMITED: 1,
    InfoLevel.NONE: 0,
}

get_practice_answers = attrgetter(
    "dedicated_fryer", "separate_prep", "cross_contact_controls", "menu_accurate"
)


class ReportFacts(NamedTuple):
    """A report without its text: cheap to load for a venue with thousands of them."""

    contributor: Hashable
    visit_date: date
    created_at: datetime
    meal_type: MealType
    dedicated_fryer: Answer
    separate_prep: Answer
    cross_contact_controls: Answer
    menu_accurate: Answer
    gf_options: Answer
    fully_gf_venue: Answer
    staff_knowledge: int | None
    reaction: Reaction | None
    # Two contributors with different scopes, neither of them None, can be one person.
    contributor_key_scope: Hashable = None


class Caution(TypedDict):
    """Stored as JSON in the form that the API returns."""

    kind: CautionKind
    lastVisitDate: NotRequired[str]
    yesCount: NotRequired[int]
    noCount: NotRequired[int]


@dataclass(frozen=True)
class Explanation:
    weighted_share: Fraction
    score: Fraction
    scored_report_count: int
    recent_report_count: int
    reaction_count: int
    dedicated_contributor_count: int


@dataclass(frozen=True)
class Assessment:
    guidance: Guidance
    info_level: InfoLevel
    cautions: list[Caution]
    explanation: Explanation
    # Oldest visit first.
    counted_reports: list[ReportFacts]


def assess_reports(visible_reports: Iterable[ReportFacts], today: date) -> Assessment:
    counted_cutoff, recent_cutoff = get_counted_cutoff(today), get_recent_cutoff(today)
    reports = sorted(
        (report for report in visible_reports if report.visit_date >= counted_cutoff),
        key=attrgetter("visit_date", "created_at"),
    )
    explanation = _compute_explanation(reports, recent_cutoff)
    guidance = _choose_guidance(reports, explanation)
    older_report_count = len(reports) - explanation.recent_report_count
    total_weight = older_report_count + RECENT_REPORT_WEIGHT * explanation.recent_report_count
    return Assessment(
        guidance=guidance,
        info_level=next(
            level for level, weight in MIN_WEIGHT_BY_INFO_LEVEL.items() if total_weight >= weight
        ),
        cautions=_list_cautions(reports, guidance, recent_cutoff),
        explanation=explanation,
        counted_reports=reports,
    )


def count_contributors(reports: Iterable[ReportFacts]) -> int:
    """Return the smallest number of people who can have written `reports`."""
    scopes = {report.contributor: report.contributor_key_scope for report in reports}
    counts_by_scope = Counter(scopes.values())
    unscoped_count = counts_by_scope.pop(None, 0)
    return unscoped_count + max(counts_by_scope.values(), default=0)


def _compute_explanation(reports: Sequence[ReportFacts], recent_cutoff: date) -> Explanation:
    scored_reports = [report for report in reports if _is_scored(report)]
    weighted_share = _compute_weighted_share(scored_reports, recent_cutoff)
    reaction_count = [report.reaction for report in reports].count(Reaction.SIGNIFICANT)
    return Explanation(
        weighted_share=weighted_share,
        score=weighted_share - REACTION_PENALTY * reaction_count,
        scored_report_count=len(scored_reports),
        recent_report_count=sum(report.visit_date >= recent_cutoff for report in reports),
        reaction_count=reaction_count,
        dedicated_contributor_count=count_contributors(
            report for report in reports if report.fully_gf_venue == Answer.YES
        ),
    )


def _is_scored(report: ReportFacts) -> bool:
    answers = get_practice_answers(report)
    return Answer.YES in answers or Answer.NO in answers


def _compute_weighted_share(reports: Sequence[ReportFacts], recent_cutoff: date) -> Fraction:
    """Count in thirds of a point, the unit of staff knowledge, so that the sums are integers."""
    earned_thirds = max_thirds = 0
    for report in reports:
        weight = RECENT_REPORT_WEIGHT if report.visit_date >= recent_cutoff else 1
        answers = get_practice_answers(report)
        earned_thirds += weight * MAX_STAFF_KNOWLEDGE * answers.count(Answer.YES)
        max_thirds += weight * MAX_STAFF_KNOWLEDGE * len(answers)
        if report.staff_knowledge is not None:
            earned_thirds += weight * report.staff_knowledge
            max_thirds += weight * MAX_STAFF_KNOWLEDGE
    return Fraction(earned_thirds, max_thirds) if reports else Fraction(0)


def _choose_guidance(reports: Sequence[ReportFacts], explanation: Explanation) -> Guidance:
    is_claimed = explanation.dedicated_contributor_count >= MIN_DEDICATED_CONTRIBUTOR_COUNT
    if is_claimed and Answer.NO not in [report.fully_gf_venue for report in reports]:
        return Guidance.DEDICATED
    if explanation.scored_report_count == 0 and explanation.reaction_count == 0:
        return Guidance.UNKNOWN
    if explanation.score >= MIN_WELL_PREPARED_SCORE:
        return Guidance.WELL_PREPARED
    if explanation.score >= MIN_SOME_SAFEGUARDS_SCORE:
        return Guidance.SOME_SAFEGUARDS
    return Guidance.HIGHER_RISK


def _list_cautions(
    reports: Sequence[ReportFacts], guidance: Guidance, recent_cutoff: date
) -> list[Caution]:
    cautions = [
        _find_reaction_caution(reports, recent_cutoff),
        _find_answer_caution(reports, "gf_options", CautionKind.NO_GF_OPTIONS),
    ]
    if guidance is not Guidance.DEDICATED:
        kind = CautionKind.NO_CROSS_CONTACT_CONTROLS
        cautions.append(_find_answer_caution(reports, "cross_contact_controls", kind))
    return [caution for caution in cautions if caution]


def _find_reaction_caution(reports: Sequence[ReportFacts], recent_cutoff: date) -> Caution | None:
    dates = [report.visit_date for report in reports if report.reaction == Reaction.SIGNIFICANT]
    if not dates or dates[-1] < recent_cutoff:
        return None
    return {"kind": CautionKind.SIGNIFICANT_REACTION, "lastVisitDate": dates[-1].isoformat()}


def _find_answer_caution(
    reports: Sequence[ReportFacts], question_name: str, kind: CautionKind
) -> Caution | None:
    """Compare each contributor's latest yes or no. `reports` is sorted oldest first."""
    latest_reports = {
        report.contributor: report
        for report in reports
        if getattr(report, question_name) != Answer.UNSURE
    }.values()
    scopes = {report.contributor_key_scope for report in latest_reports} - {None}
    no_count = sum(getattr(report, question_name) == Answer.NO for report in latest_reports)
    # With several scopes, the author of a scoped yes can have repeated or withdrawn it in another.
    yes_count = sum(
        getattr(report, question_name) == Answer.YES
        for report in latest_reports
        if report.contributor_key_scope is None or len(scopes) == 1
    )
    if no_count == 0 or no_count < yes_count:
        return None
    return {"kind": kind, "yesCount": yes_count, "noCount": no_count}

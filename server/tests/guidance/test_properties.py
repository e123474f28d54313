from datetime import UTC, date, timedelta
from itertools import cycle

from hypothesis import given, settings
from hypothesis import strategies as st

from crumbwise.models.enums import Answer, Guidance, MealType, Reaction
from crumbwise.models.report import QUESTION_NAMES
from crumbwise.services.guidance import ReportFacts, assess_reports
from crumbwise.services.report_ages import find_next_expiry, get_counted_cutoff, get_recent_cutoff
from crumbwise.services.venue_filters import RANKED_GUIDANCE
from tests.guidance.facts import TODAY, build_facts
from tests.venue_factories import ALL_PRACTICES_YES

repeatable = settings(derandomize=True, database=None, deadline=None)

reports_strategy = st.lists(
    st.builds(
        ReportFacts,
        contributor=st.sampled_from("abcd"),
        contributor_key_scope=st.none(),
        visit_date=st.dates(date(2024, 10, 1), TODAY),
        created_at=st.datetimes(timezones=st.just(UTC)),
        meal_type=st.sampled_from(MealType),
        staff_knowledge=st.none() | st.integers(1, 3),
        reaction=st.none() | st.sampled_from(Reaction),
        **dict.fromkeys(QUESTION_NAMES, st.sampled_from(Answer)),
    ),
    min_size=1,
    max_size=8,
    unique_by=lambda report: (report.contributor, report.visit_date),
)
scopes_strategy = st.lists(st.sampled_from("xyz"), min_size=2, max_size=8)


def get_outcome(reports):
    assessment = assess_reports(reports, TODAY)
    return assessment.guidance, assessment.info_level, assessment.cautions


def change_first(reports, **values):
    return [reports[0]._replace(**values), *reports[1:]]


def split_deleted_accounts(reports, scopes):
    """Give contributors "a" and "b" one key for each scope, as deletion and a merge do."""
    return [
        report._replace(contributor=(report.contributor, scope), contributor_key_scope=scope)
        if report.contributor in "ab"
        else report
        for report, scope in zip(reports, cycle(scopes))
    ]


def list_caution_kinds(reports):
    return {caution["kind"] for caution in assess_reports(reports, TODAY).cautions}


def is_no_better(guidance, other_guidance):
    if other_guidance is Guidance.UNKNOWN:
        return guidance in (Guidance.UNKNOWN, Guidance.HIGHER_RISK)
    return RANKED_GUIDANCE.index(guidance) >= RANKED_GUIDANCE.index(other_guidance)


@repeatable
@given(reports_strategy)
def test_significant_reaction_never_raises_the_level(reports):
    with_reaction = assess_reports(change_first(reports, reaction=Reaction.SIGNIFICANT), TODAY)

    assert is_no_better(with_reaction.guidance, assess_reports(reports, TODAY).guidance)


@repeatable
@given(reports_strategy, st.sampled_from(list(ALL_PRACTICES_YES)))
def test_no_never_gives_a_higher_level_than_yes(reports, question_name):
    with_no = assess_reports(change_first(reports, **{question_name: Answer.NO}), TODAY)
    with_yes = assess_reports(change_first(reports, **{question_name: Answer.YES}), TODAY)

    assert is_no_better(with_no.guidance, with_yes.guidance)


@repeatable
@given(reports_strategy)
def test_order_of_reports_is_irrelevant(reports):
    assert get_outcome(reports[::-1]) == get_outcome(reports)


@repeatable
@given(reports_strategy)
def test_report_past_24_months_is_irrelevant(reports):
    old_report = build_facts("z", "2025-01-09", fully_gf_venue="no", reaction="significant")

    assert get_outcome([*reports, old_report]) == get_outcome(reports)


@repeatable
@given(reports_strategy)
def test_one_contributor_cannot_make_a_venue_dedicated(reports):
    claims = [report._replace(contributor="a", fully_gf_venue=Answer.YES) for report in reports]

    assert assess_reports(claims, TODAY).guidance is not Guidance.DEDICATED


@repeatable
@given(reports_strategy, scopes_strategy)
def test_split_accounts_never_add_a_claimant(reports, scopes):
    def count_claimants(facts):
        return assess_reports(facts, TODAY).explanation.dedicated_contributor_count

    assert count_claimants(split_deleted_accounts(reports, scopes)) <= count_claimants(reports)


@repeatable
@given(reports_strategy, scopes_strategy)
def test_split_accounts_never_hide_a_caution(reports, scopes):
    split_reports = split_deleted_accounts(reports, scopes)

    assert list_caution_kinds(split_reports) >= list_caution_kinds(reports)


@repeatable
@given(reports_strategy)
def test_share_is_between_zero_and_one(reports):
    assert 0 <= assess_reports(reports, TODAY).explanation.weighted_share <= 1


@repeatable
@given(st.dates(date(2026, 1, 1), date(2029, 1, 1)), st.lists(st.integers(0, 700), min_size=1))
def test_expiry_is_the_first_day_on_which_a_weight_changes(today, ages_in_days):
    visit_dates = [today - timedelta(days=age) for age in ages_in_days]

    def list_age_classes(day):
        cutoffs = (get_recent_cutoff(day), get_counted_cutoff(day))
        return [visit_date >= cutoff for visit_date in visit_dates for cutoff in cutoffs]

    expiry = find_next_expiry(visit_dates, today)

    assert list_age_classes(expiry - timedelta(days=1)) == list_age_classes(today)
    assert list_age_classes(expiry) != list_age_classes(today)

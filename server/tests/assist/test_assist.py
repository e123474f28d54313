import uuid
from datetime import timedelta

import pytest
import time_machine

from crumbwise.clock import get_now
from crumbwise.services.phrases import LANGUAGES, PHRASES, Topic
from tests.venue_factories import create_report, create_venue

BUILT_IN_TOPICS = [topic.value for topic in Topic if topic != Topic.CUSTOM]
ROME = {"lat": 41.9, "lng": 12.5}


def request_draft(client, venue=None, **body):
    venue_fields = {"venueId": str(venue.id)} if venue else {}
    response = client.post("/assist", json={"topics": BUILT_IN_TOPICS, **venue_fields, **body})
    assert response.status_code == 200, response.json
    return response.json


def get_ids(draft):
    return [question["id"] for question in draft["questions"]]


def get_reasons(draft):
    return {question["id"]: question["reason"] for question in draft["questions"]}


def create_restaurant(**values):
    return create_venue(category="restaurant", **values)


def test_guest_gets_english_questions_without_a_venue(client):
    draft = request_draft(client, topics=["fryers"])

    assert draft["questions"][0] == {
        "id": "dedicatedFryer",
        "topic": "fryers",
        "text": "Do you have a fryer used only for gluten-free food?",
        "translation": None,
        "reportField": "dedicatedFryer",
        "reason": None,
    }


@pytest.mark.parametrize("topic", BUILT_IN_TOPICS)
def test_questions_keep_to_the_requested_topic(client, topic):
    draft = request_draft(client, topics=[topic])

    assert {question["topic"] for question in draft["questions"]} == {topic}


def test_repeated_topic_does_not_repeat_questions(client):
    assert get_ids(request_draft(client, topics=["sauces", "sauces"])) == ["sauces", "stock"]


@pytest.mark.parametrize("language", LANGUAGES)
def test_requested_language_overrides_the_country(client, language):
    draft = request_draft(client, create_restaurant(**ROME), topics=["sauces"], language=language)

    assert draft["questions"][0]["text"] == PHRASES[language]["questions"]["sauces"]


def test_language_defaults_from_the_country_of_the_venue(client):
    assert request_draft(client, create_restaurant(**ROME))["language"] == "it"


def test_translation_is_in_the_user_language(client):
    draft = request_draft(client, topics=["ingredients"], language="ja", userLanguage="de")

    assert draft["questions"][0]["translation"] == "Haben Sie glutenfreie Gerichte?"


def test_disputed_questions_come_first_and_unreported_ones_second(client):
    venue = create_restaurant()
    create_report(venue, dedicated_fryer="yes", cross_contact_controls="yes")
    create_report(venue, dedicated_fryer="yes", cross_contact_controls="no")

    draft = request_draft(client, venue, topics=["fryers", "prep_areas"])

    assert get_ids(draft) == ["cleanUtensils", "separatePrep", "dedicatedFryer", "freshOil"]


@pytest.mark.parametrize(
    ("answers", "expected_reason"),
    [
        ([], "unreported"),
        (["unsure"], "unreported"),
        (["yes", "unsure"], None),
        (["no", "no"], None),
        (["yes", "yes", "no"], "disputed"),
    ],
)
def test_reason_follows_the_reported_answers(client, answers, expected_reason):
    venue = create_restaurant()
    for answer in answers:
        create_report(venue, dedicated_fryer=answer)

    assert get_reasons(request_draft(client, venue))["dedicatedFryer"] == expected_reason


def test_report_that_has_aged_out_leaves_the_question_unreported(client):
    venue = create_restaurant()
    create_report(venue, dedicated_fryer="yes")

    with time_machine.travel(get_now() + timedelta(days=800)):
        draft = request_draft(client, venue)

    assert get_reasons(draft)["dedicatedFryer"] == "unreported"


@pytest.mark.parametrize(
    ("category", "cuisines", "expected_ids"),
    [
        ("restaurant", ["italian"], {"pastaWater", "pizzaOven", "airborneFlour"}),
        ("restaurant", ["sushi"], {"sushiRice", "soySauce"}),
        ("restaurant", ["french"], {"thickeners"}),
        ("restaurant", ["fish_and_chips"], {"batter"}),
        ("cafe", [], {"toaster", "display"}),
        ("restaurant", ["unlisted_cuisine"], set()),
    ],
)
def test_cuisine_and_category_add_their_questions(client, category, cuisines, expected_ids):
    reasons = get_reasons(request_draft(client, create_venue(category=category, cuisines=cuisines)))

    assert {key for key, reason in reasons.items() if reason == "cuisine"} == expected_ids


@pytest.mark.parametrize(("answer", "is_expected"), [("yes", True), ("no", False)])
def test_whole_venue_question_needs_a_claim(client, answer, is_expected):
    venue = create_restaurant()
    create_report(venue, fully_gf_venue=answer)

    assert ("fullyGfVenue" in get_ids(request_draft(client, venue))) is is_expected


def test_custom_question_comes_last_as_typed(client):
    custom_text = "is the <b>Crème</b> OK?\n100% 🙏"

    draft = request_draft(
        client, topics=["custom", "fryers"], language="fi", customText=custom_text
    )

    assert draft["questions"][-1]["text"] == custom_text


def test_in_person_draft_is_the_numbered_questions(client):
    assert request_draft(client, topics=["fryers"])["draftText"] == (
        "1. Do you have a fryer used only for gluten-free food?\n"
        "2. Could you fry gluten-free food in a clean pan with fresh oil?"
    )


def test_message_puts_the_questions_between_a_greeting_and_thanks(client):
    question_list = request_draft(client, language="it")["draftText"]
    message = PHRASES["it"]["message"]

    draft = request_draft(client, language="it", format="message")

    assert draft["draftText"].split("\n\n") == [
        message["opening"],
        question_list,
        message["closing"],
    ]


def test_unknown_venue_is_not_found(client):
    response = client.post("/assist", json={"topics": ["fryers"], "venueId": str(uuid.uuid4())})

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("body", "field_name"),
    [
        ({"topics": []}, "topics"),
        ({"topics": ["wine"]}, "topics"),
        ({"topics": ["fryers"] * 7}, "topics"),
        ({"topics": ["fryers"], "language": "xx"}, "language"),
        ({"topics": ["fryers"], "format": "email"}, "format"),
        ({"topics": ["fryers"], "venueId": "1"}, "venueId"),
        ({"topics": ["custom"], "customText": "  "}, "customText"),
        ({"topics": ["custom"], "customText": "x" * 301}, "customText"),
    ],
)
def test_invalid_request_names_the_field(client, body, field_name):
    response = client.post("/assist", json=body)

    assert (response.status_code, list(response.json["fields"])) == (422, [field_name])

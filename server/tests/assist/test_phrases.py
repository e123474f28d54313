import re
from collections import Counter

import pytest

from crumbwise.services.phrases import (
    LANGUAGES,
    PHRASES,
    PHRASES_DIRECTORY,
    QUESTION_TEMPLATES,
    Topic,
    get_country_language,
)

# Stems of words such as "safe", "risk-free", "guaranteed" and "certified".
ASSURANCE_PATTERNS = {
    "en": "safe|harmless|risk|guarantee|certif|verified",
    "fr": "sûr|sécuri|danger|risque|garanti|certifi",
    "ar": "آمن|أمان|سلامة|مضمون|ضمان|معتمد|خطر",
    "es": r"segur|\bapt[oa]|riesgo|garant|certific",
    "it": "sicur|innocu|rischi|garan|certific",
    "de": "sicher|bedenk|gefahr|risiko|garant|zertifi",
    "pt": "segur|risco|garant|certific",
    "nl": "veilig|risico|garand|garant|certific",
    "fi": "turvalli|vaarat|riski|takuu|taattu|sertifi",
    "el": "ασφαλ|ασφάλ|κίνδυν|εγγυ|εγγύ|πιστοποι",
    "ja": "安全|安心|大丈夫|保証|認証|認定",
    "zh": "安全|放心|保证|认证|风险",
}

# Wheat, barley, rye, oats and spelt.
GRAIN_NAMES = {
    "en": ["wheat", "barley", "rye", "oats", "spelt"],
    "fr": ["blé", "orge", "seigle", "avoine", "épeautre"],
    "ar": ["قمح", "شعير", "جاودار", "شوفان", "علس"],
    "es": ["trigo", "cebada", "centeno", "avena", "espelta"],
    "it": ["grano", "orzo", "segale", "avena", "farro"],
    "de": ["Weizen", "Gerste", "Roggen", "Hafer", "Dinkel"],
    "pt": ["trigo", "cevada", "centeio", "aveia", "espelta"],
    "nl": ["tarwe", "gerst", "rogge", "haver", "spelt"],
    "fi": ["vehnä", "ohra", "ruis", "kaura", "speltti"],
    "el": ["σιτάρι", "κριθάρι", "σίκαλη", "βρώμη", "ντίνκελ"],
    "ja": ["小麦", "大麦", "ライ麦", "オーツ麦", "スペルト"],
    "zh": ["小麦", "大麦", "黑麦", "燕麦", "斯佩尔特"],
}

each_language = pytest.mark.parametrize("language", LANGUAGES)


def list_phrases(language):
    return [phrase for section in PHRASES[language].values() for phrase in section.values()]


def list_keys(language):
    return {(name, key) for name, section in PHRASES[language].items() for key in section}


def test_every_locale_file_is_a_listed_language():
    assert {path.stem for path in PHRASES_DIRECTORY.glob("locales/*.json")} == set(LANGUAGES)


@each_language
def test_no_phrase_says_that_a_venue_is_safe(language):
    pattern = re.compile(ASSURANCE_PATTERNS[language], re.IGNORECASE)

    assert [phrase for phrase in list_phrases(language) if pattern.search(phrase)] == []


@each_language
def test_language_has_the_same_keys_as_english(language):
    assert list_keys(language) == list_keys("en")


@each_language
def test_phrases_are_distinct_and_not_blank(language):
    phrases = [phrase.strip() for phrase in list_phrases(language)]

    assert len(set(phrases) - {""}) == len(phrases)


@each_language
def test_every_question_ends_with_a_question_mark(language):
    question_mark = {"ar": "؟", "el": ";", "ja": "？", "zh": "？"}.get(language, "?")

    assert {text[-1] for text in PHRASES[language]["questions"].values()} == {question_mark}


@each_language
@pytest.mark.parametrize(("section", "key"), [("card", "grains"), ("questions", "labels")])
def test_grain_list_names_all_five_grains(language, section, key):
    phrase = PHRASES[language][section][key]

    assert [grain for grain in GRAIN_NAMES[language] if grain not in phrase] == []


def test_templates_and_question_phrases_have_the_same_ids():
    assert [template.id for template in QUESTION_TEMPLATES] == list(PHRASES["en"]["questions"])


def test_hidden_sources_and_food_phrases_have_the_same_ids():
    hidden_sources = {food for details in LANGUAGES.values() for food in details["hiddenSources"]}

    assert hidden_sources == set(PHRASES["en"]["foods"])


def test_every_built_in_topic_has_a_question_for_any_venue():
    topics = {
        template.topic
        for template in QUESTION_TEMPLATES
        if not template.venue_tags and not template.requires_claim
    }

    assert topics == set(Topic) - {Topic.CUSTOM}


def test_no_two_questions_fill_the_same_report_field():
    counts = Counter(template.report_field for template in QUESTION_TEMPLATES)

    assert [field for field, count in counts.items() if field and count > 1] == []


def test_no_country_has_two_languages():
    counts = Counter(code for details in LANGUAGES.values() for code in details["countryCodes"])

    assert [code for code, count in counts.items() if count > 1] == []


@pytest.mark.parametrize(
    ("country_code", "expected"),
    [("IT", "it"), ("BR", "pt"), ("EG", "ar"), ("GB", "en"), ("TH", "en"), (None, "en")],
)
def test_country_selects_the_language(country_code, expected):
    assert get_country_language(country_code) == expected

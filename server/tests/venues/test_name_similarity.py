import pytest

from crumbwise.services.name_similarity import are_names_similar


@pytest.mark.parametrize(
    ("first_name", "second_name"),
    [
        ("Cafe Roma", "Roma Caffè"),
        ("Ravintola Savoy", "Restaurant Savoy"),
        ("McDonald's", "Mc Donalds"),
        ("Fish & Chips Co", "Fish and Chips Co."),
        ("Fazer", "Fazer Kamppi"),
        ("Green Fork", "Fork Green"),
        ("The Bakery", "Bakery"),
        ("???", "???"),
    ],
)
def test_names_are_similar(first_name, second_name):
    assert are_names_similar(first_name, second_name)
    assert are_names_similar(second_name, first_name)


@pytest.mark.parametrize(
    ("first_name", "second_name"),
    [
        ("Market Stall 12", "Market Stall 13"),
        ("Cafe", "Cafe Roma"),
        ("Harbour Sushi", "Harbour Tacos"),
        ("Kamppi Cafe", "Kamppi Sushi"),
        ("Pizza Hut", "Pizza Express"),
        ("???", "!!!"),
    ],
)
def test_names_are_different(first_name, second_name):
    assert not are_names_similar(first_name, second_name)
    assert not are_names_similar(second_name, first_name)

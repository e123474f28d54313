import pytest

from crumbwise.services.abusive_text import AbusiveTextError, reject_abusive_text
from tests.factories import create_auth_headers


@pytest.mark.parametrize(
    "text",
    [
        "One bite of the spotted dick, then cock-a-leekie, pork butt and chicken breasts",
        "Faggots and peas in Scunthorpe, with shiitake, cumin and rape seed oil",
        "A porn star martini at The Cock Inn, served by Dick",
        "Pain bâtard, caille et gerbe de blé, cul de veau, une Veuve Clicquot",
        "Arroz negro con pollo, una concha, un cono de helado, rape a la plancha",
        "Un artículo ridículo sobre la tarta de la abuela",
        "Puttanesca, pesce, finocchio, carciofo, fava, pisello, cozza, quaglia e grano duro",
        "Piazza della Chiappa 3, Rapallo",
        "Bitte die Pute mit dicker Soße bei Peter",
        "كسكس باللحم مع لبن وزبدة وزبيب وحمام محشي",
        "Sharma’s Kitchen, Phuc Long and Fuk Lee",
        "Diarrhoea and vomiting all night. It sucks.",
        "",
        None,
    ],
)
def test_dishes_names_and_symptoms_pass(text):
    assert reject_abusive_text(comment=text) is None


@pytest.mark.parametrize(
    "text",
    [
        "fuck this waiter",
        "F U C K off",
        "what a bunch of WANKERS",
        "pork faggot for that faggot",
        "le serveur est un enculé",
        "hijo de puta",
        "vaffanculo",
        "Der Koch ist ein Arschloch!",
        "يا شرموطة",
    ],
)
def test_abuse_is_refused(text):
    with pytest.raises(AbusiveTextError):
        reject_abusive_text(comment=text)


def test_the_refusal_names_the_field_and_the_word():
    with pytest.raises(AbusiveTextError) as error_info:
        reject_abusive_text(items="Chips", comment="What an arsehole")

    assert error_info.value.details == {
        "fields": {"comment": ["Please remove or reword “arsehole”."]}
    }


def test_an_abusive_display_name_is_refused(client):
    response = client.patch("/me", json={"displayName": "Wanker"}, headers=create_auth_headers())

    assert (response.status_code, response.json["code"]) == (422, "abusive_text")

import pytest

from crumbwise.services.sign_in_codes import issue_code
from crumbwise.tasks import deliver_code_mail
from tests.smtp_server import SmtpServer

EMAIL = "ana@example.org"


@pytest.fixture
def smtp_server():
    server = SmtpServer()
    server.start()
    yield server
    server.stop()


@pytest.fixture
def config(config, smtp_server):
    smtp_settings = {"MAIL_SERVER": "127.0.0.1", "MAIL_PORT": smtp_server.port}
    return {**config, **smtp_settings, "MAIL_SUPPRESS_SEND": False}


@pytest.mark.parametrize("language", ["en", "ar"])
def test_the_code_sent_over_smtp_signs_in(client, smtp_server, language):
    client.post("/auth/request-code", json={"email": EMAIL, "language": language})

    verification = {"email": EMAIL, "code": smtp_server.find_code(EMAIL)}

    assert client.post("/auth/verify", json=verification).status_code == 200


def test_an_expired_code_is_not_sent(app, smtp_server, time_machine):
    time_machine.move_to("2027-01-10T12:00:00Z")
    code = issue_code(EMAIL)
    time_machine.move_to("2027-01-10T12:11:00Z")

    deliver_code_mail.delay(EMAIL, code, "en")

    assert smtp_server.messages == []

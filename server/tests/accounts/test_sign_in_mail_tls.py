import ssl

import pytest
import trustme

from crumbwise.services.sign_in_mail import send_code_mail
from tests.smtp_server import SmtpServer

EMAIL = "ana@example.org"


@pytest.fixture
def certificate_authority():
    return trustme.CA()


@pytest.fixture
def smtp_server(certificate_authority):
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate_authority.issue_cert("127.0.0.1").configure_cert(tls_context)
    server = SmtpServer(tls_context)
    server.start()
    yield server
    server.stop()


@pytest.fixture
def config(config, smtp_server):
    smtp_settings = {"MAIL_SERVER": "127.0.0.1", "MAIL_PORT": smtp_server.port}
    return {**config, **smtp_settings, "MAIL_USE_TLS": True, "MAIL_SUPPRESS_SEND": False}


def test_a_server_with_a_trusted_certificate_receives_the_code(
    app, certificate_authority, monkeypatch, smtp_server
):
    with certificate_authority.cert_pem.tempfile() as certificate_path:
        monkeypatch.setenv("SSL_CERT_FILE", certificate_path)
        send_code_mail(EMAIL, "012345", "en")

    assert smtp_server.find_code(EMAIL) == "012345"


def test_a_server_with_an_untrusted_certificate_is_refused(app):
    with pytest.raises(ssl.SSLCertVerificationError):
        send_code_mail(EMAIL, "012345", "en")

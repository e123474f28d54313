"""Sends mail over a connection that verifies the SMTP server's certificate."""

import smtplib
import ssl

from flask import current_app
from flask_mail import Connection, Message


class VerifiedConnection(Connection):
    """Flask-Mail's own STARTTLS accepts any certificate, which exposes the password and codes."""

    def configure_host(self) -> smtplib.SMTP:
        host = smtplib.SMTP(self.mail.server, self.mail.port)
        if self.mail.use_tls:
            host.starttls(context=ssl.create_default_context())
        if self.mail.username and self.mail.password:
            host.login(self.mail.username, self.mail.password)
        return host


def send_mail(message: Message) -> None:
    with VerifiedConnection(current_app.extensions["mail"]) as connection:
        connection.send(message)

"""A real SMTP server on loopback that keeps what it receives."""

import email
import email.policy
import re
import socket

from aiosmtpd.controller import Controller


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


class SmtpServer:
    def __init__(self, tls_context=None):
        self.tls_context = tls_context
        self.port = find_free_port()
        self.messages = []
        self.controller = None

    def start(self):
        self.controller = Controller(
            self, hostname="127.0.0.1", port=self.port, tls_context=self.tls_context
        )
        self.controller.start()

    def stop(self):
        self.controller.stop()

    def find_code(self, recipient):
        """Return the newest code sent to `recipient`, or None."""
        for message in reversed(self.messages):
            if message["To"] == recipient:
                return re.search(r"\d{6}", message.get_content()).group()
        return None

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 - aiosmtpd's name
        self.messages.append(
            email.message_from_bytes(envelope.content, policy=email.policy.default)
        )
        return "250 OK"

"""Calls a running server as the app does."""

import uuid

import requests

from crumbwise.clock import get_today

BOOT_TIMEOUT_SECONDS = 120


class Api:
    def __init__(self, gunicorn):
        self.gunicorn = gunicorn
        self.url = f"http://127.0.0.1:{gunicorn.port}"
        # The port opens before a worker has booted, so the first request waits in the backlog.
        requests.get(f"{self.url}/ready", timeout=BOOT_TIMEOUT_SECONDS).raise_for_status()

    def get(self, path, **options):
        return requests.get(self.url + path, timeout=10, **options)

    def post(self, path, body, headers=None):
        return requests.post(self.url + path, json=body, headers=headers, timeout=10)

    def request_code(self, email):
        return self.post("/auth/request-code", {"email": email})


def build_report_body(venue, **answers):
    return {
        "clientKey": str(uuid.uuid4()),
        "venueId": str(venue.id),
        "visitDate": get_today().isoformat(),
        "mealType": "lunch",
        **answers,
    }


def create_email():
    return f"{uuid.uuid4().hex}@example.org"

"""Every route, a valid request for it, and the status that each kind of caller gets."""

import json
import re
import uuid
from dataclasses import dataclass
from string import Template
from typing import NamedTuple

from crumbwise.clock import get_today
from crumbwise.extensions import db
from crumbwise.models.correction import Correction
from tests.factories import create_user
from tests.venue_factories import create_report, create_venue


class Statuses(NamedTuple):
    guest: int
    other_diner: int
    owner: int
    suspended_owner: int
    moderator: int


def allow_anyone(status):
    return Statuses(status, status, status, status, status)


def allow_signed_in(status):
    return Statuses(401, status, status, status, status)


def allow_contributors(status):
    return Statuses(401, status, status, 403, status)


def allow_moderators(status):
    return Statuses(401, 403, 403, 403, status)


@dataclass(frozen=True)
class RouteCase:
    """In `body`, `$name` stands for the value that `create_scenario` returns."""

    route: str
    statuses: Statuses
    body: dict | None = None
    query: str = ""

    def __str__(self):
        return self.route

    def send_request(self, client, values, headers):
        method, rule = self.route.split()
        path = re.sub(r"<(\w+)>", lambda match: str(values[match[1]]), rule)
        body = json.loads(Template(json.dumps(self.body)).substitute(values))
        return client.open(path, method=method, query_string=self.query, json=body, headers=headers)


def create_scenario(owner):
    """Create a venue, a report and a correction of `owner`, and return the routes' parameters."""
    venue = create_venue(created_by_id=owner.id)
    report = create_report(venue, owner, dedicated_fryer="yes", comment="They changed gloves.")
    correction = Correction(
        venue=create_venue(), user_id=owner.id, client_key=uuid.uuid4(), kind="closed"
    )
    db.session.add(correction)
    db.session.commit()
    return {
        "venue_id": venue.id,
        "report_id": report.id,
        "correction_id": correction.id,
        "user_id": create_user().id,
        "unique": uuid.uuid4(),
        "visit_date": get_today().replace(year=get_today().year - 1, day=1),
        "filename": "pages.css",
        **dict.fromkeys("zxy", 20),
    }


POSITION = "lat=60.1699&lng=24.9384"
EMAIL = {"email": "ana@example.org"}
NEW_VENUE = {"clientKey": "$unique", "name": "$unique", "category": "cafe", "lat": 10, "lng": 10}
NEW_REPORT = {
    "clientKey": "$unique",
    "venueId": "$venue_id",
    "visitDate": "$visit_date",
    "mealType": "lunch",
}
NEW_CORRECTION = {"clientKey": "$unique", "kind": "closed"}
RECEIPT = {"store": "app_store", "receipt": "receipt"}

ROUTE_CASES = [
    RouteCase("GET /health", allow_anyone(200)),
    RouteCase("GET /ready", allow_anyone(200)),
    RouteCase("GET /about", allow_anyone(200)),
    RouteCase("GET /privacy", allow_anyone(200)),
    RouteCase("GET /terms", allow_anyone(200)),
    RouteCase("GET /delete-account", allow_anyone(200)),
    RouteCase("GET /share/<venue_id>", allow_anyone(200)),
    RouteCase("GET /static/<filename>", allow_anyone(200)),
    RouteCase("POST /auth/request-code", allow_anyone(204), EMAIL),
    # 400 is the answer to a wrong code.
    RouteCase("POST /auth/verify", allow_anyone(400), {**EMAIL, "code": "000000"}),
    RouteCase("POST /auth/logout", allow_signed_in(204)),
    RouteCase("GET /me", allow_signed_in(200)),
    RouteCase("PATCH /me", allow_signed_in(200), {"disclaimerAcceptedAt": "2026-01-01T00:00:00Z"}),
    RouteCase("DELETE /me", allow_signed_in(204)),
    RouteCase("GET /me/reports", allow_signed_in(200)),
    RouteCase("GET /me/blocks", allow_signed_in(200)),
    RouteCase("PUT /me/blocks/<user_id>", allow_signed_in(204)),
    RouteCase("DELETE /me/blocks/<user_id>", allow_signed_in(204)),
    RouteCase("GET /lists", allow_signed_in(200)),
    RouteCase("PUT /lists", allow_signed_in(200), {"baseRevision": 0, "items": []}),
    # 503 is the answer of a server without store credentials.
    RouteCase("POST /billing/verify", allow_signed_in(503), RECEIPT),
    RouteCase("POST /billing/app-store-notifications", allow_anyone(503), {"signedPayload": "a"}),
    RouteCase("GET /geo/search", allow_anyone(200), query="q=Helsinki"),
    RouteCase("GET /tiles/<z>/<x>/<y>.pbf", allow_anyone(204)),
    RouteCase("POST /assist", allow_anyone(200), {"topics": ["fryers"], "venueId": "$venue_id"}),
    RouteCase("GET /venues", allow_anyone(200), query=POSITION),
    RouteCase("GET /venues/pins", allow_anyone(200), query="west=24&south=60&east=25&north=61"),
    RouteCase("GET /venues/suggestions", allow_anyone(200), query=POSITION),
    RouteCase("GET /venues/nearby-points", allow_anyone(200), query=POSITION),
    RouteCase("GET /venues/<venue_id>", allow_anyone(200)),
    RouteCase("GET /venues/<venue_id>/reports", allow_anyone(200)),
    RouteCase("POST /venues/lookup", allow_anyone(200), {"ids": ["$venue_id"], "reportLimit": 50}),
    RouteCase("POST /venues", allow_contributors(201), NEW_VENUE),
    RouteCase("PATCH /venues/<venue_id>", Statuses(401, 403, 200, 403, 403), {"name": "$unique"}),
    RouteCase("POST /venues/<venue_id>/corrections", allow_contributors(201), NEW_CORRECTION),
    RouteCase("POST /reports", allow_contributors(201), NEW_REPORT),
    RouteCase("GET /reports/<report_id>", Statuses(401, 403, 200, 200, 200)),
    RouteCase("PATCH /reports/<report_id>", Statuses(401, 403, 200, 403, 403), {"comment": "New"}),
    RouteCase("DELETE /reports/<report_id>", Statuses(401, 403, 204, 204, 403)),
    RouteCase(
        "POST /reports/<report_id>/flag", Statuses(401, 204, 403, 403, 204), {"reason": "spam"}
    ),
    RouteCase("GET /moderation/queue", allow_moderators(200)),
    RouteCase("POST /moderation/<report_id>/hide", allow_moderators(200)),
    RouteCase("POST /moderation/<report_id>/restore", allow_moderators(200)),
    RouteCase("PUT /moderation/suspensions/<user_id>", allow_moderators(204)),
    RouteCase("DELETE /moderation/suspensions/<user_id>", allow_moderators(204)),
    RouteCase("GET /moderation/corrections", allow_moderators(200)),
    RouteCase("POST /moderation/corrections/<correction_id>/apply", allow_moderators(200)),
    RouteCase("POST /moderation/corrections/<correction_id>/dismiss", allow_moderators(200)),
]

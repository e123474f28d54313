"""The accounts that a developer signs in with."""

from datetime import UTC, datetime
from typing import Any

from sqlalchemy.dialects.postgresql import insert

from crumbwise.extensions import db
from crumbwise.models.user import Role, User

TEST_LOGINS: dict[str, dict[str, Any]] = {
    "diner@example.org": {"display_name": "Test diner"},
    "supporter@example.org": {
        "display_name": "Test supporter",
        "supporter_until": datetime(2040, 1, 1, 12, tzinfo=UTC),
    },
    "moderator@example.org": {"display_name": "Test moderator", "role": Role.MODERATOR},
}


def create_test_logins() -> None:
    for email, values in TEST_LOGINS.items():
        db.session.execute(insert(User).values(email=email, **values).on_conflict_do_nothing())
    db.session.commit()

"""Creates committed accounts for tests."""

import uuid

from crumbwise.extensions import db
from crumbwise.models.user import User
from crumbwise.services.sessions import start_session


def create_user(**values):
    user = User(**{"email": f"{uuid.uuid4().hex}@example.org", **values})
    db.session.add(user)
    db.session.commit()
    return user


def create_auth_headers(user=None):
    """Return the headers of a new session for `user`, or for a new diner."""
    return {"Authorization": f"Bearer {start_session(user or create_user())}"}

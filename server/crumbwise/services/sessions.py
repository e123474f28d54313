"""Sessions: a signed token names a database row, so that logout and deletion act at once."""

import uuid
from datetime import timedelta

from flask_jwt_extended import create_access_token
from sqlalchemy import delete, select

from crumbwise.clock import get_now
from crumbwise.extensions import db
from crumbwise.models.user import User
from crumbwise.models.user_session import UserSession

SESSION_LIFETIME = timedelta(days=30)


def start_session(user: User) -> str:
    """Commit a new session for `user` and return its token, whose subject is the session id."""
    session = UserSession(user_id=user.id, expires_at=get_now() + SESSION_LIFETIME)
    db.session.add(session)
    db.session.commit()
    return create_access_token(str(session.id), expires_delta=SESSION_LIFETIME)


def find_session_user(session_id: uuid.UUID) -> User | None:
    return db.session.scalar(
        select(User)
        .join(UserSession)
        .where(UserSession.id == session_id, UserSession.expires_at > get_now())
    )


def end_session(session_id: uuid.UUID) -> None:
    db.session.execute(delete(UserSession).where(UserSession.id == session_id))
    db.session.commit()


def delete_expired_sessions() -> None:
    db.session.execute(delete(UserSession).where(UserSession.expires_at <= get_now()))
    db.session.commit()

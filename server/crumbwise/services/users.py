"""Creates and updates accounts."""

from datetime import datetime
from typing import Any

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from crumbwise.clock import get_now
from crumbwise.errors import AccountSuspendedError
from crumbwise.extensions import db
from crumbwise.models.user import Role, User
from crumbwise.services.abusive_text import reject_abusive_text


def get_or_create_user(email: str) -> User:
    db.session.execute(insert(User).values(email=email).on_conflict_do_nothing())
    return db.session.scalars(select(User).where(User.email == email)).one()


def record_disclaimer_acceptance(user: User, accepted_at: datetime | None) -> None:
    """Keep the first acceptance. A device clock that runs ahead cannot date it in the future."""
    if accepted_at and not user.disclaimer_accepted_at:
        user.disclaimer_accepted_at = min(accepted_at, get_now())


def update_user(user: User, changes: dict[str, Any]) -> User:
    if "display_name" in changes:
        if user.suspended_at and changes["display_name"]:
            raise AccountSuspendedError
        reject_abusive_text(displayName=changes["display_name"])
        user.display_name = changes["display_name"]
    record_disclaimer_acceptance(user, changes.get("disclaimer_accepted_at"))
    db.session.commit()
    return user


def find_user(email: str) -> User | None:
    return db.session.scalar(select(User).where(User.email == email))


def set_role(user: User, role: Role) -> None:
    user.role = role
    db.session.commit()

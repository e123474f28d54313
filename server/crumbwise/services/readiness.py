from sqlalchemy import select

from crumbwise.extensions import db
from crumbwise.models.user import User


def check_database() -> None:
    """Raise unless the database is reachable and has its tables."""
    db.session.execute(select(User.id).limit(1))

"""Serialises the writes that belong to one account.

To avoid deadlocks, a transaction locks users first, and then subscriptions or venues. It locks
several users or several venues in id order.
"""

import uuid

from crumbwise.errors import NotFoundError
from crumbwise.extensions import db
from crumbwise.models.user import User


def lock_user(user_id: uuid.UUID) -> User:
    """Return the user, reloaded and locked until the transaction ends."""
    # FOR NO KEY UPDATE lets other transactions insert rows that reference the user meanwhile.
    user = db.session.get(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if user is None:
        raise NotFoundError
    return user

"""A user's blocked contributors. A block hides text and never changes a venue's guidance."""

import uuid
from collections.abc import Sequence

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from crumbwise.errors import NotFoundError, ValidationFailedError
from crumbwise.extensions import db
from crumbwise.models.block import Block
from crumbwise.models.user import User
from crumbwise.services.user_locks import lock_user


def get_blocked_user_ids(user: User | None) -> set[uuid.UUID]:
    """Return the ids that `user` blocks. A guest (None) blocks nobody."""
    if user is None:
        return set()
    return set(db.session.scalars(select(Block.blocked_user_id).where(Block.user_id == user.id)))


def list_blocked_users(user: User) -> Sequence[User]:
    return db.session.scalars(
        select(User)
        .join(Block, Block.blocked_user_id == User.id)
        .where(Block.user_id == user.id)
        .order_by(Block.created_at.desc())
    ).all()


def block_user(user: User, blocked_user_id: uuid.UUID) -> None:
    if blocked_user_id == user.id:
        raise ValidationFailedError(fields={"userId": ["You can’t block yourself."]})
    lock_user(user.id)
    # The key-share lock keeps the other account from being deleted before the insert.
    if not db.session.get(User, blocked_user_id, with_for_update={"read": True, "key_share": True}):
        raise NotFoundError
    db.session.execute(
        insert(Block)
        .values(user_id=user.id, blocked_user_id=blocked_user_id)
        .on_conflict_do_nothing()
    )
    db.session.commit()


def unblock_user(user: User, blocked_user_id: uuid.UUID) -> None:
    db.session.execute(
        delete(Block).where(Block.user_id == user.id, Block.blocked_user_id == blocked_user_id)
    )
    db.session.commit()

import enum
import uuid

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from crumbwise.models.base import CreationTime, Model, UuidPrimaryKey, create_enum_type
from crumbwise.models.user import User


class ActionKind(enum.StrEnum):
    HIDE = "hide"
    RESTORE = "restore"
    SUSPEND = "suspend"
    UNSUSPEND = "unsuspend"


class ModerationAction(Model):
    """Records who hid or restored a report, or changed an account's suspension, and when."""

    __tablename__ = "moderation_actions"

    id: Mapped[UuidPrimaryKey]
    kind: Mapped[ActionKind] = mapped_column(create_enum_type(ActionKind, "kind"))
    moderator_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    report_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("reports.id", ondelete="SET NULL"), index=True
    )
    target_user_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    created_at: Mapped[CreationTime]

    moderator: Mapped[User | None] = relationship(foreign_keys=moderator_id)

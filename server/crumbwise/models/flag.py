import enum
import uuid
from datetime import datetime

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from crumbwise.models.base import CreationTime, Model, UuidPrimaryKey, create_enum_type


class FlagReason(enum.StrEnum):
    SPAM = "spam"
    OFFENSIVE = "offensive"
    NOT_DINING_INFO = "not_dining_info"


class Flag(Model):
    __tablename__ = "flags"
    __table_args__ = (UniqueConstraint("report_id", "user_id"),)

    id: Mapped[UuidPrimaryKey]
    report_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("reports.id", ondelete="CASCADE"))
    user_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    reason: Mapped[FlagReason] = mapped_column(create_enum_type(FlagReason, "reason"))
    created_at: Mapped[CreationTime]
    # Set when a moderator restores the report. The row stays, so its user cannot flag it again.
    settled_at: Mapped[datetime | None]

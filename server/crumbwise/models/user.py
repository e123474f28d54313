import enum
from datetime import datetime

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from crumbwise.clock import get_now
from crumbwise.models.base import CreationTime, Model, UuidPrimaryKey, create_enum_type

MAX_DISPLAY_NAME_LENGTH = 40


class Role(enum.StrEnum):
    DINER = "diner"
    MODERATOR = "moderator"


class User(Model):
    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint(
            f"char_length(display_name) BETWEEN 1 AND {MAX_DISPLAY_NAME_LENGTH}",
            name="display_name_length",
        ),
    )

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str | None]
    role: Mapped[Role] = mapped_column(create_enum_type(Role, "role"), default=Role.DINER)
    supporter_until: Mapped[datetime | None]
    disclaimer_accepted_at: Mapped[datetime | None]
    suspended_at: Mapped[datetime | None]
    lists_revision: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[CreationTime]

    @property
    def is_moderator(self) -> bool:
        return self.role is Role.MODERATOR

    @property
    def is_supporter(self) -> bool:
        return self.supporter_until is not None and self.supporter_until > get_now()

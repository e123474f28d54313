import enum
import uuid
from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from crumbwise.models.base import Model, create_enum_type


class Store(enum.StrEnum):
    APP_STORE = "app_store"
    GOOGLE_PLAY = "google_play"


class Subscription(Model):
    """The latest known state of one store subscription, which serves at most one account."""

    __tablename__ = "subscriptions"

    store: Mapped[Store] = mapped_column(create_enum_type(Store, "store"), primary_key=True)
    store_key: Mapped[str] = mapped_column(primary_key=True)
    # The row outlives a deleted account, so that a refunded receipt stays refunded.
    user_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    purchased_at: Mapped[datetime]
    issued_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    grace_expires_at: Mapped[datetime | None]
    is_replaced: Mapped[bool] = mapped_column(default=False)
    next_poll_at: Mapped[datetime | None] = mapped_column(index=True)

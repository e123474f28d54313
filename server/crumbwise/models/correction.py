import enum
import uuid
from datetime import datetime
from typing import Any

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from crumbwise.models.base import CreationTime, Model, UuidPrimaryKey, create_enum_type
from crumbwise.models.venue import Venue

MAX_NOTE_LENGTH = 500


class CorrectionKind(enum.StrEnum):
    CLOSED = "closed"
    DUPLICATE = "duplicate"
    WRONG_DETAILS = "wrong_details"


class CorrectionStatus(enum.StrEnum):
    OPEN = "open"
    APPLIED = "applied"
    DISMISSED = "dismissed"


class Correction(Model):
    """A diner's proposal to close, merge or edit a venue."""

    __tablename__ = "corrections"
    __table_args__ = (
        CheckConstraint(f"char_length(note) <= {MAX_NOTE_LENGTH}", name="note_length"),
        CheckConstraint("(kind = 'duplicate') = (duplicate_of_id IS NOT NULL)", name="duplicate"),
        CheckConstraint("(status = 'open') = (resolved_at IS NULL)", name="resolution_time"),
        UniqueConstraint("user_id", "client_key"),
        Index(None, "status", "created_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    venue_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("venues.id"), index=True)
    user_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    client_key: Mapped[uuid.UUID]
    kind: Mapped[CorrectionKind] = mapped_column(create_enum_type(CorrectionKind, "kind"))
    duplicate_of_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("venues.id"), index=True)
    # The proposed values, keyed by the venue's column names.
    changes: Mapped[dict[str, Any]] = mapped_column(JSONB, default=dict)
    note: Mapped[str] = mapped_column(default="")
    created_at: Mapped[CreationTime]

    status: Mapped[CorrectionStatus] = mapped_column(
        create_enum_type(CorrectionStatus, "status"), default=CorrectionStatus.OPEN
    )
    resolved_by_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    resolved_at: Mapped[datetime | None]

    venue: Mapped[Venue] = relationship(foreign_keys=venue_id)
    duplicate_of: Mapped[Venue | None] = relationship(foreign_keys=duplicate_of_id)

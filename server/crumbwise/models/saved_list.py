import enum
import uuid

from sqlalchemy import CheckConstraint, ForeignKey, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from crumbwise.models.base import CreationTime, Model, create_enum_type

MAX_LIST_NAME_LENGTH = 40


class ListKind(enum.StrEnum):
    FAVOURITES = "favourites"
    CUSTOM = "custom"


class SavedList(Model):
    __tablename__ = "saved_lists"
    __table_args__ = (
        CheckConstraint(
            f"char_length(name) BETWEEN 1 AND {MAX_LIST_NAME_LENGTH}", name="name_length"
        ),
        CheckConstraint("(kind = 'favourites') = (id = user_id)", name="favourites_id"),
    )

    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    # The app generates the id, so it is unique only within one account.
    id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    name: Mapped[str]
    kind: Mapped[ListKind] = mapped_column(create_enum_type(ListKind, "kind"))
    icon: Mapped[str | None]
    position: Mapped[int]
    venue_ids: Mapped[list[uuid.UUID]] = mapped_column(ARRAY(Uuid))
    updated_at: Mapped[CreationTime]

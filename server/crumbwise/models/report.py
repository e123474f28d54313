import uuid
from datetime import date, datetime

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, MappedColumn, mapped_column, relationship

from crumbwise.models.base import CreationTime, Model, UuidPrimaryKey, create_enum_type
from crumbwise.models.enums import Answer, MealType, Reaction, ReportStatus
from crumbwise.models.user import User
from crumbwise.models.venue import Venue

MAX_COMMENT_LENGTH = 1000
MAX_ITEMS_LENGTH = 200
QUESTION_NAMES = (
    "dedicated_fryer",
    "separate_prep",
    "cross_contact_controls",
    "menu_accurate",
    "gf_options",
    "fully_gf_venue",
)


def _create_answer_column(column_name: str) -> MappedColumn[Answer]:
    return mapped_column(create_enum_type(Answer, column_name), default=Answer.UNSURE)


class Report(Model):
    __tablename__ = "reports"
    __table_args__ = (
        CheckConstraint(f"char_length(comment) <= {MAX_COMMENT_LENGTH}", name="comment_length"),
        CheckConstraint(f"char_length(items) <= {MAX_ITEMS_LENGTH}", name="items_length"),
        CheckConstraint("staff_knowledge BETWEEN 1 AND 3", name="staff_knowledge_range"),
        CheckConstraint("num_nonnulls(user_id, contributor_key) = 1", name="one_contributor"),
        UniqueConstraint("user_id", "client_key"),
        Index(
            "ix_reports_one_per_visit",
            "user_id",
            "venue_id",
            "visit_date",
            unique=True,
            postgresql_where=text("deleted_at IS NULL AND NOT is_superseded"),
        ),
        Index(None, "venue_id", "visit_date", "created_at", "id"),
        Index("ix_reports_moderated", "status", postgresql_where=text("status <> 'visible'")),
    )

    id: Mapped[UuidPrimaryKey]
    venue_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("venues.id"))
    user_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("users.id"))
    # Replaces `user_id` when the account is deleted: random, and one per author and venue.
    contributor_key: Mapped[uuid.UUID | None]
    # Set by a venue merge to the venue that the key was made for. Keys of different scopes can
    # belong to one person.
    contributor_key_scope: Mapped[uuid.UUID | None]
    client_key: Mapped[uuid.UUID | None]

    visit_date: Mapped[date]
    meal_type: Mapped[MealType] = mapped_column(create_enum_type(MealType, "meal_type"))
    items: Mapped[str | None]
    dedicated_fryer: Mapped[Answer] = _create_answer_column("dedicated_fryer")
    separate_prep: Mapped[Answer] = _create_answer_column("separate_prep")
    menu_accurate: Mapped[Answer] = _create_answer_column("menu_accurate")
    cross_contact_controls: Mapped[Answer] = _create_answer_column("cross_contact_controls")
    gf_options: Mapped[Answer] = _create_answer_column("gf_options")
    fully_gf_venue: Mapped[Answer] = _create_answer_column("fully_gf_venue")
    staff_knowledge: Mapped[int | None]
    reaction: Mapped[Reaction | None] = mapped_column(create_enum_type(Reaction, "reaction"))
    comment: Mapped[str] = mapped_column(default="")

    status: Mapped[ReportStatus] = mapped_column(
        create_enum_type(ReportStatus, "status"), default=ReportStatus.VISIBLE
    )
    # The number of flags that no moderator has settled.
    flag_count: Mapped[int] = mapped_column(default=0)
    # Set by a venue merge on the older of one author's two reports for one date.
    is_superseded: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]
    updated_at: Mapped[CreationTime]
    # A deleted report keeps its row without its content, so that its status and flags persist.
    deleted_at: Mapped[datetime | None]

    author: Mapped[User | None] = relationship()
    venue: Mapped[Venue] = relationship()

import uuid
from datetime import date, datetime
from typing import Any

from sqlalchemy import (
    CheckConstraint,
    Computed,
    ForeignKey,
    Index,
    SmallInteger,
    UniqueConstraint,
    text,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from crumbwise.models.base import (
    CreationTime,
    Model,
    UuidPrimaryKey,
    create_enum_type,
    create_location_column,
)
from crumbwise.models.enums import Category, Guidance, InfoLevel
from crumbwise.models.filter_tags import build_filter_tags_sql

MAX_NAME_LENGTH = 120
MAX_ADDRESS_LENGTH = 200
MAX_OPENING_HOURS_LENGTH = 255
MAX_PHONE_LENGTH = 40
MAX_WEBSITE_LENGTH = 300
MAX_CUISINE_LENGTH = 40
MAX_CUISINE_COUNT = 20


class Venue(Model):
    __tablename__ = "venues"
    __table_args__ = (
        CheckConstraint(f"char_length(name) BETWEEN 1 AND {MAX_NAME_LENGTH}", name="name_length"),
        CheckConstraint("lat BETWEEN -90 AND 90", name="lat_range"),
        CheckConstraint("lng BETWEEN -180 AND 180", name="lng_range"),
        CheckConstraint("merged_into_id IS NULL OR closed_at IS NOT NULL", name="merged_is_closed"),
        UniqueConstraint("created_by_id", "client_key"),
        # The only spatial index: given a second one, the planner can pick the one without filters.
        Index(
            "ix_venues_search",
            "location",
            "filter_tags",
            "search_name",
            postgresql_using="gist",
            postgresql_ops={"search_name": "gist_trgm_ops"},
        ),
        # Answers a map viewport with an index-only scan.
        Index(
            "ix_venues_pins",
            "lat",
            "lng",
            postgresql_include=["id", "name", "guidance", "cautions", "filter_tags"],
            postgresql_where=text("closed_at IS NULL"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    osm_id: Mapped[str | None] = mapped_column(unique=True)
    name: Mapped[str]
    search_name: Mapped[str]
    category: Mapped[Category] = mapped_column(create_enum_type(Category, "category"))
    cuisines: Mapped[list[str]] = mapped_column(default=list)
    meal_types: Mapped[list[str]] = mapped_column(default=list)
    dietary_tags: Mapped[list[str]] = mapped_column(default=list)
    lat: Mapped[float]
    lng: Mapped[float]
    location = create_location_column()
    address: Mapped[str] = mapped_column(default="")
    country_code: Mapped[str | None]
    time_zone: Mapped[str]
    opening_hours: Mapped[str | None]
    # Derived from `opening_hours` by `compile_weekly_hours`.
    weekly_hours: Mapped[list[int] | None] = mapped_column(ARRAY(SmallInteger))
    phone: Mapped[str | None]
    website: Mapped[str | None]

    # True if an OpenStreetMap import, not a person, created the venue.
    is_imported: Mapped[bool] = mapped_column(default=False)
    # The columns that a person entered, which an import never overwrites.
    edited_fields: Mapped[list[str]] = mapped_column(default=list)
    created_by_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL")
    )
    client_key: Mapped[uuid.UUID | None]
    created_at: Mapped[CreationTime]
    # A merged venue is closed too, so `closed_at IS NULL` selects the searchable venues.
    closed_at: Mapped[datetime | None]
    merged_into_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("venues.id"), index=True)

    # The remaining columns are derived from the reports by `recompute_aggregates`.
    guidance: Mapped[Guidance] = mapped_column(
        create_enum_type(Guidance, "guidance"), default=Guidance.UNKNOWN
    )
    info_level: Mapped[InfoLevel] = mapped_column(
        create_enum_type(InfoLevel, "info_level"), default=InfoLevel.NONE
    )
    report_count: Mapped[int] = mapped_column(default=0)
    contributor_count: Mapped[int] = mapped_column(default=0)
    dedicated_gf_claim_count: Mapped[int] = mapped_column(default=0)
    last_report_at: Mapped[datetime | None]
    cautions: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    reported_meal_types: Mapped[list[str]] = mapped_column(default=list)
    has_reported_gf_options: Mapped[bool] = mapped_column(default=False)
    has_reported_dedicated_fryer: Mapped[bool] = mapped_column(default=False)
    has_reported_separate_prep: Mapped[bool] = mapped_column(default=False)
    under_review_count: Mapped[int] = mapped_column(default=0)
    # Read it with `get_statistics`: it is NULL until the first report.
    statistics: Mapped[dict[str, Any] | None] = mapped_column(JSONB)
    aggregates_expire_on: Mapped[date | None] = mapped_column(index=True)

    filter_tags: Mapped[str] = mapped_column(
        TSVECTOR, Computed(build_filter_tags_sql(), persisted=True), deferred=True
    )

from sqlalchemy import CheckConstraint, Index
from sqlalchemy.orm import Mapped, mapped_column

from crumbwise.models.base import Model, create_enum_type, create_location_column
from crumbwise.models.enums import Category


class MapPoint(Model):
    """A place to eat in OpenStreetMap, from which a diner can add a venue."""

    __tablename__ = "map_points"
    __table_args__ = (
        CheckConstraint("lat BETWEEN -90 AND 90", name="lat_range"),
        CheckConstraint("lng BETWEEN -180 AND 180", name="lng_range"),
        Index(
            "ix_map_points_search",
            "location",
            "search_name",
            postgresql_using="gist",
            postgresql_ops={"search_name": "gist_trgm_ops"},
        ),
    )

    osm_id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    search_name: Mapped[str]
    category: Mapped[Category] = mapped_column(create_enum_type(Category, "category"))
    cuisines: Mapped[list[str]]
    meal_types: Mapped[list[str]]
    dietary_tags: Mapped[list[str]]
    lat: Mapped[float]
    lng: Mapped[float]
    location = create_location_column()
    address: Mapped[str]
    opening_hours: Mapped[str | None]
    phone: Mapped[str | None]
    website: Mapped[str | None]

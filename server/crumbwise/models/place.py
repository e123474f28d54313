from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from crumbwise.models.base import Model
from crumbwise.models.search_key import SearchKey


class Place(Model):
    """A town or district of the gazetteer. `id` is its GeoNames id."""

    __tablename__ = "places"
    __table_args__ = (Index(None, "lat", "lng", "search_key"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    name: Mapped[str]
    search_key: Mapped[SearchKey]
    region: Mapped[str | None]
    # The abbreviation that people type for the region, such as "TX".
    region_code: Mapped[str | None]
    country_code: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    population: Mapped[int]

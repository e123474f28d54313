from sqlalchemy import CheckConstraint, PrimaryKeyConstraint
from sqlalchemy.orm import Mapped

from crumbwise.models.base import Model
from crumbwise.models.search_key import SearchKey


class PostalCode(Model):
    __tablename__ = "postal_codes"
    __table_args__ = (
        PrimaryKeyConstraint("search_key", "country_code"),
        CheckConstraint("lat BETWEEN -90 AND 90", name="lat_range"),
        CheckConstraint("lng BETWEEN -180 AND 180", name="lng_range"),
    )

    search_key: Mapped[SearchKey]
    country_code: Mapped[str]
    code: Mapped[str]
    name: Mapped[str]
    region: Mapped[str | None]
    lat: Mapped[float]
    lng: Mapped[float]
    # False if an operator imported the code. Loading the bundled data never changes such a row.
    is_bundled: Mapped[bool]

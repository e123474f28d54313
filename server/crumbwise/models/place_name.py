from sqlalchemy import PrimaryKeyConstraint
from sqlalchemy.orm import Mapped

from crumbwise.models.base import Model
from crumbwise.models.search_key import SearchKey

MAX_SIZE_CLASS = 7


class PlaceName(Model):
    """One name, primary or alternate, under which a place is found."""

    __tablename__ = "place_names"
    __table_args__ = (PrimaryKeyConstraint("size_class", "search_key", "place_id"),)

    # The order of magnitude of the population, so that a short prefix reads large places first.
    size_class: Mapped[int]
    search_key: Mapped[SearchKey]
    # Both tables are replaced as a whole, and a foreign key would double the time that takes.
    place_id: Mapped[int]

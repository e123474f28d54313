"""What the searches by town name and by postal code share."""

from typing import NamedTuple

from sqlalchemy import ColumnElement, Float, bindparam, func

from crumbwise.models.place import Place
from crumbwise.models.postal_code import PostalCode

ORIGIN_LAT = bindparam("lat", type_=Float)
ORIGIN_LNG = bindparam("lng", type_=Float)


class Origin(NamedTuple):
    """The `lat` and `lng` parameters, which are None if the diner's position is unknown."""

    lat: float | None
    lng: float | None


class PlaceResult(NamedTuple):
    name: str
    region: str | None
    country_code: str
    lat: float
    lng: float
    postal_code: str | None = None


def build_distance(model: type[Place] | type[PostalCode]) -> ColumnElement[float]:
    """Return the distance in metres of a row from the origin, or 0 without an origin."""
    meters = func.ST_DistanceSphere(
        func.ST_Point(model.lng, model.lat), func.ST_Point(ORIGIN_LNG, ORIGIN_LAT), type_=Float
    )
    return func.coalesce(meters, 0)

"""The declarative base and the column types that the tables share."""

import enum
import uuid
from datetime import datetime
from typing import Annotated, Any, ClassVar

from geoalchemy2 import Geography
from sqlalchemy import Computed, DateTime, Enum, MetaData, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import DeclarativeBase, MappedColumn, mapped_column

from crumbwise.clock import get_now

UuidPrimaryKey = Annotated[uuid.UUID, mapped_column(primary_key=True, default=uuid.uuid4)]
CreationTime = Annotated[datetime, mapped_column(default=get_now)]


class Model(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        list[str]: ARRAY(Text),
        datetime: DateTime(timezone=True),
    }


def create_enum_type(enum_class: type[enum.StrEnum], column_name: str) -> Enum:
    """Return a text type whose check constraint, named for `column_name`, lists the values."""
    return Enum(
        enum_class,
        name=column_name,
        native_enum=False,
        create_constraint=True,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )


def create_location_column() -> MappedColumn[Any]:
    """Return a point that PostgreSQL derives from `lat` and `lng`. The table declares its index."""
    return mapped_column(
        Geography("POINT", srid=4326, spatial_index=False),
        Computed("(st_setsrid(st_makepoint(lng, lat), 4326))::geography", persisted=True),
        deferred=True,
    )

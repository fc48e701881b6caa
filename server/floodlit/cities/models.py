"""GeoNames cities of 15,000 people or more (CC BY 4.0). A migration fills both tables."""

from geoalchemy2 import WKBElement
from sqlalchemy import Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from floodlit.core.database import Base
from floodlit.core.geography import POINT_TYPE, compute_point_from_columns


class City(Base):
    __tablename__ = "cities"
    __table_args__ = (Index("ix_cities_location", "location", postgresql_using="gist"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    name: Mapped[str]
    region_name: Mapped[str | None]
    country_code: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    location: Mapped[WKBElement] = mapped_column(
        POINT_TYPE, compute_point_from_columns(), deferred=True
    )
    population: Mapped[int]
    time_zone: Mapped[str]


class CityName(Base):
    """A normalized spelling of a city's name, in any language."""

    __tablename__ = "city_names"

    # The C collation makes a prefix a contiguous range of the primary key.
    normalized_name: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    rank: Mapped[int] = mapped_column(primary_key=True)
    # No foreign key: checking it would double the time that the migration takes.
    city_id: Mapped[int] = mapped_column(primary_key=True)

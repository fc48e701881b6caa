"""What a coordinate implies: its time zone, its currency and the city that it belongs to."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache

from babel.core import get_global
from babel.numbers import get_territory_currencies
from sqlalchemy import text
from tzfpy import get_tz

from floodlit.core.database import db

# Coordinates at sea have no country.
DEFAULT_CURRENCY = "USD"

# Population over squared distance picks London rather than its nearest borough.
_CITY_NAMES_STATEMENT = text("""
    SELECT (
        SELECT name FROM cities
        WHERE ST_DWithin(location, ST_Point(point.lng, point.lat)::geography, 30000, false)
        ORDER BY population / (
            ST_Distance(location, ST_Point(point.lng, point.lat)::geography, false) + 3000
        ) ^ 2 DESC
        LIMIT 1
    )
    FROM unnest(CAST(:lats AS float8[]), CAST(:lngs AS float8[]))
        WITH ORDINALITY AS point(lat, lng, index)
    ORDER BY index
""")


@dataclass(frozen=True)
class Locality:
    time_zone: str
    currency: str
    city_name: str | None


@cache
def get_zone_currency(time_zone: str) -> str:
    cldr_zone = get_global("zone_aliases").get(time_zone, time_zone)
    territories = get_global("zone_territories")
    territory = territories.get(time_zone) or territories.get(cldr_zone, "")
    currencies = get_territory_currencies(territory)
    return currencies[0] if currencies else DEFAULT_CURRENCY


def find_localities(points: Sequence[tuple[float, float]]) -> list[Locality]:
    """Return the locality of each `(lat, lng)`, with one query."""
    city_names = db.session.scalars(
        _CITY_NAMES_STATEMENT,
        {"lats": [float(lat) for lat, _ in points], "lngs": [float(lng) for _, lng in points]},
    )
    time_zones = (get_tz(lng, lat) or "UTC" for lat, lng in points)
    return [
        Locality(time_zone, get_zone_currency(time_zone), city_name)
        for time_zone, city_name in zip(time_zones, city_names, strict=True)
    ]


def find_locality(lat: float, lng: float) -> Locality:
    return find_localities([(lat, lng)])[0]

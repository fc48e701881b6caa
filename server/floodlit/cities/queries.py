from functools import cache

from babel import Locale
from sqlalchemy import text

from floodlit.cities.schemas import CityResult
from floodlit.core.database import db
from floodlit.core.text import normalize_name

MIN_PREFIX_LENGTH = 2
RESULT_COUNT = 8

# A city can match by several spellings, so the inner query keeps more rows than the result needs.
# An exact match outranks a prefix match unless that city is 20 times larger.
_SEARCH_STATEMENT = text("""
    SELECT cities.id, name, region_name, country_code, lat, lng, time_zone
    FROM (
        SELECT city_id, max(score) AS score
        FROM (
            SELECT city_id, rank * CASE WHEN normalized_name = :prefix THEN 20 ELSE 1 END AS score
            FROM city_names
            WHERE normalized_name >= :prefix AND normalized_name < :prefix || '~'
            ORDER BY score DESC LIMIT 60
        ) AS spellings
        GROUP BY city_id ORDER BY score DESC LIMIT :limit
    ) AS matches
    JOIN cities ON cities.id = city_id
    ORDER BY score DESC
""")


@cache
def _get_country_names(language: str) -> dict[str, str]:
    return dict(Locale(language).territories)


def _search_by_prefix(prefix: str, language: str, limit: int) -> list[CityResult]:
    if len(prefix) < MIN_PREFIX_LENGTH:
        return []
    country_names = _get_country_names(language)
    rows = db.session.execute(_SEARCH_STATEMENT, {"prefix": prefix, "limit": limit}).mappings()
    return [CityResult(**row, country_name=country_names[row["country_code"]]) for row in rows]


def _is_in_area(city: CityResult, area: str) -> bool:
    names = (city.country_name, city.region_name or "")
    return any(normalize_name(name).startswith(area) for name in names)


def search_cities(query: str, language: str) -> list[CityResult]:
    """Match the start of a city's name. Text after a comma prefers a country or a US state."""
    name, _, area = (normalize_name(part) for part in query.partition(","))
    if not area:
        return _search_by_prefix(name, language, RESULT_COUNT)
    cities = _search_by_prefix(name, language, RESULT_COUNT * 4)
    return sorted(cities, key=lambda city: not _is_in_area(city, area))[:RESULT_COUNT]

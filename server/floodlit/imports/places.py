"""The records of a venue file, and the reading of their OpenStreetMap-style attributes."""

import re
from collections import Counter
from collections.abc import Mapping
from dataclasses import dataclass, field
from functools import lru_cache
from typing import TypeVar

from floodlit.core.text import normalize_name
from floodlit.venues.models import Surface

ValueT = TypeVar("ValueT")

OPENSTREETMAP_CREDIT = "© OpenStreetMap contributors"
MAX_ID_LENGTH = 200

_OPENSTREETMAP_ID_PATTERN = re.compile(r"(node|way|relation)/\d+")
_SOCCER_SPORTS = {"soccer", "football", "futsal", "five a side", "beachsoccer", "multi"}
_SURFACE_SPELLINGS = {
    Surface.GRASS: "grass, natural grass, natural, cesped, cesped natural, grama, relva",
    Surface.ARTIFICIAL: "artificial, artificial turf, artificial grass, astroturf, astro turf, "
    "astro, synthetic, 2g, 3g, 4g, cesped artificial, sintetico, grama sintetica",
    Surface.INDOOR: "indoor, indoors, sports hall",
    Surface.FUTSAL: "futsal",
    Surface.SAND: "sand, beach, arena, areia",
}
_SURFACES = {
    spelling: surface
    for surface, spellings in _SURFACE_SPELLINGS.items()
    for spelling in spellings.split(", ")
}
_BOOLEANS = {
    **dict.fromkeys(("yes", "y", "true", "t", "1", "si", "sim", "verdadero", "verdadeiro"), True),
    **dict.fromkeys(("no", "n", "false", "f", "0", "nao", "falso"), False),
}
_LIT_VALUES = _BOOLEANS | dict.fromkeys(("automatic", "limited", "interval", "24 7"), True)
_FEE_VALUES = _BOOLEANS | {"paid": True, "free": False}

_normalize_value = lru_cache(maxsize=1024)(normalize_name)


class VenueFileError(Exception):
    """The file as a whole cannot be read."""


@dataclass(frozen=True, slots=True)
class Record:
    """A CSV row or a GeoJSON feature. `tags` has OpenStreetMap's keys, plus `id`."""

    number: int
    lat: float
    lng: float
    tags: Mapping[str, str]


@dataclass(frozen=True, slots=True, order=True)
class Skip:
    number: int
    reason: str


@dataclass(frozen=True, slots=True)
class Place:
    number: int
    external_id: str | None
    name: str
    street: str | None
    lat: float
    lng: float
    surface: Surface | None
    lit: bool | None
    paid: bool | None

    @property
    def is_from_openstreetmap(self) -> bool:
        return bool(_OPENSTREETMAP_ID_PATTERN.fullmatch(self.external_id or ""))


@dataclass
class PlaceReader:
    # Counted by `(tag, value)`. Such a value is stored as unknown.
    unrecognized_values: Counter[tuple[str, str]] = field(default_factory=Counter)

    def read_place(self, record: Record) -> Place | Skip:
        if reason := _find_skip_reason(record):
            return Skip(record.number, reason)
        tags = record.tags
        return Place(
            number=record.number,
            external_id=tags.get("id") or None,
            name=tags.get("name", ""),
            street=tags.get("addr:street") or None,
            lat=record.lat,
            lng=record.lng,
            surface=self.read_surface(tags),
            lit=self.read_value(tags, "lit", _LIT_VALUES),
            paid=self.read_value(tags, "fee", _FEE_VALUES),
        )

    def read_surface(self, tags: Mapping[str, str]) -> Surface | None:
        if _list_sports(tags) == {"futsal"}:
            return Surface.FUTSAL
        if _BOOLEANS.get(_normalize_value(tags.get("indoor", ""))):
            return Surface.INDOOR
        return self.read_value(tags, "surface", _SURFACES)

    def read_value(
        self, tags: Mapping[str, str], tag: str, values: Mapping[str, ValueT]
    ) -> ValueT | None:
        text = tags.get(tag, "")
        value = values.get(_normalize_value(text))
        if value is None and text:
            self.unrecognized_values[tag, text[:40]] += 1
        return value


def _list_sports(tags: Mapping[str, str]) -> set[str]:
    return set(map(_normalize_value, re.split(r"[;,]", tags.get("sport", "")))) - {""}


def _find_skip_reason(record: Record) -> str | None:
    tags = record.tags
    if not (abs(record.lat) <= 90 and abs(record.lng) <= 180):
        return f"lat={record.lat} and lng={record.lng} are not WGS 84 degrees"
    if record.lat == record.lng == 0:
        return "lat=0 and lng=0 are a placeholder, not a location"
    if _normalize_value(tags.get("access", "")) in ("private", "no"):
        return f"private pitch (access={tags['access']!r})"
    if (sports := _list_sports(tags)) and not sports & _SOCCER_SPORTS:
        return f"not a soccer pitch (sport={tags['sport']!r})"
    if len(tags.get("id", "")) > MAX_ID_LENGTH:
        return f"id exceeds max_length={MAX_ID_LENGTH}"
    return None

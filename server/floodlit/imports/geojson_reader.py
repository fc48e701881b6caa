"""Reads venues from a GeoJSON FeatureCollection, one feature in memory at a time."""

import codecs
from collections.abc import Iterator
from io import BufferedReader
from typing import Any

import ijson
from shapely.errors import ShapelyError
from shapely.geometry import shape

from floodlit.imports.places import Record, Skip, VenueFileError
from floodlit.imports.text import clean_line

# OpenStreetMap stores seven decimals.
COORDINATE_DECIMALS = 7


def read_geojson_records(file: BufferedReader) -> Iterator[Record | Skip]:
    if file.peek().startswith(codecs.BOM_UTF8):
        file.read(len(codecs.BOM_UTF8))
    number = 0
    try:
        for number, feature in enumerate(ijson.items(file, "features.item", use_float=True), 1):
            yield _read_feature(number, feature)
    except ijson.JSONError as error:
        reason = str(error).splitlines()[0]
        raise VenueFileError(f"invalid UTF-8 JSON after feature {number}: {reason}") from None
    if number == 0:
        raise VenueFileError("the file is not a GeoJSON FeatureCollection with any feature")


def _read_feature(number: int, feature: Any) -> Record | Skip:
    try:
        centroid = shape(feature["geometry"]).centroid
        lat, lng = centroid.y, centroid.x
    except (ShapelyError, ValueError, TypeError, LookupError, AttributeError):
        return Skip(number, "geometry is missing or invalid")
    return Record(
        number,
        round(lat, COORDINATE_DECIMALS),
        round(lng, COORDINATE_DECIMALS),
        _read_tags(feature),
    )


def _read_tags(feature: dict[str, Any]) -> dict[str, str]:
    properties = feature.get("properties")
    properties = properties if isinstance(properties, dict) else {}
    # Some exporters nest OpenStreetMap's tags.
    if isinstance(properties.get("tags"), dict):
        properties = properties | properties["tags"]
    tags = {
        key.lower(): clean_line(str(value))
        for key, value in properties.items()
        if value is not None
    }
    feature_id = "" if feature.get("id") is None else clean_line(str(feature["id"]))
    place_id = tags.get("externalplaceid") or tags.get("@id") or feature_id or tags.get("id", "")
    # osmium writes the element's type and its number separately.
    tags["id"] = f"{tags['@type']}/{place_id}" if "@type" in tags and "@id" in tags else place_id
    return tags

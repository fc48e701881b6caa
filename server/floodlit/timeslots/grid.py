"""A grid of 0.25° cells, numbered row by row from the south-west corner of the map.

The SQL function `get_grid_cell` gives each timeslot its cell by the same numbering.
"""

import math
from typing import NamedTuple

CELLS_PER_DEGREE = 4
COLUMN_COUNT = 360 * CELLS_PER_DEGREE
# The polar radius is the smallest, so the bounds below never fall short.
EARTH_RADIUS_METERS = 6_356_752


class Bounds(NamedTuple):
    """`west` and `east` pass ±180 when the box crosses the antimeridian."""

    west: float
    south: float
    east: float
    north: float


def _get_row(lat: float) -> int:
    return math.floor((lat + 90) * CELLS_PER_DEGREE)


def _get_column(lng: float) -> int:
    return math.floor((lng + 180) * CELLS_PER_DEGREE)


def get_bounds(lat: float, lng: float, radius_meters: float) -> Bounds:
    angle = radius_meters / EARTH_RADIUS_METERS
    south, north = lat - math.degrees(angle), lat + math.degrees(angle)
    if south <= -90 or north >= 90:
        return Bounds(-180.0, max(south, -90.0), 180.0, min(north, 90.0))
    half_width = math.degrees(math.asin(min(math.sin(angle) / math.cos(math.radians(lat)), 1)))
    return Bounds(lng - half_width, south, lng + half_width, north)


def list_covering_cells(bounds: Bounds) -> list[int]:
    rows = range(_get_row(bounds.south), _get_row(bounds.north) + 1)
    unwrapped_columns = range(_get_column(bounds.west), _get_column(bounds.east) + 1)
    columns = {column % COLUMN_COUNT for column in unwrapped_columns}
    return [row * COLUMN_COUNT + column for row in rows for column in columns]

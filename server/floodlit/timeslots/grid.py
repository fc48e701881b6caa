"""A grid of 0.25° cells, numbered row by row from the south-west corner of the map.

The SQL function `get_grid_cell` gives each timeslot its cell by the same numbering.
"""

import math

CELLS_PER_DEGREE = 4
COLUMN_COUNT = 360 * CELLS_PER_DEGREE
# The polar radius is the smallest, so the bounds below never fall short.
EARTH_RADIUS_METERS = 6_356_752


def _get_row(lat: float) -> int:
    return math.floor((lat + 90) * CELLS_PER_DEGREE)


def _get_column(lng: float) -> int:
    return math.floor((lng + 180) * CELLS_PER_DEGREE)


def list_covering_cells(lat: float, lng: float, radius_meters: float) -> list[int]:
    """Return the cells of the circle's bounding box, across the antimeridian and the poles too."""
    angle = radius_meters / EARTH_RADIUS_METERS
    south, north = lat - math.degrees(angle), lat + math.degrees(angle)
    rows = range(_get_row(max(south, -90)), _get_row(min(north, 90)) + 1)

    if south <= -90 or north >= 90:
        columns = range(COLUMN_COUNT)
    else:
        ratio = min(math.sin(angle) / math.cos(math.radians(lat)), 1)
        half_width = math.degrees(math.asin(ratio))
        columns = range(_get_column(lng - half_width), _get_column(lng + half_width) + 1)
    return [row * COLUMN_COUNT + column % COLUMN_COUNT for row in rows for column in columns]

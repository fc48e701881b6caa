"""Bounding boxes, and the grid of cells that groups their venues into clusters."""

import math
from dataclasses import dataclass

MAX_COLUMN_COUNT = 8
MAX_ROW_COUNT = 16
# A cell of this level is about 10 m high.
MAX_LEVEL = 22


@dataclass(frozen=True)
class BoundingBox:
    """Degrees. `west > east` crosses the antimeridian."""

    west: float
    south: float
    east: float
    north: float

    @property
    def width(self) -> float:
        return self.east - self.west + (360 if self.west > self.east else 0)

    @property
    def height(self) -> float:
        return self.north - self.south

    def split_at_antimeridian(self) -> list["BoundingBox"]:
        if self.west <= self.east:
            return [self]
        return [
            BoundingBox(self.west, self.south, 180, self.north),
            BoundingBox(-180, self.south, self.east, self.north),
        ]


def choose_level(box: BoundingBox) -> int:
    """Return the finest level whose cells cover `box` within the column and row limits."""
    cell_degrees = max(box.width / MAX_COLUMN_COUNT, box.height / MAX_ROW_COUNT, 360 / 2**MAX_LEVEL)
    return math.floor(math.log2(360 / cell_degrees))


def list_columns(box: BoundingBox, level: int) -> list[int]:
    return [
        column
        for part in box.split_at_antimeridian()
        for column in range(
            _get_index(part.west + 180, level), _get_index(part.east + 180, level) + 1
        )
    ]


def get_row_range(box: BoundingBox, level: int) -> tuple[int, int]:
    return _get_index(box.south + 90, level), _get_index(box.north + 90, level)


def _get_index(offset_degrees: float, level: int) -> int:
    return math.floor(offset_degrees / 360 * (1 << level))

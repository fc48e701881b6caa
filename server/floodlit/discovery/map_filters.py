"""The SQL conditions that pins and clusters share. Their values are bound at execution."""

from dataclasses import dataclass
from typing import Any

from sqlalchemy import ColumnElement, Float, bindparam, exists, func, text
from sqlalchemy.dialects.postgresql import ARRAY

from floodlit.core.sql import NOW
from floodlit.discovery.grid import BoundingBox
from floodlit.timeslots.models import Timeslot
from floodlit.venues.models import IS_VERIFIED, Venue

_BOX_EDGES = ("west", "south", "east", "north")
BOXES = (
    func.unnest(*(bindparam(f"{edge}_edges", type_=ARRAY(Float)) for edge in _BOX_EDGES))
    .table_valued(*_BOX_EDGES)
    .render_derived("boxes")
)
IS_IN_BOX = func.point(Venue.lng, Venue.lat).bool_op("<@")(
    func.box(func.point(BOXES.c.west, BOXES.c.south), func.point(BOXES.c.east, BOXES.c.north))
)


@dataclass(frozen=True)
class ActiveFilters:
    """Which filters are on. Each combination has its own statement, built once."""

    has_surface: bool
    verified_only: bool
    has_slots_today: bool


def get_box_parameters(boxes: list[BoundingBox]) -> dict[str, list[float]]:
    return {f"{edge}_edges": [float(getattr(box, edge)) for box in boxes] for edge in _BOX_EDGES}


def build_filter_conditions(filters: ActiveFilters) -> list[ColumnElement[Any]]:
    conditions: list[ColumnElement[Any]] = []
    if filters.has_surface:
        conditions.append(Venue.surface == bindparam("surface"))
    if filters.verified_only:
        conditions.append(IS_VERIFIED)
    if filters.has_slots_today:
        venue_midnight = func.date_trunc("day", func.timezone(Venue.time_zone, NOW)) + text(
            "interval '1 day'"
        )
        conditions.append(
            exists()
            .where(
                Timeslot.venue_id == Venue.id,
                Timeslot.is_listed,
                Timeslot.starts_at > NOW,
                Timeslot.starts_at < func.timezone(Venue.time_zone, venue_midnight),
            )
            .correlate(Venue)
        )
    return conditions

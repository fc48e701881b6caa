"""Statements that group live venues by cell, into rows of centroid `lat`, `lng` and `count`."""

from collections.abc import Callable
from datetime import timedelta
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Float,
    Integer,
    SQLColumnExpression,
    any_,
    bindparam,
    case,
    cast,
    func,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY

from floodlit.core.sql import NOW, AnySelect
from floodlit.discovery.grid import BoundingBox, choose_level, get_row_range, list_columns
from floodlit.discovery.map_filters import (
    VIEWPORT,
    ActiveFilters,
    build_box_condition,
    build_range_condition,
    build_venue_conditions,
)
from floodlit.discovery.models import COORDINATE_SCALE, MAX_STORED_LEVEL, VenueCell
from floodlit.timeslots.models import Timeslot
from floodlit.venues.models import IS_LIVE, Venue

# Every zone's offset is a multiple of 15 minutes, and its longest day has 26 hours. Listing the
# instants at which a current day can have begun gives each of them its own index range.
_POSSIBLE_MIDNIGHTS = func.array(
    select(
        func.generate_series(
            func.date_trunc("hour", NOW - timedelta(hours=26)), NOW, timedelta(minutes=15)
        )
    ).scalar_subquery()
)

MAX_UNCLUSTERED_COUNT = bindparam("max_unclustered_count", type_=Integer)

GroupSelector = Callable[[ActiveFilters], AnySelect]


def _is_any_of(column: SQLColumnExpression[int], parameter_name: str) -> ColumnElement[bool]:
    return column == any_(bindparam(parameter_name, type_=ARRAY(Integer)))


def select_stored_groups(filters: ActiveFilters) -> AnySelect:
    venue_count = func.sum(VenueCell.venue_count)
    divisor = cast(venue_count, Float) * COORDINATE_SCALE
    statement = (
        select(
            (func.sum(cast(VenueCell.lat_sum, Float)) / divisor).label("lat"),
            (func.sum(cast(VenueCell.lng_sum, Float)) / divisor).label("lng"),
            venue_count.label("count"),
        )
        .where(
            VenueCell.level == bindparam("level"),
            _is_any_of(VenueCell.x, "columns"),
            VenueCell.y.between(bindparam("first_row"), bindparam("last_row")),
        )
        .group_by(VenueCell.x, VenueCell.y)
    )
    if filters.has_surface:
        statement = statement.where(VenueCell.surface == bindparam("surface"))
    return statement.where(VenueCell.is_verified) if filters.verified_only else statement


def _group_points(points: AnySelect) -> AnySelect:
    """Group by cell, or by exact position if the points are few enough to all be pins."""
    point = points.add_columns(func.count().over().label("total")).subquery().c
    is_sparse = point.total <= MAX_UNCLUSTERED_COUNT
    cell_degrees = bindparam("cell_degrees", type_=Float)
    return select(
        func.avg(point.lat).label("lat"),
        func.avg(point.lng).label("lng"),
        func.count().label("count"),
    ).group_by(
        case((is_sparse, point.lng), else_=func.floor((point.lng + 180) / cell_degrees)),
        case((is_sparse, point.lat), else_=func.floor((point.lat + 90) / cell_degrees)),
    )


def _select_computed_groups(filters: ActiveFilters) -> AnySelect:
    return _group_points(
        select(Venue.lat, Venue.lng)
        .join_from(VIEWPORT, Venue, build_box_condition(VIEWPORT.c.box))
        .where(IS_LIVE, *build_venue_conditions(filters))
    )


def _select_groups_playing_today(filters: ActiveFilters) -> AnySelect:
    """Start from today's games, which are far fewer than the venues."""
    venues = (
        select(Timeslot.lat, Timeslot.lng, Timeslot.venue_id)
        .join_from(VIEWPORT, Timeslot, build_range_condition(Timeslot.lat, Timeslot.lng))
        .where(
            Timeslot.is_listed,
            Timeslot.day_starts_at == any_(_POSSIBLE_MIDNIGHTS),
            Timeslot.starts_at > NOW,
        )
        .distinct()
        .subquery()
    )
    points = select(venues.c.lat, venues.c.lng)
    if conditions := build_venue_conditions(filters):
        points = points.join(Venue, Venue.id == venues.c.venue_id).where(*conditions)
    return _group_points(points)


def plan_grouping(box: BoundingBox, filters: ActiveFilters) -> tuple[GroupSelector, dict[str, Any]]:
    """Return the cheapest way to group the venues of `box`, and the parameters that it needs."""
    level = choose_level(box)
    parameters: dict[str, Any] = {"cell_degrees": 360 / 2**level}
    if filters.has_slots_today:
        return _select_groups_playing_today, parameters
    if level > MAX_STORED_LEVEL:
        return _select_computed_groups, parameters
    first_row, last_row = get_row_range(box, level)
    return select_stored_groups, {
        "level": level,
        "columns": list_columns(box, level),
        "first_row": first_row,
        "last_row": last_row,
    }

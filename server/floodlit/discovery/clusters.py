"""Statements that group live venues by cell, into rows of centroid `lat`, `lng` and `count`."""

from collections.abc import Callable
from datetime import datetime, timedelta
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
    build_today_condition,
    build_venue_conditions,
)
from floodlit.discovery.models import COORDINATE_SCALE, MAX_STORED_LEVEL, VenueCell
from floodlit.timeslots.grid import Bounds, list_covering_cells
from floodlit.timeslots.models import Timeslot
from floodlit.venues.models import IS_LIVE, Venue

# A day with a daylight-saving change.
LONGEST_DAY = timedelta(hours=25)
# In a larger box, one range of start times is cheaper than a range for each timeslot grid cell.
MAX_CELL_INDEXED_SQUARE_DEGREES = 100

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


def _select_groups_playing_today(
    filters: ActiveFilters, *conditions: ColumnElement[bool]
) -> AnySelect:
    """Start from the next day's games, which are far fewer than the venues."""
    games = (
        select(Timeslot.venue_id, func.min(Timeslot.starts_at).label("start"))
        .where(
            Timeslot.is_listed,
            Timeslot.starts_at > NOW,
            Timeslot.starts_at < bindparam("latest_start"),
            build_range_condition(Timeslot.lat, Timeslot.lng),
            *conditions,
        )
        .group_by(Timeslot.venue_id)
        .subquery()
    )
    return _group_points(
        select(Venue.lat, Venue.lng)
        .join_from(games, Venue, Venue.id == games.c.venue_id)
        .where(IS_LIVE, build_today_condition(games.c.start, Venue.time_zone))
        .where(*build_venue_conditions(filters))
    )


def _select_local_groups_playing_today(filters: ActiveFilters) -> AnySelect:
    return _select_groups_playing_today(filters, _is_any_of(Timeslot.grid_cell, "grid_cells"))


def plan_grouping(
    box: BoundingBox, filters: ActiveFilters, now: datetime
) -> tuple[GroupSelector, dict[str, Any]]:
    """Return the cheapest way to group the venues of `box`, and the parameters that it needs."""
    level = choose_level(box)
    parameters: dict[str, Any] = {"cell_degrees": 360 / 2**level, "latest_start": now + LONGEST_DAY}
    if filters.has_slots_today:
        if (box.width + 1) * (box.height + 1) > MAX_CELL_INDEXED_SQUARE_DEGREES:
            return _select_groups_playing_today, parameters
        grid_cells = list_covering_cells(
            Bounds(box.west, box.south, box.west + box.width, box.north)
        )
        return _select_local_groups_playing_today, parameters | {"grid_cells": grid_cells}
    if level > MAX_STORED_LEVEL:
        return _select_computed_groups, parameters
    first_row, last_row = get_row_range(box, level)
    return select_stored_groups, {
        "level": level,
        "columns": list_columns(box, level),
        "first_row": first_row,
        "last_row": last_row,
    }

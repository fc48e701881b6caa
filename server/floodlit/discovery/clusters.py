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
    true,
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
    return (
        select(
            (func.sum(cast(VenueCell.lat_sum, Float)) / divisor).label("lat"),
            (func.sum(cast(VenueCell.lng_sum, Float)) / divisor).label("lng"),
            venue_count.label("count"),
        )
        .where(
            VenueCell.level == bindparam("level"),
            _is_any_of(VenueCell.x, "columns"),
            VenueCell.y.between(bindparam("first_row"), bindparam("last_row")),
            *build_venue_conditions(filters, VenueCell.surface, VenueCell.is_verified),
        )
        .group_by(VenueCell.x, VenueCell.y)
    )


def _group_points(points: AnySelect, *, can_be_sparse: bool = True) -> AnySelect:
    """Group by cell, or by exact position if the points are few enough to all be pins."""
    if can_be_sparse:
        points = points.add_columns(func.count().over().label("total"))
    point = points.subquery().c
    cell_degrees = bindparam("cell_degrees", type_=Float)
    x: ColumnElement[Any] = func.floor((point.lng + 180) / cell_degrees)
    y: ColumnElement[Any] = func.floor((point.lat + 90) / cell_degrees)
    if can_be_sparse:
        is_sparse = point.total <= MAX_UNCLUSTERED_COUNT
        x, y = case((is_sparse, point.lng), else_=x), case((is_sparse, point.lat), else_=y)
    return select(
        func.avg(point.lat).label("lat"),
        func.avg(point.lng).label("lng"),
        func.count().label("count"),
    ).group_by(x, y)


def _select_computed_groups(filters: ActiveFilters) -> AnySelect:
    return _group_points(
        select(Venue.lat, Venue.lng)
        .join_from(VIEWPORT, Venue, build_box_condition(VIEWPORT.c.box))
        .where(IS_LIVE, *build_venue_conditions(filters))
    )


def _select_points_playing_today(filters: ActiveFilters) -> AnySelect:
    """Start from today's games, which are far fewer than the venues."""
    # The index is in this order, so one venue's games are adjacent.
    venue_day = (Timeslot.day_starts_at, Timeslot.lng, Timeslot.lat, Timeslot.venue_id)
    venues = (
        select(*venue_day)
        .where(
            Timeslot.is_listed,
            Timeslot.day_starts_at == any_(_POSSIBLE_MIDNIGHTS),
            Timeslot.starts_at > NOW,
            build_range_condition(Timeslot.lat, Timeslot.lng),
            *build_venue_conditions(filters, Timeslot.surface, Timeslot.is_venue_verified),
        )
        .distinct()
        .order_by(*venue_day)
        .correlate(VIEWPORT)
        .lateral()
    )
    return select(venues.c.lat, venues.c.lng).join_from(VIEWPORT, venues, true())


def _select_groups_playing_today(filters: ActiveFilters) -> AnySelect:
    return _group_points(_select_points_playing_today(filters))


def _select_cells_playing_today(filters: ActiveFilters) -> AnySelect:
    return _group_points(_select_points_playing_today(filters), can_be_sparse=False)


def plan_grouping(
    box: BoundingBox, filters: ActiveFilters, *, can_be_sparse: bool
) -> tuple[GroupSelector, dict[str, Any]]:
    """Return the cheapest way to group the venues of `box`, and the parameters that it needs."""
    level = choose_level(box)
    parameters: dict[str, Any] = {"cell_degrees": 360 / 2**level}
    if filters.has_slots_today:
        selector = _select_groups_playing_today if can_be_sparse else _select_cells_playing_today
        return selector, parameters
    if level > MAX_STORED_LEVEL:
        return _select_computed_groups, parameters
    first_row, last_row = get_row_range(box, level)
    return select_stored_groups, {
        "level": level,
        "columns": list_columns(box, level),
        "first_row": first_row,
        "last_row": last_row,
    }

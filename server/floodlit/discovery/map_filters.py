"""The SQL that pins and clusters share. Its values are bound at execution."""

from dataclasses import dataclass
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Float,
    SQLColumnExpression,
    any_,
    bindparam,
    case,
    func,
    literal,
    select,
    union_all,
)

from floodlit.venues.models import IS_VERIFIED, Venue


@dataclass(frozen=True)
class ActiveFilters:
    """Which filters are on. Each combination has its own statement, built once."""

    has_surface: bool
    verified_only: bool
    has_slots_today: bool


def make_box(*edges: SQLColumnExpression[Any] | float) -> ColumnElement[Any]:
    west, south, east, north = edges
    return func.box(func.point(west, south), func.point(east, north)).label("box")


_WEST, _SOUTH, _EAST, _NORTH = (
    bindparam(edge, type_=Float) for edge in ("west", "south", "east", "north")
)

# The requested box: one row, or two when it crosses the antimeridian.
_EDGES = union_all(
    select(
        _WEST.label("west"),
        _SOUTH.label("south"),
        case((_WEST > _EAST, 180.0), else_=_EAST).label("east"),
        _NORTH.label("north"),
    ),
    select(literal(-180.0), _SOUTH, _EAST, _NORTH).where(_WEST > _EAST),
).subquery("edges")
VIEWPORT = select(_EDGES, make_box(*_EDGES.c)).cte("viewport")


def build_box_condition(box: SQLColumnExpression[Any]) -> ColumnElement[bool]:
    """Whether the Venue is in `box`, in the form that the point indexes answer."""
    return func.point(Venue.lng, Venue.lat).bool_op("<@")(box)


def build_viewport_condition(
    lat: SQLColumnExpression[Any], lng: SQLColumnExpression[Any]
) -> ColumnElement[bool]:
    """Whether the point is in the requested box. It filters rows that another index has found."""
    boxes = func.array(select(VIEWPORT.c.box).scalar_subquery())
    return func.point(lng, lat).bool_op("<@")(any_(boxes))


def build_range_condition(
    lat: SQLColumnExpression[Any], lng: SQLColumnExpression[Any]
) -> ColumnElement[bool]:
    """Whether the point is in a row of VIEWPORT, in the form that a B-tree answers."""
    edges = VIEWPORT.c
    return lng.between(edges.west, edges.east) & lat.between(edges.south, edges.north)


def build_venue_conditions(
    filters: ActiveFilters,
    surface: SQLColumnExpression[Any] = Venue.surface,
    is_verified: SQLColumnExpression[bool] = IS_VERIFIED,
) -> list[SQLColumnExpression[bool]]:
    """Return the surface and verified filters, on a Venue or on copies of its columns."""
    conditions: list[SQLColumnExpression[bool]] = []
    if filters.has_surface:
        conditions.append(surface == bindparam("surface"))
    if filters.verified_only:
        conditions.append(is_verified)
    return conditions

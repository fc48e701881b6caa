"""Counts of live venues per grid cell."""

from collections.abc import Sequence
from functools import cache
from typing import Any

from sqlalchemy import Float, Integer, any_, bindparam, cast, func, select, true
from sqlalchemy.dialects.postgresql import ARRAY

from floodlit.core.database import db
from floodlit.core.sql import AnyRow, AnySelect
from floodlit.discovery.grid import BoundingBox, choose_level, get_row_range, list_columns
from floodlit.discovery.map_filters import (
    BOXES,
    IS_IN_BOX,
    ActiveFilters,
    build_filter_conditions,
    get_box_parameters,
)
from floodlit.discovery.models import COORDINATE_SCALE, MAX_STORED_LEVEL, VenueCell
from floodlit.venues.models import IS_LIVE, Venue


@cache
def _select_stored_cells(filters: ActiveFilters) -> AnySelect:
    venue_count = func.sum(VenueCell.venue_count)
    divisor = cast(venue_count, Float) * COORDINATE_SCALE
    statement = (
        select(
            func.sum(cast(VenueCell.lat_sum, Float)) / divisor,
            func.sum(cast(VenueCell.lng_sum, Float)) / divisor,
            venue_count,
        )
        .where(
            VenueCell.level == bindparam("level"),
            VenueCell.x == any_(bindparam("columns", type_=ARRAY(Integer))),
            VenueCell.y.between(bindparam("first_row"), bindparam("last_row")),
        )
        .group_by(VenueCell.x, VenueCell.y)
    )
    if filters.has_surface:
        statement = statement.where(VenueCell.surface == bindparam("surface"))
    return statement.where(VenueCell.is_verified) if filters.verified_only else statement


@cache
def _select_computed_cells(filters: ActiveFilters) -> AnySelect:
    cell_degrees = bindparam("cell_degrees", type_=Float)
    return (
        select(func.avg(Venue.lat), func.avg(Venue.lng), func.count())
        .select_from(BOXES.join(Venue, true()))
        .where(IS_IN_BOX, IS_LIVE, *build_filter_conditions(filters))
        .group_by(
            func.floor((Venue.lng + 180) / cell_degrees),
            func.floor((Venue.lat + 90) / cell_degrees),
        )
    )


def count_venues_per_cell(
    box: BoundingBox, filters: ActiveFilters, filter_values: dict[str, Any]
) -> Sequence[AnyRow]:
    """Return the centroid `(lat, lng)` and venue count of each occupied cell that meets `box`."""
    level = choose_level(box)
    if level > MAX_STORED_LEVEL or filters.has_slots_today:
        statement = _select_computed_cells(filters)
        parameters: dict[str, Any] = {
            **get_box_parameters(box.split_at_antimeridian()),
            "cell_degrees": 360 / 2**level,
        }
    else:
        statement = _select_stored_cells(filters)
        first_row, last_row = get_row_range(box, level)
        parameters = {
            "level": level,
            "columns": list_columns(box, level),
            "first_row": first_row,
            "last_row": last_row,
        }
    return db.session.execute(statement, parameters | filter_values).all()

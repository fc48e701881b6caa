"""The two ways to read one page of a search's matches from the grid cells of an area.

`matches` selects `id` and `starts_at`, and is already limited to a page.
"""

from datetime import timedelta
from typing import Any

from sqlalchemy import (
    CTE,
    ColumnElement,
    FromClause,
    Integer,
    Text,
    bindparam,
    cast,
    func,
    literal_column,
    select,
    true,
    union_all,
)
from sqlalchemy.dialects.postgresql import ARRAY

from floodlit.core.pagination import CURSOR_TIME, ROW_LIMIT
from floodlit.core.sql import AnySelect
from floodlit.core.text import normalize_search_text
from floodlit.timeslots.grid import get_bounds, list_covering_cells
from floodlit.timeslots.models import TEXT_KEYS, Timeslot

FIRST_SCAN_DURATION = timedelta(days=1)
# Each candidate is a read of the table. With more than these, a scan soon fills a page.
MAX_CANDIDATE_COUNT = 300

# One text parameter, because psycopg adapts a list item by item.
_CELL_NUMBERS = cast(func.string_to_array(bindparam("cells", type_=Text), ","), ARRAY(Integer))
_CELLS = func.unnest(_CELL_NUMBERS).table_valued("cell").render_derived()


def build_area_parameters(lat: float, lng: float, radius_meters: float) -> dict[str, Any]:
    bounds = get_bounds(lat, lng, radius_meters)
    crosses_antimeridian = bounds.west <= -180 or bounds.east >= 180
    box = bounds._replace(west=-180.0, east=180.0) if crosses_antimeridian else bounds
    cells = ",".join(map(str, list_covering_cells(bounds)))
    return {"lat": lat, "lng": lng, "radius_meters": radius_meters, "cells": cells, **box._asdict()}


def get_query_trigrams(query: str) -> str:
    """Return the parameter `trigrams`. If it is empty, `select_text_page` cannot be used.

    They cover each word with the least overlap, because each one is a list to read in the index.
    """
    words = normalize_search_text(query).split()
    return " ".join(
        word[: start + 3][-3:]
        for word in words
        if len(word) >= 3
        for start in range(0, len(word), 3)
    )


def select_scanned_page(matches: AnySelect) -> AnySelect:
    """Read at most one page from each cell's index range, then merge those pages."""
    cell_matches = (
        matches.where(
            Timeslot.grid_cell == _CELLS.c.cell,
            Timeslot.lat.between(bindparam("south"), bindparam("north")),
            Timeslot.lng.between(bindparam("west"), bindparam("east")),
        )
        .correlate(_CELLS)
        .lateral()
    )
    return _select_first_rows(cell_matches).select_from(_CELLS.join(cell_matches, true()))


def select_text_page(matches: AnySelect) -> AnySelect:
    """A scan that cannot fill a page reads the whole area, so a rare text is looked up instead.

    The first day is always scanned, which is all that a common text needs in a dense area.
    """
    is_early = Timeslot.starts_at < CURSOR_TIME + FIRST_SCAN_DURATION
    early_matches = select_scanned_page(matches.where(is_early)).cte("early_matches")
    is_page_incomplete = _count_rows(early_matches) < ROW_LIMIT

    late_matches = matches.where(~is_early)
    candidates = _select_candidates(late_matches).cte("candidates")
    is_rare = _count_rows(candidates) <= MAX_CANDIDATE_COUNT
    pages = union_all(
        select(early_matches),
        _select_first_rows(candidates).where(is_page_incomplete, is_rare, candidates.c.is_match),
        select(select_scanned_page(late_matches).subquery()).where(is_page_incomplete, ~is_rare),
    )
    return _select_first_rows(pages.subquery())


def _select_candidates(matches: AnySelect) -> AnySelect:
    """Select the area's timeslots that have the text's keys, up to one more than the maximum."""
    regions = select(func.get_cell_region(_CELLS.c.cell).label("region")).distinct().subquery()
    query_keys = func.get_text_keys(regions.c.region, bindparam("trigrams", type_=Text))
    # As conditions, these make the planner read other indexes from end to end.
    is_match = matches.whereclause
    assert is_match is not None, "matches is limited to a page, which is a condition"
    return (
        select(Timeslot.id, Timeslot.starts_at, is_match.label("is_match"))
        .join_from(regions, Timeslot, TEXT_KEYS.bool_op("@>")(query_keys))
        .where(Timeslot.is_listed, Timeslot.settled_at.is_(None))
        .limit(literal_column(str(MAX_CANDIDATE_COUNT + 1)))
    )


def _select_first_rows(rows: FromClause) -> AnySelect:
    columns = rows.c
    statement = select(columns.id, columns.starts_at).order_by(columns.starts_at, columns.id)
    return statement.limit(ROW_LIMIT)


def _count_rows(rows: CTE) -> ColumnElement[int]:
    return select(func.count()).select_from(rows).correlate(None).scalar_subquery()

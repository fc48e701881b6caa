from hypothesis import given
from hypothesis import strategies as st
from sqlalchemy import text

from floodlit.core.database import db
from floodlit.timeslots.grid import get_bounds, list_covering_cells

DESTINATION_CELL_QUERY = text("""
    SELECT get_grid_cell(ST_Y(point::geometry), ST_X(point::geometry))
    FROM ST_Project(ST_MakePoint(:lng, :lat)::geography, :meters, radians(:bearing)) AS point
""")


@given(st.floats(-90, 90), st.floats(-180, 180), st.floats(1, 100_000), st.floats(0, 359))
def test_cells_cover_every_point_within_radius(lat, lng, meters, bearing):
    # ST_Project measures on the spheroid, which differs from the search's sphere by under 0.6%.
    parameters = {"lat": lat, "lng": lng, "meters": meters * 0.99, "bearing": bearing}

    cell = db.session.scalar(DESTINATION_CELL_QUERY, parameters)

    assert cell in list_covering_cells(get_bounds(lat, lng, meters))

from typing import Annotated, Any

from geoalchemy2 import Geography
from pydantic import Field
from sqlalchemy import ColumnElement, Computed, SQLColumnExpression, cast, func

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]

# Each model declares the spatial indexes that its queries need.
POINT_TYPE = Geography("POINT", srid=4326, spatial_index=False)


def make_point(
    lat: float | SQLColumnExpression[float], lng: float | SQLColumnExpression[float]
) -> ColumnElement[Any]:
    return cast(func.ST_MakePoint(lng, lat), POINT_TYPE)


def compute_point_from_columns() -> Computed:
    """Return the definition of a column that is generated from the row's `lat` and `lng`."""
    return Computed("ST_SetSRID(ST_MakePoint(lng, lat), 4326)::geography", persisted=True)

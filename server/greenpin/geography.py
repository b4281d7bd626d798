"""SQL expressions for WGS 84 points."""

from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, func
from sqlalchemy.dialects.postgresql import array

WGS84_SRID = 4326
EARTH_RADIUS_M = 6_371_008.7714


def build_point(*, lat: float, lng: float) -> ColumnElement[Any]:
    return func.ST_SetSRID(func.ST_MakePoint(lng, lat), WGS84_SRID)


def build_unit_vector(
    *, lat: SQLColumnExpression[float], lng: SQLColumnExpression[float]
) -> ColumnElement[Any]:
    """The x, y and z of the position on a sphere of radius 1."""
    x = func.cosd(lat) * func.cosd(lng)
    y = func.cosd(lat) * func.sind(lng)
    return array([x, y, func.sind(lat)])

"""SQL expressions for WGS 84 points."""

from typing import Any

from sqlalchemy import ColumnElement, func

WGS84_SRID = 4326


def build_point(*, lat: float, lng: float) -> ColumnElement[Any]:
    return func.ST_SetSRID(func.ST_MakePoint(lng, lat), WGS84_SRID)

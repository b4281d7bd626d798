"""Writes an export as an RFC 7946 FeatureCollection."""

from typing import Any

from pydantic_core import to_json
from sqlalchemy.ext.asyncio import AsyncConnection

from greenpin.exports.service import load_export_rows, select_export_rows
from greenpin.search.filters import DumpFilter


async def build_geojson(
    connection: AsyncConnection, *, dump_filter: DumpFilter, public_url: str
) -> bytes:
    statement = select_export_rows(dump_filter=dump_filter, public_url=public_url)
    column_names = statement.selected_columns.keys()
    rows = await load_export_rows(connection, statement=statement)
    features = [build_feature(dict(zip(column_names, row, strict=True))) for row in rows]
    return to_json({"type": "FeatureCollection", "features": features})


def build_feature(properties: dict[str, Any]) -> dict[str, Any]:
    return {
        "type": "Feature",
        "id": properties["id"],
        "geometry": {"type": "Point", "coordinates": (properties["lng"], properties["lat"])},
        "properties": properties,
    }

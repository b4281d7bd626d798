"""Reads the points of a Web Mercator tile.

Building a statement, or an object per point, takes longer than the query. So the statements are
built once, and PostgreSQL writes the JSON.
"""

from pydantic.alias_generators import to_camel
from sqlalchemy import (
    ColumnElement,
    Double,
    Executable,
    Integer,
    Text,
    and_,
    bindparam,
    case,
    cast,
    func,
    literal,
    select,
)
from sqlalchemy.ext.asyncio import AsyncConnection

from greenpin.database import AnySelect
from greenpin.models import Dump, MapCell
from greenpin.tiles.cells import COORDINATE_SCALE, MAX_CELL_ZOOM
from greenpin.tiles.schemas import TilePoint

MAX_TILE_ZOOM = MAX_CELL_ZOOM + 1
CELLS_PER_TILE_SIDE = 8


def build_tile_condition(
    model: type[Dump] | type[MapCell], *, cells_per_side: int
) -> ColumnElement[bool]:
    first_x = bindparam("x", type_=Integer) * cells_per_side
    first_y = bindparam("y", type_=Integer) * cells_per_side
    return and_(
        model.cell_x >= first_x,
        model.cell_x < first_x + cells_per_side,
        model.cell_y >= first_y,
        model.cell_y < first_y + cells_per_side,
    )


def select_cells() -> AnySelect:
    lat = cast(MapCell.lat_sum, Double) / cast(MapCell.dump_count, Double) / COORDINATE_SCALE
    lng = cast(MapCell.lng_sum, Double) / cast(MapCell.dump_count, Double) / COORDINATE_SCALE
    # Stored coordinates have 7 decimals, so the sums of one dump reproduce them exactly.
    dump_id = (
        select(Dump.id)
        .where(Dump.lat == lat, Dump.lng == lng, Dump.status == MapCell.status)
        .limit(1)
        .scalar_subquery()
    )
    return select(
        lat.label("lat"),
        lng.label("lng"),
        MapCell.status,
        MapCell.dump_count,
        case((MapCell.dump_count == 1, dump_id)).label("dump_id"),
    ).where(
        MapCell.zoom == bindparam("zoom"),
        build_tile_condition(MapCell, cells_per_side=CELLS_PER_TILE_SIDE),
        MapCell.dump_count > 0,
    )


def select_single_dumps() -> AnySelect:
    return select(
        Dump.lat, Dump.lng, Dump.status, literal(1).label("dump_count"), Dump.id.label("dump_id")
    ).where(
        # Dump.cell_x and Dump.cell_y index the cells of zoom 13, whose tiles are twice as wide.
        build_tile_condition(Dump, cells_per_side=CELLS_PER_TILE_SIDE // 2)
    )


def select_points_json(statement: AnySelect) -> Executable:
    """statement must have a column for each field of TilePoint. No rows give NULL."""
    columns = statement.selected_columns
    fields = [columns[name].label(to_camel(name)) for name in TilePoint.model_fields]
    points = statement.with_only_columns(*fields).subquery()
    return select(cast(func.json_agg(points.table_valued()), Text))


SELECT_CELLS_JSON = select_points_json(select_cells())
SELECT_SINGLE_DUMPS_JSON = select_points_json(select_single_dumps())


async def load_tile_json(connection: AsyncConnection, *, zoom: int, x: int, y: int) -> str:
    statement = SELECT_SINGLE_DUMPS_JSON if zoom == MAX_TILE_ZOOM else SELECT_CELLS_JSON
    points_json = await connection.scalar(statement, {"zoom": zoom, "x": x, "y": y}) or "[]"
    return f'{{"points":{points_json}}}'

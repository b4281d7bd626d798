"""Reads the points of a Web Mercator tile."""

from sqlalchemy import Double, Executable, case, cast, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from greenpin.models import Dump, MapCell
from greenpin.tiles.cells import COORDINATE_SCALE, MAX_CELL_ZOOM
from greenpin.tiles.schemas import Tile

MAX_TILE_ZOOM = MAX_CELL_ZOOM + 1
CELLS_PER_TILE_SIDE = 8


async def load_tile(session: AsyncSession, *, zoom: int, x: int, y: int) -> Tile:
    query = select_single_dumps(x, y) if zoom == MAX_TILE_ZOOM else select_cells(zoom, x, y)
    rows = await session.execute(query)
    return Tile.model_validate({"points": rows.mappings().all()})


def list_cell_indexes(tile_index: int, cell_count: int) -> list[int]:
    return list(range(tile_index * cell_count, (tile_index + 1) * cell_count))


def select_cells(zoom: int, x: int, y: int) -> Executable:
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
        MapCell.zoom == zoom,
        MapCell.cell_x.in_(list_cell_indexes(x, CELLS_PER_TILE_SIDE)),
        MapCell.cell_y.in_(list_cell_indexes(y, CELLS_PER_TILE_SIDE)),
        MapCell.dump_count > 0,
    )


def select_single_dumps(x: int, y: int) -> Executable:
    # Dump.cell_x and Dump.cell_y index the cells of zoom 13, whose tiles are twice as wide.
    cell_count = CELLS_PER_TILE_SIDE // 2
    return select(
        Dump.lat, Dump.lng, Dump.status, literal(1).label("dump_count"), Dump.id.label("dump_id")
    ).where(
        Dump.cell_x.in_(list_cell_indexes(x, cell_count)),
        Dump.cell_y.in_(list_cell_indexes(y, cell_count)),
    )

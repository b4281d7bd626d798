"""Maintains map_cells, the aggregate that answers tiles of zoom 0 to 13."""

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from greenpin.enums import DumpStatus
from greenpin.models import Dump, MapCell

MAX_CELL_ZOOM = 13
COORDINATE_DECIMALS = 7
COORDINATE_SCALE: int = 10**COORDINATE_DECIMALS


async def update_cells(
    session: AsyncSession,
    *,
    dump: Dump,
    old_status: DumpStatus | None,
    new_status: DumpStatus | None,
) -> None:
    """Moves dump between statuses. A status of None means that the dump does not exist.

    Call it last in the transaction: every writer in the world contends for the cells of zoom 0.
    """
    if old_status == new_status:
        return
    deltas = {old_status: -1, new_status: 1}
    # All writers lock rows in (zoom, status) order; any other order deadlocks.
    rows = [
        {
            "zoom": zoom,
            "cell_x": dump.cell_x >> (MAX_CELL_ZOOM - zoom),
            "cell_y": dump.cell_y >> (MAX_CELL_ZOOM - zoom),
            "status": status,
            "dump_count": deltas[status],
            "lat_sum": deltas[status] * round(dump.lat * COORDINATE_SCALE),
            "lng_sum": deltas[status] * round(dump.lng * COORDINATE_SCALE),
        }
        for zoom in range(MAX_CELL_ZOOM + 1)
        for status in DumpStatus
        if status in deltas
    ]
    statement = insert(MapCell).values(rows)
    await session.execute(
        statement.on_conflict_do_update(
            constraint="pk_map_cells",
            set_={
                "dump_count": MapCell.dump_count + statement.excluded.dump_count,
                "lat_sum": MapCell.lat_sum + statement.excluded.lat_sum,
                "lng_sum": MapCell.lng_sum + statement.excluded.lng_sum,
            },
        )
    )

"""Maintains map_cells, the aggregate that answers tiles of zoom 0 to 13."""

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from greenpin.enums import DumpStatus
from greenpin.models import Dump

MAX_CELL_ZOOM = 13
COORDINATE_DECIMALS = 7
COORDINATE_SCALE: int = 10**COORDINATE_DECIMALS

# ORDER BY makes all writers lock rows in (zoom, status) order; any other order deadlocks.
UPSERT_CELLS = text("""
    INSERT INTO map_cells (zoom, cell_x, cell_y, status, dump_count, lat_sum, lng_sum)
    SELECT zoom, :cell_x >> (:max_zoom - zoom), :cell_y >> (:max_zoom - zoom), status,
           delta, delta * :scaled_lat, delta * :scaled_lng
    FROM generate_series(0, :max_zoom) AS zoom,
         unnest(CAST(:statuses AS text[]), CAST(:deltas AS integer[])) AS changes (status, delta)
    ORDER BY zoom, status
    ON CONFLICT ON CONSTRAINT pk_map_cells DO UPDATE SET
        dump_count = map_cells.dump_count + excluded.dump_count,
        lat_sum = map_cells.lat_sum + excluded.lat_sum,
        lng_sum = map_cells.lng_sum + excluded.lng_sum
""")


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
    deltas = {status: delta for status, delta in [(old_status, -1), (new_status, 1)] if status}
    await session.execute(
        UPSERT_CELLS,
        {
            "max_zoom": MAX_CELL_ZOOM,
            "cell_x": dump.cell_x,
            "cell_y": dump.cell_y,
            "scaled_lat": round(dump.lat * COORDINATE_SCALE),
            "scaled_lng": round(dump.lng * COORDINATE_SCALE),
            "statuses": [status.value for status in deltas],
            "deltas": list(deltas.values()),
        },
    )

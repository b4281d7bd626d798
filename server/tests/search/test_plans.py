import pytest
from sqlalchemy import text

from greenpin.search.schemas import ListQuery
from greenpin.search.service import load_dump_page
from greenpin.tiles.service import load_tile_json
from tests.search.factories import insert_dumps

SELECT_PREPARED_STATEMENTS = text("SELECT statement FROM pg_prepared_statements")
SELECT_SCAN_COUNT = text("SELECT pg_stat_get_xact_numscans('ix_dumps_unit_vector'::regclass)")


@pytest.fixture
async def connection(session):
    return await session.connection()


async def test_repeated_search_is_not_prepared(connection):
    for _ in range(15):
        await load_dump_page(connection, query=ListQuery(bbox="17,48,18,49"))

    assert (await connection.scalars(SELECT_PREPARED_STATEMENTS)).all() == []


async def test_repeated_tile_query_is_prepared_after_a_search(connection):
    await load_dump_page(connection, query=ListQuery())

    for _ in range(15):
        await load_tile_json(connection, zoom=0, x=0, y=0)

    assert "map_cells" in (await connection.scalars(SELECT_PREPARED_STATEMENTS)).one()


async def test_distance_order_uses_its_index(connection, database):
    insert_dumps(database, 2000)

    await load_dump_page(connection, query=ListQuery(sort="distance", lat=48, lng=17))

    assert await connection.scalar(SELECT_SCAN_COUNT) == 1

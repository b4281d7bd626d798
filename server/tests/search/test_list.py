from datetime import UTC, datetime, timedelta

import pytest

from tests.factories import LAT, LNG, offset_latitude, report_dump
from tests.search.factories import get_dump_page, insert_dump, insert_dumps, list_dump_ids

NEWEST_TIME = datetime(2026, 6, 1, microsecond=123456, tzinfo=UTC)


def insert_tied_dumps(database, *, rank, row_count):
    """A higher rank is both older and farther, so it sorts later in either order."""
    created_at = NEWEST_TIME - timedelta(hours=rank)
    return insert_dumps(database, row_count, created_at=created_at, lat=offset_latitude(rank * 70))


async def iterate_pages(client, **parameters):
    cursor = ""
    while cursor is not None:
        page = await get_dump_page(client, cursor=cursor, **parameters)
        yield [dump["id"] for dump in page["items"]]
        cursor = page["nextCursor"]


async def test_default_order_is_newest_first(client, database):
    older_id = insert_dump(database, created_at="2026-01-01T00:00:00Z")
    newer_id = insert_dump(database, created_at="2026-01-02T00:00:00Z")

    assert await list_dump_ids(client) == [newer_id, older_id]


async def test_distance_order_compares_metres_not_degrees(client, database):
    eastern_id = insert_dump(database, lat=70, lng=22)
    northern_id = insert_dump(database, lat=71, lng=20)

    assert await list_dump_ids(client, sort="distance", lat=70, lng=20) == [eastern_id, northern_id]


@pytest.mark.parametrize("sort", ["date", "distance"])
async def test_distance_is_set_whenever_lat_and_lng_are_given(client, database, sort):
    insert_dump(database, lat=0.001, lng=0)

    page = await get_dump_page(client, sort=sort, lat=0, lng=0)

    assert page["items"][0]["distanceM"] == pytest.approx(111, abs=1)


async def test_distance_is_null_without_lat_and_lng(client, database):
    insert_dump(database)

    assert (await get_dump_page(client))["items"][0]["distanceM"] is None


async def test_listed_dump_has_a_working_thumbnail(client):
    await report_dump(client)

    page = await get_dump_page(client)

    assert (await client.get(page["items"][0]["thumbnailUrl"])).status_code == 200


@pytest.mark.parametrize("query", ["sort=distance", "lat=48"])
async def test_missing_origin_gets_a_422_that_names_it(client, query):
    response = await client.get(f"/dumps?{query}")

    assert response.status_code == 422
    assert "lat and lng" in response.json()["message"]


@pytest.mark.parametrize(("row_count", "expected_sizes"), [(0, [0]), (30, [30]), (31, [30, 1])])
async def test_pages_hold_30_dumps(client, database, row_count, expected_sizes):
    insert_dumps(database, row_count)

    assert [len(page_ids) async for page_ids in iterate_pages(client)] == expected_sizes


@pytest.mark.parametrize("sort", ["date", "distance"])
async def test_paging_1000_dumps_with_ties_and_inserts_yields_each_once(client, database, sort):
    expected_ids = []
    for rank in range(25):
        expected_ids += insert_tied_dumps(database, rank=rank, row_count=40)

    listed_ids = []
    async for page_ids in iterate_pages(client, sort=sort, lat=LAT, lng=LNG):
        listed_ids += page_ids
        for rank in (0, 12, 24):
            insert_tied_dumps(database, rank=rank, row_count=1)

    assert set(expected_ids) <= set(listed_ids)
    assert len(listed_ids) == len(set(listed_ids))


@pytest.mark.parametrize("sort", ["date", "distance"])
async def test_paging_interleaves_both_sides_of_the_antimeridian(client, database, sort):
    expected_ids = [
        insert_dump(
            database,
            lat=0,
            lng=(180 - rank / 100) * (-1) ** rank,
            created_at=NEWEST_TIME - timedelta(hours=rank),
        )
        for rank in range(70)
    ]

    pages = iterate_pages(client, sort=sort, lat=0, lng=180, bbox="179,-1,-179,1")

    assert [dump_id async for page_ids in pages for dump_id in page_ids] == expected_ids


@pytest.mark.parametrize("cursor", ["a", "not a cursor", "W10", "žltý"])
async def test_malformed_cursor_gets_a_422_that_names_it(client, cursor):
    response = await client.get("/dumps", params={"cursor": cursor})

    assert response.status_code == 422
    assert response.json()["message"].startswith("cursor")


@pytest.mark.parametrize(("old_sort", "new_sort"), [("date", "distance"), ("distance", "date")])
async def test_cursor_of_another_order_is_refused(client, database, old_sort, new_sort):
    insert_dumps(database, 31)
    page = await get_dump_page(client, sort=old_sort, lat=0, lng=0)

    response = await client.get(f"/dumps?sort={new_sort}&lat=0&lng=0&cursor={page['nextCursor']}")

    assert response.status_code == 422

import asyncio

import pytest

from tests.factories import (
    LAT,
    LNG,
    clean_dump,
    delete_event,
    offset_latitude,
    report_dump,
    update_dump,
)
from tests.tiles.requests import get_points, get_tile_path


async def test_single_dump_has_its_id_and_position_at_every_zoom(client):
    dump_id = (await report_dump(client))["dumpId"]

    tiles = [await get_points(client, get_tile_path(zoom)) for zoom in range(15)]

    point = {"lat": LAT, "lng": LNG, "status": "reported", "dumpCount": 1, "dumpId": dump_id}
    assert tiles == [[point]] * 15


async def test_dump_with_more_than_7_decimals_has_its_id(client):
    result = await report_dump(client, lat=-33.123456789012, lng=-70.987654321098)

    [point] = await get_points(client, "0/0/0")

    assert point["dumpId"] == result["dumpId"]


async def test_dumps_in_one_cell_are_one_point_at_their_centroid(client):
    await report_dump(client, lat=48, lng=17)
    await report_dump(client, lat=49, lng=19)

    points = await get_points(client, "0/0/0")

    assert points == [
        {"lat": 48.5, "lng": 18, "status": "reported", "dumpCount": 2, "dumpId": None}
    ]


async def test_zoom_14_lists_each_dump(client):
    results = [await report_dump(client, lat=offset_latitude(north_m)) for north_m in (0, 40)]

    points = await get_points(client, get_tile_path(14))

    assert {point["dumpId"] for point in points} == {result["dumpId"] for result in results}


@pytest.mark.parametrize("zoom", [1, 13, 14])
async def test_adjacent_tile_is_empty(client, zoom):
    await report_dump(client)

    assert await get_points(client, get_tile_path(zoom, lng=LNG - 360 / 2**zoom)) == []


@pytest.mark.parametrize("zoom", [0, 14])
async def test_cleaned_and_reported_dump_at_one_point_are_both_listed(user_client, zoom):
    cleaned_id = (await report_dump(user_client))["dumpId"]
    await clean_dump(user_client, cleaned_id)
    reported_id = (await report_dump(user_client))["dumpId"]

    points = await get_points(user_client, get_tile_path(zoom))

    statuses = {point["dumpId"]: point["status"] for point in points}
    assert statuses == {cleaned_id: "cleaned", reported_id: "reported"}


async def test_remaining_dump_has_its_id_after_a_deletion(client):
    remaining = await report_dump(client)
    deleted = await report_dump(client, lat=offset_latitude(100))

    await delete_event(client, deleted["eventId"])

    [point] = await get_points(client, "0/0/0")
    assert point["dumpId"] == remaining["dumpId"]


@pytest.mark.parametrize(
    ("lat", "lng", "tile_path"),
    [
        (90, 0, "1/1/0"),
        (90, 0, "14/8192/0"),
        (-90, 0, "1/1/1"),
        (-90, 0, "14/8192/16383"),
        (0, 180, "13/8191/4096"),
        (0, 180, "14/16383/8192"),
        (0, -180, "13/0/4096"),
        (0, -180, "14/0/8192"),
    ],
)
async def test_dump_at_a_pole_or_on_the_antimeridian_is_in_the_edge_tile(
    client, lat, lng, tile_path
):
    result = await report_dump(client, lat=lat, lng=lng)

    [point] = await get_points(client, tile_path)

    assert (point["dumpId"], point["lat"], point["lng"]) == (result["dumpId"], lat, lng)


@pytest.mark.parametrize(
    ("tile_path", "field_name"),
    [
        ("15/0/0", "z"),
        ("-1/0/0", "z"),
        ("2/4/0", "x"),
        ("2/a/0", "x"),
        ("2/0/4", "y"),
        ("2/0/-1", "y"),
    ],
)
async def test_malformed_tile_is_refused_with_the_field_name(client, tile_path, field_name):
    response = await client.get(f"/tiles/{tile_path}")

    assert response.status_code == 422
    assert response.json()["message"].startswith(f"{field_name}:")


async def test_16_concurrent_writers_keep_the_counts_exact(client, create_user_client):
    async def write_history(index):
        writer = await create_user_client()
        dump_id = (await report_dump(writer, lat=offset_latitude(50 * index)))["dumpId"]
        await clean_dump(writer, dump_id)
        reopening = await update_dump(writer, dump_id)
        await delete_event(writer, reopening["eventId"])

    await asyncio.gather(*(write_history(index) for index in range(16)))

    [point] = await get_points(client, "0/0/0")
    assert (point["status"], point["dumpCount"]) == ("cleaned", 16)

import asyncio

from tests.factories import (
    build_action,
    clean_dump,
    count_rows,
    delete_event,
    get_dump,
    offset_latitude,
    report_dump,
)


async def test_20_concurrent_creates_within_10_m_store_one_dump(create_client, database):
    clients = [create_client() for _ in range(20)]
    requests = [
        client.post("/actions", json=await build_action(client, lat=offset_latitude(index / 2)))
        for index, client in enumerate(clients)
    ]

    responses = await asyncio.gather(*requests)

    assert sum(response.json()["merged"] for response in responses) == 19
    assert count_rows(database, "dumps") == 1


async def test_create_within_30_m_is_stored_as_update(client):
    first = await report_dump(client)

    second = await report_dump(client, lat=offset_latitude(29.9))

    assert (second["dumpId"], second["merged"]) == (first["dumpId"], True)


async def test_create_beyond_30_m_is_a_new_dump(client, database):
    await report_dump(client)

    result = await report_dump(client, lat=offset_latitude(30.1))

    assert result["merged"] is False
    assert count_rows(database, "dumps") == 2


async def test_three_offline_reports_on_one_spot_keep_every_photo(client):
    results = [await report_dump(client, ageSeconds=age) for age in (300, 200, 100)]

    events = (await get_dump(client, results[0]["dumpId"]))["events"]
    assert [result["merged"] for result in results] == [False, True, True]
    assert [event["kind"] for event in events] == ["created", "update", "update"]
    assert [len(event["photos"]) for event in events] == [1, 1, 1]


async def test_create_merges_into_the_nearest_dump(client):
    await report_dump(client, lat=offset_latitude(25))
    nearest = await report_dump(client, lat=offset_latitude(-15))

    assert (await report_dump(client))["dumpId"] == nearest["dumpId"]


async def test_create_merges_across_the_antimeridian(client):
    await report_dump(client, lat=-16.8, lng=179.9999)

    assert (await report_dump(client, lat=-16.8, lng=-179.9999))["merged"] is True


async def test_create_skips_a_dismissed_dump(client):
    first = await report_dump(client)

    second = await report_dump(client, dismissedDumpIds=[first["dumpId"]])

    assert second["dumpId"] != first["dumpId"]


async def test_create_made_after_a_cleaning_is_a_new_dump(user_client):
    first = await report_dump(user_client)
    await clean_dump(user_client, first["dumpId"])

    assert (await report_dump(user_client))["dumpId"] != first["dumpId"]


async def test_create_made_before_a_cleaning_merges_without_reopening(user_client):
    first = await report_dump(user_client, ageSeconds=7200)
    await clean_dump(user_client, first["dumpId"])

    second = await report_dump(user_client, ageSeconds=3600)

    assert second["dumpId"] == first["dumpId"]
    assert (await get_dump(user_client, first["dumpId"]))["status"] == "cleaned"


async def test_merge_adds_the_waste_types(client):
    await report_dump(client, types=["glass"])

    result = await report_dump(client, types=["plastic"])

    assert (await get_dump(client, result["dumpId"]))["types"] == ["plastic", "glass"]


async def test_merge_keeps_the_largest_size(client):
    await report_dump(client, size="bag")
    await report_dump(client, size="car")

    result = await report_dump(client, size="wheelbarrow")

    assert (await get_dump(client, result["dumpId"]))["size"] == "car"


async def test_merge_adds_to_a_dump_whose_first_report_was_deleted(client):
    first = await report_dump(client, size="car", types=["glass"])
    await report_dump(client, size="bag", types=["glass"])
    await delete_event(client, first["eventId"])

    await report_dump(client, size="handful", types=["plastic"])

    dump = await get_dump(client, first["dumpId"])
    assert (dump["size"], dump["types"]) == ("car", ["plastic", "glass"])

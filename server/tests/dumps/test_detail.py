from uuid import uuid4

from tests.factories import clean_dump, get_dump, report_dump, update_dump, upload_photo


async def test_events_are_ordered_by_event_time(user_client):
    dump_id = (await report_dump(user_client, ageSeconds=7200))["dumpId"]
    await clean_dump(user_client, dump_id)
    await update_dump(user_client, dump_id, ageSeconds=3600)

    dump = await get_dump(user_client, dump_id)

    assert [event["kind"] for event in dump["events"]] == ["created", "update", "cleaned"]


async def test_photo_has_relative_urls_and_dimensions(client):
    photo = await upload_photo(client)
    result = await report_dump(client, photos=[photo])

    [event] = (await get_dump(client, result["dumpId"]))["events"]

    url = f"/photos/{photo['storageKey']}"
    assert event["photos"] == [
        {"url": url, "thumbnailUrl": f"{url}/thumbnail", "width": 8, "height": 6}
    ]


async def test_thumbnail_is_from_the_latest_event_with_a_photo(user_client):
    dump_id = (await report_dump(user_client))["dumpId"]
    await update_dump(user_client, dump_id)
    await clean_dump(user_client, dump_id, photos=[])

    dump = await get_dump(user_client, dump_id)

    assert dump["thumbnailUrl"] == dump["events"][1]["photos"][0]["thumbnailUrl"]


async def test_update_does_not_replace_the_note_of_the_dump(client):
    dump_id = (await report_dump(client, note="Tyres"))["dumpId"]

    await update_dump(client, dump_id, note="Still here")

    assert (await get_dump(client, dump_id))["note"] == "Tyres"


async def test_unknown_dump_is_not_found(client):
    response = await client.get(f"/dumps/{uuid4()}")

    assert (response.status_code, response.json()["code"]) == (404, "dump_not_found")

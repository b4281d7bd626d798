from uuid import uuid4

from tests.factories import LAT, LNG, clean_dump, get_dump, offset_latitude, report_dump


async def get_activity(client, **params):
    return (await client.get("/me/activity", params=params)).raise_for_status().json()


async def test_item_describes_the_event_and_its_dump(user_client):
    local_id = str(uuid4())
    report = await report_dump(user_client, localId=local_id, anonymous=True, placeName="Dunajská")
    [event] = (await get_dump(user_client, report["dumpId"]))["events"]

    [item] = (await get_activity(user_client))["items"]

    assert item == {
        "id": report["eventId"],
        "localId": local_id,
        "kind": "created",
        "merged": False,
        "anonymous": True,
        "createdAt": event["createdAt"],
        "dumpId": report["dumpId"],
        "dumpStatus": "reported",
        "placeName": "Dunajská",
        "lat": LAT,
        "lng": LNG,
        "thumbnailUrl": event["photos"][0]["thumbnailUrl"],
    }


async def test_items_are_newest_first_by_event_time(user_client):
    recent = await report_dump(user_client)
    late = await report_dump(user_client, lat=offset_latitude(100), ageSeconds=3600)

    items = (await get_activity(user_client))["items"]

    assert [item["id"] for item in items] == [recent["eventId"], late["eventId"]]


async def test_merged_report_is_listed_as_a_merged_update(client, user_client):
    await report_dump(client)
    await report_dump(user_client)

    [item] = (await get_activity(user_client))["items"]

    assert (item["kind"], item["merged"]) == ("update", True)


async def test_item_shows_the_current_status_of_its_dump(user_client, create_user_client):
    report = await report_dump(user_client)
    await clean_dump(await create_user_client(), report["dumpId"])

    [item] = (await get_activity(user_client))["items"]

    assert item["dumpStatus"] == "cleaned"


async def test_cleaning_without_a_photo_uses_the_cover_of_the_dump(client, user_client):
    dump = await get_dump(client, (await report_dump(client))["dumpId"])
    await clean_dump(user_client, dump["id"])

    [item] = (await get_activity(user_client))["items"]

    assert item["thumbnailUrl"] == dump["events"][0]["photos"][0]["thumbnailUrl"]


async def test_other_accounts_and_signed_out_events_of_the_install_are_not_listed(
    client, user_client, create_user_client
):
    other_client = await create_user_client()
    for sender in (client, other_client):
        sender.headers["X-Install-Id"] = user_client.headers["X-Install-Id"]
        await report_dump(sender)

    assert await get_activity(user_client) == {"items": [], "nextCursor": None}


async def test_pages_list_events_with_equal_times_once_each(client, user_client, database):
    dump_id = (await report_dump(client))["dumpId"]
    event_ids = [(await clean_dump(user_client, dump_id))["eventId"] for _ in range(31)]
    database.execute("UPDATE credits SET created_at = now()")

    first_page = await get_activity(user_client)
    last_page = await get_activity(user_client, cursor=first_page["nextCursor"])

    listed_ids = [item["id"] for item in first_page["items"] + last_page["items"]]
    assert sorted(listed_ids) == sorted(event_ids)
    assert (len(first_page["items"]), last_page["nextCursor"]) == (30, None)


async def test_malformed_cursor_is_refused(user_client):
    assert (await user_client.get("/me/activity?cursor=abc")).status_code == 422

from tests.factories import LAT, LNG, get_dump, report_dump, upload_photo


async def test_create_stores_the_reported_fields(client):
    fields = {
        "lat": LAT,
        "lng": LNG,
        "accuracyM": 12.5,
        "placeName": "Willow Lane",
        "size": "car",
        "types": ["plastic", "metal"],
        "note": 'Łódź, "za mostem"\nSecond line',
    }

    result = await report_dump(client, **fields)

    dump = await get_dump(client, result["dumpId"])
    assert {name: dump[name] for name in fields} == fields


async def test_create_is_committed_before_the_response(client, database):
    result = await report_dump(client)

    rows = database.execute("SELECT id::text, status FROM dumps").fetchall()
    assert rows == [{"id": result["dumpId"], "status": "reported"}]


async def test_photos_keep_the_order_of_the_action(client):
    first, second, third = [await upload_photo(client) for _ in range(3)]
    photos = [third, first, second]

    result = await report_dump(client, photos=photos)

    [event] = (await get_dump(client, result["dumpId"]))["events"]
    expected_urls = [f"/photos/{photo['storageKey']}" for photo in photos]
    assert [photo["url"] for photo in event["photos"]] == expected_urls


async def test_point_on_the_equator_is_accepted(client):
    result = await report_dump(client, lat=0, lng=32.5)

    dump = await get_dump(client, result["dumpId"])
    assert (dump["lat"], dump["lng"]) == (0, 32.5)


async def test_note_of_500_emoji_is_stored_whole(client):
    result = await report_dump(client, note="🚮" * 500)

    assert (await get_dump(client, result["dumpId"]))["note"] == "🚮" * 500


async def test_nul_is_removed_from_the_note(client):
    result = await report_dump(client, note="old\x00 tyres")

    assert (await get_dump(client, result["dumpId"]))["note"] == "old tyres"


async def test_blank_note_is_stored_as_null(client):
    result = await report_dump(client, note=" \n ")

    assert (await get_dump(client, result["dumpId"]))["note"] is None


async def test_repeated_type_is_stored_once(client):
    result = await report_dump(client, types=["glass", "glass"])

    assert (await get_dump(client, result["dumpId"]))["types"] == ["glass"]

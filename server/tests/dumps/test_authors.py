import pytest

from tests.factories import LAT, LNG, get_dump, report_dump, update_dump
from tests.tiles.requests import get_tile_path


async def test_named_event_shows_its_author(client, user_client):
    result = await report_dump(user_client)

    dump = await get_dump(client, result["dumpId"])

    assert (dump["anonymous"], dump["events"][0]["authorName"]) == (False, "Jana")


async def test_author_key_distinguishes_authors_with_one_name(client, create_user_client):
    author, other_author = await create_user_client("Jana"), await create_user_client("Jana")
    dump_id = (await report_dump(author))["dumpId"]
    await update_dump(author, dump_id)
    await update_dump(other_author, dump_id)

    events = (await get_dump(client, dump_id))["events"]

    assert events[0]["authorKey"] == events[1]["authorKey"] != events[2]["authorKey"]


async def test_signed_out_report_is_always_anonymous(client):
    result = await report_dump(client, anonymous=False)

    assert (await get_dump(client, result["dumpId"]))["anonymous"] is True


async def test_anonymous_event_has_no_author_name_or_key(client, user_client):
    result = await report_dump(user_client, anonymous=True)

    [event] = (await get_dump(client, result["dumpId"]))["events"]

    assert (event["authorName"], event["authorKey"]) == (None, None)


async def test_anonymous_report_stores_no_user_id_on_its_dump_or_event(user_client, database):
    await report_dump(user_client, anonymous=True)

    rows = database.execute("SELECT created_by, user_id FROM dumps, dump_events").fetchall()
    assert rows == [{"created_by": None, "user_id": None}]


async def read_public_responses(client, dump_id):
    responses = [
        await client.get(f"/dumps/{dump_id}"),
        await client.post("/dumps/check", params={"lat": LAT, "lng": LNG}),
        await client.get(f"/tiles/{get_tile_path(14)}"),
    ]
    return "".join(response.raise_for_status().text for response in responses)


async def test_no_response_names_an_anonymous_author(client, user_client):
    result = await report_dump(user_client, anonymous=True)

    text = await read_public_responses(client, result["dumpId"])

    assert user_client.user.display_name not in text


@pytest.mark.parametrize("anonymous", [True, False])
async def test_no_response_contains_an_identifier_of_the_author(client, user_client, anonymous):
    result = await report_dump(user_client, anonymous=anonymous)

    text = await read_public_responses(client, result["dumpId"])

    assert str(user_client.user.id) not in text
    assert user_client.user.email not in text
    assert user_client.headers["X-Install-Id"] not in text

import asyncio

import pytest

from greenpin.photos.service import store_photo
from tests.accounts.requests import get_error, log_in, request_reset, sign_up
from tests.factories import (
    build_action,
    build_image,
    count_rows,
    get_dump,
    offset_latitude,
    report_dump,
    update_dump,
    upload_photo,
)
from tests.photos.images import post_photo


async def test_deletion_revokes_the_token(user_client):
    (await user_client.delete("/me")).raise_for_status()

    assert get_error(await user_client.get("/me")) == (401, "account_deleted")


async def test_dump_stays_with_its_note_and_photo_but_no_author(client, user_client):
    report = await report_dump(user_client, note="Tyres")

    await user_client.delete("/me")

    dump = await get_dump(client, report["dumpId"])
    [event] = dump["events"]
    assert (dump["anonymous"], event["authorName"], event["authorKey"]) == (True, None, None)
    assert event["note"] == "Tyres"
    assert (await client.get(event["photos"][0]["url"])).status_code == 200


async def test_deletion_keeps_the_names_of_other_authors(user_client, create_user_client):
    other_client = await create_user_client("Peter")
    report = await report_dump(other_client)
    await update_dump(user_client, report["dumpId"])

    await user_client.delete("/me")

    events = (await get_dump(other_client, report["dumpId"]))["events"]
    assert [event["authorName"] for event in events] == ["Peter", None]


@pytest.mark.parametrize(
    "table_name", ["users", "credits", "badge_awards", "reset_codes", "login_counters"]
)
async def test_deletion_removes_the_rows_of_the_account(client, database, table_name):
    client.headers["Authorization"] = f"Bearer {(await sign_up(client)).json()['token']}"
    await report_dump(client, anonymous=True)
    await request_reset(client)
    await log_in(client, password="incorrect")
    assert count_rows(database, table_name) == 1

    await client.delete("/me")

    assert count_rows(database, table_name) == 0


async def test_deletion_erases_caller_and_uploader_hashes(user_client, database):
    await report_dump(user_client)
    await upload_photo(user_client)

    await user_client.delete("/me")

    query = "SELECT caller_hash FROM action_receipts UNION SELECT uploader_hash FROM photos"
    assert database.execute(query).fetchall() == [{"caller_hash": None}]


async def test_writes_concurrent_with_deletion_succeed_or_answer_401(client, user_client, database):
    dump_id = (await report_dump(user_client))["dumpId"]
    requests = []
    for index in range(1, 6):
        create = await build_action(user_client, lat=offset_latitude(index * 100))
        update = await build_action(client, "update", dumpId=dump_id)
        requests += [
            user_client.post("/actions", json=create),
            client.post("/actions", json=update),
            user_client.patch("/me", json={"displayName": f"Jana {index}"}),
            user_client.post("/support", json={"message": "Hello"}),
            request_reset(client, user_client.user.email),
        ]
    requests.insert(8, user_client.delete("/me"))

    responses = await asyncio.gather(*requests)

    assert {response.status_code for response in responses} <= {200, 202, 401}
    assert count_rows(database, "users") == 0
    assert database.execute("SELECT id FROM dump_events WHERE NOT anonymous").fetchall() == []


async def test_upload_is_refused_if_the_account_is_deleted_during_its_encoding(
    user_client, database, monkeypatch
):
    async def store_photo_after_deletion(session, **arguments):
        await user_client.delete("/me")
        return await store_photo(session, **arguments)

    monkeypatch.setattr("greenpin.photos.router.store_photo", store_photo_after_deletion)

    response = await post_photo(user_client, build_image())

    assert get_error(response) == (401, "account_deleted")
    assert count_rows(database, "photos") == 0

from datetime import timedelta
from uuid import uuid4

import pytest

from greenpin.events.ownership import erase_expired_caller_hashes
from tests.factories import backdate_receipts, count_rows, get_dump, report_dump, update_dump


@pytest.mark.parametrize("is_author_signed_in", [True, False])
@pytest.mark.parametrize("is_caller_signed_in", [True, False])
async def test_nobody_deletes_the_event_of_another(
    create_client, create_user_client, database, is_author_signed_in, is_caller_signed_in
):
    author = await create_user_client() if is_author_signed_in else create_client()
    caller = await create_user_client() if is_caller_signed_in else create_client()
    result = await report_dump(author)

    response = await caller.delete(f"/events/{result['eventId']}")

    assert (response.status_code, response.json()["code"]) == (403, "deletion_not_allowed")
    assert count_rows(database, "dump_events") == 1


async def test_account_deletes_its_anonymous_event_from_another_install(user_client):
    result = await report_dump(user_client, anonymous=True)
    user_client.headers["X-Install-Id"] = str(uuid4())

    response = await user_client.delete(f"/events/{result['eventId']}")

    assert response.status_code == 204


async def test_install_cannot_delete_the_event_of_an_account_that_signed_out(user_client):
    result = await report_dump(user_client)
    del user_client.headers["Authorization"]

    response = await user_client.delete(f"/events/{result['eventId']}")

    assert response.status_code == 403


async def test_install_deletes_its_signed_out_event_after_signing_in(client, user_client):
    result = await report_dump(client)
    client.headers["Authorization"] = user_client.headers["Authorization"]

    response = await client.delete(f"/events/{result['eventId']}")

    assert response.status_code == 204


@pytest.mark.parametrize(("hours", "expected_status"), [(23.9, 204), (24, 403)])
async def test_deletion_window_is_24_hours_from_receipt(client, database, hours, expected_status):
    result = await report_dump(client, ageSeconds=timedelta(days=3).total_seconds())
    backdate_receipts(database, timedelta(hours=hours))

    response = await client.delete(f"/events/{result['eventId']}")

    assert response.status_code == expected_status


async def test_can_delete_is_true_only_for_own_events(client, user_client):
    dump_id = (await report_dump(client))["dumpId"]
    await update_dump(user_client, dump_id)

    dump = await get_dump(client, dump_id)

    assert [event["canDelete"] for event in dump["events"]] == [True, False]


async def test_can_delete_is_false_without_an_install_id(client):
    dump_id = (await report_dump(client))["dumpId"]
    del client.headers["X-Install-Id"]

    dump = await get_dump(client, dump_id)

    assert dump["events"][0]["canDelete"] is False


async def test_install_hash_is_erased_after_24_hours(client, database, session):
    await report_dump(client)
    backdate_receipts(database, timedelta(hours=24))
    recent = await report_dump(client)

    await erase_expired_caller_hashes(session)
    await session.commit()

    rows = database.execute(
        "SELECT event_id::text FROM action_receipts WHERE caller_hash IS NOT NULL"
    )
    assert rows.fetchall() == [{"event_id": recent["eventId"]}]

import asyncio
from datetime import timedelta

from tests.factories import (
    backdate_receipts,
    build_action,
    clean_dump,
    count_rows,
    delete_event,
    offset_latitude,
    post_action,
    report_dump,
)


async def build_creates(client, count, **fields):
    return [
        await build_action(client, lat=offset_latitude(100 * index), **fields)
        for index in range(count)
    ]


async def reach_create_limit(client, **fields):
    """Sends 20 reports at one point, 19 of which are merged."""
    return [await report_dump(client, **fields) for _ in range(20)]


async def test_21st_create_in_an_hour_is_refused(client):
    await reach_create_limit(client)

    response = await post_action(client)

    assert response.status_code == 429
    assert response.json() == {"code": "limit_reached", "message": "limit reached, try later"}


async def test_retry_after_is_the_time_until_the_oldest_create_is_an_hour_old(client, database):
    await reach_create_limit(client)
    backdate_receipts(database, timedelta(minutes=45))

    response = await post_action(client)

    assert 800 < int(response.headers["Retry-After"]) <= 900


async def test_last_5_of_25_queued_reports_are_accepted_an_hour_later(client, database):
    actions = await build_creates(client, 25)
    responses = [await client.post("/actions", json=action) for action in actions]
    backdate_receipts(database, timedelta(hours=1))

    responses += [await client.post("/actions", json=action) for action in actions[20:]]

    assert [response.status_code for response in responses] == [200] * 20 + [429] * 5 + [200] * 5
    assert count_rows(database, "dumps") == 25


async def test_concurrent_creates_do_not_exceed_the_limit(client, database):
    actions = await build_creates(client, 25)

    await asyncio.gather(*(client.post("/actions", json=action) for action in actions))

    assert count_rows(database, "dumps") == 20


async def test_deleted_create_still_counts(client):
    results = await reach_create_limit(client)
    await delete_event(client, results[0]["eventId"])

    assert (await post_action(client)).status_code == 429


async def test_limit_ignores_the_age_of_the_reports(client):
    await reach_create_limit(client, ageSeconds=7200)

    assert (await post_action(client)).status_code == 429


async def test_limit_does_not_affect_another_install(client, create_client):
    await reach_create_limit(client)

    assert (await post_action(create_client())).status_code == 200


async def test_limit_follows_an_account_to_another_install(user_client, client):
    await reach_create_limit(user_client)
    client.headers["Authorization"] = user_client.headers["Authorization"]

    assert (await post_action(client)).status_code == 429


async def test_create_limit_does_not_block_updates(client):
    results = await reach_create_limit(client)

    response = await post_action(client, "update", dumpId=results[0]["dumpId"])

    assert response.status_code == 200


async def test_updates_and_cleanings_share_a_limit_of_120(user_client):
    dump_id = (await report_dump(user_client))["dumpId"]
    for _ in range(120):
        await clean_dump(user_client, dump_id)

    response = await post_action(user_client, "update", dumpId=dump_id)

    assert response.status_code == 429

import asyncio

from tests.factories import build_action, count_rows, delete_event, report_dump


async def send_action(client, action):
    return (await client.post("/actions", json=action)).raise_for_status().json()


async def test_repeat_returns_the_first_result(user_client):
    action = await build_action(user_client)
    first_result = await send_action(user_client, action)

    assert await send_action(user_client, action) == first_result


async def test_repeat_leaves_one_dump_one_event_and_one_credit(user_client, database):
    action = await build_action(user_client)
    await send_action(user_client, action)

    await send_action(user_client, action)

    assert [count_rows(database, name) for name in ("dumps", "dump_events", "credits")] == [1, 1, 1]


async def test_concurrent_repeats_store_one_event(client, database):
    action = await build_action(client)

    results = await asyncio.gather(*(send_action(client, action) for _ in range(8)))

    assert results == [results[0]] * 8
    assert count_rows(database, "dump_events") == 1


async def test_repeat_does_not_restore_a_deleted_event(client, database):
    action = await build_action(client)
    first_result = await send_action(client, action)
    await delete_event(client, first_result["eventId"])

    result = await send_action(client, action)

    assert result == first_result
    assert count_rows(database, "dump_events") == 0


async def test_repeat_is_answered_at_the_hourly_limit(client):
    action = await build_action(client)
    first_result = await send_action(client, action)
    for _ in range(19):
        await report_dump(client)

    assert await send_action(client, action) == first_result


async def test_repeat_without_the_token_stores_nothing(user_client, database):
    action = await build_action(user_client)
    await send_action(user_client, action)
    del user_client.headers["Authorization"]

    await send_action(user_client, action)

    assert count_rows(database, "dump_events") == 1

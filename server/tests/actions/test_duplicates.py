import asyncio

from tests.factories import build_action, count_rows, offset_latitude


async def test_20_concurrent_creates_within_10_m_store_one_dump(create_client, database):
    clients = [create_client() for _ in range(20)]
    requests = [
        client.post("/actions", json=await build_action(client, lat=offset_latitude(index / 2)))
        for index, client in enumerate(clients)
    ]

    responses = await asyncio.gather(*requests)

    assert sum(response.json()["merged"] for response in responses) == 19
    assert count_rows(database, "dumps") == 1

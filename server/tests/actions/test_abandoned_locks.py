import asyncio

from greenpin.database import create_database_engine, create_session_factory
from greenpin.dumps.duplicates import lock_latitude_bands
from tests.factories import LAT, post_action


async def test_locks_of_an_idle_transaction_are_released(client, database_url, monkeypatch):
    monkeypatch.setattr("greenpin.database.IDLE_TRANSACTION_TIMEOUT_MS", 2000)
    idle_session = create_session_factory(create_database_engine(database_url))()
    await lock_latitude_bands(idle_session, lat=LAT)

    response = await asyncio.wait_for(post_action(client), timeout=30)

    await idle_session.invalidate()
    assert response.status_code == 200

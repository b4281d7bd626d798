from dev.database import replace_database_name
from greenpin.database import create_database_engine, create_session_factory


async def test_health_is_200_when_the_database_answers(client):
    response = await client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


async def test_health_is_503_when_the_database_refuses_connections(app, client, database_url):
    engine = create_database_engine(replace_database_name(database_url, "greenpin_test_missing"))
    app.state.session_factory = create_session_factory(engine)

    response = await client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "unavailable")

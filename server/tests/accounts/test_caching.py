import pytest

from tests.accounts.requests import sign_up
from tests.factories import report_dump


@pytest.mark.parametrize("path", ["/me", "/me/activity", "/badges", "/dumps/{dumpId}"])
async def test_response_that_depends_on_the_caller_is_not_cacheable(user_client, path):
    result = await report_dump(user_client)

    response = await user_client.get(path.format_map(result))

    assert response.headers["Cache-Control"] == "no-store"


async def test_response_with_a_token_is_not_cacheable(client):
    response = await sign_up(client)

    assert response.headers["Cache-Control"] == "no-store"

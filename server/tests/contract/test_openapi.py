"""schemathesis over openapi.json. CONTRACT_EXAMPLE_COUNT sets the examples per route and mode."""

import os
from contextlib import suppress
from functools import partial
from itertools import cycle
from uuid import uuid4

import hypothesis
import pytest
import schemathesis
from anyio import from_thread, to_thread
from hypothesis.errors import Unsatisfiable
from schemathesis import GenerationMode, checks

from dev.settings import SERVER_DIRECTORY
from tests.accounts.requests import sign_up
from tests.contract.real_values import insert_real_values
from tests.factories import report_dump
from tests.loopback import serve_on_loopback

SCHEMA = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
RESPONSE_CHECKS = [
    checks.not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]
HYPOTHESIS_SETTINGS = hypothesis.settings(
    max_examples=int(os.environ.get("CONTRACT_EXAMPLE_COUNT", "10")),
    derandomize=True,
    deadline=None,
    phases=[hypothesis.Phase.generate],
    suppress_health_check=list(hypothesis.HealthCheck),
)


@pytest.fixture
async def base_url(app):
    async with serve_on_loopback(app, lifespan="off") as address:
        yield f"http://{address}"


@pytest.fixture
def prepare_case(create_client, sent_mails):
    """Returns a function that gives every other case real values, and returns its headers."""
    real_value_choices = cycle([True, False])

    async def prepare_next_case(case):
        # Each case has its own account, because a request can delete it or reach its limit.
        client = create_client()
        token = (await sign_up(client, email=f"{uuid4()}@example.org")).json()["token"]
        client.headers["Authorization"] = f"Bearer {token}"
        if next(real_value_choices):
            insert_values = partial(insert_real_values, client=client, sent_mails=sent_mails)
            case.path_parameters = await insert_values(case.path_parameters)
            case.body = await insert_values(case.body)
        return {name: client.headers[name] for name in ("Authorization", "X-Install-Id")}

    return prepare_next_case


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
async def test_responses_match_the_schema(operation, base_url, prepare_case, client):
    await report_dump(client)
    status_codes = set()

    def check_case(case):
        headers = from_thread.run(prepare_case, case)
        response = case.call_and_validate(base_url, headers=headers, checks=RESPONSE_CHECKS)
        status_codes.add(response.status_code)

    async def check_cases(mode):
        run_examples = hypothesis.given(operation.as_strategy(generation_mode=mode))(check_case)
        # schemathesis blocks on each request, and the server runs in this event loop.
        await to_thread.run_sync(HYPOTHESIS_SETTINGS(run_examples))

    await check_cases(GenerationMode.POSITIVE)
    # A route without constraints has no invalid request.
    with suppress(Unsatisfiable):
        await check_cases(GenerationMode.NEGATIVE)

    assert min(status_codes) < 300, "no request reached the end of the handler"

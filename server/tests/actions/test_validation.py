import json
from uuid import uuid4

import pytest

from tests.factories import build_action, count_rows, post_action, report_dump

JSON_HEADERS = {"Content-Type": "application/json"}
PHOTO = {"storageKey": "0" * 32, "takenAt": "2027-01-08T10:00:00Z"}


@pytest.mark.parametrize(
    ("fields", "field_name"),
    [
        ({"lat": 90.1}, "lat"),
        ({"lng": -180.1}, "lng"),
        ({"lat": 0, "lng": 0}, "lat"),
        ({"lat": True}, "lat"),
        ({"lat": float("nan")}, "lat"),
        ({"accuracyM": -1}, "accuracyM"),
        ({"accuracyM": 1e30}, "accuracyM"),
        ({"ageSeconds": float("inf")}, "ageSeconds"),
        ({"size": "truck"}, "size"),
        ({"types": []}, "types"),
        ({"types": ["wood"]}, "types"),
        ({"note": "🚮" * 501}, "note"),
        ({"placeName": "a" * 201}, "placeName"),
        ({"photos": []}, "photos"),
        ({"photos": [PHOTO] * 4}, "photos"),
        ({"photos": [PHOTO | {"storageKey": "a\x00"}]}, "storageKey"),
        ({"photos": [PHOTO | {"takenAt": "2027-01-08T10:00:00"}]}, "takenAt"),
        ({"photos": [PHOTO | {"takenAt": "0001-01-01T00:00:00+14:00"}]}, "takenAt"),
        ({"localId": "1"}, "localId"),
        ({"dismissedDumpIds": ["1"]}, "dismissedDumpIds"),
        ({"kind": "remove"}, "kind"),
        ({"kind": "update"}, "dumpId"),
    ],
)
async def test_invalid_field_is_named_and_nothing_is_stored(client, database, fields, field_name):
    # httpx's json parameter refuses NaN and Infinity.
    body = json.dumps(await build_action(client) | fields)

    response = await client.post("/actions", content=body, headers=JSON_HEADERS)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")
    assert field_name in response.json()["message"]
    assert count_rows(database, "dumps") == count_rows(database, "action_receipts") == 0


async def test_update_requires_a_photo(client):
    report = await report_dump(client)

    response = await post_action(client, "update", dumpId=report["dumpId"], photos=[])

    assert response.status_code == 422
    assert "photos" in response.json()["message"]


async def test_update_of_an_unknown_dump_is_not_found(client):
    response = await post_action(client, "update", dumpId=str(uuid4()))

    assert (response.status_code, response.json()["code"]) == (404, "dump_not_found")


async def test_signed_out_action_requires_an_install_id(client):
    action = await build_action(client)
    del client.headers["X-Install-Id"]

    response = await client.post("/actions", json=action)

    assert response.status_code == 422
    assert "X-Install-Id" in response.json()["message"]


async def test_malformed_json_is_reported_as_an_error_of_the_body(client):
    response = await client.post("/actions", content='{"kind"', headers=JSON_HEADERS)

    assert response.json() == {"code": "invalid_request", "message": "body: JSON decode error"}

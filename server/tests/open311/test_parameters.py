from datetime import UTC, datetime, timedelta
from xml.etree.ElementTree import fromstring

import pytest

from greenpin.open311.schemas import ServiceRequestQuery
from tests.search.factories import insert_dump, insert_dumps


def subtract_days(day_count):
    return (datetime.now(UTC) - timedelta(days=day_count)).isoformat()


async def list_request_ids(client, **parameters):
    response = await client.get("/open311/v2/requests.json", params=parameters)
    return [request["service_request_id"] for request in response.raise_for_status().json()]


async def test_default_range_is_the_last_90_days(client, database):
    recent_id = insert_dump(database, created_at=subtract_days(89))
    insert_dump(database, created_at=subtract_days(91))

    assert await list_request_ids(client) == [recent_id]


async def test_end_date_alone_covers_the_90_days_before_it(client, database):
    insert_dump(database, created_at=subtract_days(99))
    dump_id = insert_dump(database, created_at=subtract_days(189))
    insert_dump(database, created_at=subtract_days(191))

    assert await list_request_ids(client, end_date=subtract_days(100)) == [dump_id]


@pytest.mark.parametrize("end_date", ["", "9999-12-31"])
async def test_open_ended_range_reaches_the_present(client, database, end_date):
    dump_ids = [insert_dump(database), insert_dump(database, created_at=subtract_days(199))]
    insert_dump(database, created_at=subtract_days(201))

    request_ids = await list_request_ids(client, start_date=subtract_days(200), end_date=end_date)

    assert request_ids == dump_ids


@pytest.mark.parametrize("date", ["2020-01-15", "2020-01-15T18:00:00Z"])
async def test_start_date_and_end_date_are_both_inclusive(client, database, date):
    dump_id = insert_dump(database, created_at="2020-01-15T18:00:00.5Z")
    insert_dump(database, created_at="2020-01-16T00:00:00Z")

    assert await list_request_ids(client, start_date=date, end_date=date) == [dump_id]


async def test_updated_after_finds_changes_to_dumps_older_than_90_days(client, database):
    changed_id = insert_dump(database, created_at=subtract_days(400), updated_at=subtract_days(1))
    insert_dump(database, created_at=subtract_days(3))

    assert await list_request_ids(client, updated_after=subtract_days(2)) == [changed_id]


async def test_service_request_id_overrides_the_other_parameters(client, database):
    dump_ids = insert_dumps(database, 2, created_at=subtract_days(400))
    insert_dump(database, status="cleaned")

    request_ids = await list_request_ids(
        client, service_request_id=", ".join(dump_ids), status="closed", page=2
    )

    assert sorted(request_ids) == sorted(dump_ids)


@pytest.mark.parametrize(
    ("parameters", "matching_columns"),
    [
        ({"status": "closed"}, {"status": "cleaned"}),
        ({"country": "at"}, {"country_code": "AT"}),
        ({"bbox": "16, 48, 17, 49"}, {"lng": 16.4}),
    ],
)
async def test_filter_keeps_only_matching_requests(client, database, parameters, matching_columns):
    insert_dump(database)
    matching_id = insert_dump(database, **matching_columns)

    assert await list_request_ids(client, **parameters) == [matching_id]


@pytest.mark.parametrize(
    "parameters",
    [
        {"status": "open,closed"},
        {"service_code": "illegal-dump"},
        {"jurisdiction_id": "town.example"},
    ],
)
async def test_parameter_that_covers_the_whole_feed_removes_nothing(client, database, parameters):
    dump_ids = {insert_dump(database), insert_dump(database, status="cleaned")}

    assert set(await list_request_ids(client, **parameters)) == dump_ids


async def test_empty_parameters_count_as_absent(client, database):
    dump_id = insert_dump(database)
    parameters = dict.fromkeys(ServiceRequestQuery.model_fields, "")

    assert await list_request_ids(client, **parameters) == [dump_id]


async def test_response_has_at_most_1000_requests(client, database):
    insert_dumps(database, 1001)

    assert len(await list_request_ids(client)) == 1000


async def test_pages_count_from_1_newest_first(client, database):
    dump_ids = [insert_dump(database, created_at=subtract_days(index)) for index in range(5)]

    assert await list_request_ids(client, page=2, page_size=2) == dump_ids[2:4]


async def test_error_that_quotes_a_control_character_is_well_formed_xml(client):
    response = await client.get("/open311/v2/requests.xml?service_request_id=%01")

    assert fromstring(response.content).findtext("error/code") == "400"

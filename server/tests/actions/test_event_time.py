from datetime import UTC, datetime

import pytest

from tests.factories import clean_dump, get_dump, report_dump, update_dump

DAY_SECONDS = 24 * 60 * 60


def get_age_seconds(timestamp):
    return (datetime.now(UTC) - datetime.fromisoformat(timestamp)).total_seconds()


@pytest.mark.parametrize(
    ("age_seconds", "expected_age_seconds"),
    [(None, 0), (3600, 3600), (-3600, 0), (90 * DAY_SECONDS, 30 * DAY_SECONDS)],
)
async def test_created_at_is_the_receipt_time_minus_the_clamped_age(
    client, age_seconds, expected_age_seconds
):
    result = await report_dump(client, ageSeconds=age_seconds)

    dump = await get_dump(client, result["dumpId"])
    assert get_age_seconds(dump["createdAt"]) == pytest.approx(expected_age_seconds, abs=60)


async def test_updated_at_is_the_receipt_time(client):
    result = await report_dump(client, ageSeconds=DAY_SECONDS)

    dump = await get_dump(client, result["dumpId"])
    assert get_age_seconds(dump["updatedAt"]) == pytest.approx(0, abs=60)


async def test_event_never_precedes_its_dump(client):
    dump_id = (await report_dump(client))["dumpId"]

    await update_dump(client, dump_id, ageSeconds=DAY_SECONDS)

    dump = await get_dump(client, dump_id)
    assert [event["createdAt"] for event in dump["events"]] == [dump["createdAt"]] * 2


async def test_late_update_does_not_reopen_a_dump_cleaned_since(client, user_client):
    dump_id = (await report_dump(client, ageSeconds=3 * DAY_SECONDS))["dumpId"]
    await clean_dump(user_client, dump_id, ageSeconds=DAY_SECONDS)

    await update_dump(client, dump_id, ageSeconds=2 * DAY_SECONDS)

    assert (await get_dump(client, dump_id))["status"] == "cleaned"


async def test_late_cleaning_does_not_close_a_dump_seen_since(client, user_client):
    dump_id = (await report_dump(client, ageSeconds=3 * DAY_SECONDS))["dumpId"]
    await update_dump(client, dump_id, ageSeconds=DAY_SECONDS)

    await clean_dump(user_client, dump_id, ageSeconds=2 * DAY_SECONDS)

    assert (await get_dump(client, dump_id))["status"] == "reported"


async def test_receipt_order_decides_between_events_with_equal_times(client, user_client):
    dump_id = (await report_dump(client))["dumpId"]
    await update_dump(client, dump_id, ageSeconds=DAY_SECONDS)

    await clean_dump(user_client, dump_id, ageSeconds=DAY_SECONDS)

    assert (await get_dump(client, dump_id))["status"] == "cleaned"

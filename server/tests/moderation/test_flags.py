import asyncio
from uuid import uuid4

import pytest

from tests.factories import count_rows, get_dump, report_dump, update_dump


async def flag_event(client, event_id, reason="spam"):
    return await client.post(f"/events/{event_id}/flags", json={"reason": reason})


async def test_flag_mails_the_support_inbox(client, settings, sent_mails):
    report = await report_dump(client)

    response = await flag_event(client, report["eventId"], "personal_data")

    [mail] = sent_mails
    assert (response.status_code, mail.recipient) == (204, settings.support_email)
    assert "personal_data" in mail.body
    assert f"https://greenpin.example/share/{report['dumpId']}" in mail.body


async def test_flagged_event_stays_public(client):
    report = await report_dump(client, note="Tyres")

    await flag_event(client, report["eventId"])

    assert (await get_dump(client, report["dumpId"]))["events"][0]["note"] == "Tyres"


async def test_repeated_flags_mail_once_per_caller(client, user_client, sent_mails):
    event_id = (await report_dump(client))["eventId"]

    await asyncio.gather(*(flag_event(caller, event_id) for caller in [client, user_client] * 3))

    assert len(sent_mails) == 2


async def test_flags_of_one_caller_share_no_identifier(client, database):
    report = await report_dump(client)
    update = await update_dump(client, report["dumpId"])

    await flag_event(client, report["eventId"])
    await flag_event(client, update["eventId"])

    assert database.execute("SELECT DISTINCT reporter_hash FROM flags").rowcount == 2


async def test_deleting_an_event_deletes_its_flags(client, database):
    event_id = (await report_dump(client))["eventId"]
    (await flag_event(client, event_id)).raise_for_status()

    await client.delete(f"/events/{event_id}")

    assert count_rows(database, "flags") == 0


async def test_flag_of_an_unknown_event_answers_404(client):
    response = await flag_event(client, uuid4())

    assert (response.status_code, response.json()["code"]) == (404, "event_not_found")


@pytest.mark.parametrize(("length", "expected_status"), [(0, 422), (500, 204), (501, 422)])
async def test_reason_must_have_1_to_500_characters(client, length, expected_status):
    event_id = (await report_dump(client))["eventId"]

    assert (await flag_event(client, event_id, "x" * length)).status_code == expected_status

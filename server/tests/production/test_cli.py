import asyncio
from uuid import uuid4

import pytest

from greenpin.cli import main
from tests.accounts.public_responses import read_public_responses
from tests.accounts.requests import EMAIL, get_account, get_error, log_in, sign_up
from tests.factories import count_rows, get_dump, report_dump, update_dump


async def run_command(*arguments):
    """Returns 0 or the error message. The command runs in a thread because it starts a loop."""

    def get_exit_code():
        with pytest.raises(SystemExit) as exit_info:
            main(list(arguments))
        return exit_info.value.code

    return await asyncio.to_thread(get_exit_code)


@pytest.fixture
async def flagged_update(client):
    update = await update_dump(client, (await report_dump(client))["dumpId"], note="Insult")
    await client.post(f"/events/{update['eventId']}/flags", json={"reason": "offensive"})
    return update


async def test_list_flags_shows_the_event_its_note_and_the_reason(flagged_update, capsys):
    await run_command("list-flags")

    output = capsys.readouterr().out
    assert output.startswith(f"Event: {flagged_update['eventId']}\n")
    assert "Note: 'Insult'" in output
    assert output.endswith("UTC 'offensive'\n")


async def test_dismissed_flag_is_not_listed(flagged_update, capsys):
    await run_command("dismiss-flags", flagged_update["eventId"])

    await run_command("list-flags")

    assert capsys.readouterr().out == "Flags dismissed: 1\nNo open flags\n"


async def test_photo_urls_of_a_removed_event_answer_404(client, flagged_update):
    [photo] = (await get_dump(client, flagged_update["dumpId"]))["events"][1]["photos"]

    await run_command("remove-event", flagged_update["eventId"])

    assert (await client.get(photo["url"])).status_code == 404
    assert (await client.get(photo["thumbnailUrl"])).status_code == 404


async def test_note_of_a_removed_event_is_in_no_response(client):
    report = await report_dump(client, note="Insult")
    await update_dump(client, report["dumpId"])
    assert "Insult" in await read_public_responses(client, report["dumpId"])

    await run_command("remove-event", report["eventId"])

    assert "Insult" not in await read_public_responses(client, report["dumpId"])


async def test_removing_an_unknown_event_is_an_error(database):
    event_id = str(uuid4())

    assert (
        await run_command("remove-event", event_id) == f"Error: eventId {event_id} names no event"
    )


async def test_ban_by_anonymous_event_revokes_the_token_of_its_author(user_client):
    report = await report_dump(user_client, anonymous=True)

    await run_command("ban-account", report["eventId"])

    assert get_error(await user_client.get("/me")) == (401, "unauthorized")


async def test_ban_by_signed_out_event_is_an_error(client):
    report = await report_dump(client)

    assert "names no account" in await run_command("ban-account", report["eventId"])


async def test_banned_account_cannot_log_in(client):
    await sign_up(client)

    await run_command("ban-account", "Name@Example.org ")

    assert get_error(await log_in(client)) == (403, "account_banned")


async def test_banned_facebook_account_cannot_log_in(client):
    body = {"accessToken": "dev-facebook:7:Eva"}
    account = (await client.post("/auth/facebook", json=body)).json()["user"]

    await run_command("ban-account", account["id"])

    assert get_error(await client.post("/auth/facebook", json=body)) == (403, "account_banned")


async def test_unban_allows_a_new_login_but_not_the_old_token(client):
    token = (await sign_up(client)).json()["token"]
    await run_command("ban-account", EMAIL)

    await run_command("unban-account", EMAIL)

    assert (await log_in(client)).status_code == 200
    assert (await get_account(client, token)).status_code == 401


async def test_delete_account_deletes_the_user(client, database):
    await sign_up(client)

    assert await run_command("delete-account", EMAIL) == 0
    assert count_rows(database, "users") == 0


async def test_serve_refuses_a_missing_secret_in_one_line(monkeypatch):
    monkeypatch.delenv("SECRET_KEY")

    assert await run_command("serve") == "Error: SECRET_KEY: must be set"


async def test_worker_requires_redis():
    assert await run_command("worker") == "Error: REDIS_URL: must be set for the worker"


async def test_unreachable_database_is_reported_in_one_line(monkeypatch, closed_port):
    monkeypatch.setenv("DATABASE_URL", f"postgresql://user:hunter2@127.0.0.1:{closed_port}/absent")

    [line] = (await run_command("migrate")).splitlines()

    assert line.startswith("Error: DATABASE_URL: connection failed")
    assert "hunter2" not in line

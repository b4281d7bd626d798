from greenpin.photos.service import purge_expired_photos
from tests.factories import (
    build_action,
    count_rows,
    list_photo_files,
    post_action,
    report_dump,
    upload_photo,
)


def backdate_uploads(database, hours):
    database.execute("UPDATE photos SET expires_at = expires_at - %s * interval '1 hour'", [hours])


async def run_purge(session, settings):
    await purge_expired_photos(session, photo_directory=settings.photo_directory)
    await session.commit()


async def test_photo_is_attached_only_once(client):
    photo = await upload_photo(client)
    await report_dump(client, photos=[photo])

    response = await post_action(client, photos=[photo])

    assert (response.status_code, response.json()["code"]) == (422, "photo_not_found")


async def test_photo_is_attached_only_by_its_uploader(client, create_client):
    photo = await upload_photo(client)

    response = await post_action(create_client(), photos=[photo])

    assert (response.status_code, response.json()["code"]) == (422, "photo_not_found")


async def test_photo_cannot_be_attached_after_24_hours(client, database):
    photo = await upload_photo(client)
    backdate_uploads(database, hours=24)

    response = await post_action(client, photos=[photo])

    assert (response.status_code, response.json()["code"]) == (422, "photo_not_found")


async def test_action_with_one_unknown_photo_stores_nothing(client, database):
    photo = await upload_photo(client)

    response = await post_action(client, photos=[photo, photo | {"storageKey": "unknown"}])

    assert "photos.1.storageKey" in response.json()["message"]
    assert count_rows(database, "dumps") == 0


async def test_action_whose_photo_expired_is_accepted_with_a_new_upload(client, database):
    action = await build_action(client)
    backdate_uploads(database, hours=24)
    first_response = await client.post("/actions", json=action)

    response = await client.post("/actions", json=action | {"photos": [await upload_photo(client)]})

    assert (first_response.status_code, response.status_code) == (422, 200)


async def test_purge_deletes_an_expired_photo_and_its_files(client, database, session, settings):
    await upload_photo(client)
    backdate_uploads(database, hours=24)

    await run_purge(session, settings)

    assert (count_rows(database, "photos"), list_photo_files(settings)) == (0, [])


async def test_purge_keeps_a_photo_uploaded_23_hours_ago(client, database, session, settings):
    photo = await upload_photo(client)
    backdate_uploads(database, hours=23)

    await run_purge(session, settings)

    assert (await post_action(client, photos=[photo])).status_code == 200


async def test_purge_keeps_an_attached_photo(client, database, session, settings):
    photo = await upload_photo(client)
    await report_dump(client, photos=[photo])
    backdate_uploads(database, hours=48)

    await run_purge(session, settings)

    assert (await client.get(f"/photos/{photo['storageKey']}")).status_code == 200


async def test_purge_deletes_more_photos_than_one_batch(
    client, database, session, settings, monkeypatch
):
    monkeypatch.setattr("greenpin.photos.service.PURGE_BATCH_SIZE", 2)
    for _ in range(3):
        await upload_photo(client)
    backdate_uploads(database, 24)

    await run_purge(session, settings)

    assert (count_rows(database, "photos"), list_photo_files(settings)) == (0, [])

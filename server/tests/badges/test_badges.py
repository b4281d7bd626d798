import asyncio

from tests.factories import (
    clean_dump,
    delete_event,
    get_badges,
    offset_latitude,
    report_dump,
    update_dump,
)

VIENNA = {"lat": 48.2, "lng": 16.37}
PRAGUE = {"lat": 50.08, "lng": 14.43}


async def get_progress(client, badge_code):
    return (await get_badges(client))[badge_code]["progress"]


async def test_catalogue_has_seven_badges(client):
    badges = await get_badges(client)

    assert {code: (badge["metric"], badge["threshold"]) for code, badge in badges.items()} == {
        "first_report": ("reports", 1),
        "spotter": ("reports", 10),
        "watchdog": ("reports", 50),
        "follow_up": ("updates", 5),
        "cleaner": ("cleanings", 1),
        "clean_sweep": ("cleanings", 20),
        "globetrotter": ("countries", 3),
    }


async def test_signed_out_report_earns_nothing(client):
    result = await report_dump(client)

    assert result["awardedBadges"] == []
    assert await get_progress(client, "first_report") == 0


async def test_badge_is_awarded_by_the_report_that_reaches_its_threshold(user_client):
    results = [
        await report_dump(user_client, lat=offset_latitude(100 * index)) for index in range(10)
    ]

    awards = [result["awardedBadges"] for result in results]
    assert awards == [["first_report"], *[[]] * 8, ["spotter"]]


async def test_concurrent_reports_award_a_badge_once(user_client):
    results = await asyncio.gather(
        *(report_dump(user_client, lat=offset_latitude(500 * index)) for index in range(5))
    )

    assert [code for result in results for code in result["awardedBadges"]] == ["first_report"]


async def test_anonymous_report_is_credited(user_client):
    result = await report_dump(user_client, anonymous=True)

    assert result["awardedBadges"] == ["first_report"]


async def test_progress_excludes_other_accounts(user_client, create_user_client):
    await report_dump(await create_user_client())

    assert await get_progress(user_client, "spotter") == 0


async def test_merged_report_earns_update_credit(client, user_client):
    await report_dump(client)

    await report_dump(user_client)

    assert await get_progress(user_client, "follow_up") == 1
    assert await get_progress(user_client, "spotter") == 0


async def test_first_cleaning_earns_cleaner(client, user_client):
    report = await report_dump(client)

    result = await clean_dump(user_client, report["dumpId"])

    assert result["awardedBadges"] == ["cleaner"]


async def test_user_earns_one_cleaning_credit_per_dump(client, user_client):
    dump_id = (await report_dump(client))["dumpId"]
    await clean_dump(user_client, dump_id)
    await update_dump(client, dump_id)

    await clean_dump(user_client, dump_id)

    assert await get_progress(user_client, "clean_sweep") == 1


async def test_cleaning_a_cleaned_dump_earns_nothing(user_client, create_user_client):
    dump_id = (await report_dump(user_client))["dumpId"]
    await clean_dump(await create_user_client(), dump_id)

    await clean_dump(user_client, dump_id)

    assert await get_progress(user_client, "clean_sweep") == 0


async def test_globetrotter_counts_the_countries_of_every_kind_of_event(client, user_client):
    await report_dump(user_client)
    await update_dump(user_client, (await report_dump(client, **VIENNA))["dumpId"])

    result = await clean_dump(user_client, (await report_dump(client, **PRAGUE))["dumpId"])

    assert "globetrotter" in result["awardedBadges"]


async def test_globetrotter_counts_a_country_once(user_client):
    await report_dump(user_client)

    await report_dump(user_client, lat=offset_latitude(100))

    assert await get_progress(user_client, "globetrotter") == 1


async def test_deleting_the_only_report_revokes_first_report(user_client):
    result = await report_dump(user_client, anonymous=True)

    await delete_event(user_client, result["eventId"])

    badge = (await get_badges(user_client))["first_report"]
    assert (badge["progress"], badge["awardedAt"]) == (0, None)

import pytest

from greenpin.enums import WasteType
from tests.search.factories import insert_dump, insert_dumps


async def get_summary(client, **parameters):
    return (await client.get("/dumps/summary", params=parameters)).raise_for_status().json()


async def test_summary_counts_matching_dumps_by_status(client, database):
    insert_dumps(database, 2)
    insert_dump(database, status="cleaned")
    insert_dump(database, country_code="AT")

    summary = await get_summary(client, country="SK")

    assert summary["statusCounts"] == {"reported": 2, "cleaned": 1}


async def test_summary_counts_a_dump_under_each_of_its_types(client, database):
    insert_dump(database, types=["plastic", "hazardous"])
    insert_dump(database, types=["plastic"])

    summary = await get_summary(client)

    assert summary["typeCounts"] == dict.fromkeys(WasteType, 0) | {"plastic": 2, "hazardous": 1}


@pytest.mark.parametrize(
    ("row_count", "expected"),
    [(0, (0, False)), (10_000, (10_000, False)), (10_050, (10_001, True))],
)
async def test_summary_stops_counting_above_10000(client, database, row_count, expected):
    insert_dumps(database, row_count)

    summary = await get_summary(client)

    assert (summary["totalCount"], summary["exceedsLimit"]) == expected

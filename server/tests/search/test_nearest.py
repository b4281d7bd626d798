import pytest

from tests.factories import LAT, LNG, offset_latitude
from tests.search.factories import get_dump_page, insert_dump, list_dump_ids

NEAREST_PLASTIC = {"sort": "distance", "lat": LAT, "lng": LNG, "types": "plastic"}


def insert_farthest_first(database, row_count):
    """Returns the ids, nearest first."""
    ranks = reversed(range(row_count))
    return [insert_dump(database, lat=offset_latitude(rank * 70)) for rank in ranks][::-1]


async def test_dumps_of_a_type_are_nearest_first(client, database):
    expected_ids = insert_farthest_first(database, 3)
    insert_dump(database, types=["glass"])

    assert await list_dump_ids(client, **NEAREST_PLASTIC) == expected_ids


async def test_second_page_of_a_type_continues_the_first(client, database):
    expected_ids = insert_farthest_first(database, 35)
    cursor = (await get_dump_page(client, **NEAREST_PLASTIC))["nextCursor"]

    assert await list_dump_ids(client, cursor=cursor, **NEAREST_PLASTIC) == expected_ids[30:]


async def test_distance_to_the_antipode_is_half_the_circumference(client, database):
    insert_dump(database, lat=-LAT, lng=LNG - 180)

    page = await get_dump_page(client, sort="distance", lat=LAT, lng=LNG)

    assert page["items"][0]["distanceM"] == pytest.approx(20_015_114, abs=1)

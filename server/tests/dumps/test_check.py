import pytest

from tests.factories import LAT, LNG, clean_dump, offset_latitude, report_dump


async def list_duplicates(client):
    response = await client.post("/dumps/check", params={"lat": LAT, "lng": LNG})
    return response.raise_for_status().json()["items"]


async def test_check_lists_the_nearest_dump_first(client):
    await report_dump(client, lat=offset_latitude(29))
    await report_dump(client, lat=offset_latitude(-10))

    dumps = await list_duplicates(client)

    assert [dump["distanceM"] for dump in dumps] == pytest.approx([10, 29], abs=0.1)


async def test_check_omits_a_dump_beyond_30_m(client):
    await report_dump(client, lat=offset_latitude(30.1))

    assert await list_duplicates(client) == []


async def test_check_omits_a_cleaned_dump(user_client):
    result = await report_dump(user_client)
    await clean_dump(user_client, result["dumpId"])

    assert await list_duplicates(user_client) == []


@pytest.mark.parametrize(
    ("query", "field_name"),
    [
        ("lat=91&lng=17", "lat"),
        ("lat=nan&lng=17", "lat"),
        ("lat=48&lng=181", "lng"),
        ("lat=48", "lng"),
    ],
)
async def test_invalid_coordinate_is_refused_with_the_field_name(client, query, field_name):
    response = await client.post(f"/dumps/check?{query}")

    assert response.status_code == 422
    assert response.json()["message"].startswith(f"{field_name}:")

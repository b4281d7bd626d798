import pytest

from tests.search.factories import insert_dump, list_dump_ids

FILTERED_PATHS = ["/dumps", "/dumps/summary", "/export.csv", "/export.geojson"]


async def test_bbox_across_the_antimeridian_includes_both_sides_only(client, database):
    expected_ids = {insert_dump(database, lat=-17, lng=lng) for lng in (179.5, -179.5)}
    insert_dump(database, lat=-17, lng=0)

    assert set(await list_dump_ids(client, bbox="179,-20,-179,-10")) == expected_ids


async def test_bbox_ends_exactly_at_its_edge(client, database):
    edge_id = insert_dump(database, lng=17.2)
    insert_dump(database, lng=17.2000001)

    assert await list_dump_ids(client, bbox="17, 48, 17.2, 49") == [edge_id]


async def test_southern_edge_of_a_wide_bbox_follows_the_parallel(client, database):
    dump_id = insert_dump(database, lat=40.1, lng=25)

    assert await list_dump_ids(client, bbox="0,40,50,60") == [dump_id]


@pytest.mark.parametrize(
    ("parameters", "matching_columns"),
    [
        ({"status": "cleaned"}, {"status": "cleaned"}),
        ({"status": "Cleaned"}, {"status": "cleaned"}),
        ({"country": "AT"}, {"country_code": "AT"}),
        ({"country": " at "}, {"country_code": "AT"}),
        ({"types": "metal,hazardous"}, {"types": ["glass", "hazardous"]}),
        ({"types": "Metal, hazardous,"}, {"types": ["hazardous"]}),
        ({"types": ["metal", "hazardous"]}, {"types": ["metal"]}),
        ({"sizes": "wheelbarrow,car"}, {"size": "car"}),
        ({"sizes": "car", "country": "sk"}, {"size": "car"}),
    ],
)
async def test_filter_keeps_only_matching_dumps(client, database, parameters, matching_columns):
    insert_dump(database)
    matching_id = insert_dump(database, **matching_columns)

    assert await list_dump_ids(client, **parameters) == [matching_id]


@pytest.mark.parametrize(
    "name", ["bbox", "status", "country", "types", "sizes", "createdFrom", "sort", "lat", "cursor"]
)
async def test_empty_parameter_counts_as_absent(client, database, name):
    dump_id = insert_dump(database)

    assert await list_dump_ids(client, **{name: ""}) == [dump_id]


async def test_one_day_range_includes_that_evening(client, database):
    dump_id = insert_dump(database, created_at="2026-01-15T18:00:00+01:00")

    dump_ids = await list_dump_ids(
        client, createdFrom="2026-01-15T00:00:00+01:00", createdBefore="2026-01-16T00:00:00+01:00"
    )

    assert dump_ids == [dump_id]


async def test_day_at_utc_minus_5_runs_from_0500z_to_0500z(client, database):
    insert_dump(database, created_at="2026-05-15T04:59:59Z")
    first_id = insert_dump(database, created_at="2026-05-15T05:00:00Z")
    last_id = insert_dump(database, created_at="2026-05-16T04:59:59Z")
    insert_dump(database, created_at="2026-05-16T05:00:00Z")

    dump_ids = await list_dump_ids(
        client, createdFrom="2026-05-15T00:00:00-05:00", createdBefore="2026-05-16T00:00:00-05:00"
    )

    assert dump_ids == [last_id, first_id]


@pytest.mark.parametrize(
    "midnight_utc",
    ["2026-01-15", "2026-01-15 00:00", "2026-01-15T00:00:00.000Z", "2026-01-15T01:00:00 01:00"],
)
async def test_time_is_parsed_as_people_type_it(client, database, midnight_utc):
    insert_dump(database, created_at="2026-01-14T23:59:59Z")
    dump_id = insert_dump(database, created_at="2026-01-15T00:00:00Z")

    assert await list_dump_ids(client, createdFrom=midnight_utc) == [dump_id]


@pytest.mark.parametrize("path", FILTERED_PATHS)
@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("bbox", "17,48,18"),
        ("country", "XX"),
        ("country", "EU"),
        ("types", "plastic,wood"),
        ("createdFrom", "15.1.2026"),
        ("createdBefore", "0001-01-01T00:00:00+05:00"),
    ],
)
async def test_malformed_filter_gets_a_422_that_names_it(client, path, name, value):
    response = await client.get(path, params={name: value})

    assert response.status_code == 422
    assert response.json()["message"].startswith(name)


async def test_reversed_time_range_is_refused(client):
    response = await client.get("/dumps?createdFrom=2026-02-01&createdBefore=2026-01-01")

    assert response.status_code == 422
    assert "createdFrom must precede createdBefore" in response.json()["message"]

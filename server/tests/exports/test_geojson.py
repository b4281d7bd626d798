from tests.search.factories import insert_dump


async def export_features(client, **parameters):
    response = await client.get("/export.geojson", params=parameters)
    return response.raise_for_status().json()["features"]


async def test_export_without_matches_is_an_empty_collection(client, database):
    insert_dump(database)

    response = await client.get("/export.geojson?status=cleaned")

    assert response.json() == {"type": "FeatureCollection", "features": []}


async def test_point_has_longitude_before_latitude(client, database):
    insert_dump(database, lat=40.4, lng=-3.7)

    [feature] = await export_features(client)

    assert feature["geometry"] == {"type": "Point", "coordinates": [-3.7, 40.4]}


async def test_properties_are_the_csv_columns(client, database):
    header = (await client.get("/export.csv")).content.decode("utf-8-sig").strip()
    insert_dump(database)

    [feature] = await export_features(client)

    assert list(feature["properties"]) == header.split(",")


async def test_note_has_no_spreadsheet_escaping(client, database):
    insert_dump(database, note="=1+1")

    [feature] = await export_features(client)

    assert feature["properties"]["note"] == "=1+1"

import codecs
import csv
from io import StringIO

import pytest

from tests.factories import report_dump
from tests.search.factories import insert_dump, insert_dumps

SEPARATORS = {"comma": ",", "semicolon": ";"}


async def export_rows(client, delimiter="comma", **parameters):
    response = await client.get("/export.csv", params={"delimiter": delimiter, **parameters})
    content = StringIO(response.raise_for_status().content.decode("utf-8-sig"), newline="")
    return list(csv.DictReader(content, delimiter=SEPARATORS[delimiter]))


async def test_export_of_a_map_area_has_its_3_dumps(client, database):
    expected_ids = insert_dumps(database, 2) + insert_dumps(database, 1, status="cleaned")
    insert_dump(database, lat=50)

    rows = await export_rows(client, bbox="17,48,18,49", status="all")

    assert sorted(row["id"] for row in rows) == sorted(expected_ids)


async def test_empty_export_has_a_byte_order_mark_and_the_header(client):
    response = await client.get("/export.csv")

    assert response.content == codecs.BOM_UTF8 + (
        b"id,url,status,lat,lng,accuracy_m,place_name,country_code,size,types,note,"
        b"created_at,updated_at,cleaned_at,photo_url\r\n"
    )


async def test_row_describes_the_dump(client, database):
    dump_id = insert_dump(
        database,
        status="cleaned",
        accuracy_m=8.5,
        place_name="Willow Lane",
        types=["plastic", "glass"],
        note="Behind the garages",
        created_at="2026-01-15T18:00:00.5+01:00",
        updated_at="2026-01-17T10:00:00Z",
        cleaned_at="2026-01-16T09:00:00Z",
        cover_storage_key="cover",
    )

    assert await export_rows(client) == [
        {
            "id": dump_id,
            "url": f"https://greenpin.example/share/{dump_id}",
            "status": "cleaned",
            "lat": "48.1421",
            "lng": "17.1004",
            "accuracy_m": "8.5",
            "place_name": "Willow Lane",
            "country_code": "SK",
            "size": "bag",
            "types": "plastic, glass",
            "note": "Behind the garages",
            "created_at": "2026-01-15T17:00:00Z",
            "updated_at": "2026-01-17T10:00:00Z",
            "cleaned_at": "2026-01-16T09:00:00Z",
            "photo_url": "https://greenpin.example/photos/cover",
        }
    ]


async def test_missing_values_are_empty_cells(client, database):
    insert_dump(database)

    [row] = await export_rows(client)

    empty_names = {name for name, value in row.items() if value == ""}
    assert empty_names == {"accuracy_m", "place_name", "note", "cleaned_at", "photo_url"}


async def test_rows_are_newest_first(client, database):
    dump_ids = [insert_dump(database, created_at=f"2026-01-0{day}T00:00Z") for day in (1, 2, 3)]

    assert [row["id"] for row in await export_rows(client)] == dump_ids[::-1]


async def test_every_row_ends_with_crlf(client, database):
    insert_dumps(database, 2)

    response = await client.get("/export.csv")

    assert [line[-2:] for line in response.text.splitlines(keepends=True)] == ["\r\n"] * 3


@pytest.mark.parametrize("delimiter", SEPARATORS)
@pytest.mark.parametrize("note", ['Łódź, "za mostem"\ndruga linia', "<b>1.5 m</b>; a=b"])
async def test_note_survives_a_csv_reader(client, delimiter, note):
    await report_dump(client, note=note)

    [row] = await export_rows(client, delimiter)

    assert row["note"] == note


@pytest.mark.parametrize("delimiter", SEPARATORS)
@pytest.mark.parametrize("formula", ["=1+1", "+1+1", "-1+1", "@SUM(A1)"])
async def test_formula_stays_text(client, delimiter, formula):
    await report_dump(client, note=formula, placeName=formula)

    [row] = await export_rows(client, delimiter)

    assert row["note"] == row["place_name"] == f"'{formula}"


@pytest.mark.parametrize("delimiter", SEPARATORS)
async def test_formula_after_control_characters_stays_text(client, delimiter):
    await report_dump(client, note="\x00\t\r=1+1\x1b", placeName="\x07 =1+1")

    [row] = await export_rows(client, delimiter)

    assert row["note"] == row["place_name"] == "'=1+1"


@pytest.mark.parametrize(
    ("delimiter", "lng", "expected"),
    [
        ("comma", -3.7, "-3.7"),
        ("semicolon", -3.7, "-3,7"),
        ("comma", 0.00001, "0.00001"),
        ("comma", -179.1234567, "-179.1234567"),
    ],
)
async def test_longitude_stays_a_decimal_number(client, database, delimiter, lng, expected):
    insert_dump(database, lng=lng)

    [row] = await export_rows(client, delimiter)

    assert row["lng"] == expected


async def test_unknown_delimiter_gets_a_422_that_names_it(client):
    response = await client.get("/export.csv?delimiter=tab")

    assert response.status_code == 422
    assert response.json()["message"].startswith("delimiter")

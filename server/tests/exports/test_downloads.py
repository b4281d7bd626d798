import re

import pytest

from tests.factories import report_dump
from tests.search.factories import insert_dumps

EXPORT_PATHS = ["/export.csv", "/export.geojson"]


@pytest.mark.parametrize("path", EXPORT_PATHS)
async def test_10000_rows_are_all_exported(client, database, path):
    insert_dumps(database, 10_000)

    response = await client.get(path)

    assert response.text.count("/share/") == 10_000


@pytest.mark.parametrize("path", EXPORT_PATHS)
async def test_10001_rows_are_refused(client, database, path):
    insert_dumps(database, 10_001)

    response = await client.get(path)

    assert response.status_code == 422
    assert response.json()["code"] == "export_too_large"


@pytest.mark.parametrize(
    ("extension", "expected_type"),
    [("csv", "text/csv; charset=utf-8"), ("geojson", "application/geo+json")],
)
async def test_export_downloads_as_a_dated_file(client, extension, expected_type):
    response = await client.get(f"/export.{extension}")

    assert response.headers["Content-Type"] == expected_type
    assert re.fullmatch(
        rf'attachment; filename="greenpin-dumps-\d+-\d\d-\d\d\.{extension}"',
        response.headers["Content-Disposition"],
    )


@pytest.mark.parametrize(
    "path", [*EXPORT_PATHS, "/dumps", "/open311/v2/requests.xml", "/open311/v2/requests.json"]
)
async def test_no_format_names_the_reporter(user_client, path):
    result = await report_dump(user_client)
    user = user_client.user

    content = (await user_client.get(path)).text

    assert result["dumpId"] in content
    for identifier in (user.display_name, user.email, str(user.id)):
        assert identifier not in content

import pytest

from greenpin.countries.service import find_country_code
from tests.factories import get_dump, report_dump


@pytest.mark.parametrize(
    ("lat", "lng", "expected_code"),
    [
        pytest.param(48.11, 17.10, "SK", id="Petrzalka"),
        pytest.param(48.092, 17.064, "AT", id="Kittsee"),
        pytest.param(41.378, 2.192, "ES", id="Barcelona beach"),
        pytest.param(-16.8, 179.99, "FJ", id="west of the antimeridian"),
        pytest.param(-16.8, -179.99, "FJ", id="east of the antimeridian"),
        pytest.param(42.66, 21.16, "XK", id="Pristina"),
        pytest.param(30, -40, None, id="international waters"),
    ],
)
async def test_country_is_derived_from_the_coordinates(client, lat, lng, expected_code):
    result = await report_dump(client, lat=lat, lng=lng)

    assert (await get_dump(client, result["dumpId"]))["countryCode"] == expected_code


@pytest.mark.parametrize(
    ("lat", "lng", "expected_code"),
    [
        (44.95, 34.10, "UA"),
        (22.32, 114.17, "HK"),
        (18.42, -66.06, "PR"),
        (-20.89, 55.45, "RE"),
        (41.9029, 12.4534, "VA"),
        (27.15, -13.20, "EH"),
    ],
)
async def test_overlap_is_resolved_as_in_iso_3166(session, lat, lng, expected_code):
    assert await find_country_code(session, lat=lat, lng=lng) == expected_code

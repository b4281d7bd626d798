from uuid import uuid4
from xml.etree.ElementTree import fromstring

import pytest

from tests.factories import LAT, LNG, report_dump
from tests.search.factories import insert_dump


async def get_json(client, resource):
    return (await client.get(f"/open311/v2/{resource}.json")).raise_for_status().json()


async def get_xml(client, resource):
    return fromstring((await client.get(f"/open311/v2/{resource}.xml")).content)


@pytest.mark.parametrize(
    ("extension", "media_type"), [("xml", "text/xml"), ("json", "application/json")]
)
async def test_content_type_declares_utf_8(client, extension, media_type):
    response = await client.get(f"/open311/v2/services.{extension}")

    assert response.headers["Content-Type"] == f"{media_type}; charset=utf-8"


async def test_xml_starts_with_an_encoding_declaration(client):
    response = await client.get("/open311/v2/requests.xml")

    assert response.text.startswith("<?xml version='1.0' encoding='UTF-8'?>")


async def test_discovery_names_the_public_endpoint(client):
    discovery = await get_json(client, "discovery")

    assert discovery["endpoints"][0]["url"] == "https://greenpin.example/open311/v2"


async def test_xml_discovery_lists_both_formats(client):
    formats = (await get_xml(client, "discovery")).findall("endpoints/endpoint/formats/format")

    assert [element.text for element in formats] == ["text/xml", "application/json"]


async def test_feed_has_one_service(client):
    services = await get_json(client, "services")

    assert [service["service_code"] for service in services] == ["illegal-dump"]


async def test_xml_boolean_is_lower_case(client):
    assert (await get_xml(client, "services")).findtext("service/metadata") == "false"


async def test_service_definition_has_no_attributes(client):
    definition = await get_json(client, "services/illegal-dump")

    assert definition == {"service_code": "illegal-dump", "attributes": []}


async def test_single_request_is_an_array_of_one_with_the_standard_fields(client, database):
    dump_id = insert_dump(
        database,
        note="Tyres",
        place_name="Willow Lane",
        created_at="2020-01-15T18:00:00.5Z",
        updated_at="2020-01-16T09:00:00Z",
        cover_storage_key="cover",
    )

    assert await get_json(client, f"requests/{dump_id}") == [
        {
            "service_request_id": dump_id,
            "status": "open",
            "status_notes": None,
            "service_name": "Illegal dump",
            "service_code": "illegal-dump",
            "description": "Tyres",
            "agency_responsible": None,
            "service_notice": None,
            "requested_datetime": "2020-01-15T18:00:00Z",
            "updated_datetime": "2020-01-16T09:00:00Z",
            "expected_datetime": None,
            "address": "Willow Lane",
            "address_id": None,
            "zipcode": None,
            "lat": LAT,
            "long": LNG,
            "media_url": "https://greenpin.example/photos/cover",
        }
    ]


async def test_cleaned_dump_is_closed_at_its_cleaning_time(client, database):
    insert_dump(database, status="cleaned", cleaned_at="2026-01-16T09:00:00Z")

    [request] = await get_json(client, "requests")

    assert (request["status"], request["updated_datetime"]) == ("closed", "2026-01-16T09:00:00Z")


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("</description><b>Łódź</b> &amp; ]]>", "</description><b>Łódź</b> &amp; ]]>"),
        ("=1+1", "=1+1"),
        ("a\x00\x08\x1b\uffffb\r\nc", "ab\nc"),
    ],
)
async def test_user_text_stays_text_in_xml(client, text, expected):
    await report_dump(client, note=text, placeName=text)

    request = (await get_xml(client, "requests")).find("request")

    assert request.findtext("description") == request.findtext("address") == expected


@pytest.mark.parametrize(
    ("path", "expected_status", "expected_cause"),
    [
        ("requests.json?bbox=1,2,3", 400, "bbox"),
        ("requests.json?country=XX", 400, "country"),
        ("requests.json?status=pending", 400, "status"),
        ("requests.json?start_date=yesterday", 400, "start_date"),
        ("requests.json?end_date=0001-01-01", 400, "end_date"),
        ("requests.json?start_date=2026-02-01&end_date=2026-01-01", 400, "start_date"),
        ("requests.json?page=0", 400, "page"),
        ("requests.json?page=101", 400, "page times page_size"),
        ("requests.json?page_size=1001", 400, "page_size"),
        ("requests.json?service_request_id=12", 400, "service_request_id"),
        ("requests.json?service_code=pothole", 404, "service_code"),
        ("requests/00000000-0000-4000-8000-000000000000.json", 404, "service_request_id"),
        ("requests/12.json", 404, "service_request_id"),
        ("services/pothole.json", 404, "service_code"),
        ("requests.csv", 404, "extension"),
        ("requests", 404, ".xml or .json"),
    ],
)
async def test_error_is_an_array_that_names_the_cause(
    client, path, expected_status, expected_cause
):
    response = await client.get(f"/open311/v2/{path}")

    [error] = response.json()
    assert response.status_code == error["code"] == expected_status
    assert expected_cause in error["description"]


async def test_xml_request_gets_an_xml_error(client):
    errors = await get_xml(client, f"requests/{uuid4()}")

    assert (errors.tag, errors.findtext("error/code")) == ("errors", "404")


async def test_posting_a_request_is_refused_as_read_only(client):
    response = await client.post("/open311/v2/requests.json", data={"service_code": "illegal-dump"})

    assert response.status_code == 400
    assert "read-only" in response.json()[0]["description"]

import re

import pytest

from tests.factories import clean_dump, report_dump, update_dump
from tests.pages.documents import Document, get_document

MARKUP = '"><script>alert(1)</script>{{ 7*7 }}'


async def report_and_open_page(client, **fields):
    result = await report_dump(client, **fields)
    return await get_document(client, f"/share/{result['dumpId']}")


async def test_page_shows_the_facts_of_the_dump(client):
    document = await report_and_open_page(
        client, placeName="Willow Lane", note="Old tyres", size="car", accuracyM=7.2
    )

    for fact in ("Willow Lane", "Old tyres", "Reported", "Car load", "Plastic", "Slovakia", "8 m"):
        assert fact in document.text


async def test_dump_without_a_place_name_is_titled_by_its_coordinates(client):
    document = await report_and_open_page(client)

    assert "48.14210, 17.10040 · Greenpin" in document.text


async def test_page_links_to_the_dump_in_the_app(client):
    dump_id = (await report_dump(client))["dumpId"]

    document = await get_document(client, f"/share/{dump_id}")

    assert f"greenpin://dumps/{dump_id}" in document.list_attribute_values("a", "href")


async def test_geo_link_has_decimal_coordinates(client):
    document = await report_and_open_page(client, lat=51.5, lng=-0.00001)

    expected_url = "geo:51.5000000,-0.0000100?q=51.5000000,-0.0000100"
    assert expected_url in document.list_attribute_values("a", "href")


async def test_open_graph_tags_have_public_urls(client):
    tags = (await report_and_open_page(client)).get_open_graph_tags()

    assert tags["og:url"].startswith("https://greenpin.example/share/")
    assert tags["og:image"].startswith("https://greenpin.example/photos/")


async def test_history_is_newest_first(user_client):
    dump_id = (await report_dump(user_client))["dumpId"]
    await update_dump(user_client, dump_id, note="It has grown")
    await clean_dump(user_client, dump_id, note="All gone")

    document = await get_document(user_client, f"/share/{dump_id}")

    assert document.text.index("All gone") < document.text.index("It has grown")


@pytest.mark.parametrize("anonymous", [False, True])
async def test_author_is_named_unless_anonymous(user_client, anonymous):
    document = await report_and_open_page(user_client, anonymous=anonymous)

    assert (user_client.user.display_name in document.text) is not anonymous


async def test_hazardous_dump_has_a_warning(client):
    document = await report_and_open_page(client, types=["hazardous"])

    assert "Do not touch hazardous waste" in document.text


async def test_deleted_event_leaves_no_note_or_photo(user_client):
    result = await report_dump(user_client, note="Posted by mistake")
    await clean_dump(user_client, result["dumpId"])
    await user_client.delete(f"/events/{result['eventId']}")

    response = (await user_client.get(f"/share/{result['dumpId']}")).raise_for_status()

    assert "Posted by mistake" not in response.text
    assert "/photos/" not in response.text


@pytest.mark.parametrize("field_name", ["note", "placeName"])
@pytest.mark.parametrize(("text", "expected"), [(MARKUP, MARKUP), ("=1\x00+\x1b1", "=1+1")])
async def test_user_text_stays_text(client, field_name, text, expected):
    document = await report_and_open_page(client, **{field_name: text})

    assert expected in document.text
    assert document.find_elements("script") == []


async def test_markup_in_the_history_stays_text(client, create_user_client):
    dump_id = (await report_dump(client))["dumpId"]
    await update_dump(await create_user_client(MARKUP), dump_id, note=MARKUP)

    document = await get_document(client, f"/share/{dump_id}")

    assert document.text.count(MARKUP) == 2


async def test_markup_in_a_place_name_stays_inside_the_open_graph_title(client):
    document = await report_and_open_page(client, placeName=MARKUP)

    assert document.get_open_graph_tags()["og:title"] == f"Illegal dump · {MARKUP}"


async def test_every_image_and_stylesheet_comes_from_this_server(client):
    document = await report_and_open_page(client)
    urls = document.list_attribute_values("img", "src")
    urls += document.list_attribute_values("link", "href")

    responses = [await client.get(url) for url in urls]

    assert {(response.url.host, response.status_code) for response in responses} == {
        ("localhost", 200)
    }


async def test_every_font_comes_from_this_server(client):
    file_names = re.findall(r"url\('(.+?)'\)", (await client.get("/static/layout.css")).text)

    assert {(await client.get(f"/static/{name}")).status_code for name in file_names} == {200}


async def test_link_copied_with_a_full_stop_opens_the_dump(client):
    dump_id = (await report_dump(client))["dumpId"]

    assert (await client.get(f"/share/{dump_id}.")).status_code == 200


@pytest.mark.parametrize("dump_id", ["00000000-0000-4000-8000-000000000000", "3f2a91"])
async def test_unknown_dump_gets_an_html_404(client, dump_id):
    response = await client.get(f"/share/{dump_id}")

    assert response.status_code == 404
    assert "We can’t find this dump" in Document(response.text).text

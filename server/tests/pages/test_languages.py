import re

import pytest

from greenpin.enums import DumpSize, WasteType
from greenpin.languages import LANGUAGE_CODES
from greenpin.pages.localization import load_texts
from tests.factories import report_dump
from tests.pages.documents import get_document


def extract_placeholders(texts):
    """Returns the structure of texts, with each string replaced by its sorted placeholders."""
    if isinstance(texts, dict):
        return {key: extract_placeholders(value) for key, value in texts.items()}
    if isinstance(texts, list):
        return [extract_placeholders(value) for value in texts]
    return sorted(re.findall(r"\{.*?\}", texts)) if texts.strip() else None


@pytest.mark.parametrize("language", [code for code in LANGUAGE_CODES if code != "en"])
def test_language_has_every_key_and_the_same_placeholders(language):
    assert extract_placeholders(load_texts(language)) == extract_placeholders(load_texts("en"))


@pytest.mark.parametrize("language", LANGUAGE_CODES)
async def test_share_page_names_every_waste_type_in_the_language(client, language):
    dump_id = (await report_dump(client, types=list(WasteType), accuracyM=8))["dumpId"]

    document = await get_document(client, f"/share/{dump_id}?lang={language}")

    for waste_type in WasteType:
        assert load_texts(language)["types"][waste_type] in document.text


@pytest.mark.parametrize("size", DumpSize)
async def test_share_page_names_every_size(client, size):
    dump_id = (await report_dump(client, size=size))["dumpId"]

    document = await get_document(client, f"/share/{dump_id}")

    assert load_texts("en")["sizes"][size] in document.text


@pytest.mark.parametrize(
    ("lang", "accept_language", "expected"),
    [
        ("sk", "de", "sk"),
        ("PL-pl", "de", "pl"),
        ("", "ja, de-AT;q=0.8, en;q=0.5", "de"),
        ("xx", "uk", "uk"),
        ("", "ja", "en"),
    ],
)
async def test_lang_parameter_outranks_accept_language(client, lang, accept_language, expected):
    document = await get_document(
        client, f"/privacy?lang={lang}", headers={"Accept-Language": accept_language}
    )

    assert load_texts(expected)["privacy"]["introduction"] in document.text


async def test_response_declares_its_language_to_caches(client):
    response = await client.get("/privacy", headers={"Accept-Language": "cs"})

    assert response.headers["Content-Language"] == "cs"
    assert "Accept-Language" in response.headers["Vary"]


async def test_date_and_country_are_localized(client, database):
    dump_id = (await report_dump(client))["dumpId"]
    database.execute("UPDATE dumps SET created_at = '2026-05-15T12:00:00Z'")

    document = await get_document(client, f"/share/{dump_id}?lang=de")

    assert "15.05.2026" in document.text
    assert "Slowakei" in document.text

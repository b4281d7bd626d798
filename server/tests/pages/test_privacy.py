from tests.pages.documents import get_document


async def test_page_explains_both_ways_to_delete_an_account(client, settings):
    document = await get_document(client, "/privacy")

    assert "Settings > Delete account" in document.text
    assert f"write to {settings.support_email} from your account’s" in document.text


async def test_page_credits_openstreetmap_for_the_borders(client):
    document = await get_document(client, "/privacy")

    assert "© OpenStreetMap contributors, under the Open Database License (ODbL)" in document.text


async def test_policy_allows_no_script_and_no_other_origin(client):
    policy = (await client.get("/privacy")).headers["Content-Security-Policy"]

    sources = dict(directive.split(maxsplit=1) for directive in policy.split(";"))
    assert sources.get("script-src", sources["default-src"]) == "'none'"
    assert set(sources.values()) == {"'none'", "'self'"}


async def test_links_keep_the_path_prefix_of_the_public_url(client, settings):
    settings.public_url = "https://town.example/greenpin"

    document = await get_document(client, "/privacy")

    assert "/greenpin/static/privacy.css" in document.list_attribute_values("link", "href")

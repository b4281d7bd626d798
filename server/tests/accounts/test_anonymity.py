from greenpin.dumps.service import build_author_key
from tests.accounts.public_responses import read_public_responses
from tests.factories import clean_dump, report_dump, update_dump


async def test_no_response_reveals_an_anonymous_author(client, create_user_client, settings):
    author = await create_user_client("Zuzana Tajná")
    dump_id = (await report_dump(author, anonymous=True))["dumpId"]
    await clean_dump(author, dump_id, anonymous=True)
    await update_dump(author, dump_id, anonymous=True)

    public_text = await read_public_responses(client, dump_id)

    identifiers = [
        "Zuzana",
        author.user.email,
        str(author.user.id),
        author.headers["X-Install-Id"],
        build_author_key(author.user.id, settings),
    ]
    assert [identifier for identifier in identifiers if identifier in public_text] == []


async def test_anonymous_report_earns_a_badge(user_client):
    assert (await report_dump(user_client, anonymous=True))["awardedBadges"] == ["first_report"]

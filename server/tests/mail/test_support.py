import pytest


async def test_message_is_mailed_to_the_support_inbox(client, settings, sent_mails):
    body = {"message": "Mapa sa nenačíta", "email": " Name@Example.org "}

    response = await client.post("/support", json=body)

    [mail] = sent_mails
    assert response.status_code == 202
    assert (mail.recipient, mail.reply_to) == (settings.support_email, "name@example.org")
    assert mail.body.startswith("Mapa sa nenačíta\n")


@pytest.mark.parametrize("email", [None, "", "  "])
async def test_blank_address_sends_no_reply_address(user_client, sent_mails, email):
    await user_client.post("/support", json={"message": "Hello", "email": email})

    assert sent_mails[0].reply_to is None


@pytest.mark.parametrize(
    "email",
    [
        "a@example.org\r\nBcc: b@example.org",
        "a@example.org, b@example.org",
        "=?utf-8?q?a=0D=0ABcc=3Ab?=@example.org",
    ],
)
async def test_address_that_would_alter_the_headers_is_refused(client, email):
    response = await client.post("/support", json={"message": "Hello", "email": email})

    assert response.status_code == 422


@pytest.mark.parametrize("message", [" \n ", "x" * 5001], ids=["blank", "5001 characters"])
async def test_message_must_have_1_to_5000_characters(client, message):
    assert (await client.post("/support", json={"message": message})).status_code == 422

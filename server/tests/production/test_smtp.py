"""The production mail sender, against a real SMTP server on loopback."""

from email import message_from_bytes, policy
from functools import partial

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult
from pydantic import SecretStr

from greenpin.jobs.tasks import retry_unsent_mail
from greenpin.mail.smtp import send_smtp_mail
from tests.accounts.requests import EMAIL, confirm_reset, extract_code, request_reset, sign_up
from tests.production.certificates import create_server_context


class RecordingHandler:
    def __init__(self):
        self.messages = []
        self.refusal = None

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if self.refusal:
            return self.refusal
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture
def controller_options():
    return {}


@pytest.fixture
def smtp_server(unused_tcp_port, controller_options):
    controller = Controller(
        RecordingHandler(), hostname="127.0.0.1", port=unused_tcp_port, **controller_options
    )
    controller.start()
    yield controller.handler
    controller.stop()


@pytest.fixture
def smtp_options():
    return {"smtp_security": "none"}


@pytest.fixture
def settings(settings, smtp_server, unused_tcp_port, smtp_options):
    return settings.model_copy(update={"smtp_port": unused_tcp_port} | smtp_options)


@pytest.fixture
def mail_sender(settings):
    return partial(send_smtp_mail, settings=settings)


async def test_reset_code_arrives_and_resets_the_password(client, smtp_server):
    await sign_up(client, locale="uk")

    await request_reset(client)

    [message] = smtp_server.messages
    assert (message["To"], message["Subject"]) == (EMAIL, "Ваш код для скидання пароля в Greenpin")
    assert (await confirm_reset(client, extract_code(message.get_content()))).status_code == 200


async def test_support_message_arrives_in_the_body_only(client, smtp_server):
    await client.post("/support", json={"message": "Bcc: b@example.org\r\n.\r\nŁódź"})

    [message] = smtp_server.messages
    assert (message["To"], message["Bcc"]) == ("support@example.org", None)
    assert message.get_content().splitlines()[:3] == ["Bcc: b@example.org", ".", "Łódź"]


async def test_international_domain_is_sent_as_punycode(client, smtp_server):
    await client.post("/support", json={"message": "Hello", "email": "a@münchen.example.org"})

    assert smtp_server.messages[0]["Reply-To"] == "a@xn--mnchen-3ya.example.org"


async def test_support_message_with_a_non_ascii_reply_address_arrives(client, smtp_server):
    await client.post("/support", json={"message": "Hello", "email": "žofia@example.org"})

    assert "žofia@example.org" in smtp_server.messages[0].get_content()


@pytest.mark.parametrize("smtp_options", [{}, {"smtp_security": "tls"}], ids=["default", "tls"])
async def test_nothing_is_sent_to_a_server_without_tls(client, smtp_server, caplog):
    await client.post("/support", json={"message": "Hello"})

    assert smtp_server.messages == []
    assert "failed on attempt 1" in caplog.text


async def test_refused_mail_arrives_through_the_retry_job(
    client, smtp_server, database, session, settings
):
    smtp_server.refusal = "451 Try again later"
    await client.post("/support", json={"message": "Hello"})
    smtp_server.refusal = None
    database.execute("UPDATE outbox_mails SET next_attempt_at = now()")

    await retry_unsent_mail(session, settings=settings)

    assert len(smtp_server.messages) == 1


async def test_refusal_is_logged_without_the_address(client, smtp_server, caplog):
    smtp_server.refusal = f"550 <{EMAIL}> is unknown"
    await sign_up(client)

    await request_reset(client)

    assert "SMTPDataError 550" in caplog.text
    assert EMAIL not in caplog.text


def check_smtp_login(server, session, envelope, mechanism, credentials):
    return AuthResult(success=credentials == (b"greenpin", b"relay password"), handled=False)


@pytest.mark.filterwarnings("ignore:Requiring AUTH while not requiring TLS")
@pytest.mark.parametrize("smtp_security", ["starttls", "tls"])
class TestRelayWithTlsAndLogin:
    @pytest.fixture
    def smtp_password(self):
        return "relay password"

    @pytest.fixture
    def smtp_options(self, smtp_security, smtp_password):
        return {
            "smtp_security": smtp_security,
            "smtp_username": "greenpin",
            "smtp_password": SecretStr(smtp_password),
        }

    @pytest.fixture
    def controller_options(self, smtp_security, tmp_path, monkeypatch):
        certificate_path = tmp_path / "relay.pem"
        context = create_server_context(certificate_path)
        monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
        options = {"authenticator": check_smtp_login, "auth_required": True}
        if smtp_security == "starttls":
            return options | {"tls_context": context, "require_starttls": True}
        # auth_require_tls recognizes only STARTTLS.
        return options | {"ssl_context": context, "auth_require_tls": False}

    async def test_mail_arrives(self, client, smtp_server):
        await client.post("/support", json={"message": "Hello"})

        assert len(smtp_server.messages) == 1

    @pytest.mark.parametrize("smtp_password", ["incorrect"])
    async def test_refused_login_is_logged(self, client, smtp_server, caplog):
        await client.post("/support", json={"message": "Hello"})

        assert smtp_server.messages == []
        assert "SMTPAuthenticationError 535" in caplog.text

    async def test_untrusted_certificate_is_refused(self, client, smtp_server, monkeypatch, caplog):
        monkeypatch.delenv("SSL_CERT_FILE")

        await client.post("/support", json={"message": "Hello"})

        assert smtp_server.messages == []
        assert "failed on attempt 1" in caplog.text

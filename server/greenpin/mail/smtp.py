"""The production MailSender."""

import asyncio
from email.message import EmailMessage
from email.utils import formataddr, formatdate

import aiosmtplib
from email_validator import validate_email

from greenpin.mail.outbox import SEND_TIMEOUT_SECONDS, MailDeliveryError
from greenpin.models import OutboxMail
from greenpin.production.settings import ProductionSettings


async def send_smtp_mail(mail: OutboxMail, *, settings: ProductionSettings) -> None:
    password = settings.smtp_password
    try:
        # aiosmtplib's own timeout applies to each command, not to the whole exchange.
        async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
            await aiosmtplib.send(
                build_message(mail, sender=encode_address(settings.mail_from)),
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=password.get_secret_value() if password else None,
                use_tls=settings.smtp_security == "tls",
                # The default, None, sends plaintext to a server that does not offer STARTTLS.
                start_tls=settings.smtp_security == "starttls",
            )
    # The text of an SMTP error can quote the recipient, so only its type and code are kept.
    except aiosmtplib.SMTPResponseException as error:
        raise MailDeliveryError(f"{type(error).__name__} {error.code}") from error
    except (aiosmtplib.SMTPException, OSError, ValueError) as error:
        raise MailDeliveryError(type(error).__name__) from error


def build_message(mail: OutboxMail, *, sender: str) -> EmailMessage:
    message = EmailMessage()
    message["From"] = formataddr(("Greenpin", sender))
    message["To"] = encode_address(mail.recipient)
    if mail.reply_to:
        message["Reply-To"] = encode_address(mail.reply_to)
    message["Subject"] = mail.subject
    message["Date"] = formatdate(usegmt=True)
    # The same id on every attempt lets a mailbox discard a duplicate.
    message["Message-ID"] = f"<{mail.id.hex}@{sender.rpartition('@')[2]}>"
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(mail.body, cte="quoted-printable")
    return message


def encode_address(address: str) -> str:
    """Converts an international domain to Punycode, so that the relay needs no SMTPUTF8."""
    return validate_email(address, check_deliverability=False).ascii_email or address

"""Sends the sign-in email."""

import asyncio
import logging
from email.message import EmailMessage
from email.utils import formatdate, make_msgid

import aiosmtplib
from email_validator import validate_email

from chimeway.auth.codes import CODE_LIFETIME
from chimeway.errors import ApiError
from chimeway.settings import Settings, get_settings

logger = logging.getLogger(__name__)

LOOPBACK_HOSTS = {"localhost", "127.0.0.1", "::1"}
IMPLICIT_TLS_PORT = 465


def get_smtp_security(settings: Settings) -> str:
    if settings.smtp_security:
        return settings.smtp_security
    if settings.smtp_host in LOOPBACK_HOSTS:
        return "none"
    return "tls" if settings.smtp_port == IMPLICIT_TLS_PORT else "starttls"


def build_code_message(recipient: str, code: str) -> EmailMessage:
    message = EmailMessage()
    message["From"] = get_settings().mail_from
    message["To"] = recipient
    message["Subject"] = f"{code} is your Chimeway code"
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
    message.set_content(
        f"Your Chimeway sign-in code is {code}\n\n"
        f"It works once, within the next {CODE_LIFETIME.seconds // 60} minutes.\n"
        "If you didn't ask for it, you can ignore this email.\n"
    )
    return message


async def send_code_email(email: str, code: str) -> None:
    settings = get_settings()
    security = get_smtp_security(settings)
    # The ASCII form of an international domain also passes servers without SMTPUTF8.
    recipient = validate_email(email, check_deliverability=False).ascii_email or email
    try:
        # The client's own timeout applies to each command, not to the whole exchange.
        async with asyncio.timeout(settings.smtp_timeout_s):
            await aiosmtplib.send(
                build_code_message(recipient, code),
                recipients=[recipient],
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username or None,
                password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
                use_tls=security == "tls",
                start_tls=security == "starttls",
            )
    except (aiosmtplib.SMTPException, OSError) as error:
        logger.warning("SMTP delivery failed: %s", type(error).__name__)
        raise ApiError(
            503, "email_delivery_failed", "The SMTP server did not accept the sign-in email."
        ) from error

"""Outgoing mail, over SMTP through Flask-Mail."""

import smtplib
import ssl
from dataclasses import dataclass
from typing import Protocol, cast

from flask import current_app
from flask_mail import Connection, Mail, Message

from floodlit.core.settings import Settings

TIMEOUT_SECONDS = 10
IMPLICIT_TLS_PORT = 465


@dataclass(frozen=True)
class MailMessage:
    to: str
    subject: str
    body: str
    html: str


class MailError(Exception):
    """The mail server was unreachable or refused the message."""


class RecipientRefusedError(MailError):
    """The mail server refused this address; it may accept others."""


class Mailer(Protocol):
    def send(self, message: MailMessage) -> None: ...


class _SmtpConnection(Connection):
    """Adds the timeout and the certificate check that Flask-Mail's connection lacks."""

    def configure_host(self) -> smtplib.SMTP:
        context = ssl.create_default_context()
        server, port = self.mail.server, self.mail.port
        if port == IMPLICIT_TLS_PORT:
            host: smtplib.SMTP = smtplib.SMTP_SSL(
                server, port, timeout=TIMEOUT_SECONDS, context=context
            )
        else:
            host = smtplib.SMTP(server, port, timeout=TIMEOUT_SECONDS)
            if self.mail.use_tls:
                host.starttls(context=context)
        if self.mail.username and self.mail.password:
            host.login(self.mail.username, self.mail.password)
        return host


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self.sender = settings.mail_sender
        password = settings.mail_password
        config = {
            "MAIL_SERVER": settings.mail_server,
            "MAIL_PORT": settings.mail_port,
            "MAIL_USE_TLS": settings.mail_use_tls,
            "MAIL_USERNAME": settings.mail_username,
            "MAIL_PASSWORD": password and password.get_secret_value(),
        }
        self.mail = cast(Mail, Mail().init_mail(config))

    def send(self, message: MailMessage) -> None:
        # Message reads its options from the app, which is created after the adapters.
        current_app.extensions["mail"] = self.mail
        mime_message = Message(
            message.subject, [message.to], message.body, message.html, sender=self.sender
        )
        try:
            with _SmtpConnection(self.mail) as connection:
                connection.send(mime_message)
        # The exceptions' text can contain the recipient's address.
        except smtplib.SMTPRecipientsRefused:
            raise RecipientRefusedError("SMTP server refused the recipient") from None
        except UnicodeError:
            raise RecipientRefusedError("the recipient's local part is not ASCII") from None
        except OSError as error:
            raise MailError(f"SMTP delivery failed with {type(error).__name__}") from None


def create_mailer(settings: Settings) -> Mailer | None:
    if not settings.mail_server:
        return None
    if not settings.mail_sender:
        raise ValueError("MAIL_SENDER is required when MAIL_SERVER is set")
    return SmtpMailer(settings)

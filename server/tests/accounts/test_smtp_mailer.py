import smtplib
from email import message_from_bytes
from email.policy import default
from unittest.mock import create_autospec

import pytest
from pydantic import SecretStr

from floodlit.adapters.mail import MailError, MailMessage, RecipientRefusedError, create_mailer

MESSAGE = MailMessage("ana@example.com", "Olá", "Plain text", "<p>HTML</p>")


@pytest.fixture
def smtp_class(monkeypatch):
    smtp_class = create_autospec(smtplib.SMTP)
    monkeypatch.setattr(smtplib, "SMTP", smtp_class)
    return smtp_class


@pytest.fixture
def smtp_mailer(settings, smtp_class):
    mail_settings = {
        "mail_server": "smtp.example.com",
        "mail_sender": "Floodlit <hello@example.com>",
        "mail_username": "floodlit",
        "mail_password": SecretStr("smtp password"),
    }
    return create_mailer(settings.model_copy(update=mail_settings))


def test_message_has_subject_and_both_bodies(smtp_mailer, smtp_class):
    smtp_mailer.send(MESSAGE)

    sent = message_from_bytes(smtp_class.return_value.sendmail.call_args.args[2], policy=default)
    assert sent["Subject"] == "Olá"
    assert sent.get_body("plain").get_content() == "Plain text"
    assert sent.get_body("html").get_content() == "<p>HTML</p>"


def test_connection_has_timeout_and_checks_certificate(smtp_mailer, smtp_class):
    smtp_mailer.send(MESSAGE)

    assert smtp_class.call_args.kwargs["timeout"] == 10
    assert smtp_class.return_value.starttls.call_args.kwargs["context"].check_hostname


def test_refusal_raises_mail_error(smtp_mailer, smtp_class):
    smtp_class.return_value.login.side_effect = smtplib.SMTPAuthenticationError(535, b"refused")

    with pytest.raises(MailError):
        smtp_mailer.send(MESSAGE)


def test_address_that_smtp_cannot_encode_is_a_refused_recipient(smtp_mailer):
    with pytest.raises(RecipientRefusedError):
        smtp_mailer.send(MailMessage("josé@example.com", "Subject", "Text", "<p>HTML</p>"))

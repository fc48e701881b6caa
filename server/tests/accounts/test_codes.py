from datetime import timedelta

import pytest

from floodlit.accounts.models import Language
from floodlit.adapters.mail import MailError
from floodlit.core.clock import get_current_time

EMAIL = "ana@example.com"
CODE_URL = "/api/v1/auth/password-reset/code"


@pytest.fixture
def user(create_user):
    return create_user(email=EMAIL, password="old password")


@pytest.fixture
def reset_code(user, anonymous_client, read_mailed_code):
    anonymous_client.post(CODE_URL, json={"email": EMAIL})
    return read_mailed_code(EMAIL)


@pytest.fixture
def reset_password(anonymous_client):
    return lambda code: anonymous_client.post(
        "/api/v1/auth/password-reset",
        json={"email": EMAIL, "code": code, "password": "new password"},
    )


def test_reset_sets_new_password(anonymous_client, reset_code, reset_password):
    reset_password(reset_code)

    response = anonymous_client.post(
        "/api/v1/auth/login", json={"email": EMAIL, "password": "new password"}
    )

    assert response.status_code == 200


def test_reset_revokes_existing_sessions(create_client, user, reset_code, reset_password):
    client = create_client(user)

    reset_password(reset_code)

    assert client.get("/api/v1/me").status_code == 401


def test_reset_unlinks_google_from_unverified_email(user, reset_code, reset_password):
    user.google_subject = "subject-of-another-person"

    reset_password(reset_code)

    assert user.google_subject is None


def test_code_accepts_separators(reset_code, reset_password):
    assert reset_password(f" {reset_code[:3]} - {reset_code[3:]}").status_code == 200


def test_code_works_once(reset_code, reset_password):
    reset_password(reset_code)

    assert reset_password(reset_code).json["code"] == "invalid_code"


def test_code_expires_after_15_minutes(reset_code, reset_password, time_machine):
    time_machine.move_to(get_current_time() + timedelta(minutes=15))

    assert reset_password(reset_code).json["code"] == "code_expired"


def test_code_locks_after_five_wrong_attempts(reset_code, reset_password):
    for _ in range(5):
        reset_password("wrong")

    assert reset_password(reset_code).json["code"] == "code_locked"


def test_unknown_email_gets_success_and_no_mail(anonymous_client, mailer):
    response = anonymous_client.post(CODE_URL, json={"email": EMAIL})

    assert (response.status_code, mailer.list_messages(EMAIL)) == (204, [])


def test_sixth_code_in_an_hour_is_rate_limited(anonymous_client, user, mailer):
    responses = [anonymous_client.post(CODE_URL, json={"email": EMAIL}) for _ in range(6)]

    assert [response.status_code for response in responses] == [204] * 5 + [429]


def test_code_mail_uses_language_of_user(anonymous_client, user, mailer):
    user.language = Language.PT

    anonymous_client.post(CODE_URL, json={"email": EMAIL})

    assert mailer.list_messages(EMAIL)[0].subject == "Redefina sua senha do Floodlit"


def test_reset_without_mail_server_is_unavailable(anonymous_client):
    assert anonymous_client.post(CODE_URL, json={"email": EMAIL}).json["code"] == "mail_disabled"


def test_mail_failure_is_reported(anonymous_client, user, mailer, monkeypatch):
    def raise_mail_error(_message):
        raise MailError

    monkeypatch.setattr(mailer, "send", raise_mail_error)

    assert anonymous_client.post(CODE_URL, json={"email": EMAIL}).json["code"] == "mail_failed"


def test_verification_code_verifies_email(create_client, user, read_mailed_code):
    client = create_client(user)
    client.post("/api/v1/me/email-verification/code")

    response = client.post("/api/v1/me/email-verification", json={"code": read_mailed_code(EMAIL)})

    assert response.json["isEmailVerified"] is True


def test_verification_code_does_not_reset_password(
    create_client, user, read_mailed_code, reset_password
):
    create_client(user).post("/api/v1/me/email-verification/code")

    assert reset_password(read_mailed_code(EMAIL)).json["code"] == "invalid_code"


def test_verification_code_does_not_verify_changed_email(create_client, user, read_mailed_code):
    client = create_client(user)
    client.post("/api/v1/me/email-verification/code")
    client.put("/api/v1/me/email", json={"email": "bo@example.com", "password": "old password"})

    response = client.post("/api/v1/me/email-verification", json={"code": read_mailed_code(EMAIL)})

    assert response.json["code"] == "invalid_code"

from functools import partial

import pytest

from floodlit.core.clock import get_current_time

REGISTER_URL = "/api/v1/auth/register"
LOGIN_URL = "/api/v1/auth/login"
CREDENTIALS = {"email": "ana@example.com", "password": "correct horse"}
WRONG_CREDENTIALS = CREDENTIALS | {"password": "wrong password"}


def test_registration_returns_working_token_and_incomplete_profile(anonymous_client):
    token = anonymous_client.post(REGISTER_URL, json=CREDENTIALS).json["token"]

    me = anonymous_client.get("/api/v1/me", headers={"Authorization": f"Bearer {token}"}).json

    assert (me["email"], me["isProfileComplete"]) == ("ana@example.com", False)


def test_email_ignores_case_and_surrounding_spaces(anonymous_client):
    registration = anonymous_client.post(
        REGISTER_URL, json=CREDENTIALS | {"email": "Ana@Example.com "}
    )

    login = anonymous_client.post(LOGIN_URL, json=CREDENTIALS)

    assert login.json["user"]["id"] == registration.json["user"]["id"]


def test_registration_refuses_taken_email_in_another_case(anonymous_client, create_user):
    create_user(**CREDENTIALS)

    response = anonymous_client.post(REGISTER_URL, json=CREDENTIALS | {"email": "ANA@example.com"})

    assert (response.status_code, response.json["code"]) == (409, "email_taken")


def test_simultaneous_registrations_create_one_account(create_client, run_concurrently):
    requests = [partial(create_client().post, REGISTER_URL, json=CREDENTIALS) for _ in range(4)]

    responses = run_concurrently(requests)

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("email", "ana.example.com", "invalid_email"),
        ("email", "ana@example.com\nBcc: bo@example.com", "invalid_email"),
        ("email", "josé@example.com", "invalid_email"),
        ("email", 7, "string_type"),
        ("password", "7 chars", "string_too_short"),
        ("password", "x" * 129, "string_too_long"),
    ],
)
def test_registration_names_invalid_field(anonymous_client, field, value, expected_code):
    response = anonymous_client.post(REGISTER_URL, json=CREDENTIALS | {field: value})

    assert response.json["fieldErrors"][field]["code"] == expected_code


def test_password_is_not_trimmed(anonymous_client):
    anonymous_client.post(REGISTER_URL, json=CREDENTIALS | {"password": " correct horse "})

    assert anonymous_client.post(LOGIN_URL, json=CREDENTIALS).status_code == 401


def test_unknown_email_and_wrong_password_get_same_response(anonymous_client, create_user):
    unknown_email_response = anonymous_client.post(LOGIN_URL, json=WRONG_CREDENTIALS)
    create_user(**CREDENTIALS)

    wrong_password_response = anonymous_client.post(LOGIN_URL, json=WRONG_CREDENTIALS)

    assert wrong_password_response.json == unknown_email_response.json


def test_suspended_user_cannot_sign_in(anonymous_client, create_user):
    create_user(**CREDENTIALS, suspended_at=get_current_time())

    response = anonymous_client.post(LOGIN_URL, json=CREDENTIALS)

    assert (response.status_code, response.json["code"]) == (403, "account_suspended")


def test_eleventh_wrong_password_is_rate_limited_in_any_spelling(anonymous_client):
    for _ in range(10):
        anonymous_client.post(LOGIN_URL, json=WRONG_CREDENTIALS)

    response = anonymous_client.post(LOGIN_URL, json=CREDENTIALS | {"email": " ANA@example.com"})

    assert response.status_code == 429


def test_wrong_passwords_do_not_limit_another_account(anonymous_client, create_user):
    create_user(**CREDENTIALS)
    for _ in range(11):
        anonymous_client.post(LOGIN_URL, json=WRONG_CREDENTIALS | {"email": "bo@example.com"})

    assert anonymous_client.post(LOGIN_URL, json=CREDENTIALS).status_code == 200


def test_correct_passwords_are_not_rate_limited(anonymous_client, create_user):
    create_user(**CREDENTIALS)

    responses = [anonymous_client.post(LOGIN_URL, json=CREDENTIALS) for _ in range(12)]

    assert {response.status_code for response in responses} == {200}


def test_login_without_email_is_validation_error(anonymous_client):
    assert anonymous_client.post(LOGIN_URL, json={"password": "x"}).status_code == 422


def test_sign_out_revokes_only_its_own_session(create_client, create_user):
    user = create_user()
    phone, tablet = create_client(user), create_client(user)

    phone.post("/api/v1/auth/logout")

    assert phone.get("/api/v1/me").status_code == 401
    assert tablet.get("/api/v1/me").status_code == 200

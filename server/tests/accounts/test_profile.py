import pytest

from floodlit.accounts.models import Role
from floodlit.accounts.translations import resolve_locale

ME_URL = "/api/v1/me"
LONDON_CITY_ID = 2643743


@pytest.fixture
def user(create_user):
    return create_user(display_name="", password="old password")


@pytest.fixture
def client(create_client, user):
    return create_client(user)


def test_display_name_completes_profile(client):
    me = client.patch(ME_URL, json={"displayName": " Ana \n Lima "}).json

    assert (me["displayName"], me["isProfileComplete"]) == ("Ana Lima", True)


def test_update_keeps_absent_fields(client):
    client.patch(ME_URL, json={"homeCityId": LONDON_CITY_ID, "language": "es", "skill": 5})

    me = client.patch(ME_URL, json={"position": "GK"}).json

    assert (me["homeCity"]["name"], me["language"], me["skill"]) == ("London", "es", 5)


def test_null_clears_home_city(client):
    client.patch(ME_URL, json={"homeCityId": LONDON_CITY_ID})

    assert client.patch(ME_URL, json={"homeCityId": None}).json["homeCity"] is None


def test_update_cannot_set_role(client):
    assert client.patch(ME_URL, json={"role": "moderator"}).json["role"] == "player"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("displayName", " "),
        ("displayName", "\u200b"),
        ("displayName", "x" * 41),
        ("skill", 6),
        ("position", "striker"),
        ("homeCityId", 1),
        ("deviceLocale", "../en"),
    ],
)
def test_update_names_invalid_field(client, field, value):
    assert list(client.patch(ME_URL, json={field: value}).json["fieldErrors"]) == [field]


def test_password_change_revokes_other_sessions_only(client, create_client, user):
    other_client = create_client(user)

    client.put(
        f"{ME_URL}/password",
        json={"currentPassword": "old password", "newPassword": "new password"},
    )

    assert (client.get(ME_URL).status_code, other_client.get(ME_URL).status_code) == (200, 401)


def test_password_change_needs_current_password(client):
    response = client.put(
        f"{ME_URL}/password", json={"currentPassword": "wrong", "newPassword": "new password"}
    )

    assert (response.status_code, response.json["code"]) == (422, "wrong_password")


def test_email_change_refuses_taken_address(client, create_user):
    body = {"email": create_user().email, "password": "old password"}

    assert client.put(f"{ME_URL}/email", json=body).json["code"] == "email_taken"


@pytest.mark.parametrize(
    ("language", "device_locale", "expected_locale"),
    [(None, "pt-BR", "pt_BR"), (None, "de-DE", "en_DE"), ("es", "en-GB", "es"), (None, "fr", "en")],
)
def test_locale_combines_language_and_region(language, device_locale, expected_locale):
    assert str(resolve_locale(language, device_locale)) == expected_locale


def test_command_grants_moderator(app, create_user):
    user = create_user(email="ana@example.com")

    app.test_cli_runner().invoke(args=["accounts", "grant-moderator", "Ana@example.com"])

    assert user.role is Role.MODERATOR


def test_command_reports_unknown_email(app):
    result = app.test_cli_runner().invoke(args=["accounts", "grant-moderator", "bo@example.com"])

    assert "No account has email='bo@example.com'" in result.output

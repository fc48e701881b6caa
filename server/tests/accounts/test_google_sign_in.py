"""The real verifier, with locally signed tokens and a mocked certificate endpoint."""

import time

import jwt
import pytest
import responses
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import rsa

from floodlit.adapters.google_identity import GoogleTokenVerifier, create_google_identity

CLIENT_ID = "client-id"
CERTIFICATES_URL = "https://www.googleapis.com/oauth2/v1/certs"
PRIVATE_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
PUBLIC_KEY_PEM = PRIVATE_KEY.public_key().public_bytes(
    serialization.Encoding.PEM, serialization.PublicFormat.SubjectPublicKeyInfo
)


@pytest.fixture(autouse=True)
def certificate_endpoint(adapters):
    adapters.google_identity = GoogleTokenVerifier(CLIENT_ID)
    with responses.RequestsMock(assert_all_requests_are_fired=False) as mock:
        mock.get(CERTIFICATES_URL, json={"key-id": PUBLIC_KEY_PEM.decode()})
        yield mock


@pytest.fixture
def sign_in(anonymous_client):
    def post_token(password=None, **claim_overrides):
        claims = {
            "iss": "https://accounts.google.com",
            "aud": CLIENT_ID,
            "sub": "1234",
            "email": "Ana@example.com",
            "email_verified": True,
            "iat": int(time.time()),
            "exp": int(time.time()) + 600,
        }
        token = jwt.encode(
            claims | claim_overrides, jwt.Key.load(PRIVATE_KEY, "RS256"), "RS256", {"kid": "key-id"}
        )
        body = {"idToken": token, "password": password}
        return anonymous_client.post("/api/v1/auth/google", json=body)

    return post_token


def test_first_sign_in_creates_verified_account(sign_in):
    user = sign_in().json["user"]

    assert (user["email"], user["isEmailVerified"]) == ("ana@example.com", True)


def test_user_is_identified_by_subject_after_email_change(sign_in):
    user_id = sign_in().json["user"]["id"]

    assert sign_in(email="renamed@example.com").json["user"]["id"] == user_id


@pytest.mark.parametrize(
    "claims",
    [{"aud": "other-app"}, {"iss": "example.com"}, {"email_verified": False}, {"exp": 1000}],
)
def test_token_with_invalid_claim_is_refused(sign_in, claims):
    assert sign_in(**claims).json["code"] == "invalid_google_token"


@pytest.mark.parametrize("token", ["text", "a.b.c", "e30.e30.e30", "ñ.ñ.ñ"])
def test_malformed_token_is_refused(anonymous_client, token):
    response = anonymous_client.post("/api/v1/auth/google", json={"idToken": token})

    assert response.json["code"] == "invalid_google_token"


def test_small_clock_skew_is_accepted(sign_in):
    assert sign_in(iat=int(time.time()) + 5).status_code == 200


def test_certificate_outage_is_503(sign_in, certificate_endpoint):
    certificate_endpoint.replace(responses.GET, CERTIFICATES_URL, status=500)

    assert sign_in().status_code == 503


def test_password_account_is_not_linked_by_email_alone(sign_in, create_user):
    create_user(email="ana@example.com", password="correct horse")

    assert sign_in().json["code"] == "password_required"


def test_wrong_password_does_not_link(sign_in, create_user):
    user = create_user(email="ana@example.com", password="correct horse")

    response = sign_in(password="wrong password")

    assert (response.json["code"], user.google_subject) == ("wrong_password", None)


def test_linked_account_signs_in_without_password(sign_in, create_user):
    user = create_user(email="ana@example.com", password="correct horse")
    sign_in(password="correct horse")

    assert sign_in().json["user"]["id"] == str(user.id)


def test_another_subject_cannot_take_google_account(sign_in):
    sign_in()

    assert sign_in(sub="5678").json["code"] == "email_taken"


def test_verifier_is_absent_without_client_id(settings):
    assert create_google_identity(settings) is None

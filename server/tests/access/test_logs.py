import pytest
import requests

PASSWORD = "a-secret-password"
CODE = "918273"


@pytest.fixture
def logged_session(start_api_process, capfd):
    """Register, use the token and try a code. Return the last response, the token and the log."""
    api_url = f"{start_api_process(LOG_LEVEL='DEBUG').url}/api/v1"
    credentials = {"email": "ana@example.com", "password": PASSWORD}
    token = requests.post(f"{api_url}/auth/register", json=credentials).json()["token"]
    requests.post(f"{api_url}/auth/login", json=credentials | {"email": "invalid"})
    response = requests.post(
        f"{api_url}/me/email-verification?token={token}",
        json={"code": CODE},
        headers={"Authorization": f"Bearer {token}"},
    )
    return response, token, "".join(capfd.readouterr())


def test_log_has_the_request_id(logged_session):
    response, _, log = logged_session

    assert f"request_id={response.headers['X-Request-Id']}" in log


def test_log_has_no_token_password_or_code(logged_session):
    _, token, log = logged_session

    assert [secret for secret in (token, PASSWORD, f'"{CODE}"', f"'{CODE}'") if secret in log] == []

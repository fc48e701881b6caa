import pytest
import requests

ADDRESS_LIMIT_PER_MINUTE = 200


@pytest.fixture
def start_limited_api(start_api_process):
    """Return a function that starts the API and returns a sender of address-limited requests."""

    def start(proxy_count):
        api = start_api_process(RATELIMIT_ENABLED="true", TRUSTED_PROXY_COUNT=str(proxy_count))
        session = requests.Session()

        def send(forwarded_for):
            return session.post(
                f"{api.url}/api/v1/auth/password-reset",
                json={"email": "ana@example.com", "code": "000000", "password": "correct horse"},
                headers={"X-Forwarded-For": forwarded_for},
            )

        return send

    return start


def test_forged_header_does_not_dodge_the_limit(start_limited_api):
    send = start_limited_api(proxy_count=0)

    responses = [send(f"192.0.2.{index}") for index in range(ADDRESS_LIMIT_PER_MINUTE + 1)]

    assert [response.status_code for response in responses[-2:]] == [422, 429]


def test_behind_a_proxy_only_its_own_entry_counts(start_limited_api):
    send = start_limited_api(proxy_count=1)
    for index in range(ADDRESS_LIMIT_PER_MINUTE):
        send(f"192.0.2.{index}, 198.51.100.1")

    statuses = [send(address).status_code for address in ("198.51.100.1", "198.51.100.2")]

    assert statuses == [429, 422]

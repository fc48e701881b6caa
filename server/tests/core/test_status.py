def test_health_needs_no_session(anonymous_client):
    assert anonymous_client.get("/health").json == {"status": "ok"}


def test_unconfigured_payments_are_reported_as_disabled(anonymous_client, adapters):
    adapters.payment_gateway = None

    assert anonymous_client.get("/api/v1/config").json["isPaymentsEnabled"] is False


def test_unknown_route_returns_json_error(anonymous_client):
    response = anonymous_client.get("/api/v1/unknown")

    assert (response.status_code, response.json["code"]) == (404, "not_found")

import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError

from floodlit.core.realtime import socketio
from tests.access.routes_table import EVERYONE, ROUTES, SIGNED_IN, SOCKET_EVENTS


def get_outcome(status, code, refusal_codes=()):
    if status in (401, 403, 404):
        return "denied"
    if status < 300 or code in refusal_codes:
        return "allowed"
    return f"{status} {code}"


def get_expected_outcomes(allowed_roles, roles=EVERYONE):
    return {role: "allowed" if role in allowed_roles else "denied" for role in roles}


def test_every_route_has_a_row(app):
    view_names = [rule.endpoint.rpartition(".")[2] for rule in app.url_map.iter_rules()]

    assert sorted(view_names) == sorted(ROUTES)


def test_every_socket_event_has_a_row():
    assert set(socketio.server.handlers["/"]) == set(SOCKET_EVENTS)


@pytest.mark.parametrize("view_name", ROUTES)
def test_route_admits_only_its_roles(view_name, build_scenario, create_client, send_table_request):
    row, scenario, outcomes = ROUTES[view_name], None, {}

    for role in sorted(EVERYONE):
        scenario = scenario or build_scenario()
        response = send_table_request(create_client(scenario.users.get(role)), view_name, scenario)
        outcomes[role] = get_outcome(
            response.status_code, get_error_code(response), row.refusal_codes
        )
        if response.status_code < 300 and response.request.method != "GET":
            scenario = None

    assert outcomes == get_expected_outcomes(row.allowed_roles)


def get_error_code(response):
    return response.json["code"] if response.status_code >= 400 and response.is_json else None


def test_anonymous_socket_is_refused(connect_socket):
    with pytest.raises(SocketConnectionError):
        connect_socket(None)


def test_socket_events_admit_only_their_roles(build_scenario, scenario_builder, connect_socket):
    scenario = build_scenario()
    session = scenario_builder.challenge
    reference = {"challengeId": scenario.ids["timeslot_id"]}
    tap = session.build_event("score:tap", team_id=session.match.home_team_id, delta=1)
    payloads = {
        "challenge:join": reference,
        "challenge:leave": reference,
        "score:tap": tap.model_dump(mode="json"),
        "challenge:event": session.build_event("clock:set", is_paused=True).model_dump(mode="json"),
    }
    sockets = {role: connect_socket(user) for role, user in scenario.users.items()}

    def call_event(name, role):
        error = sockets[role].call(name, payloads[name]).get("error")
        return get_outcome(error["status"], error["code"]) if error else "allowed"

    event_names = SOCKET_EVENTS.keys() - {"connect", "disconnect"}
    outcomes = {name: {role: call_event(name, role) for role in SIGNED_IN} for name in event_names}

    assert outcomes == {
        name: get_expected_outcomes(SOCKET_EVENTS[name], SIGNED_IN) for name in event_names
    }

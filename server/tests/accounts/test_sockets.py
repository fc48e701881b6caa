"""Sockets against a real API process, revoked from another process."""

import pytest
import socketio

from floodlit.accounts.authentication import create_session_token
from floodlit.accounts.operations import suspend_user
from floodlit.core.database import db
from tests.fixtures.processes import wait_until


@pytest.fixture
def connect_socket(start_api_process):
    url = start_api_process().url
    client = socketio.Client(reconnection=False)

    def connect(token):
        client.connect(url, auth={"token": token}, transports=["websocket"], wait_timeout=20)
        return client

    yield connect
    client.disconnect()


def test_invalid_token_is_refused(connect_socket):
    with pytest.raises(socketio.exceptions.ConnectionError):
        connect_socket("invalid")


def test_revocation_disconnects_open_socket(connect_socket, create_user):
    user = create_user()
    token = create_session_token(user)
    db.session.commit()
    client = connect_socket(token)

    suspend_user(user)
    db.session.commit()

    wait_until(lambda: not client.connected, timeout_seconds=20)
    assert not client.connected

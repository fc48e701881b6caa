from floodlit.accounts.operations import suspend_user
from floodlit.core.database import db
from tests.fixtures.processes import wait_until


def test_suspension_in_another_process_disconnects_open_socket(connect_socket, create_user):
    user = create_user()
    socket = connect_socket(user)

    suspend_user(user)
    db.session.commit()

    assert wait_until(lambda: not socket.client.connected)

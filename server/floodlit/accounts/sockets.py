"""Socket authentication. The client connects with `auth={"token": ...}`."""

from flask import request
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError
from sqlalchemy import bindparam, delete, select
from sqlalchemy.exc import IntegrityError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from floodlit.accounts.authentication import authenticate_token
from floodlit.accounts.models import SessionSocket, User, UserSession
from floodlit.core.database import db
from floodlit.core.errors import UnauthorizedError
from floodlit.core.realtime import socketio

_SOCKET_USER_QUERY = (
    select(User)
    .join(UserSession)
    .join(SessionSocket)
    .where(SessionSocket.socket_id == bindparam("socket_id"))
)


def get_socket_id() -> str:
    socket_id: str = request.sid  # type: ignore[attr-defined]
    return socket_id


@socketio.on("connect")
def authenticate_socket(auth: object = None) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        _, session_id = authenticate_token(str(token))
        db.session.add(SessionSocket(socket_id=get_socket_id(), session_id=session_id))
        db.session.commit()
    except (UnauthorizedError, IntegrityError):
        raise SocketRefusedError("unauthenticated") from None
    except (OperationalError, PoolTimeoutError):
        raise SocketRefusedError("service_unavailable") from None


@socketio.on("disconnect")
def delete_socket(_reason: object = None) -> None:
    db.session.execute(delete(SessionSocket).where(SessionSocket.socket_id == get_socket_id()))
    db.session.commit()


def get_socket_user() -> User:
    """Return the user of the current socket event, checking that the session still exists."""
    user = db.session.scalar(_SOCKET_USER_QUERY, {"socket_id": get_socket_id()})
    if user is None:
        raise UnauthorizedError("unauthenticated", "the socket's session is revoked")
    return user

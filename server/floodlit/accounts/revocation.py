"""Ends sessions: their tokens stop working, their sockets close and their push tokens go."""

from functools import partial
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select

from floodlit.accounts.models import SessionSocket, User, UserSession
from floodlit.core.database import db, run_after_commit
from floodlit.core.realtime import socketio


def _lock_matching_sessions(*conditions: ColumnElement[bool]) -> None:
    db.session.execute(select(UserSession.id).where(*conditions).with_for_update())


def lock_sessions(user: User) -> None:
    """Wait for the user's requests on `locks_session` routes, and make new ones wait."""
    _lock_matching_sessions(UserSession.user_id == user.id)


def _revoke_matching_sessions(*conditions: ColumnElement[bool]) -> None:
    # The lock makes a socket that is connecting either appear in the next query or fail.
    _lock_matching_sessions(*conditions)
    socket_query = select(SessionSocket.socket_id).join(UserSession).where(*conditions)
    for socket_id in db.session.scalars(socket_query).all():
        run_after_commit(partial(socketio.server.disconnect, socket_id))  # type: ignore[attr-defined]
    db.session.execute(delete(UserSession).where(*conditions))


def revoke_session(session_id: UUID) -> None:
    _revoke_matching_sessions(UserSession.id == session_id)


def revoke_all_sessions(user: User) -> None:
    _revoke_matching_sessions(UserSession.user_id == user.id)


def revoke_other_sessions(user: User, current_session_id: UUID) -> None:
    _revoke_matching_sessions(UserSession.user_id == user.id, UserSession.id != current_session_id)

from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert

from floodlit.accounts.models import Role, User
from floodlit.accounts.operations import suspend_user
from floodlit.accounts.queries import get_user, lock_user
from floodlit.accounts.revocation import lock_sessions
from floodlit.blocks.models import Block
from floodlit.challenges.rosters import anonymize_rosters
from floodlit.chat.models import Message
from floodlit.chat.operations import remove_message
from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.core.errors import ConflictError, ForbiddenError, NotFoundError, UnprocessableError
from floodlit.core.locks import lock_workflows
from floodlit.notifications.kinds import NotificationKind
from floodlit.notifications.operations import create_notifications
from floodlit.photos.operations import delete_profile_photo
from floodlit.safety.models import SafetyReport, SafetyResolution
from floodlit.safety.schemas import SafetyReportCreation
from floodlit.safety.withdrawal import withdraw_from_timeslots


def create_report(
    reporter: User, player_id: UUID, creation: SafetyReportCreation, message: Message | None = None
) -> None:
    """File a report. A repeat replaces the reason and note of the reporter's open one."""
    if get_user(player_id) is reporter:
        raise UnprocessableError("target_is_self", f"user_id={player_id} is the signed-in user")
    details = {"reason": creation.reason, "note": creation.note or None}
    db.session.execute(
        insert(SafetyReport)
        .values(
            reporter_id=reporter.id,
            player_id=player_id,
            message_id=message and message.id,
            message_text=message and message.text,
            **details,
        )
        .on_conflict_do_update(
            index_elements=["reporter_id", "player_id", "message_id"],
            index_where=SafetyReport.resolved_at.is_(None),
            set_=details,
        )
    )


def resolve_report(report_id: UUID, resolution: SafetyResolution, moderator: User) -> None:
    """Apply the decision, and close the other open reports that it answers."""
    player_id = db.session.scalar(select(SafetyReport.player_id).filter_by(id=report_id))
    if player_id is None:
        raise NotFoundError("not_found", f"report_id={report_id} does not exist")
    lock_workflows()
    player = lock_user(player_id)
    report = db.session.get_one(SafetyReport, report_id, populate_existing=True)
    if report.resolved_at:
        raise ConflictError("safety_report_resolved", f"report_id={report_id} is already resolved")

    if resolution is SafetyResolution.DISMISS:
        answered_reports = SafetyReport.id == report.id
    elif resolution is SafetyResolution.REMOVE_CONTENT:
        _remove_content(report, player)
        answered_reports = SafetyReport.message_id == report.message_id
    else:
        _suspend_player(report, player)
        # Reports of other messages stay open, because those messages are still shown.
        answered_reports = SafetyReport.message_id.is_(None) | (
            SafetyReport.message_id == report.message_id
        )
    db.session.execute(
        update(SafetyReport)
        .where(SafetyReport.player_id == player.id, SafetyReport.resolved_at.is_(None))
        .where(answered_reports)
        .values(resolution=resolution, resolved_by_id=moderator.id, resolved_at=get_current_time())
    )


def _remove_content(report: SafetyReport, player: User) -> None:
    """Remove the message, or the name and photo, which sends the player back to profile setup."""
    if report.message_id:
        remove_message(report.message_id)
    else:
        player.display_name = ""
        delete_profile_photo(player)
        anonymize_rosters(player.id)
    create_notifications([player.id], NotificationKind.CONTENT_REMOVED)


def _suspend_player(report: SafetyReport, player: User) -> None:
    if player.role is Role.MODERATOR:
        raise ForbiddenError("moderator_not_suspendable", f"user_id={player.id} is a moderator")
    lock_sessions(player)
    if report.message_id:
        remove_message(report.message_id)
    withdraw_from_timeslots(player)
    suspend_user(player)


def erase_safety_data(user_id: UUID) -> None:
    """Delete the user's blocks and the reports about them, which copy their messages."""
    db.session.execute(delete(Block).where(Block.blocker_id == user_id))
    db.session.execute(delete(SafetyReport).where(SafetyReport.player_id == user_id))

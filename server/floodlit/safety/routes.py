from uuid import UUID

from floodlit.accounts.authentication import get_current_moderator, get_current_user
from floodlit.accounts.queries import get_user, lock_user
from floodlit.blocks.queries import has_blocked
from floodlit.chat.queries import get_visible_message
from floodlit.core.pagination import PageQuery
from floodlit.core.rate_limits import limiter
from floodlit.core.routing import ApiBlueprint
from floodlit.safety.blocking import create_block, delete_block
from floodlit.safety.operations import create_report, resolve_report
from floodlit.safety.queries import (
    get_blocked_player_page,
    get_open_report_page,
    get_suspended_player_page,
)
from floodlit.safety.schemas import (
    BlockStatus,
    RestrictedPlayerPage,
    SafetyDecision,
    SafetyReportCreation,
    SafetyReportPage,
)

blueprint = ApiBlueprint(__name__)

limit_reports = limiter.shared_limit("20/hour", scope="safety-reports")


@blueprint.get("/me/blocks")
def list_blocked_players(query: PageQuery) -> RestrictedPlayerPage:
    return get_blocked_player_page(get_current_user().id, query)


@blueprint.get("/me/blocks/<user_id>")
def get_block_status(user_id: UUID) -> BlockStatus:
    return BlockStatus(is_blocked=has_blocked(get_current_user().id, user_id))


@blueprint.put("/me/blocks/<user_id>", locks_session=True)
@limiter.limit("60/hour")
def block_player(user_id: UUID) -> None:
    create_block(get_current_user().id, get_user(user_id).id)


@blueprint.delete("/me/blocks/<user_id>")
def unblock_player(user_id: UUID) -> None:
    delete_block(get_current_user().id, user_id)


@blueprint.post("/players/<user_id>/reports")
@limit_reports
def report_player(user_id: UUID, body: SafetyReportCreation) -> None:
    create_report(get_current_user(), user_id, body)


@blueprint.post("/messages/<message_id>/reports")
@limit_reports
def report_message(message_id: UUID, body: SafetyReportCreation) -> None:
    reporter = get_current_user()
    message = get_visible_message(message_id, reporter.id)
    create_report(reporter, message.sender_id, body, message)


@blueprint.get("/moderation/safety-reports")
def list_safety_reports(query: PageQuery) -> SafetyReportPage:
    """Return the open reports, oldest first."""
    get_current_moderator()
    return get_open_report_page(query)


@blueprint.post("/moderation/safety-reports/<report_id>/resolve")
def resolve_safety_report(report_id: UUID, body: SafetyDecision) -> None:
    resolve_report(report_id, body.resolution, get_current_moderator())


@blueprint.get("/moderation/suspensions")
def list_suspended_players(query: PageQuery) -> RestrictedPlayerPage:
    get_current_moderator()
    return get_suspended_player_page(query)


@blueprint.delete("/moderation/suspensions/<user_id>")
def lift_suspension(user_id: UUID) -> None:
    get_current_moderator()
    lock_user(user_id).suspended_at = None

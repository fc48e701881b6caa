"""Open reports for the moderation queue, and a suspended account."""

from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert

from dev.seed.accounts import get_seed_players, get_seed_user_id
from floodlit.accounts.models import User
from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.safety.models import SafetyReport, SafetyReportReason

REPORTS = (
    (SafetyReportReason.DANGEROUS_BEHAVIOR, "Kept sliding in after we agreed no slide tackles."),
    (SafetyReportReason.HARASSMENT, "Shouted at a beginner for the whole game."),
)


def seed_safety() -> None:
    now = get_current_time()
    *reporters, reported_player = get_seed_players()
    reports = [
        {
            "id": get_seed_user_id(f"report by {reporter.id}"),
            "reporter_id": reporter.id,
            "player_id": reported_player.id,
            "reason": reason,
            "note": note,
            "created_at": now - timedelta(hours=2 + index),
        }
        for index, (reporter, (reason, note)) in enumerate(zip(reporters, REPORTS, strict=False))
    ]
    db.session.execute(insert(SafetyReport).on_conflict_do_nothing(), reports)
    suspended_user = insert(User).values(
        id=get_seed_user_id("suspended"),
        email="seed-suspended@example.com",
        display_name="Cheap Boots Outlet",
        suspended_at=now - timedelta(days=3),
    )
    db.session.execute(suspended_user.on_conflict_do_nothing())

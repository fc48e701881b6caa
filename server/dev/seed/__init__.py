"""Sample data. Each step adds only what is missing, so a developer's own rows stay."""

from dev.seed.accounts import seed_accounts
from dev.seed.challenges import seed_challenges
from dev.seed.chat import seed_chat
from dev.seed.imports import seed_imports
from dev.seed.moderation import seed_moderation
from dev.seed.notifications import seed_notifications
from dev.seed.payments import seed_payments
from dev.seed.payouts import seed_payouts
from dev.seed.safety import seed_safety
from dev.seed.series import seed_series
from dev.seed.timeslots import seed_timeslots
from dev.seed.venues import seed_venues
from floodlit.core.database import db

SEED_STEPS = (
    seed_accounts,
    seed_venues,
    seed_payouts,
    seed_timeslots,
    seed_payments,
    seed_series,
    seed_challenges,
    seed_chat,
    seed_imports,
    seed_moderation,
    seed_safety,
    seed_notifications,
)


def seed_database() -> None:
    for run_step in SEED_STEPS:
        run_step()
        db.session.commit()

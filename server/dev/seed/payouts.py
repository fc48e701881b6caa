from sqlalchemy.dialects.postgresql import insert

from dev.seed.accounts import get_seed_players, get_seed_user
from floodlit.accounts.models import User
from floodlit.core.database import db
from floodlit.payouts.models import PayoutAccount, PayoutAccountStatus


def add_account(user: User, processor_reference: str | None) -> None:
    statement = insert(PayoutAccount).values(
        user_id=user.id,
        holder_name=user.display_name,
        status=PayoutAccountStatus.ACTIVE if processor_reference else PayoutAccountStatus.PENDING,
        processor_reference=processor_reference,
    )
    db.session.execute(statement.on_conflict_do_nothing())


def seed_payouts() -> None:
    """The manager has no account, so their balance is waiting for one."""
    add_account(get_seed_user("organizer"), "acct_seed_organizer")
    add_account(get_seed_players()[0], None)

"""Keeps PayoutAccount.is_owed equal to the ledger, so that the moderators' list reads one page.

The amount owed changes only when a game's takings fall due, after which they are final, and when
a payout is recorded. The caller commits.
"""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Uuid, any_, bindparam, func, select, update
from sqlalchemy.dialects.postgresql import ARRAY

from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.core.sql import NOW, fetch_rows
from floodlit.payouts.ledger import build_owed_condition
from floodlit.payouts.models import PayoutAccount, PayoutAccountStatus
from floodlit.timeslots.models import Timeslot
from floodlit.timeslots.rules import SETTLEMENT_DELAY

_IDS = any_(bindparam("ids", type_=ARRAY(Uuid)))

_IS_UNSETTLED = Timeslot.settled_at.is_(None)
# One index probe. A range scan would visit each settled timeslot again until the next vacuum.
_FIRST_END_QUERY = select(func.min(Timeslot.ends_at)).where(_IS_UNSETTLED)
_DUE_TIMESLOTS_QUERY = (
    select(Timeslot.id, Timeslot.organizer_id, Timeslot.price_minor)
    .where(_IS_UNSETTLED, Timeslot.ends_at.between(bindparam("first_end"), bindparam("last_end")))
    .order_by(Timeslot.id)
    .with_for_update(key_share=True)
)
_SETTLE_STATEMENT = update(Timeslot).where(Timeslot.id == _IDS).values(settled_at=NOW)
_ACCOUNT_LOCK_QUERY = (
    select(PayoutAccount.user_id)
    .where(PayoutAccount.user_id == _IDS)
    .order_by(PayoutAccount.user_id)
    .with_for_update(key_share=True)
)
_FLAG_STATEMENT = (
    update(PayoutAccount)
    .where(PayoutAccount.user_id == _IDS, PayoutAccount.status == PayoutAccountStatus.ACTIVE)
    .values(is_owed=build_owed_condition(PayoutAccount.user_id))
)


def settle_due_timeslots() -> None:
    """Settle the timeslots that have fallen due since the last call, and count their takings."""
    now = get_current_time()
    last_end = now - SETTLEMENT_DELAY
    [(first_end,)] = fetch_rows(_FIRST_END_QUERY, {})
    if first_end is None or first_end > last_end:
        return
    rows = fetch_rows(_DUE_TIMESLOTS_QUERY, {"first_end": first_end, "last_end": last_end})
    parameters = {"ids": [row.id for row in rows], "now": now}
    db.session.connection().execute(_SETTLE_STATEMENT, parameters)
    update_owed_flags({row.organizer_id for row in rows if row.price_minor})


def update_owed_flags(user_ids: Collection[UUID]) -> None:
    ids = list(user_ids)
    # A statement of its own, so that the next one sees a payout whose lock this one waited for.
    fetch_rows(_ACCOUNT_LOCK_QUERY, {"ids": ids})
    db.session.connection().execute(_FLAG_STATEMENT, {"ids": ids, "now": get_current_time()})

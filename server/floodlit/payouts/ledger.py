"""What an organizer has taken, is owed and was paid. It is derived from payments and payouts."""

from collections import defaultdict
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    SQLColumnExpression,
    Uuid,
    any_,
    bindparam,
    case,
    cast,
    func,
    literal,
    null,
    select,
    true,
    union_all,
)
from sqlalchemy.dialects.postgresql import ARRAY

from floodlit.core.clock import get_current_time
from floodlit.core.money import get_currency_decimals
from floodlit.core.pagination import PageQuery, Pager, limit_to_page
from floodlit.core.sql import NOW, VIEWER_ID, AnySelect, fetch_rows
from floodlit.core.time_zones import to_local_time
from floodlit.payments.models import Payment
from floodlit.payments.refunds import IS_TAKING
from floodlit.payouts.models import Payout
from floodlit.payouts.schemas import Balance, LedgerEntry, LedgerEntryKind, LedgerPage
from floodlit.timeslots.models import IS_PRICED, Timeslot
from floodlit.timeslots.rules import SETTLEMENT_DELAY
from floodlit.venues.models import Venue

_OWED_FROM = Timeslot.ends_at + SETTLEMENT_DELAY
_GAME_TOTALS = (
    select(func.sum(Payment.amount_minor).label("amount_minor"), Payment.currency)
    .where(Payment.timeslot_id == Timeslot.id, IS_TAKING)
    .group_by(Payment.currency)
    .lateral("game_totals")
)

# The two kinds of entry have the same columns. A game with takings cannot be made free.
_TAKINGS = (
    select(
        Timeslot.id,
        Timeslot.organizer_id.label("user_id"),
        case(
            (_OWED_FROM <= NOW, LedgerEntryKind.TAKINGS.value),
            else_=LedgerEntryKind.PENDING_TAKINGS.value,
        ).label("kind"),
        _GAME_TOTALS.c.amount_minor,
        _GAME_TOTALS.c.currency,
        Timeslot.starts_at.label("occurred_at"),
        Timeslot.title.label("description"),
        _OWED_FROM.label("owed_from"),
        Timeslot.venue_id,
    )
    .join_from(Timeslot, _GAME_TOTALS, true())
    .where(IS_PRICED)
)
_PAYOUTS = select(
    Payout.id,
    Payout.user_id,
    literal(LedgerEntryKind.PAYOUT.value),
    Payout.amount_minor,
    Payout.currency,
    Payout.created_at,
    Payout.reference,
    cast(null(), Timeslot.ends_at.type),
    cast(null(), Uuid),
)


def _select_balances(takings: AnySelect) -> AnySelect:
    """One row per user and currency. Filter it by `user_id`."""
    entries = union_all(takings, _PAYOUTS).subquery("entries").c

    def sum_entries(kind: LedgerEntryKind) -> Any:
        return func.coalesce(func.sum(entries.amount_minor).filter(entries.kind == kind.value), 0)

    paid_minor = sum_entries(LedgerEntryKind.PAYOUT)
    return select(
        entries.user_id,
        entries.currency,
        sum_entries(LedgerEntryKind.PENDING_TAKINGS).label("pending_minor"),
        (sum_entries(LedgerEntryKind.TAKINGS) - paid_minor).label("owed_minor"),
        paid_minor.label("paid_minor"),
    ).group_by(entries.user_id, entries.currency)


def build_owed_condition(user_id: SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    """Whether the user is owed money in any currency. Upcoming games' payments are not read."""
    balances = _select_balances(_TAKINGS.where(Timeslot.starts_at < NOW - SETTLEMENT_DELAY))
    columns = balances.selected_columns
    return balances.where(columns.user_id == user_id).having(columns.owed_minor > 0).exists()


def _select_balances_of_users() -> AnySelect:
    balances = _select_balances(_TAKINGS)
    columns = balances.selected_columns
    user_ids = bindparam("user_ids", type_=ARRAY(Uuid))
    return balances.where(columns.user_id == any_(user_ids)).order_by(columns.currency)


def _create_ledger_pager() -> Pager:
    """Read at most a page of each kind of entry, then merge the two."""
    takings = _TAKINGS.where(Timeslot.organizer_id == VIEWER_ID)
    payouts = _PAYOUTS.where(Payout.user_id == VIEWER_ID)
    entries = union_all(
        limit_to_page(takings, Timeslot.starts_at, Timeslot.id, is_descending=True),
        limit_to_page(payouts, Payout.created_at, Payout.id, is_descending=True),
    ).subquery("entries")
    statement = select(entries, Venue.name.label("venue_name"), Venue.time_zone).outerjoin(
        Venue, Venue.id == entries.c.venue_id
    )
    return Pager(statement, entries.c.occurred_at, entries.c.id, is_descending=True)


_BALANCES_QUERY = _select_balances_of_users()
_LEDGER = _create_ledger_pager()


def find_balances(user_ids: list[UUID]) -> defaultdict[UUID, list[Balance]]:
    balances_by_user_id = defaultdict(list)
    for row in fetch_rows(_BALANCES_QUERY, {"user_ids": user_ids, "now": get_current_time()}):
        balance = Balance(**row._asdict(), currency_decimals=get_currency_decimals(row.currency))
        balances_by_user_id[row.user_id].append(balance)
    return balances_by_user_id


def find_ledger_page(user_id: UUID, query: PageQuery) -> LedgerPage:
    rows, next_cursor = _LEDGER.fetch_page(query, viewer_id=user_id, now=get_current_time())
    items = [
        LedgerEntry(
            id=row.id,
            kind=row.kind,
            amount_minor=row.amount_minor,
            currency=row.currency,
            currency_decimals=get_currency_decimals(row.currency),
            occurred_at=to_local_time(row.occurred_at, row.time_zone or "UTC"),
            description=row.description or row.venue_name,
            owed_from=row.owed_from,
        )
        for row in rows
    ]
    return LedgerPage(items=items, next_cursor=next_cursor)

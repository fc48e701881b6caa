"""What an organizer has taken, is owed and was paid. It is derived from payments and payouts."""

from collections import defaultdict
from collections.abc import Collection
from typing import Any
from uuid import UUID

from sqlalchemy import Select, Subquery, case, func, literal, null, select, union_all

from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.core.money import get_currency_decimals
from floodlit.core.pagination import PageQuery, limit_to_page, split_page
from floodlit.core.time_zones import to_local_time
from floodlit.payments.models import Payment
from floodlit.payments.refunds import IS_TAKING
from floodlit.payouts.models import Payout
from floodlit.payouts.schemas import Balance, LedgerEntry, LedgerEntryKind, LedgerPage
from floodlit.timeslots.models import Timeslot
from floodlit.timeslots.rules import SETTLEMENT_DELAY
from floodlit.venues.models import Venue


def _select_entries() -> Subquery:
    """One row per game with takings and per payout. Filter it by `user_id`."""
    owed_from = Timeslot.ends_at + SETTLEMENT_DELAY
    takings = (
        select(
            Timeslot.id,
            Timeslot.organizer_id.label("user_id"),
            case(
                (owed_from <= get_current_time(), LedgerEntryKind.TAKINGS.value),
                else_=LedgerEntryKind.PENDING_TAKINGS.value,
            ).label("kind"),
            func.sum(Payment.amount_minor).label("amount_minor"),
            Payment.currency,
            Timeslot.starts_at.label("occurred_at"),
            Timeslot.title.label("description"),
            owed_from.label("owed_from"),
            Timeslot.venue_id,
        )
        .join(Payment.timeslot)
        .where(IS_TAKING)
        .group_by(Timeslot.organizer_id, Timeslot.id, Payment.currency)
    )
    payouts = select(
        Payout.id,
        Payout.user_id,
        literal(LedgerEntryKind.PAYOUT.value),
        Payout.amount_minor,
        Payout.currency,
        Payout.created_at,
        Payout.reference,
        null(),
        null(),
    )
    return union_all(takings, payouts).subquery("entries")


def select_balances() -> Select[*tuple[Any, ...]]:
    """One row per user and currency. Filter it by `user_id`."""
    entries = _select_entries().c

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


def find_balances(user_ids: Collection[UUID]) -> defaultdict[UUID, list[Balance]]:
    statement = select_balances()
    columns = statement.selected_columns
    balances_by_user_id = defaultdict(list)
    for row in db.session.execute(
        statement.where(columns.user_id.in_(user_ids)).order_by(columns.currency)
    ):
        balance = Balance(**row._asdict(), currency_decimals=get_currency_decimals(row.currency))
        balances_by_user_id[row.user_id].append(balance)
    return balances_by_user_id


def find_ledger_page(user_id: UUID, query: PageQuery) -> LedgerPage:
    entries = _select_entries()
    statement = (
        select(entries, Venue.name.label("venue_name"), Venue.time_zone)
        .outerjoin(Venue, Venue.id == entries.c.venue_id)
        .where(entries.c.user_id == user_id)
    )
    rows = db.session.execute(
        limit_to_page(statement, query, entries.c.occurred_at, entries.c.id, is_descending=True)
    ).all()
    page_rows, next_cursor = split_page(rows, query, lambda row: (row.occurred_at, row.id))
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
        for row in page_rows
    ]
    return LedgerPage(items=items, next_cursor=next_cursor)

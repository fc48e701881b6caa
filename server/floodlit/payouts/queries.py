from datetime import timedelta
from uuid import UUID

from sqlalchemy import SQLColumnExpression, exists, select

from floodlit.accounts.models import User
from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.core.money import get_currency_decimals
from floodlit.core.pagination import PageQuery, Pager
from floodlit.core.sql import NOW
from floodlit.payments.models import Payment, Refund
from floodlit.payouts.ledger import find_balances
from floodlit.payouts.models import PayoutAccount, PayoutAccountStatus
from floodlit.payouts.schemas import (
    FailingRefund,
    FailingRefundPage,
    PayoutAccountSummary,
    PayoutOverview,
    PayoutQueue,
    PayoutQueueItem,
    PayoutQueuePage,
    PayoutQueueQuery,
)

# Fewer failures are usually a passing outage that the next automatic attempt resolves.
MIN_REPORTED_FAILURE_COUNT = 3
# A refund that the processor keeps pending or in review never counts a failure.
MIN_REPORTED_AGE = timedelta(days=3)

# For a PayoutAccount that is joined to its User.
IS_OPEN_REQUEST = (PayoutAccount.status == PayoutAccountStatus.PENDING) & User.deleted_at.is_(None)


def _create_account_pager(condition: SQLColumnExpression[bool]) -> Pager:
    statement = (
        select(
            PayoutAccount.user_id,
            PayoutAccount.holder_name,
            PayoutAccount.processor_reference,
            PayoutAccount.requested_at,
            User.display_name,
            User.photo_url,
            User.email,
        )
        .join(User, User.id == PayoutAccount.user_id)
        .where(condition)
    )
    return Pager(statement, PayoutAccount.requested_at, PayoutAccount.user_id)


_QUEUES = {
    PayoutQueue.REQUESTED: _create_account_pager(IS_OPEN_REQUEST),
    PayoutQueue.OWED: _create_account_pager(PayoutAccount.is_owed),
}
_FAILING_REFUNDS = Pager(
    select(
        Refund.id,
        Refund.failure_count,
        Refund.last_error,
        Refund.created_at,
        Refund.next_attempt_at,
        Payment.amount_minor,
        Payment.currency,
        Payment.timeslot_id,
        Payment.processor_txn_id,
        User.display_name.label("payer_name"),
    )
    .join(Refund.payment)
    .join(User, User.id == Payment.user_id)
    .where(
        Refund.confirmed_at.is_(None),
        (Refund.failure_count >= MIN_REPORTED_FAILURE_COUNT)
        | (Refund.created_at <= NOW - MIN_REPORTED_AGE),
    ),
    Refund.created_at,
    Refund.id,
)


def has_active_payout_account(user_id: UUID) -> bool:
    condition = exists().where(
        PayoutAccount.user_id == user_id, PayoutAccount.status == PayoutAccountStatus.ACTIVE
    )
    return bool(db.session.scalar(select(condition)))


def build_payout_overview(user_id: UUID) -> PayoutOverview:
    account = db.session.get(PayoutAccount, user_id)
    return PayoutOverview(
        account=PayoutAccountSummary.model_validate(account) if account else None,
        balances=find_balances([user_id])[user_id],
    )


def find_payout_queue(query: PayoutQueueQuery) -> PayoutQueuePage:
    rows, next_cursor = _QUEUES[query.queue].fetch_page(query)
    balances_by_user_id = find_balances([row.user_id for row in rows])
    items = [
        PayoutQueueItem(**row._asdict(), balances=balances_by_user_id[row.user_id]) for row in rows
    ]
    return PayoutQueuePage(items=items, next_cursor=next_cursor)


def find_failing_refunds(query: PageQuery) -> FailingRefundPage:
    rows, next_cursor = _FAILING_REFUNDS.fetch_page(query, now=get_current_time())
    items = [
        FailingRefund(**row._asdict(), currency_decimals=get_currency_decimals(row.currency))
        for row in rows
    ]
    return FailingRefundPage(items=items, next_cursor=next_cursor)

from datetime import timedelta
from uuid import UUID

from sqlalchemy import exists, select

from floodlit.accounts.models import User
from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.core.money import get_currency_decimals
from floodlit.core.pagination import PageQuery, limit_to_page, split_page
from floodlit.payments.models import Payment, Refund
from floodlit.payouts.ledger import find_balances, select_balances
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
    statement = select(
        PayoutAccount.user_id,
        PayoutAccount.holder_name,
        PayoutAccount.processor_reference,
        PayoutAccount.requested_at,
        User.display_name,
        User.photo_url,
        User.email,
    ).join(User, User.id == PayoutAccount.user_id)
    if query.queue is PayoutQueue.REQUESTED:
        statement = statement.where(
            PayoutAccount.status == PayoutAccountStatus.PENDING, User.deleted_at.is_(None)
        )
    else:
        balances = select_balances()
        columns = balances.selected_columns
        statement = statement.where(
            PayoutAccount.status == PayoutAccountStatus.ACTIVE,
            balances.where(columns.user_id == PayoutAccount.user_id)
            .having(columns.owed_minor > 0)
            .exists(),
        )
    rows = db.session.execute(
        limit_to_page(statement, query, PayoutAccount.requested_at, PayoutAccount.user_id)
    ).all()
    page_rows, next_cursor = split_page(rows, query, lambda row: (row.requested_at, row.user_id))
    balances_by_user_id = find_balances([row.user_id for row in page_rows])
    items = [
        PayoutQueueItem(**row._asdict(), balances=balances_by_user_id[row.user_id])
        for row in page_rows
    ]
    return PayoutQueuePage(items=items, next_cursor=next_cursor)


def find_failing_refunds(query: PageQuery) -> FailingRefundPage:
    statement = (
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
            | (Refund.created_at <= get_current_time() - MIN_REPORTED_AGE),
        )
    )
    rows = db.session.execute(limit_to_page(statement, query, Refund.created_at, Refund.id)).all()
    page_rows, next_cursor = split_page(rows, query, lambda row: (row.created_at, row.id))
    items = [
        FailingRefund(**row._asdict(), currency_decimals=get_currency_decimals(row.currency))
        for row in page_rows
    ]
    return FailingRefundPage(items=items, next_cursor=next_cursor)

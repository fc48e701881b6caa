"""Changes to payout accounts, and new payouts. The caller commits."""

from uuid import UUID

from floodlit.accounts.models import User
from floodlit.accounts.queries import lock_user
from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.core.errors import ConflictError, ForbiddenError, InvalidFieldError, NotFoundError
from floodlit.notifications.kinds import NotificationKind
from floodlit.notifications.operations import create_notifications
from floodlit.payouts.ledger import find_balances
from floodlit.payouts.models import Payout, PayoutAccount, PayoutAccountStatus
from floodlit.payouts.owed_accounts import update_owed_flags
from floodlit.payouts.schemas import PayoutCreation


def request_account(user_id: UUID, holder_name: str) -> None:
    """Ask for a payout account, correct a pending request, or ask again after a rejection."""
    # The user's lock serializes two first requests, which have no account row to lock.
    if not lock_user(user_id).is_email_verified:
        raise ForbiddenError("email_not_verified", f"user_id={user_id} has no verified email")
    account = _find_and_lock_account(user_id)
    if account is None:
        db.session.add(PayoutAccount(user_id=user_id, holder_name=holder_name))
        return
    if account.status is PayoutAccountStatus.ACTIVE:
        raise ConflictError("payout_account_active", f"user_id={user_id} has an active account")
    if account.status is PayoutAccountStatus.REJECTED:
        account.status = PayoutAccountStatus.PENDING
        account.requested_at = get_current_time()
        account.rejection_reason = None
    account.holder_name = holder_name


def activate_account(user_id: UUID, processor_reference: str, moderator: User) -> None:
    account = _decide_request(user_id, PayoutAccountStatus.ACTIVE, moderator)
    account.processor_reference = processor_reference
    update_owed_flags([user_id])
    create_notifications([user_id], NotificationKind.PAYOUT_ACCOUNT_ACTIVATED)


def reject_account(user_id: UUID, reason: str, moderator: User) -> None:
    account = _decide_request(user_id, PayoutAccountStatus.REJECTED, moderator)
    account.rejection_reason = reason
    create_notifications([user_id], NotificationKind.PAYOUT_ACCOUNT_REJECTED, text=reason)


def add_payout(user_id: UUID, creation: PayoutCreation, moderator: User) -> None:
    """The account's lock keeps two moderators from recording the same balance twice."""
    if _lock_account(user_id).status is not PayoutAccountStatus.ACTIVE:
        raise ConflictError("payout_account_inactive", f"user_id={user_id} has no active account")
    balances = find_balances([user_id])[user_id]
    owed_minor = sum(item.owed_minor for item in balances if item.currency == creation.currency)
    if creation.amount_minor > owed_minor:
        raise InvalidFieldError(
            "amountMinor",
            "payout_exceeds_balance",
            f"amount_minor={creation.amount_minor} exceeds owed_minor={owed_minor}",
        )
    db.session.add(
        Payout(
            user_id=user_id,
            amount_minor=creation.amount_minor,
            currency=creation.currency,
            reference=creation.reference or None,
            recorded_by_id=moderator.id,
        )
    )
    update_owed_flags([user_id])
    create_notifications(
        [user_id],
        NotificationKind.PAYOUT_RECORDED,
        amount_minor=creation.amount_minor,
        currency=creation.currency,
    )


def _find_and_lock_account(user_id: UUID) -> PayoutAccount | None:
    return db.session.get(PayoutAccount, user_id, with_for_update=True, populate_existing=True)


def _lock_account(user_id: UUID) -> PayoutAccount:
    account = _find_and_lock_account(user_id)
    if account is None:
        raise NotFoundError("payout_account_not_found", f"user_id={user_id} has no payout account")
    return account


def _decide_request(user_id: UUID, status: PayoutAccountStatus, moderator: User) -> PayoutAccount:
    account = _lock_account(user_id)
    if account.status is not PayoutAccountStatus.PENDING:
        raise ConflictError(
            "payout_account_decided", f"the account of user_id={user_id} is {account.status}"
        )
    account.status = status
    account.decided_at = get_current_time()
    account.decided_by_id = moderator.id
    return account

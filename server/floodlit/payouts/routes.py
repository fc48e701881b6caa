from uuid import UUID

from floodlit.accounts.authentication import get_current_moderator, get_current_user
from floodlit.adapters.payments.gateway import GatewayError
from floodlit.core.database import db
from floodlit.core.errors import NotFoundError
from floodlit.core.pagination import PageQuery
from floodlit.core.rate_limits import limiter
from floodlit.core.routing import ApiBlueprint
from floodlit.payments.gateway import build_outage_error
from floodlit.payments.models import Refund
from floodlit.payments.refund_tasks import submit_refund
from floodlit.payouts import operations, queries
from floodlit.payouts.ledger import find_ledger_page
from floodlit.payouts.owed_accounts import settle_due_timeslots
from floodlit.payouts.schemas import (
    FailingRefundPage,
    LedgerPage,
    PayoutAccountActivation,
    PayoutAccountRejection,
    PayoutAccountRequest,
    PayoutCreation,
    PayoutOverview,
    PayoutQueuePage,
    PayoutQueueQuery,
    RefundRetry,
)

blueprint = ApiBlueprint(__name__)


@blueprint.get("/me/payout-account", uses_generic_plans=True)
def get_payout_overview() -> PayoutOverview:
    return queries.build_payout_overview(get_current_user().id)


@blueprint.put("/me/payout-account")
@limiter.limit("10/hour")
def request_payout_account(body: PayoutAccountRequest) -> PayoutOverview:
    user_id = get_current_user().id
    operations.request_account(user_id, body.holder_name)
    return queries.build_payout_overview(user_id)


@blueprint.get("/me/ledger")
def list_ledger_entries(query: PageQuery) -> LedgerPage:
    return find_ledger_page(get_current_user().id, query)


@blueprint.get("/moderation/payout-accounts", uses_generic_plans=True)
def list_payout_queue(query: PayoutQueueQuery) -> PayoutQueuePage:
    get_current_moderator()
    settle_due_timeslots()
    return queries.find_payout_queue(query)


@blueprint.post("/moderation/payout-accounts/<user_id>/activate")
def activate_payout_account(user_id: UUID, body: PayoutAccountActivation) -> None:
    operations.activate_account(user_id, body.processor_reference, get_current_moderator())


@blueprint.post("/moderation/payout-accounts/<user_id>/reject")
def reject_payout_account(user_id: UUID, body: PayoutAccountRejection) -> None:
    operations.reject_account(user_id, body.reason, get_current_moderator())


@blueprint.post("/moderation/payout-accounts/<user_id>/payouts", status=201)
def record_payout(user_id: UUID, body: PayoutCreation) -> PayoutOverview:
    """Record money that was sent outside the app."""
    operations.add_payout(user_id, body, get_current_moderator())
    return queries.build_payout_overview(user_id)


@blueprint.get("/moderation/refunds")
def list_failing_refunds(query: PageQuery) -> FailingRefundPage:
    get_current_moderator()
    return queries.find_failing_refunds(query)


@blueprint.post("/moderation/refunds/<refund_id>/retry")
def retry_refund(refund_id: UUID) -> RefundRetry:
    """Submit the refund to the processor now, ahead of its next automatic attempt."""
    get_current_moderator()
    refund = db.session.get(Refund, refund_id)
    if refund is None or refund.confirmed_at:
        raise NotFoundError("refund_not_found", f"refund_id={refund_id} is not outstanding")
    try:
        submit_refund(refund)
    except GatewayError as error:
        raise build_outage_error() from error
    return RefundRetry(is_confirmed=refund.confirmed_at is not None)

from datetime import timedelta

import pytest

from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.payments.models import Refund, RefundReason
from floodlit.payments.refunds import refund_payment

REFUNDS_URL = "/api/v1/moderation/refunds"


@pytest.fixture
def create_outstanding_refund(create_takings):
    def create(**overrides):
        refund = Refund(payment=create_takings(650), reason=RefundReason.LEFT, **overrides)
        db.session.add(refund)
        db.session.flush()
        return refund

    return create


def test_lists_unconfirmed_refunds_from_the_third_failure(
    create_outstanding_refund, moderator_client
):
    failing_refund = create_outstanding_refund(failure_count=3)
    create_outstanding_refund(failure_count=2)
    create_outstanding_refund(failure_count=5, confirmed_at=get_current_time())

    items = moderator_client.get(REFUNDS_URL).json["items"]

    assert [item["id"] for item in items] == [str(failing_refund.id)]


def test_lists_a_refund_that_is_unconfirmed_after_three_days(
    create_outstanding_refund, moderator_client
):
    refund = create_outstanding_refund(created_at=get_current_time() - timedelta(days=3))

    items = moderator_client.get(REFUNDS_URL).json["items"]

    assert [item["id"] for item in items] == [str(refund.id)]


def test_retry_refunds_at_once(create_timeslot, create_payment, processor, moderator_client):
    payment = create_payment(create_timeslot(price_minor=650))
    refund_payment(payment, RefundReason.LEFT)
    db.session.flush()

    response = moderator_client.post(f"{REFUNDS_URL}/{payment.refund.id}/retry")

    assert response.json == {"isConfirmed": True}
    assert processor.get_payment(str(payment.id)).refunded_minor == 650


def test_confirmed_refund_is_not_retried(create_outstanding_refund, moderator_client):
    refund = create_outstanding_refund(confirmed_at=get_current_time())

    assert moderator_client.post(f"{REFUNDS_URL}/{refund.id}/retry").status_code == 404

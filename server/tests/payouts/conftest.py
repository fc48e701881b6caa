from datetime import timedelta

import pytest

from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.payments.models import Payment, PaymentStatus


@pytest.fixture
def organizer(create_user):
    return create_user(email_verified_at=get_current_time())


@pytest.fixture
def organizer_client(create_client, organizer):
    return create_client(organizer)


@pytest.fixture
def create_takings(organizer, create_timeslot, create_attendance):
    """Return a factory of one payment for a new game that ended `hours_ago`."""

    def create(amount_minor, hours_ago=49, currency="GBP", status=PaymentStatus.SETTLED):
        ends_at = get_current_time() - timedelta(hours=hours_ago)
        timeslot = create_timeslot(
            organizer=organizer,
            starts_at=ends_at - timedelta(hours=1),
            ends_at=ends_at,
            price_minor=amount_minor,
            currency=currency,
        )
        attendance = create_attendance(timeslot)
        payment = Payment(
            attendance=attendance,
            timeslot=timeslot,
            user_id=attendance.user_id,
            amount_minor=amount_minor,
            currency=currency,
            status=status,
            hold_expires_at=timeslot.starts_at,
        )
        db.session.add(payment)
        db.session.flush()
        return payment

    return create

"""Random sequences of bookings, payments, edits and clock changes on one paid timeslot."""

from contextlib import contextmanager
from datetime import timedelta

from hypothesis import settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)
from sqlalchemy import select

from dev.fakes.payments.processor import DECLINED_CARD, SETTLING_CARD, TIMEOUT_CARD
from floodlit.bookings import workflows
from floodlit.bookings.operations import join_timeslot, leave_timeslot
from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.core.errors import ApiError
from floodlit.payments.checkout import start_checkout
from floodlit.payments.models import Payment
from floodlit.payments.refund_tasks import submit_due_refunds
from floodlit.payments.refunds import IS_TAKING
from floodlit.payments.tasks import reconcile_due_payments
from floodlit.timeslots import spots
from floodlit.timeslots.models import ACTIVE_STATES, AttendanceState, CancellationReason
from floodlit.timeslots.rules import get_closure
from floodlit.timeslots.schemas import GuestInput

PLAYER_COUNT = 4

player_indexes = st.integers(0, PLAYER_COUNT - 1)
guest_lists = st.none() | st.lists(st.just(GuestInput(name="Guest")), max_size=2)
card_numbers = st.sampled_from([SETTLING_CARD, SETTLING_CARD, DECLINED_CARD, TIMEOUT_CARD])


@contextmanager
def run_transaction():
    """Commit, or roll back on a refusal, as a request does."""
    try:
        yield
        db.session.commit()
    except ApiError:
        db.session.rollback()


class BookingMachine(RuleBasedStateMachine):
    def __init__(self, clock, processor, deliver_webhook, create_timeslot, players):
        super().__init__()
        self.clock, self.processor, self.deliver_webhook = clock, processor, deliver_webhook
        self.create_timeslot, self.players = create_timeslot, players
        self.timeslot = None
        self.payment_ids = []
        # Payments whose payer left too late for a refund.
        self.forfeited_ids = set()

    @initialize(
        capacity=st.integers(2, 5),
        min_players=st.sampled_from([None, None, 2]),
        hours_to_start=st.sampled_from([20, 26]),
    )
    def publish(self, capacity, min_players, hours_to_start):
        now = get_current_time()
        self.timeslot = self.create_timeslot(
            starts_at=now + timedelta(hours=hours_to_start),
            capacity=capacity,
            price_minor=650,
            allows_guests=True,
            min_players=min_players,
            min_players_deadline=min_players and now + timedelta(hours=2),
        )
        db.session.commit()
        self.book(index=0, guests=None)

    @rule(index=player_indexes, guests=guest_lists)
    def check_out(self, index, guests):
        with run_transaction():
            payment = start_checkout(self.timeslot.id, self.players[index], guests)
            self.payment_ids.append(payment.id)

    @rule(index=player_indexes, guests=guest_lists)
    def book(self, index, guests):
        """Pay at once, or else join the waitlist."""
        payment_count = len(self.payment_ids)
        self.check_out(index, guests)
        if len(self.payment_ids) > payment_count:
            self.submit_card(age=0, card_number=SETTLING_CARD, webhook_count=1)
        else:
            with run_transaction():
                join_timeslot(self.timeslot.id, self.players[index], guests)

    @rule(index=player_indexes, guests=guest_lists, minutes=st.sampled_from([1, 11]))
    def pay_two_attempts(self, index, guests, minutes):
        self.check_out(index, guests=None)
        self.advance_clock(minutes)
        self.check_out(index, guests)
        for age in (1, 0):
            self.submit_card(age, SETTLING_CARD, webhook_count=1)

    @rule(age=st.integers(0, 3), card_number=card_numbers, webhook_count=st.integers(0, 2))
    def submit_card(self, age, card_number, webhook_count):
        payment_id = self.payment_ids[-1 - age % len(self.payment_ids)]
        self.processor.charge_card(str(payment_id), card_number)
        for _ in range(webhook_count):
            assert self.deliver_webhook().status_code == 204

    @rule(minutes=st.sampled_from([1, 11, 11, 121]))
    def advance_clock(self, minutes):
        self.clock.shift(timedelta(minutes=minutes))

    @rule(index=player_indexes)
    def leave(self, index):
        player = self.players[index]
        is_late = self.timeslot.starts_at - get_current_time() <= timedelta(hours=24)
        payments = self.list_payments(Payment.user_id == player.id, Payment.is_covering_spot)
        with run_transaction():
            leave_timeslot(self.timeslot.id, player)
            if is_late:
                self.forfeited_ids |= {each.id for each in payments if not each.is_timeslot_moved}

    @rule(index=player_indexes)
    def remove(self, index):
        with run_transaction():
            workflows.remove_attendee([self.lock()], self.players[index].id)

    @rule(
        capacity=st.integers(2, 5), price_minor=st.sampled_from([650, 900]), is_moved=st.booleans()
    )
    def edit(self, capacity, price_minor, is_moved):
        with run_transaction():
            timeslot = self.lock()
            timeslot.price_minor = price_minor
            spots.set_capacity(timeslot, capacity)
            if is_moved:
                timeslot.starts_at += timedelta(minutes=5)
                timeslot.ends_at += timedelta(minutes=5)
                workflows.record_timeslot_moves([timeslot], is_by_organizer=True)
            spots.promote_waitlists([timeslot])

    @precondition(lambda self: len(self.payment_ids) >= 4)
    @rule()
    def cancel(self):
        with run_transaction():
            workflows.cancel_timeslot(self.lock(), CancellationReason.ORGANIZER)

    @rule()
    def run_jobs(self):
        with run_transaction():
            workflows.decide_minimum(self.lock())
        reconcile_due_payments()
        submit_due_refunds()

    @invariant()
    def check_spots(self):
        db.session.expire_all()
        timeslot = self.timeslot
        attendances = spots.list_attendances(timeslot, *ACTIVE_STATES)
        held, going, waitlisted = (
            [each.spot_count for each in attendances if each.state is state]
            for state in ACTIVE_STATES
        )
        assert sum(going) + sum(held) <= timeslot.capacity
        assert (timeslot.going_count, timeslot.held_count) == (sum(going), sum(held))
        assert timeslot.waitlist_count == sum(waitlisted)
        if get_closure(timeslot, get_current_time()) is None:
            assert all(spot_count > timeslot.free_spot_count for spot_count in waitlisted)

    @invariant()
    def check_takings(self):
        """Each going party has paid once, and any other money that is kept was forfeited."""
        takings = self.list_payments(IS_TAKING)
        if self.timeslot.cancelled_at:
            assert takings == []
            return
        going = spots.list_attendances(self.timeslot, AttendanceState.GOING)
        spot_payments = [each for each in takings if each.id not in self.forfeited_ids]
        assert sorted((each.user_id, each.spot_count) for each in spot_payments) == sorted(
            (each.user_id, each.spot_count) for each in going
        )
        assert self.forfeited_ids <= {each.id for each in takings}

    def teardown(self):
        """Once the jobs have caught up, the processor's balance equals ours."""
        if self.timeslot is None:
            return
        self.clock.shift(timedelta(hours=12))
        self.run_jobs()
        self.check_spots()
        self.check_takings()
        kept_by_id = {each.id: each.amount_minor for each in self.list_payments(IS_TAKING)}
        for payment_id in self.payment_ids:
            charge = self.processor.get_payment(str(payment_id))
            assert charge.charged_minor - charge.refunded_minor == kept_by_id.get(payment_id, 0)

    def lock(self):
        return spots.lock_timeslot(self.timeslot.id)

    def list_payments(self, *conditions):
        query = select(Payment).where(Payment.timeslot_id == self.timeslot.id, *conditions)
        return db.session.scalars(query).all()


def test_spots_are_never_oversold_and_balances_agree(
    clock, processor, deliver_webhook, create_timeslot, create_user
):
    players = [create_user() for _ in range(PLAYER_COUNT)]

    run_state_machine_as_test(
        lambda: BookingMachine(clock, processor, deliver_webhook, create_timeslot, players),
        settings=settings(max_examples=40, stateful_step_count=20),
    )

"""One row of everything that a route can name, and a user for each role."""

from dataclasses import dataclass
from datetime import timedelta
from functools import cache
from itertools import count

from dev.fakes.payments.processor import FakePayment
from floodlit.accounts.models import Role
from floodlit.accounts.passwords import hash_password
from floodlit.chat.operations import post_message
from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.follows.operations import follow_venue
from floodlit.moderation.decisions import record_action
from floodlit.moderation.models import VenueActionKind
from floodlit.payments.models import Payment, PaymentStatus, Refund, RefundReason
from floodlit.payouts.models import PayoutAccountStatus
from floodlit.photos.models import Photo
from floodlit.safety.models import SafetyReport, SafetyReportReason
from floodlit.series.operations import create_series
from floodlit.series.schemas import SeriesCreation
from floodlit.timeslots.models import AttendanceState
from floodlit.venues import gallery
from floodlit.venues.models import ReportCategory, VenueClaim, VenueReport, VenueStatus

PASSWORD = "correct horse"

get_password_hash = cache(lambda: hash_password(PASSWORD))


def save_row(row):
    db.session.add(row)
    db.session.flush()
    return row


@dataclass
class Scenario:
    users: dict
    # Path parameters by name, and other ids that the table of routes refers to.
    ids: dict


class ScenarioBuilder:
    """The game is the organizer's own, at a verified venue that `manager` manages."""

    def __init__(self, get_fixture):
        self.get_fixture = get_fixture
        self.numbers = count()

    def __getattr__(self, fixture_name):
        return self.get_fixture(fixture_name)

    def build(self, row_count=1):
        """`row_count` is the length of each list that a route reads or changes."""
        self.create_users()
        self.venue = self.create_venue(managers=[self.users["manager"]])
        self.create_venue(managers=[self.users["other_manager"]], name="Mile End")
        self.timeslot = self.create_game(price_minor=650, capacity=30)
        self.create_payout_account(self.users["organizer"])
        payment = self.create_paid_spot(self.timeslot, self.users["attendee"])
        message = post_message(self.timeslot.id, self.users["attendee"], "See you there")
        for _ in range(row_count):
            ids = self.add_player_rows() | self.add_venue_rows() | self.add_game_rows(row_count)
        self.challenge = self.start_challenge(self.timeslot, [self.users["attendee"]])
        db.session.commit()
        ids |= {
            "organizer_id": self.users["organizer"].id,
            "venue_id": self.venue.id,
            "timeslot_id": self.timeslot.id,
            "payment_id": payment.id,
            "message_id": message.id,
            "notification_id": message.id,
        }
        return Scenario(self.users, {name: str(value) for name, value in ids.items()})

    def create_users(self):
        roles = ("stranger", "attendee", "organizer", "manager", "other_manager", "moderator")
        self.users = {
            role: self.create_user(
                email=f"{role}@example.com",
                email_verified_at=get_current_time(),
                role=Role.MODERATOR if role == "moderator" else Role.PLAYER,
            )
            for role in roles
        }
        for user in self.users.values():
            user.password_hash = get_password_hash()

    def create_game(self, **overrides):
        defaults = {"venue": self.venue, "organizer": self.users["organizer"]}
        return self.create_timeslot(**defaults | overrides)

    def create_paid_spot(self, timeslot, user):
        payment = Payment(
            attendance=self.create_attendance(timeslot, user),
            timeslot=timeslot,
            user_id=user.id,
            amount_minor=650,
            currency="GBP",
            status=PaymentStatus.SETTLED,
            is_covering_spot=True,
            settled_at=get_current_time(),
            hold_expires_at=get_current_time(),
        )
        return save_row(payment)

    def create_photo(self, uploader):
        url = f"https://photos.example/{next(self.numbers)}.jpg"
        expires_at = get_current_time() + timedelta(hours=1)
        return save_row(
            Photo(uploader_id=uploader.id, url=url, thumbnail_url=url, expires_at=expires_at)
        )

    def add_player_rows(self):
        player, suspended_player = (
            self.create_user(),
            self.create_user(suspended_at=get_current_time()),
        )
        self.create_paid_spot(self.timeslot, player)
        post_message(self.timeslot.id, player, "Hello")
        self.create_payout_account(player, PayoutAccountStatus.PENDING)
        for user in self.users.values():
            self.create_notification(user)
            self.create_block(user, suspended_player)
        report = SafetyReport(
            reporter_id=self.users["attendee"].id,
            player_id=player.id,
            reason=SafetyReportReason.SPAM,
        )
        return {
            "user_id": player.id,
            "suspended_user_id": suspended_player.id,
            "safety_report_id": save_row(report).id,
        }

    def add_venue_rows(self):
        player, manager = self.create_user(), self.users["manager"]
        # Far enough that a merge into it counts as a move.
        other_venue = self.create_venue([manager], name=f"Pitch {next(self.numbers)}", lat=51.55)
        pending_venue = self.create_venue(
            status=VenueStatus.PENDING, created_by_id=self.users["attendee"].id
        )
        photo = self.create_photo(manager)
        gallery.add_photos(self.venue, [photo.id], manager)
        record_action(self.venue.id, self.users["moderator"], VenueActionKind.EDITED)
        for user in self.users.values():
            follow_venue(other_venue.id, user)
        follow_venue(self.venue.id, player)
        subject = {"venue_id": self.venue.id, "user_id": player.id}
        report = VenueReport(**subject, category=ReportCategory.OTHER, reason="Locked gate")
        return {
            "other_venue_id": other_venue.id,
            "pending_venue_id": pending_venue.id,
            "photo_id": photo.id,
            "upload_id": self.create_photo(manager).id,
            "report_id": save_row(report).id,
            "claim_id": save_row(VenueClaim(**subject, message="I run it")).id,
            "feed_id": self.create_feed(url=f"https://feeds.example/{next(self.numbers)}").id,
        }

    def add_game_rows(self, week_count):
        free_game = self.create_game(starts_at=get_current_time() + timedelta(days=2))
        self.create_attendance(free_game, self.users["attendee"], AttendanceState.GOING)
        paid_game = self.create_game(price_minor=650)
        self.create_paid_spot(paid_game, self.create_user())
        self.create_attendance(paid_game, state=AttendanceState.HELD)
        self.create_attendance(self.create_game(venue=self.create_venue(name="Another pitch")))
        past_game = self.create_game(
            price_minor=650, starts_at=get_current_time() - timedelta(days=5)
        )
        self.create_paid_spot(past_game, self.users["attendee"])
        refunded_payment = self.create_paid_spot(past_game, self.create_user())
        refund = Refund(payment=refunded_payment, reason=RefundReason.LEFT, failure_count=9)
        self.processor.add_payment(
            FakePayment(
                payment_id=str(refunded_payment.id), amount=650, currency="GBP", status="succeeded"
            )
        )
        first_date = get_current_time().date() + timedelta(days=1)
        series = SeriesCreation(
            venue_id=self.venue.id,
            capacity=10,
            weekdays=[first_date.isoweekday()],
            local_start_time="19:00",
            duration_minutes=60,
            first_date=first_date,
            last_date=first_date + timedelta(weeks=week_count),
        )
        return {
            "free_timeslot_id": free_game.id,
            "refund_id": save_row(refund).id,
            "series_id": create_series(series, self.users["manager"]).id,
        }

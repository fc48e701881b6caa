"""What can be notified, and through which channels."""

from dataclasses import dataclass
from enum import StrEnum


class NotificationKind(StrEnum):
    WAITLIST_PROMOTED = "waitlist_promoted"
    SPOT_OFFERED = "spot_offered"
    OFFER_EXPIRED = "offer_expired"
    REMOVED_FROM_GAME = "removed_from_game"
    GAME_CANCELLED = "game_cancelled"
    GAME_BELOW_MINIMUM = "game_below_minimum"
    GAME_CONFIRMED = "game_confirmed"
    GAME_CHANGED = "game_changed"
    GAME_REMINDER = "game_reminder"
    CHAT_MESSAGE = "chat_message"
    PAYMENT_RECEIPT = "payment_receipt"
    REFUND_ISSUED = "refund_issued"
    PAYOUT_ACCOUNT_ACTIVATED = "payout_account_activated"
    PAYOUT_ACCOUNT_REJECTED = "payout_account_rejected"
    PAYOUT_RECORDED = "payout_recorded"
    VENUE_APPROVED = "venue_approved"
    VENUE_REJECTED = "venue_rejected"
    VENUE_MERGED = "venue_merged"
    VENUE_MANAGER_ADDED = "venue_manager_added"
    VENUE_MANAGER_REMOVED = "venue_manager_removed"
    VENUE_CLAIM_REJECTED = "venue_claim_rejected"
    VENUE_GAMES_TRANSFERRED = "venue_games_transferred"
    FOLLOWED_VENUE_GAME = "followed_venue_game"
    FOLLOWED_VENUE_SERIES = "followed_venue_series"
    CONTENT_REMOVED = "content_removed"


class NotificationCategory(StrEnum):
    """A group of kinds that the user turns off together."""

    SPOTS = "spots"
    GAME_CHANGES = "game_changes"
    REMINDERS = "reminders"
    CHAT = "chat"
    FOLLOWED_VENUES = "followed_venues"
    VENUE_DECISIONS = "venue_decisions"
    PAYMENTS = "payments"


class NotificationDestination(StrEnum):
    """The screen that a tap opens."""

    TIMESLOT = "timeslot"
    CHAT = "chat"
    VENUE = "venue"
    PAYMENTS = "payments"
    PAYOUT_ACCOUNT = "payout_account"
    MANAGER_DASHBOARD = "manager_dashboard"
    INBOX = "inbox"


class Channel(StrEnum):
    PUSH = "push"
    MAIL = "mail"


@dataclass(frozen=True)
class KindDefinition:
    # None: the user cannot turn the kind off.
    category: NotificationCategory | None
    destination: NotificationDestination
    channels: tuple[Channel, ...] = (Channel.PUSH,)
    is_in_inbox: bool = True


_ALL_CHANNELS = (Channel.PUSH, Channel.MAIL)

_Kind = NotificationKind
_Category = NotificationCategory
_Destination = NotificationDestination

_SPOT_GRANTED = KindDefinition(_Category.SPOTS, _Destination.TIMESLOT, _ALL_CHANNELS)
_SPOT_LOST = KindDefinition(_Category.SPOTS, _Destination.TIMESLOT)
_GAME_CHANGE = KindDefinition(_Category.GAME_CHANGES, _Destination.TIMESLOT, _ALL_CHANNELS)
_PAYOUT = KindDefinition(_Category.PAYMENTS, _Destination.PAYOUT_ACCOUNT)
_VENUE_DECISION = KindDefinition(_Category.VENUE_DECISIONS, _Destination.VENUE)
_VENUE_MANAGEMENT = KindDefinition(_Category.VENUE_DECISIONS, _Destination.MANAGER_DASHBOARD)

KIND_DEFINITIONS = {
    _Kind.WAITLIST_PROMOTED: _SPOT_GRANTED,
    _Kind.SPOT_OFFERED: _SPOT_GRANTED,
    _Kind.OFFER_EXPIRED: _SPOT_LOST,
    _Kind.REMOVED_FROM_GAME: _SPOT_LOST,
    _Kind.GAME_CANCELLED: _GAME_CHANGE,
    _Kind.GAME_BELOW_MINIMUM: _GAME_CHANGE,
    _Kind.GAME_CHANGED: _GAME_CHANGE,
    _Kind.GAME_CONFIRMED: KindDefinition(_Category.GAME_CHANGES, _Destination.TIMESLOT),
    _Kind.GAME_REMINDER: KindDefinition(_Category.REMINDERS, _Destination.TIMESLOT),
    _Kind.CHAT_MESSAGE: KindDefinition(_Category.CHAT, _Destination.CHAT, is_in_inbox=False),
    _Kind.PAYMENT_RECEIPT: KindDefinition(None, _Destination.TIMESLOT, (Channel.MAIL,)),
    _Kind.REFUND_ISSUED: KindDefinition(_Category.PAYMENTS, _Destination.PAYMENTS, _ALL_CHANNELS),
    _Kind.PAYOUT_ACCOUNT_ACTIVATED: _PAYOUT,
    _Kind.PAYOUT_ACCOUNT_REJECTED: _PAYOUT,
    _Kind.PAYOUT_RECORDED: _PAYOUT,
    _Kind.VENUE_APPROVED: _VENUE_DECISION,
    _Kind.VENUE_MERGED: _VENUE_DECISION,
    _Kind.VENUE_MANAGER_REMOVED: _VENUE_DECISION,
    _Kind.VENUE_CLAIM_REJECTED: _VENUE_DECISION,
    _Kind.VENUE_REJECTED: KindDefinition(_Category.VENUE_DECISIONS, _Destination.INBOX),
    _Kind.VENUE_MANAGER_ADDED: _VENUE_MANAGEMENT,
    _Kind.VENUE_GAMES_TRANSFERRED: _VENUE_MANAGEMENT,
    _Kind.FOLLOWED_VENUE_GAME: KindDefinition(_Category.FOLLOWED_VENUES, _Destination.TIMESLOT),
    _Kind.FOLLOWED_VENUE_SERIES: KindDefinition(_Category.FOLLOWED_VENUES, _Destination.VENUE),
    _Kind.CONTENT_REMOVED: KindDefinition(None, _Destination.INBOX),
}

"""Who may call each route, by view name, with a request that is valid in the scenario.

A string in braces stands for that id of the scenario. A path parameter defaults to the id of its
own name.
"""

from dataclasses import dataclass, field
from datetime import timedelta

from floodlit.core.clock import get_current_time
from tests.access.scenario import PASSWORD

MODERATOR = {"moderator"}
ORGANIZER = {"organizer"}
MANAGER = {"manager"}
ATTENDEE = {"attendee"}
MEMBERS = ATTENDEE | ORGANIZER
SIGNED_IN = MEMBERS | MANAGER | MODERATOR | {"stranger", "other_manager"}
EVERYONE = SIGNED_IN | {"anonymous"}
NOBODY = set()


@dataclass(frozen=True)
class Row:
    allowed_roles: set
    body: dict | None = None
    query: dict = field(default_factory=dict)
    path: dict = field(default_factory=dict)
    # The rule that refuses some of the allowed roles after they have passed the access check.
    refusal_codes: tuple = ()


_START = get_current_time() + timedelta(days=4)
_NOW = get_current_time().isoformat()
_EMAIL = {"email": "stranger@example.com"}
_POINT = {"lat": 51.533, "lng": -0.067}
_GAME = {"venueId": "{venue_id}", "capacity": 10}
_REASON = {"reason": "Not suitable"}
_PENDING_VENUE = {"venue_id": "{pending_venue_id}"}
_FREE_GAME = {"timeslot_id": "{free_timeslot_id}"}
_FEED = {
    "name": "Sunday group",
    "url": "https://feeds.example/sunday.ics",
    "pageUrl": "https://feeds.example/sunday",
    "timeZone": "Europe/London",
}

PUBLIC_ROUTES = {
    "get_health": Row(EVERYONE),
    "get_server_config": Row(EVERYONE),
    "register_account": Row(EVERYONE, {"email": "new@example.com", "password": PASSWORD}),
    "sign_in": Row(EVERYONE, _EMAIL | {"password": PASSWORD}),
    "sign_in_with_google": Row(EVERYONE, {"idToken": "new@example.com"}),
    "send_password_reset_code": Row(EVERYONE, _EMAIL),
    "reset_password": Row(
        EVERYONE, _EMAIL | {"code": "000000", "password": PASSWORD}, refusal_codes=("invalid_code",)
    ),
    "show_game": Row(EVERYONE),
    "show_venue": Row(EVERYONE),
    "static": Row(EVERYONE, path={"filename": "page.css"}),
    "show_checkout_return": Row(EVERYONE),
    "get_apple_association": Row(EVERYONE),
    "get_android_association": Row(EVERYONE),
    # It takes the gateway's signature, not a session.
    "receive_payment_webhook": Row(NOBODY, {}),
}

ACCOUNT_ROUTES = {
    "sign_out": Row(SIGNED_IN),
    "get_me": Row(SIGNED_IN),
    "update_me": Row(SIGNED_IN, {"displayName": "Ana"}),
    "delete_me": Row(SIGNED_IN),
    "change_email": Row(SIGNED_IN, {"email": "new@example.com", "password": PASSWORD}),
    "change_password": Row(SIGNED_IN, {"currentPassword": PASSWORD, "newPassword": "another one"}),
    "send_email_verification_code": Row(SIGNED_IN),
    "verify_email": Row(SIGNED_IN, {"code": "000000"}, refusal_codes=("invalid_code",)),
    "upload_photo": Row(SIGNED_IN),
    "set_profile_photo": Row(
        SIGNED_IN, {"photoId": "{upload_id}"}, refusal_codes=("photo_not_found",)
    ),
    "delete_profile_photo": Row(SIGNED_IN),
    "list_notifications": Row(SIGNED_IN),
    "get_unread_notification_count": Row(SIGNED_IN),
    "mark_inbox_read": Row(SIGNED_IN, {"until": _NOW}),
    "mark_notification_read": Row(SIGNED_IN),
    "get_notification_settings": Row(SIGNED_IN),
    "update_notification_settings": Row(SIGNED_IN, {"mutedCategories": [], "isMailEnabled": True}),
    "register_push_token": Row(SIGNED_IN, {"token": "ExponentPushToken[abc]"}),
    "get_player": Row(SIGNED_IN),
    "report_player": Row(SIGNED_IN, {"reason": "spam"}),
    "list_blocked_players": Row(SIGNED_IN),
    "get_block_status": Row(SIGNED_IN),
    "block_player": Row(SIGNED_IN),
    "unblock_player": Row(SIGNED_IN),
}

VENUE_ROUTES = {
    "search_cities": Row(SIGNED_IN, query={"query": "london"}),
    "search_venues": Row(SIGNED_IN, query=_POINT),
    "list_nearby_venues": Row(SIGNED_IN, query=_POINT),
    "get_venue_pins": Row(SIGNED_IN, query={"west": -0.2, "south": 51.4, "east": 0, "north": 51.6}),
    "create_venue": Row(
        SIGNED_IN, _POINT | {"name": "New pitch", "surface": "grass", "lit": True, "paid": False}
    ),
    # The attendee added the pending venue.
    "get_venue": Row(ATTENDEE | MODERATOR, path=_PENDING_VENUE),
    "report_venue": Row(SIGNED_IN, _REASON),
    "claim_venue": Row(
        SIGNED_IN, {"message": "I run this pitch"}, refusal_codes=("already_manager",)
    ),
    "follow_venue": Row(SIGNED_IN),
    "unfollow_venue": Row(SIGNED_IN),
    "list_followed_venues": Row(SIGNED_IN),
    "add_venue_photos": Row(
        MANAGER | MODERATOR, {"photoIds": ["{upload_id}"]}, refusal_codes=("photo_not_found",)
    ),
    "remove_venue_photo": Row(MANAGER | MODERATOR),
    "list_managed_venues": Row(SIGNED_IN),
    "get_dashboard": Row(MANAGER),
    "list_managed_series": Row(MANAGER),
}

TIMESLOT_ROUTES = {
    "search_timeslots": Row(SIGNED_IN, query=_POINT),
    "list_my_games": Row(SIGNED_IN),
    "get_timeslot": Row(SIGNED_IN),
    "join_timeslot": Row(SIGNED_IN, path=_FREE_GAME),
    "leave_timeslot": Row(SIGNED_IN),
    "add_interest": Row(SIGNED_IN),
    "remove_interest": Row(SIGNED_IN),
    "get_timeslot_options": Row(SIGNED_IN),
    "get_venue_schedule": Row(SIGNED_IN, query={"date": _START.date().isoformat()}),
    "create_timeslot": Row(
        SIGNED_IN,
        _GAME | {"start": _START.isoformat(), "end": (_START + timedelta(hours=1)).isoformat()},
    ),
    "update_timeslot": Row(ORGANIZER, {"venueId": "{other_venue_id}"}),
    "cancel_timeslot": Row(ORGANIZER),
    "list_bookings": Row(ORGANIZER),
    "remove_attendee": Row(ORGANIZER),
    "get_timeslot_management": Row(ORGANIZER),
    "create_series": Row(
        SIGNED_IN,
        _GAME
        | {"weekdays": [2], "localStartTime": "19:00", "durationMinutes": 60}
        | {"firstDate": _START.date().isoformat()},
    ),
    "get_series": Row(MANAGER),
    "update_series": Row(MANAGER, {"capacity": 12}),
    "cancel_series": Row(MANAGER),
    "get_challenge": Row(MEMBERS),
    "list_live_challenges": Row(SIGNED_IN),
    "list_messages": Row(MEMBERS),
    "create_message": Row(MEMBERS, {"text": "On my way"}),
    "mark_chat_read": Row(MEMBERS, {"readUntil": _NOW}),
    "list_unread_chats": Row(SIGNED_IN),
    # The attendee sent the message.
    "delete_message": Row(ATTENDEE),
    "report_message": Row(MEMBERS, {"reason": "spam"}, refusal_codes=("target_is_self",)),
}

PAYMENT_ROUTES = {
    "start_checkout": Row(SIGNED_IN, refusal_codes=("already_going", "payment_not_required")),
    "list_payments": Row(SIGNED_IN),
    "get_payment": Row(ATTENDEE),
    "get_payout_overview": Row(SIGNED_IN),
    "request_payout_account": Row(
        SIGNED_IN, {"holderName": "Ana Costa"}, refusal_codes=("payout_account_active",)
    ),
    "list_ledger_entries": Row(SIGNED_IN),
}

MODERATION_ROUTES = {
    "get_moderation_counts": Row(MODERATOR),
    "list_pending_venues": Row(MODERATOR),
    "get_venue_moderation": Row(MODERATOR),
    "edit_venue": Row(MODERATOR, {"name": "Renamed"}),
    "approve_venue": Row(MODERATOR, path=_PENDING_VENUE),
    "reject_venue": Row(MODERATOR, _REASON),
    "merge_venue": Row(MODERATOR, {"targetVenueId": "{other_venue_id}"}),
    "verify_venue": Row(MODERATOR, {"managerIds": ["{user_id}"]}),
    "unverify_venue": Row(MODERATOR),
    "add_venue_manager": Row(MODERATOR, _EMAIL),
    "remove_venue_manager": Row(MODERATOR),
    "moderate_venue_photo": Row(MODERATOR),
    "list_venue_reports": Row(MODERATOR),
    "resolve_venue_report": Row(MODERATOR),
    "list_venue_claims": Row(MODERATOR),
    "approve_venue_claim": Row(MODERATOR),
    "reject_venue_claim": Row(MODERATOR, _REASON),
    "list_feeds": Row(MODERATOR),
    "create_feed": Row(MODERATOR, _FEED),
    "get_feed": Row(MODERATOR),
    "update_feed": Row(MODERATOR, _FEED),
    "delete_feed": Row(MODERATOR),
    "pause_feed": Row(MODERATOR),
    "resume_feed": Row(MODERATOR),
    "run_feed": Row(MODERATOR),
    "list_payout_queue": Row(MODERATOR),
    "activate_payout_account": Row(MODERATOR, {"processorReference": "acct_2"}),
    "reject_payout_account": Row(MODERATOR, _REASON),
    "record_payout": Row(
        MODERATOR, {"amountMinor": 100, "currency": "GBP"}, path={"user_id": "{organizer_id}"}
    ),
    "list_failing_refunds": Row(MODERATOR),
    "retry_refund": Row(MODERATOR),
    "list_safety_reports": Row(MODERATOR),
    "resolve_safety_report": Row(
        MODERATOR, {"resolution": "suspend"}, path={"report_id": "{safety_report_id}"}
    ),
    "list_suspended_players": Row(MODERATOR),
    "lift_suspension": Row(MODERATOR, path={"user_id": "{suspended_user_id}"}),
}

ROUTES = (
    PUBLIC_ROUTES
    | ACCOUNT_ROUTES
    | VENUE_ROUTES
    | TIMESLOT_ROUTES
    | PAYMENT_ROUTES
    | MODERATION_ROUTES
)

SOCKET_EVENTS = {
    "connect": SIGNED_IN,
    "disconnect": SIGNED_IN,
    "challenge:join": MEMBERS,
    "challenge:leave": SIGNED_IN,
    "challenge:event": ORGANIZER,
    "score:tap": ORGANIZER,
}

"""The moderators' queues, oldest first, and a venue's moderation record."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Float, bindparam, func, or_, select
from sqlalchemy.orm import Bundle, aliased

from floodlit.accounts.models import User
from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.core.pagination import PageQuery, Pager
from floodlit.core.sql import (
    NOW,
    AnySelect,
    aggregate_as_json_array,
    fetch_rows,
)
from floodlit.moderation.models import VenueAction
from floodlit.moderation.schemas import (
    ModerationCounts,
    OpenVenueClaimPage,
    OpenVenueReportPage,
    PendingVenuePage,
    VenueModeration,
)
from floodlit.payouts.models import PayoutAccount
from floodlit.payouts.queries import IS_OPEN_REQUEST
from floodlit.safety.models import SafetyReport
from floodlit.timeslots.models import Timeslot
from floodlit.venues.duplicates import SUGGESTION_RADIUS_METERS, build_duplicate_condition
from floodlit.venues.models import (
    IS_PENDING,
    LIVE_STATUS_LITERALS,
    Venue,
    VenueClaim,
    VenueManager,
    VenueReport,
)
from floodlit.venues.queries import SUMMARY_COLUMNS, get_visible_venue, select_photos_as_json

MAX_COUNT = 100
NEARBY_VENUE_COUNT = 3
ACTION_COUNT = 50
MIN_METERS_PER_DEGREE = 110_000

_CONTACT_COLUMNS = (User.id, User.display_name, User.photo_url, User.email)


def _count_rows(statement: AnySelect) -> ColumnElement[int]:
    return select(func.count()).select_from(statement.limit(MAX_COUNT).subquery()).scalar_subquery()


def _build_nearby_box_condition(other: type[Venue]) -> ColumnElement[bool]:
    """Whether `other` is in a box around the Venue, or in its copy across the antimeridian.

    The point index answers this in a tenth of the time that the geography index needs.
    """
    lat_margin = SUGGESTION_RADIUS_METERS / MIN_METERS_PER_DEGREE
    lng_margin = lat_margin / func.cos(func.radians(Venue.lat), type_=Float)
    return or_(
        *(
            func.point(other.lng, other.lat).bool_op("<@")(
                func.box(
                    func.point(lng - lng_margin, Venue.lat - lat_margin),
                    func.point(lng + lng_margin, Venue.lat + lat_margin),
                )
            )
            for lng in (Venue.lng, Venue.lng - 360 * func.sign(Venue.lng))
        )
    )


def _select_nearby_venues_as_json() -> ColumnElement[Any]:
    other = aliased(Venue)
    distance = func.ST_Distance(other.location, Venue.location, False)
    is_duplicate = build_duplicate_condition(other, Venue.location, Venue.normalized_name).label(
        "is_duplicate"
    )
    venues = (
        select(other.id, other.name, other.lat, other.lng, other.status, other.surface)
        .add_columns(other.city_name, other.cover_thumbnail_url.label("thumbnail_url"))
        .add_columns(func.round(distance).label("distance_meters"), is_duplicate)
        .where(
            other.status.in_(LIVE_STATUS_LITERALS),
            _build_nearby_box_condition(other),
            distance <= SUGGESTION_RADIUS_METERS,
        )
        .order_by(is_duplicate.desc(), distance)
        .limit(NEARBY_VENUE_COUNT)
        .correlate(Venue)
    )
    return aggregate_as_json_array(venues)


_COUNTS_STATEMENT = select(
    _count_rows(select(Venue.id).where(IS_PENDING)).label("pending_venue_count"),
    _count_rows(select(VenueReport.id).filter_by(resolved_at=None)).label("open_report_count"),
    _count_rows(select(VenueClaim.id)).label("open_claim_count"),
    _count_rows(select(SafetyReport.id).filter_by(resolved_at=None)).label(
        "open_safety_report_count"
    ),
    _count_rows(
        select(PayoutAccount.user_id)
        .join(User, User.id == PayoutAccount.user_id)
        .where(IS_OPEN_REQUEST)
        # The index gives this order. Without one, PostgreSQL scans the users.
        .order_by(PayoutAccount.requested_at)
    ).label("payout_request_count"),
)
_PENDING_VENUES_STATEMENT = (
    select(*SUMMARY_COLUMNS, Venue.lit, Venue.paid, Venue.created_at)
    .add_columns(User.display_name.label("creator_name"), select_photos_as_json().label("photos"))
    .add_columns(_select_nearby_venues_as_json().label("nearby_venues"))
    .outerjoin_from(Venue, User, User.id == Venue.created_by_id)
    .where(IS_PENDING)
)
_REPORTS_STATEMENT = (
    select(VenueReport.id, VenueReport.category, VenueReport.reason, VenueReport.created_at)
    .add_columns(Bundle("venue", *SUMMARY_COLUMNS), User.display_name.label("reporter_name"))
    .join_from(VenueReport, Venue)
    .join(User, User.id == VenueReport.user_id)
    .where(VenueReport.resolved_at.is_(None))
)
_CLAIMS_STATEMENT = (
    select(VenueClaim.id, VenueClaim.message, VenueClaim.created_at)
    .add_columns(Bundle("venue", *SUMMARY_COLUMNS), Bundle("claimant", *_CONTACT_COLUMNS))
    .add_columns(User.email_verified_at.is_not(None).label("is_email_verified"))
    .join_from(VenueClaim, Venue)
    .join(User, User.id == VenueClaim.user_id)
)
_PENDING_VENUES = Pager(_PENDING_VENUES_STATEMENT, Venue.created_at, Venue.id)
_REPORTS = Pager(_REPORTS_STATEMENT, VenueReport.created_at, VenueReport.id)
_CLAIMS = Pager(_CLAIMS_STATEMENT, VenueClaim.created_at, VenueClaim.id)

_VENUE_ID = bindparam("venue_id", type_=Venue.id.type)
_Subject = aliased(User)
_MANAGERS_STATEMENT = (
    select(*_CONTACT_COLUMNS)
    .join(VenueManager)
    .where(VenueManager.venue_id == _VENUE_ID)
    .order_by(VenueManager.created_at)
)
_ACTIONS_STATEMENT = (
    select(VenueAction.id, VenueAction.kind, VenueAction.note, VenueAction.created_at)
    .add_columns(User.display_name.label("moderator_name"))
    .add_columns(_Subject.display_name.label("subject_name"))
    .join(User, User.id == VenueAction.moderator_id)
    .outerjoin(_Subject, _Subject.id == VenueAction.subject_user_id)
    .where(VenueAction.venue_id == _VENUE_ID)
    .order_by(VenueAction.id.desc())
    .limit(ACTION_COUNT)
)
_VENUE_MODERATION_STATEMENT = select(
    aggregate_as_json_array(_MANAGERS_STATEMENT).label("managers"),
    aggregate_as_json_array(_ACTIONS_STATEMENT).label("actions"),
    func.count().label("future_game_count"),
).where(Timeslot.venue_id == _VENUE_ID, Timeslot.starts_at > NOW, Timeslot.cancelled_at.is_(None))


def _fetch_page(pager: Pager, query: PageQuery) -> dict[str, Any]:
    rows, next_cursor = pager.fetch_page(query)
    return {"items": [row._asdict() for row in rows], "next_cursor": next_cursor}


def get_moderation_counts() -> ModerationCounts:
    return ModerationCounts.model_validate(db.session.execute(_COUNTS_STATEMENT).one())


def list_pending_venues(query: PageQuery) -> PendingVenuePage:
    return PendingVenuePage.model_validate(_fetch_page(_PENDING_VENUES, query))


def list_open_reports(query: PageQuery) -> OpenVenueReportPage:
    return OpenVenueReportPage.model_validate(_fetch_page(_REPORTS, query))


def list_open_claims(query: PageQuery) -> OpenVenueClaimPage:
    return OpenVenueClaimPage.model_validate(_fetch_page(_CLAIMS, query))


def get_venue_moderation(venue_id: UUID, moderator: User) -> VenueModeration:
    parameters = {"venue_id": get_visible_venue(venue_id, moderator).id, "now": get_current_time()}
    [row] = fetch_rows(_VENUE_MODERATION_STATEMENT, parameters)
    return VenueModeration.model_validate(row._asdict())

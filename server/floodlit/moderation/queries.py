"""The moderators' queues, oldest first, and a venue's moderation record."""

from datetime import UTC, datetime
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Float, Integer, bindparam, func, or_, select, tuple_
from sqlalchemy.orm import Bundle, aliased

from floodlit.accounts.models import User
from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.core.pagination import PageQuery, decode_cursor, split_page
from floodlit.core.sql import AnySelect, aggregate_as_json_array, use_generic_plans
from floodlit.moderation.models import VenueAction
from floodlit.moderation.schemas import (
    ModerationCounts,
    OpenVenueClaimPage,
    OpenVenueReportPage,
    PendingVenuePage,
    VenueModeration,
)
from floodlit.payouts.models import PayoutAccount, PayoutAccountStatus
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

QueueModel = Venue | VenueReport | VenueClaim

_FIRST_SORT_KEY = (datetime.min.replace(tzinfo=UTC), UUID(int=0))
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
        .where(PayoutAccount.status == PayoutAccountStatus.PENDING, User.deleted_at.is_(None))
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


@cache
def _build_page_statement(statement: AnySelect, model: type[QueueModel]) -> AnySelect:
    """Built once, because SQLAlchemy would walk a new statement for its cache key on each call."""
    lower_bound = tuple_(
        bindparam("after_time", type_=model.created_at.type),
        bindparam("after_id", type_=model.id.type),
    )
    return (
        statement.where(tuple_(model.created_at, model.id) > lower_bound)
        .order_by(model.created_at, model.id)
        .limit(bindparam("row_limit", type_=Integer))
    )


def _fetch_page(statement: AnySelect, model: type[QueueModel], query: PageQuery) -> dict[str, Any]:
    after_time, after_id = decode_cursor(query.cursor) if query.cursor else _FIRST_SORT_KEY
    use_generic_plans()
    rows = db.session.execute(
        _build_page_statement(statement, model),
        {"after_time": after_time, "after_id": after_id, "row_limit": query.limit + 1},
    ).all()
    page_rows, next_cursor = split_page(rows, query, lambda row: (row.created_at, row.id))
    return {"items": [row._asdict() for row in page_rows], "next_cursor": next_cursor}


def get_moderation_counts() -> ModerationCounts:
    return ModerationCounts.model_validate(db.session.execute(_COUNTS_STATEMENT).one())


def list_pending_venues(query: PageQuery) -> PendingVenuePage:
    return PendingVenuePage.model_validate(_fetch_page(_PENDING_VENUES_STATEMENT, Venue, query))


def list_open_reports(query: PageQuery) -> OpenVenueReportPage:
    return OpenVenueReportPage.model_validate(_fetch_page(_REPORTS_STATEMENT, VenueReport, query))


def list_open_claims(query: PageQuery) -> OpenVenueClaimPage:
    return OpenVenueClaimPage.model_validate(_fetch_page(_CLAIMS_STATEMENT, VenueClaim, query))


def _count_upcoming_timeslots(venue_id: UUID) -> int:
    statement = select(func.count()).where(
        Timeslot.venue_id == venue_id,
        Timeslot.starts_at > get_current_time(),
        Timeslot.cancelled_at.is_(None),
    )
    return db.session.execute(statement).scalar_one()


def get_venue_moderation(venue_id: UUID, moderator: User) -> VenueModeration:
    venue = get_visible_venue(venue_id, moderator)
    subject = aliased(User)
    managers = (
        select(*_CONTACT_COLUMNS)
        .join(VenueManager)
        .where(VenueManager.venue_id == venue.id)
        .order_by(VenueManager.created_at)
    )
    actions = (
        select(VenueAction.id, VenueAction.kind, VenueAction.note, VenueAction.created_at)
        .add_columns(User.display_name.label("moderator_name"))
        .add_columns(subject.display_name.label("subject_name"))
        .join(User, User.id == VenueAction.moderator_id)
        .outerjoin(subject, subject.id == VenueAction.subject_user_id)
        .where(VenueAction.venue_id == venue.id)
        .order_by(VenueAction.id.desc())
        .limit(ACTION_COUNT)
    )
    return VenueModeration.model_validate(
        {
            "managers": db.session.execute(managers).all(),
            "future_game_count": _count_upcoming_timeslots(venue.id),
            "actions": db.session.execute(actions).all(),
        }
    )

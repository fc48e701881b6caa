"""Makes a feed's upcoming timeslots equal to its calendar. The caller locks and commits."""

from collections import defaultdict
from collections.abc import Collection
from datetime import datetime
from uuid import uuid4

from sqlalchemy import select

from floodlit.bookings.locking import lock_timeslots
from floodlit.bookings.workflows import cancel_timeslots
from floodlit.core.database import db
from floodlit.imports.calendar_parser import (
    CalendarEvent,
    EventSkip,
    ParsedCalendar,
    UnusableEventError,
    get_key_uid,
)
from floodlit.imports.event_venues import EventVenueResolver
from floodlit.imports.models import Feed, FeedTimeslot
from floodlit.imports.schemas import EventSkipReason, FeedRun, SkippedEvents
from floodlit.timeslots.models import CancellationReason, Timeslot, TimeslotSource
from floodlit.venues.models import Venue

SAMPLE_TITLE_COUNT = 3


def lock_feed_timeslots(feed: Feed, now: datetime, keys: Collection[str] = ()) -> list[Timeslot]:
    """Lock the feed's upcoming timeslots, and past ones with these keys, which were postponed."""
    return lock_timeslots(
        Timeslot.id.in_(select(FeedTimeslot.timeslot_id).filter_by(feed_id=feed.id)),
        (Timeslot.starts_at > now) | Timeslot.external_id.in_(keys),
    )


def sync_events(feed: Feed, calendar: ParsedCalendar, now: datetime) -> FeedRun:
    # Venues are locked before timeslots, as in a merge.
    venues_by_key, venue_skips = _resolve_venues(feed, calendar.events)
    timeslots = lock_feed_timeslots(feed, now, venues_by_key.keys())
    timeslots_by_key, unlisted_timeslots = _match_timeslots(timeslots, calendar.events)

    run = FeedRun(finished_at=now, skipped=_group_skips(calendar.skips + venue_skips))
    new_timeslots = []
    timeslots_to_cancel = _select_removed_timeslots(unlisted_timeslots, calendar)
    for event in calendar.events:
        timeslot, venue = timeslots_by_key.get(event.key), venues_by_key.get(event.key)
        if timeslot and event.is_cancelled:
            timeslots_to_cancel.append(timeslot)
        elif timeslot and venue:
            run.updated_count += _update_timeslot(timeslot, feed, event, venue)
        elif venue:
            columns = _build_columns(feed, event, venue)
            new_timeslots.append(Timeslot(id=uuid4(), source=TimeslotSource.IMPORTED, **columns))

    db.session.add_all(new_timeslots)
    db.session.flush()
    db.session.add_all(FeedTimeslot(feed_id=feed.id, timeslot_id=each.id) for each in new_timeslots)
    run.added_count = len(new_timeslots)
    run.cancelled_count = sum(timeslot.cancelled_at is None for timeslot in timeslots_to_cancel)
    cancel_timeslots(timeslots_to_cancel, CancellationReason.SOURCE)
    return run


def _resolve_venues(
    feed: Feed, events: list[CalendarEvent]
) -> tuple[dict[str, Venue], list[EventSkip]]:
    resolver = EventVenueResolver(feed)
    venues_by_key, skips = {}, []
    for event in events:
        if event.is_cancelled:
            continue
        try:
            venues_by_key[event.key] = resolver.resolve_venue(event)
        except UnusableEventError as error:
            skips.append(EventSkip(event.uid, event.title, error.reason))
    return venues_by_key, skips


def _match_timeslots(
    timeslots: list[Timeslot], events: list[CalendarEvent]
) -> tuple[dict[str, Timeslot], list[Timeslot]]:
    """Return the timeslot of each stored event by its key, and the timeslots of no event."""
    unmatched = {timeslot.external_id: timeslot for timeslot in timeslots}
    matched = {event.key: unmatched.pop(event.key) for event in events if event.key in unmatched}
    # Meetup changes an event's UID as its date approaches.
    renamed = {(each.starts_at, each.title): each for each in unmatched.values()}
    for event in events:
        if event.key not in matched and (event.starts_at, event.title) in renamed:
            matched[event.key] = renamed.pop((event.starts_at, event.title))
            del unmatched[matched[event.key].external_id]
    return matched, list(unmatched.values())


def _select_removed_timeslots(unlisted: list[Timeslot], calendar: ParsedCalendar) -> list[Timeslot]:
    """Return the unlisted timeslots whose absence shows that the source removed them.

    Some feeds list only their next few events, and a skipped event is still listed.
    """
    if not calendar.events:
        return []
    skipped_uids = {skip.uid for skip in calendar.skips}
    return [
        timeslot
        for timeslot in unlisted
        if timeslot.starts_at <= calendar.events[-1].starts_at
        and get_key_uid(timeslot.external_id or "") not in skipped_uids
    ]


def _build_columns(feed: Feed, event: CalendarEvent, venue: Venue) -> dict[str, object]:
    return {
        "external_id": event.key,
        "external_url": event.url or feed.page_url,
        "source_name": feed.name,
        "title": event.title,
        "notes": event.notes,
        "starts_at": event.starts_at,
        "ends_at": event.ends_at,
        "venue_id": venue.id,
        "currency": venue.currency,
        # An event that is listed again is no longer cancelled.
        "cancelled_at": None,
        "cancellation_reason": None,
        # A past event can be postponed, and text search leaves out settled timeslots.
        "settled_at": None,
    }


def _update_timeslot(timeslot: Timeslot, feed: Feed, event: CalendarEvent, venue: Venue) -> bool:
    """Return whether anything changed."""
    columns = _build_columns(feed, event, venue)
    changes = {name: value for name, value in columns.items() if getattr(timeslot, name) != value}
    for name, value in changes.items():
        setattr(timeslot, name, value)
    return bool(changes)


def _group_skips(skips: list[EventSkip]) -> list[SkippedEvents]:
    titles_by_reason: defaultdict[EventSkipReason, list[str | None]] = defaultdict(list)
    for skip in skips:
        titles_by_reason[skip.reason].append(skip.title)
    return [
        SkippedEvents(
            reason=reason,
            count=len(titles),
            sample_titles=list(dict.fromkeys(filter(None, titles)))[:SAMPLE_TITLE_COUNT],
        )
        for reason, titles in titles_by_reason.items()
    ]

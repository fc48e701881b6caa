"""What happens to series when a venue or an organizer goes. The caller commits.

These functions leave existing timeslots to the caller. Call them after locking the venue and
before locking any timeslot.
"""

from uuid import UUID

from sqlalchemy import select, update

from floodlit.core.database import db
from floodlit.series.models import Series
from floodlit.venues.queries import find_successor_ids


def end_venue_series(venue_id: UUID) -> None:
    db.session.execute(update(Series).filter_by(venue_id=venue_id).values(next_date=None))


def move_venue_series(source_venue_id: UUID, target_venue_id: UUID) -> None:
    statement = update(Series).filter_by(venue_id=source_venue_id).values(venue_id=target_venue_id)
    db.session.execute(statement)


def release_organizer_series(user_id: UUID) -> None:
    """Pass each venue series to the longest-serving other manager, and end the rest."""
    query = select(Series).filter_by(organizer_id=user_id).order_by(Series.id)
    all_series = db.session.scalars(query.with_for_update(key_share=True)).all()
    successor_ids = find_successor_ids({series.venue_id for series in all_series}, user_id)
    for series in all_series:
        if series.is_venue_game and series.venue_id in successor_ids:
            series.organizer_id, series.is_organizer_playing = successor_ids[series.venue_id], False
        else:
            series.next_date = series.last_date = None
            # So that a later manager of the venue cannot restart it.
            series.is_venue_game = False

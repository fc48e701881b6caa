"""Stores a venue file's places, all or none. The caller commits.

Places are copied into a temporary table in batches, so memory does not grow with the file, and
are then compared with the existing venues and with each other in set-based queries.
"""

from collections import Counter
from collections.abc import Iterable
from dataclasses import dataclass, field
from typing import Any, cast
from uuid import uuid4

from sqlalchemy import (
    Boolean,
    Column,
    ColumnElement,
    Double,
    Index,
    Integer,
    MetaData,
    Select,
    Table,
    Text,
    Uuid,
    delete,
    func,
    insert,
    literal,
    select,
    text,
)

from floodlit.cities.localities import Locality, find_localities
from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.core.geography import POINT_TYPE, compute_point_from_columns
from floodlit.core.text import normalize_search_text
from floodlit.imports.locks import lock_venue_creation
from floodlit.imports.places import OPENSTREETMAP_CREDIT, Place, PlaceReader, Record, Skip
from floodlit.imports.text import DEFAULT_VENUE_NAME, choose_venue_name
from floodlit.venues.duplicates import build_duplicate_condition
from floodlit.venues.models import IS_LIVE, Venue, VenueExternalId, VenueStatus

BATCH_SIZE = 2000
# A known id further than this from its venue comes from another data set.
MAX_ID_DISTANCE_METERS = 2000

_VENUE_COLUMNS: list[Column[Any]] = [
    Column("id", Uuid),
    Column("name", Text),
    Column("normalized_name", Text),
    Column("is_name_generated", Boolean),
    Column("lat", Double),
    Column("lng", Double),
    Column("surface", Text),
    Column("lit", Boolean),
    Column("paid", Boolean),
    Column("credit", Text),
    Column("city_name", Text),
    Column("time_zone", Text),
    Column("currency", Text),
]
_staged = Table(
    "staged_places",
    MetaData(),
    Column("number", Integer, primary_key=True, autoincrement=False),
    Column("external_id", Text, index=True),
    *_VENUE_COLUMNS,
    Column("location", POINT_TYPE, compute_point_from_columns()),
    Index("ix_staged_places_location", "location", postgresql_using="gist"),
    prefixes=["TEMPORARY"],
    postgresql_on_commit="DROP",
)
_COPIED_NAMES = ["number", "external_id", *(column.name for column in _VENUE_COLUMNS)]


@dataclass(frozen=True)
class ImportOptions:
    credit: str | None = None
    id_prefix: str = ""
    default_name: str = DEFAULT_VENUE_NAME
    is_dry_run: bool = False


@dataclass
class ImportSummary:
    added_count: int = 0
    known_count: int = 0
    skips: list[Skip] = field(default_factory=list)
    unrecognized_values: Counter[tuple[str, str]] = field(default_factory=Counter)


def stage_records(records: Iterable[Record | Skip], options: ImportOptions) -> ImportSummary:
    """Read the records into the temporary table, which lasts until the transaction ends."""
    _staged.create(db.session.connection())
    summary = ImportSummary()
    reader = PlaceReader(summary.unrecognized_values)
    batch: list[Place] = []
    for record in records:
        result = reader.read_place(record) if isinstance(record, Record) else record
        if isinstance(result, Skip):
            summary.skips.append(result)
            continue
        batch.append(result)
        if len(batch) == BATCH_SIZE:
            _copy_places(batch, options)
            batch.clear()
    _copy_places(batch, options)
    db.session.execute(text(f"ANALYZE {_staged.name}"))
    return summary


def store_staged_places(summary: ImportSummary, options: ImportOptions) -> None:
    """Insert the staged places that are new, and complete `summary`."""
    lock_venue_creation()
    summary.skips += _remove_places(_select_repeated_ids())
    summary.skips += _remove_places(_select_conflicting_ids())
    summary.known_count = _remove_known_places()
    summary.skips += _remove_places(_select_duplicates())
    summary.skips.sort()
    summary.added_count = _count_staged_places()
    if not options.is_dry_run:
        _insert_venues()


def _copy_places(places: list[Place], options: ImportOptions) -> None:
    localities = find_localities([(place.lat, place.lng) for place in places])
    statement = f"COPY {_staged.name} ({', '.join(_COPIED_NAMES)}) FROM STDIN"
    cursor: Any = db.session.connection().connection.cursor()
    with cursor, cursor.copy(statement) as copy:
        for place, locality in zip(places, localities, strict=True):
            row = _build_row(place, locality, options)
            copy.write_row([row[name] for name in _COPIED_NAMES])


def _build_row(place: Place, locality: Locality, options: ImportOptions) -> dict[str, object]:
    area_name = place.street or locality.city_name
    name, is_name_generated = choose_venue_name(place.name, area_name, options.default_name)
    source_credit = OPENSTREETMAP_CREDIT if place.is_from_openstreetmap else None
    return {
        "number": place.number,
        "external_id": _get_external_id(place, options),
        "id": uuid4(),
        "name": name,
        "normalized_name": normalize_search_text(name),
        "is_name_generated": is_name_generated,
        "lat": place.lat,
        "lng": place.lng,
        "surface": place.surface and place.surface.value,
        "lit": place.lit,
        "paid": place.paid,
        "credit": options.credit or source_credit,
        "city_name": locality.city_name,
        "time_zone": locality.time_zone,
        "currency": locality.currency,
    }


def _get_external_id(place: Place, options: ImportOptions) -> str:
    if place.external_id:
        return options.id_prefix + place.external_id
    return f"point/{place.lat:.5f},{place.lng:.5f}/{normalize_search_text(place.name)[:100]}"


def _select_repeated_ids() -> Select[int, str]:
    first_number = func.min(_staged.c.number).over(partition_by=_staged.c.external_id)
    places = select(_staged.c.number, first_number.label("first_number")).subquery()
    reason = func.format("repeats the id of #%s", places.c.first_number, type_=Text)
    return select(places.c.number, reason).where(places.c.number > places.c.first_number)


def _select_conflicting_ids() -> Select[int, str]:
    reason = func.format(
        "id=%L belongs to %L, which is elsewhere: give this data set an --id-prefix",
        _staged.c.external_id,
        Venue.name,
        type_=Text,
    )
    return (
        select(_staged.c.number, reason)
        .join(VenueExternalId, VenueExternalId.external_place_id == _staged.c.external_id)
        .join(Venue, Venue.id == VenueExternalId.venue_id)
        .where(func.ST_Distance(Venue.location, _staged.c.location, False) > MAX_ID_DISTANCE_METERS)
    )


def _select_duplicates() -> Select[int, str]:
    """Select the named places that duplicate a live venue, or else an earlier place of the file."""
    earlier = _staged.alias("earlier")

    def is_duplicate_of(venue: Any) -> ColumnElement[bool]:
        return build_duplicate_condition(venue, _staged.c.location, _staged.c.normalized_name)

    venue_reason = select(func.format("duplicate of venue %L (%s)", Venue.name, Venue.id)).where(
        IS_LIVE, is_duplicate_of(Venue)
    )
    earlier_reason = select(func.format("duplicate of %L (#%s)", earlier.c.name, earlier.c.number))
    earlier_reason = earlier_reason.where(
        earlier.c.number < _staged.c.number, is_duplicate_of(earlier.c)
    )
    reason = func.coalesce(
        venue_reason.limit(1).scalar_subquery(), earlier_reason.limit(1).scalar_subquery()
    )
    places = (
        select(_staged.c.number, reason.label("reason"))
        .where(~_staged.c.is_name_generated)
        .cte()
        .prefix_with("MATERIALIZED")
    )
    return select(places.c.number, places.c.reason).where(places.c.reason.is_not(None))


def _remove_places(reasons: Select[int, str]) -> list[Skip]:
    """Remove the staged places that `reasons` selects as `(number, reason)`."""
    number, reason = reasons.subquery().c
    statement = delete(_staged).where(_staged.c.number == number).returning(number, reason)
    return [Skip(*row) for row in db.session.execute(statement)]


def _remove_known_places() -> int:
    previous_count = _count_staged_places()
    is_known = _staged.c.external_id == VenueExternalId.external_place_id
    db.session.execute(delete(_staged).where(is_known))
    return previous_count - _count_staged_places()


def _count_staged_places() -> int:
    return cast(int, db.session.scalar(select(func.count()).select_from(_staged)))


def _insert_venues() -> None:
    constants = {
        "status": literal(VenueStatus.APPROVED.value),
        "is_imported": literal(True),
        "created_at": literal(get_current_time()),
    }
    names = [*(column.name for column in _VENUE_COLUMNS), *constants]
    db.session.execute(
        insert(Venue).from_select(names, select(*_VENUE_COLUMNS, *constants.values()))
    )
    db.session.execute(
        insert(VenueExternalId).from_select(
            ["external_place_id", "venue_id"], select(_staged.c.external_id, _staged.c.id)
        )
    )

from uuid import uuid4

import pytest
from sqlalchemy import select

from floodlit.accounts.models import Role
from floodlit.core.database import Base, db
from floodlit.follows.models import VenueFollow
from floodlit.follows.operations import follow_venue
from floodlit.moderation.merge import VENUE_REFERENCES
from floodlit.notifications.kinds import NotificationKind
from floodlit.photos.models import Photo
from floodlit.series.models import Series
from floodlit.venues.models import VenueExternalId, VenueManager, VenuePhoto, VenueStatus
from floodlit.venues.queries import list_manager_ids
from floodlit.venues.schemas import MAX_PHOTO_COUNT

# `merge_venue` moves these through functions of their own.
SEPARATELY_MOVED_COLUMNS = {
    str(model.venue_id.expression) for model in (Series, VenueManager, VenuePhoto)
}


@pytest.fixture
def target(create_venue):
    return create_venue(name="Venue A")


@pytest.fixture
def source(create_venue):
    return create_venue(name="Venue B", lat=51.5334)


@pytest.fixture
def get_venue(create_client, create_user):
    return lambda venue: create_client(create_user()).get(f"/api/v1/venues/{venue.id}").json


def test_merge_covers_every_foreign_key_to_venues():
    referencing_columns = {
        str(foreign_key.parent)
        for table in Base.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.column.table.name == "venues"
    }

    moved_columns = {str(column.expression) for column in VENUE_REFERENCES}

    assert referencing_columns == moved_columns | SEPARATELY_MOVED_COLUMNS


def test_games_move_to_target(source, target, merge_venues, create_timeslot):
    games = [create_timeslot(venue=source) for _ in range(2)]

    merge_venues(source, target)

    assert [game.venue_id for game in games] == [target.id, target.id]


def test_series_moves_to_target(source, target, merge_venues, post_series):
    post_series(venue=source)

    merge_venues(source, target)

    assert db.session.scalars(select(Series.venue_id)).all() == [target.id]


def test_old_id_resolves_through_two_merges(source, target, merge_venues, create_venue, get_venue):
    survivor = create_venue(name="Venue C")

    merge_venues(source, target)
    merge_venues(target, survivor)

    assert get_venue(source)["id"] == str(survivor.id)


def test_source_leaves_the_map(source, target, merge_venues, get_pins):
    merge_venues(source, target)

    assert [pin["name"] for pin in get_pins()["pins"]] == ["Venue A"]


def test_external_id_moves_to_target(source, target, merge_venues):
    external_id = VenueExternalId(external_place_id="way/1", venue_id=source.id)
    db.session.add(external_id)

    merge_venues(source, target)

    assert external_id.venue_id == target.id


def test_follower_of_both_follows_target_once(source, target, merge_venues, create_user):
    user = create_user()
    for venue in (source, target):
        follow_venue(venue.id, user)

    merge_venues(source, target)

    assert db.session.scalars(select(VenueFollow.venue_id)).all() == [target.id]


def test_photo_becomes_cover_of_target_without_one(
    create_venue, target, merge_venues, create_user, create_client, upload_photo
):
    creator = create_user()
    source = create_venue(status=VenueStatus.PENDING, created_by_id=creator.id)
    photo = upload_photo(creator).json
    create_client(creator).post(
        f"/api/v1/venues/{source.id}/photos", json={"photoIds": [photo["id"]]}
    )

    survivor = merge_venues(source, target).json

    assert (survivor["photos"], survivor["thumbnailUrl"]) == ([photo], photo["thumbnailUrl"])


def test_managers_and_verification_stay_behind_by_default(
    create_venue, create_user, target, merge_venues
):
    merge_venues(create_venue(managers=[create_user()]), target)

    assert (target.status, list_manager_ids(target.id)) == (VenueStatus.APPROVED, [])


def test_managers_and_verification_move_when_confirmed(
    create_venue, create_user, target, merge_venues
):
    manager = create_user()

    merge_venues(create_venue(managers=[manager]), target, transferManagers=True)

    assert (target.status, list_manager_ids(target.id)) == (VenueStatus.VERIFIED, [manager.id])


@pytest.mark.parametrize(
    ("target_lat", "expected_kinds"), [(51.533, []), (51.6, [NotificationKind.GAME_CHANGED])]
)
def test_players_are_told_only_of_a_distant_target(
    source,
    create_venue,
    merge_venues,
    create_timeslot,
    create_attendance,
    get_notification_kinds,
    target_lat,
    expected_kinds,
):
    attendance = create_attendance(create_timeslot(venue=source))

    merge_venues(source, create_venue(lat=target_lat))

    assert get_notification_kinds(attendance.user) == expected_kinds


@pytest.mark.parametrize("status", [VenueStatus.PENDING, VenueStatus.REJECTED])
def test_target_must_be_live(source, create_venue, merge_venues, status):
    assert merge_venues(source, create_venue(status=status)).json["code"] == "merge_target_invalid"


def test_venue_cannot_merge_into_itself(source, merge_venues):
    assert merge_venues(source, source).json["code"] == "merge_target_invalid"


def test_second_merge_of_source_conflicts(source, target, merge_venues):
    merge_venues(source, target)

    assert merge_venues(source, target).status_code == 409


@pytest.fixture
def full_galleries(source, target, create_user):
    """The photo ids of the target, then of the source. Each venue has MAX_PHOTO_COUNT."""
    uploader = create_user()
    photos = [
        Photo(id=uuid4(), uploader_id=uploader.id, url=f"{index}.jpg", thumbnail_url=f"{index}.jpg")
        for index in range(2 * MAX_PHOTO_COUNT)
    ]
    db.session.add_all(photos)
    db.session.flush()
    for venue, venue_photos in (
        (target, photos[:MAX_PHOTO_COUNT]),
        (source, photos[MAX_PHOTO_COUNT:]),
    ):
        db.session.add_all(
            VenuePhoto(venue_id=venue.id, photo_id=photo.id, sort_index=index)
            for index, photo in enumerate(venue_photos, start=1)
        )
    return [str(photo.id) for photo in photos]


def test_merge_keeps_photos_past_the_limit_in_order(source, target, merge_venues, full_galleries):
    assert [photo["id"] for photo in merge_venues(source, target).json["photos"]] == full_galleries


def test_photo_past_the_limit_can_be_removed_alone(
    source, target, merge_venues, full_galleries, moderator_client, get_venue
):
    merge_venues(source, target)

    moderator_client.delete(f"/api/v1/venues/{target.id}/photos/{full_galleries[-1]}")

    assert [photo["id"] for photo in get_venue(target)["photos"]] == full_galleries[:-1]


def test_venue_past_the_limit_takes_no_more_photos(
    source, target, merge_venues, full_galleries, create_user, create_client, upload_photo
):
    merge_venues(source, target)
    moderator = create_user(role=Role.MODERATOR)
    body = {"photoIds": [upload_photo(moderator).json["id"]]}

    response = create_client(moderator).post(f"/api/v1/venues/{target.id}/photos", json=body)

    assert (response.json["code"], response.json["params"]) == ("too_many_photos", {"maxCount": 8})


def test_organizer_is_told_of_a_distant_target(
    source, create_venue, merge_venues, create_timeslot, get_notification_kinds
):
    timeslot = create_timeslot(venue=source)

    merge_venues(source, create_venue(lat=51.6))

    assert get_notification_kinds(timeslot.organizer) == [NotificationKind.GAME_CHANGED]

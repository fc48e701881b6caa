from uuid import uuid4

import pytest

from floodlit.venues.models import VenueStatus


@pytest.fixture
def get_venue(create_client, create_user):
    def get(venue_id, viewer=None):
        return create_client(viewer or create_user()).get(f"/api/v1/venues/{venue_id}")

    return get


def test_detail_has_zone_and_currency(create_venue, get_venue):
    detail = get_venue(create_venue(time_zone="Asia/Tokyo", currency="JPY").id).json

    assert (detail["timeZone"], detail["currencyDecimals"]) == ("Asia/Tokyo", 0)


def test_unknown_venue_is_not_found(get_venue):
    response = get_venue(uuid4())

    assert (response.status_code, response.json["code"]) == (404, "venue_not_found")


def test_manager_is_identified(create_venue, create_user, get_venue):
    manager = create_user()

    assert get_venue(create_venue(managers=[manager]).id, manager).json["viewer"]["isManager"]


def test_pending_venue_takes_no_timeslots(create_venue, create_user, get_venue):
    creator = create_user()
    venue = create_venue(status=VenueStatus.PENDING, created_by_id=creator.id)

    assert get_venue(venue.id, creator).json["viewer"]["canCreateTimeslot"] is False

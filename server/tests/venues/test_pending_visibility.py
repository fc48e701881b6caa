"""A pending venue does not exist for another player."""

from datetime import timedelta
from uuid import uuid4

import pytest

from floodlit.core.clock import get_current_time
from floodlit.venues.models import VenueStatus


@pytest.fixture
def pending_venue(create_venue, create_user):
    return create_venue(status=VenueStatus.PENDING, created_by_id=create_user().id)


@pytest.fixture
def stranger_client(create_client, create_user):
    return create_client(create_user())


@pytest.mark.parametrize(
    "path",
    [
        "/venues?query=haggerston",
        "/venues?lat=51.533&lng=-0.067",
        "/venues/nearby?lat=51.533&lng=-0.067&name=Haggerston",
        "/venues/pins?west=-0.1&south=51.5&east=0&north=51.6",
        "/venues/pins?west=-0.068&south=51.532&east=-0.066&north=51.534",
        "/venues/pins?west=-180&south=-90&east=180&north=90",
    ],
)
def test_lists_and_clusters_omit_it(pending_venue, create_venue, stranger_client, path):
    create_venue(status=VenueStatus.PENDING)

    response = stranger_client.get(f"/api/v1{path}")

    assert response.status_code == 200
    assert not any(response.json.values())


@pytest.mark.parametrize(
    ("method", "suffix", "body"),
    [
        ("GET", "", None),
        ("PUT", "/follow", None),
        ("DELETE", "/follow", None),
        ("PUT", "/claim", {"message": "I run it"}),
        ("POST", "/reports", {"reason": "Closed"}),
        ("POST", "/photos", {"photoIds": [str(uuid4())]}),
        ("DELETE", f"/photos/{uuid4()}", None),
    ],
    ids=["detail", "follow", "unfollow", "claim", "report", "add photo", "remove photo"],
)
def test_routes_by_id_answer_not_found(pending_venue, stranger_client, method, suffix, body):
    path = f"/api/v1/venues/{pending_venue.id}{suffix}"

    assert stranger_client.open(path, method=method, json=body).status_code == 404


def test_creating_a_game_there_answers_not_found(pending_venue, stranger_client):
    start = get_current_time() + timedelta(days=1)
    body = {
        "venueId": str(pending_venue.id),
        "kind": "pickup",
        "start": start.isoformat(),
        "end": (start + timedelta(hours=1)).isoformat(),
        "capacity": 10,
        "priceMinor": 0,
        "currency": "GBP",
        "skillMin": 1,
        "skillMax": 5,
        "isOrganizerPlaying": False,
    }

    assert stranger_client.post("/api/v1/timeslots", json=body).status_code == 404

from uuid import uuid4

import pytest

from floodlit.accounts.models import Role
from floodlit.notifications.kinds import NotificationKind
from floodlit.venues.models import VenueStatus
from floodlit.venues.queries import list_manager_ids

MODERATION = "/api/v1/moderation"


@pytest.fixture
def venue(create_venue):
    return create_venue()


@pytest.fixture
def player(create_user):
    return create_user(email="priya@example.com")


@pytest.fixture
def claim_path(venue, player, create_client, moderator_client):
    create_client(player).put(f"/api/v1/venues/{venue.id}/claim", json={"message": "I run it"})
    [claim] = moderator_client.get(f"{MODERATION}/venue-claims").json["items"]
    return f"{MODERATION}/venue-claims/{claim['id']}"


def test_verification_adds_to_current_managers(create_venue, create_user, player, moderate_venue):
    manager = create_user()
    venue = create_venue(managers=[manager])

    moderate_venue(venue, "verify", managerIds=[str(player.id)])

    assert list_manager_ids(venue.id) == [manager.id, player.id]


def test_unknown_manager_id_is_refused(venue, moderate_venue):
    assert moderate_venue(venue, "verify", managerIds=[str(uuid4())]).status_code == 422


def test_manager_is_added_by_email_as_typed(venue, player, moderate_venue):
    moderate_venue(venue, "managers", email=" Priya@Example.com ")

    assert (list_manager_ids(venue.id), player.role) == ([player.id], Role.VENUE_MANAGER)


def test_removed_manager_is_a_player_again(venue, player, moderate_venue, moderator_client):
    moderate_venue(venue, "verify", managerIds=[str(player.id)])

    moderator_client.delete(f"{MODERATION}/venues/{venue.id}/managers/{player.id}")

    assert (list_manager_ids(venue.id), player.role) == ([], Role.PLAYER)


def test_unverifying_removes_managers(create_venue, player, moderate_venue):
    venue = create_venue(managers=[player])

    moderate_venue(venue, "unverify")

    assert (venue.status, list_manager_ids(venue.id)) == (VenueStatus.APPROVED, [])


def test_approved_claim_verifies_venue(venue, player, claim_path, moderator_client):
    moderator_client.post(f"{claim_path}/approve")

    assert (venue.status, list_manager_ids(venue.id)) == (VenueStatus.VERIFIED, [player.id])


def test_rejected_claimant_is_told(player, claim_path, moderator_client, get_notification_kinds):
    moderator_client.post(f"{claim_path}/reject", json={"reason": "No proof"})

    assert get_notification_kinds(player) == [NotificationKind.VENUE_CLAIM_REJECTED]


def test_second_decision_on_claim_conflicts(claim_path, moderator_client):
    moderator_client.post(f"{claim_path}/reject", json={"reason": "No proof"})

    assert moderator_client.post(f"{claim_path}/approve").status_code == 409

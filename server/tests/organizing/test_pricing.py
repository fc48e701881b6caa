import pytest

from floodlit.timeslots.models import AttendanceState

pytestmark = pytest.mark.usefixtures("processor")


def test_priced_pickup_needs_payout_account(post_timeslot):
    response = post_timeslot(priceMinor=650)

    assert (response.status_code, response.json["code"]) == (403, "price_needs_payout_account")


def test_payout_account_allows_priced_pickup(post_timeslot, create_user, create_payout_account):
    organizer = create_user()
    create_payout_account(organizer)

    assert post_timeslot(organizer, priceMinor=650).json["priceMinor"] == 650


def test_payout_account_does_not_allow_priced_tournament(
    post_timeslot, create_user, create_payout_account
):
    organizer = create_user()
    create_payout_account(organizer)

    response = post_timeslot(organizer, kind="tournament", priceMinor=650)

    assert response.json["code"] == "price_needs_manager"


@pytest.mark.parametrize("kind", ["pickup", "tournament"])
def test_manager_may_charge_at_own_venue(post_timeslot, create_user, create_venue, kind):
    manager = create_user()

    detail = post_timeslot(manager, create_venue([manager]), kind=kind, priceMinor=650).json

    assert (detail["priceMinor"], detail["isVenueGame"]) == (650, True)


def test_manager_may_not_charge_at_other_venue(post_timeslot, create_user, create_venue):
    manager = create_user()
    create_venue([manager])

    assert post_timeslot(manager, create_venue([create_user()]), priceMinor=650).status_code == 403


def test_sub_needed_is_always_free(post_timeslot, create_user, create_venue):
    manager = create_user()

    response = post_timeslot(manager, create_venue([manager]), kind="sub_needed", priceMinor=1)

    assert response.json["code"] == "subs_always_free"


def test_price_is_refused_without_gateway(post_timeslot, create_user, create_venue, adapters):
    adapters.payment_gateway = None
    manager = create_user()

    response = post_timeslot(manager, create_venue([manager]), priceMinor=650)

    assert response.json["code"] == "priced_games_unavailable"


def test_organizer_plays_own_priced_timeslot_free(post_timeslot, create_user, create_venue):
    manager = create_user()

    response = post_timeslot(
        manager, create_venue([manager]), priceMinor=650, isOrganizerPlaying=True
    )

    assert response.json["viewer"]["state"] == "going"


def test_options_give_refusal_for_each_kind(create_client, create_user, create_venue):
    url = f"/api/v1/venues/{create_venue().id}/timeslot-options"

    assert create_client(create_user()).get(url).json["priceRefusals"] == {
        "pickup": "price_needs_payout_account",
        "tournament": "price_needs_manager",
        "sub_needed": "subs_always_free",
    }


def test_edit_cannot_add_price_without_payout_account(create_timeslot, patch_timeslot):
    assert patch_timeslot(create_timeslot(), priceMinor=650).status_code == 403


def test_edit_cannot_turn_priced_pickup_into_tournament(
    create_timeslot, create_payout_account, patch_timeslot
):
    timeslot = create_timeslot(price_minor=650)
    create_payout_account(timeslot.organizer)

    assert patch_timeslot(timeslot, kind="tournament").json["code"] == "price_needs_manager"


@pytest.mark.parametrize("body", [{"priceMinor": 0}, {"currency": "EUR"}])
def test_pricing_locks_once_another_player_joins(
    create_timeslot, create_attendance, patch_timeslot, body
):
    timeslot = create_timeslot(price_minor=650)
    create_attendance(timeslot)

    assert patch_timeslot(timeslot, **body).json["code"] == "pricing_locked"


def test_organizer_attendance_does_not_lock_pricing(
    create_timeslot, create_attendance, patch_timeslot
):
    timeslot = create_timeslot(price_minor=650)
    create_attendance(timeslot, timeslot.organizer)

    assert patch_timeslot(timeslot, priceMinor=0).json["priceMinor"] == 0


def test_new_price_leaves_existing_hold_unchanged(
    create_timeslot, create_attendance, create_payout_account, patch_timeslot
):
    timeslot = create_timeslot(price_minor=650)
    create_payout_account(timeslot.organizer)
    hold = create_attendance(timeslot, state=AttendanceState.HELD)

    patch_timeslot(timeslot, priceMinor=900)

    assert (timeslot.price_minor, hold.hold_price_minor) == (900, 650)

from hypothesis import given, settings
from hypothesis import strategies as st

from floodlit.timeslots import spots
from floodlit.timeslots.models import AttendanceState

# A capacity, and the sizes of the waiting parties.
GAMES = st.tuples(st.integers(2, 9), st.lists(st.integers(1, 4), max_size=7))


def list_expected_promotions(free_spot_count, party_sizes):
    promotions = []
    for size in party_sizes:
        promotions.append(size <= free_spot_count)
        free_spot_count -= size if promotions[-1] else 0
    return promotions


@settings(max_examples=25)
@given(st.lists(GAMES, min_size=1, max_size=3))
def test_each_game_promotes_its_earliest_parties_that_fit(
    create_timeslot, create_attendance, games
):
    timeslots = [create_timeslot(capacity=capacity) for capacity, _ in games]
    waitlists = [
        [
            create_attendance(timeslot, state=AttendanceState.WAITLISTED, guest_count=size - 1)
            for size in party_sizes
        ]
        for timeslot, (_, party_sizes) in zip(timeslots, games, strict=True)
    ]

    spots.promote_waitlists(timeslots)

    promotions = [[each.state is AttendanceState.GOING for each in row] for row in waitlists]
    assert promotions == [list_expected_promotions(*game) for game in games]

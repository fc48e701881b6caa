from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from sqlalchemy import select

from dev.challenge_session import ChallengeSession, build_teams
from floodlit.challenges.models import Match, Team
from floodlit.challenges.operations import submit_event
from floodlit.challenges.queries import get_challenge_view
from floodlit.challenges.schemas import EventEnvelope
from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.core.errors import ConflictError, ForbiddenError
from tests.challenges.vectors import STEP_WEIGHTS, run_steps


@pytest.fixture
def timeslot(create_timeslot):
    return create_timeslot()


def read_state(timeslot):
    return get_challenge_view(timeslot.id, timeslot.organizer_id).snapshot.state


def build_tap(session, **overrides):
    fields = {"team_id": session.match.home_team_id, "delta": 1} | overrides
    return session.build_event("score:tap", **fields)


def submit_and_commit(event, user_id):
    acknowledgement = submit_event(event, user_id)
    db.session.commit()
    return acknowledgement


@settings(max_examples=15)
@given(steps=st.lists(st.sampled_from(list(STEP_WEIGHTS)), max_size=15), random=st.randoms())
def test_repeated_events_change_nothing(create_timeslot, steps, random):
    timeslot = create_timeslot()
    session, _ = run_steps(4, True, " ".join(steps))
    events = [event.model_copy(update={"challenge_id": timeslot.id}) for event in session.events]

    for index, event in enumerate(events):
        for sent_event in (event, event, random.choice(events[: index + 1])):
            assert submit_event(sent_event, timeslot.organizer_id).rejection_code is None

    assert read_state(timeslot) == session.state


def test_simultaneous_copies_of_a_tap_score_once(timeslot, start_challenge, run_concurrently):
    event = build_tap(start_challenge(timeslot))

    run_concurrently([partial(submit_and_commit, event, timeslot.organizer_id)] * 6)

    assert read_state(timeslot).matches[0].home_goals == 1


def test_simultaneous_taps_from_several_phones_all_count(
    timeslot, start_challenge, run_concurrently
):
    state = start_challenge(timeslot).state
    events = [build_tap(ChallengeSession(timeslot.id, state=state)) for _ in range(6)]

    run_concurrently([partial(submit_and_commit, event, timeslot.organizer_id) for event in events])

    assert read_state(timeslot).matches[0].home_goals == 6


def test_one_of_two_simultaneous_kick_offs_wins(timeslot, run_concurrently):
    events = [ChallengeSession(timeslot.id).kick_off(build_teams(2)) for _ in range(2)]

    results = run_concurrently(
        [partial(submit_and_commit, event, timeslot.organizer_id) for event in events]
    )

    assert {result.rejection_code for result in results} == {None, "challenge_exists"}


def test_gap_is_refused(timeslot, start_challenge):
    event = build_tap(start_challenge(timeslot)).model_copy(update={"sequence_number": 3})

    with pytest.raises(ConflictError) as refusal:
        submit_event(event, timeslot.organizer_id)

    assert refusal.value.params == {"expectedSequenceNumber": 2}


def test_stale_tap_from_second_phone_is_not_applied_to_next_match(timeslot, start_challenge):
    session = start_challenge(timeslot)
    stale_tap = build_tap(ChallengeSession(timeslot.id, state=session.state))
    session.play_matches((1, 0))
    session.score_goals(0, 0)

    acknowledgement = submit_event(stale_tap, timeslot.organizer_id)

    assert acknowledgement.rejection_code == "stale_action"
    assert read_state(timeslot) == session.state


def test_rejected_event_uses_its_sequence_number(timeslot, start_challenge):
    session = start_challenge(timeslot)
    submit_event(build_tap(session, match_id=uuid4()), timeslot.organizer_id)
    next_event = build_tap(session).model_copy(update={"sequence_number": 3})

    submit_event(next_event, timeslot.organizer_id)

    assert read_state(timeslot).matches[0].home_goals == 1


def test_repeat_of_rejected_event_gets_same_answer(timeslot, start_challenge):
    event = build_tap(start_challenge(timeslot), delta=-1)
    submit_and_commit(event, timeslot.organizer_id)

    assert submit_event(event, timeslot.organizer_id).rejection_code == "score_out_of_range"


def test_invalid_action_uses_its_sequence_number(timeslot):
    envelope = EventEnvelope(challenge_id=timeslot.id, device_id=uuid4(), sequence_number=1)

    acknowledgement = submit_event(envelope, timeslot.organizer_id)

    assert acknowledgement.rejection_code == "validation_failed"
    assert acknowledgement.snapshot.sequence_numbers == {str(envelope.device_id): 1}


def test_queue_syncs_after_the_game_has_finished(create_timeslot, start_challenge):
    timeslot = create_timeslot(starts_at=get_current_time() - timedelta(days=5))

    start_challenge(timeslot).play_matches((1, 0))

    assert read_state(timeslot).matches[0].status == "ended"


def test_cancelled_game_cannot_kick_off(create_timeslot):
    timeslot = create_timeslot(cancelled_at=get_current_time() - timedelta(hours=1))
    event = ChallengeSession(timeslot.id).kick_off(build_teams(2))

    assert submit_event(event, timeslot.organizer_id).rejection_code == "timeslot_cancelled"


def test_kick_off_from_before_the_cancellation_still_syncs(create_timeslot):
    timeslot = create_timeslot(cancelled_at=get_current_time())
    session = ChallengeSession(timeslot.id, start_time=get_current_time() - timedelta(hours=1))

    submit_event(session.kick_off(build_teams(2)), timeslot.organizer_id)

    assert read_state(timeslot) == session.state


def test_right_to_write_is_checked_on_every_event(timeslot, start_challenge, create_user):
    event = build_tap(start_challenge(timeslot))
    former_organizer_id = timeslot.organizer_id
    timeslot.organizer = create_user()

    with pytest.raises(ForbiddenError):
        submit_event(event, former_organizer_id)


def test_teams_and_matches_are_stored(timeslot, start_challenge):
    session = start_challenge(timeslot, team_count=3)

    session.play_matches((2, 1))
    session.score_goals(0, 1)

    points = dict(db.session.execute(select(Team.color, Team.points)).all())
    scores = db.session.execute(select(Match.home_goals, Match.away_goals).order_by(Match.number))
    assert points == {"lime": 3, "cyan": 0, "orange": 0}
    assert scores.all() == [(2, 1), (0, 1)]


def test_undo_deletes_the_stored_match(timeslot, start_challenge):
    session = start_challenge(timeslot)
    session.play_matches((1, 0))
    session.score_goals(0, 0)

    session.undo_action()

    assert db.session.scalars(select(Match.number)).all() == [1]


def test_discard_deletes_the_stored_results(timeslot, start_challenge):
    session = start_challenge(timeslot)

    session.apply_action("challenge:discard")

    assert read_state(timeslot) is None
    assert db.session.scalars(select(Match)).all() == []

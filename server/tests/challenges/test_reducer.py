import json

import pytest
from hypothesis import given
from hypothesis import strategies as st

from floodlit.challenges.reducer import reduce_challenge
from floodlit.challenges.standings import get_best_team_id, get_ended_matches, get_standings
from floodlit.challenges.state_schemas import ChallengePhase, MatchRound
from tests.challenges.vectors import (
    RANDOM_VECTORS_PATH,
    RULE_VECTORS_PATH,
    STEP_WEIGHTS,
    run_steps,
    run_vector,
)

VECTORS = [
    vector
    for path in (RULE_VECTORS_PATH, RANDOM_VECTORS_PATH)
    for vector in json.loads(path.read_text())
]


def generate_sessions(steps=tuple(STEP_WEIGHTS)):
    step_lists = st.lists(st.sampled_from(steps), max_size=30).map(" ".join)
    return st.builds(run_steps, st.integers(2, 6), st.booleans(), step_lists).map(lambda r: r[0])


@pytest.mark.parametrize("vector", VECTORS, ids=lambda vector: vector["name"])
def test_shared_vector(vector):
    summary = run_vector(vector)

    assert {key: summary[key] for key in vector["expected"]} == vector["expected"]


@pytest.mark.parametrize("playoffs", [False, True])
@pytest.mark.parametrize("team_count", [2, 3, 4, 5, 6])
def test_every_format_reaches_a_best_team(team_count, playoffs):
    session, _ = run_steps(team_count, playoffs, "2-1 0-0 0-1 1-1 3-0 league")

    while session.state.phase is not ChallengePhase.DONE:
        session.play_matches((1, 1))

    assert get_best_team_id(session.state) in [team.id for team in session.state.teams]


@given(generate_sessions())
def test_table_adds_up_to_the_league_matches(session):
    matches = get_ended_matches(session.state, MatchRound.LEAGUE)
    standings = get_standings(session.state)

    assert sum(row.points for row in standings) == sum(
        2 if match.home_goals == match.away_goals else 3 for match in matches
    )
    assert sum(row.goals_for - row.goals_against for row in standings) == 0


@given(generate_sessions())
def test_only_the_latest_match_can_be_live(session):
    assert all(match.status == "ended" for match in session.state.matches[:-1])


@given(generate_sessions())
def test_no_score_is_negative(session):
    assert all(min(match.home_goals, match.away_goals) >= 0 for match in session.state.matches)


@given(generate_sessions([step for step in STEP_WEIGHTS if step not in ("undo", "pause")]))
def test_undo_restores_each_earlier_state(session):
    states = [None]
    for event in session.events:
        if event.action.type != "clock:set":
            states.append(reduce_challenge(states[-1], event.action))

    while session.state.undo_stack:
        session.undo_action()
        states.pop()
        assert dict(session.state, undo_stack=[]) == dict(states[-1], undo_stack=[])

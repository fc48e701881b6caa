"""Runs the test vectors that both reducers share. `docs/challenge.md` describes their format.

`python -m tests.challenges.vectors` rewrites `random_vectors.json` from the Python reducer.
"""

import json
import re
from datetime import UTC, datetime, timedelta
from pathlib import Path
from random import Random
from uuid import UUID, uuid4

from dev.challenge_session import ChallengeSession, build_player, build_teams
from floodlit.challenges.reducer import ActionRejectedError
from floodlit.challenges.standings import get_best_team_id, get_next_pairing, get_standings

RANDOM_VECTORS_PATH = Path(__file__).with_name("random_vectors.json")
RULE_VECTORS_PATH = Path(__file__).with_name("rule_vectors.json")
STEP_INTERVAL = timedelta(milliseconds=1500)
STEP_WEIGHTS = {
    **{"+home": 3, "+away": 3, "-home": 1, "-away": 1, "end": 3, "end:home": 1, "end:away": 1},
    **{"start": 4, "0-0": 6, "1-1": 4, "1-0": 6, "0-1": 6, "2-1": 3, "undo": 5},
    **{"pause": 1, "resume": 1, "add": 2, "add:again": 1, "stale": 1, "league": 1},
}


def build_action(session, teams, playoffs, step):
    """Return the type and fields of the action that `step` names."""
    if step == "kickoff":
        settings = {"team_size": 1, "match_minutes": 7, "playoffs": playoffs}
        return "challenge:start", {"teams": teams, **settings}
    if session.state is None:
        return "match:start", {}
    home_id, away_id = session.match.home_team_id, session.match.away_team_id
    undo_stack = session.state.undo_stack
    return {
        "+home": ("score:tap", {"team_id": home_id, "delta": 1}),
        "+away": ("score:tap", {"team_id": away_id, "delta": 1}),
        "-home": ("score:tap", {"team_id": home_id, "delta": -1}),
        "-away": ("score:tap", {"team_id": away_id, "delta": -1}),
        "+last": ("score:tap", {"team_id": teams[-1].id, "delta": 1}),
        "stale": ("score:tap", {"team_id": home_id, "delta": 1, "match_id": uuid4()}),
        "pause": ("clock:set", {"is_paused": True}),
        "resume": ("clock:set", {"is_paused": False}),
        "end": ("match:end", {"shootout_winner_id": None}),
        "end:home": ("match:end", {"shootout_winner_id": home_id}),
        "end:away": ("match:end", {"shootout_winner_id": away_id}),
        "start": ("match:start", {}),
        "league": ("league:end", {}),
        "add": ("player:add", {"player": build_player()}),
        "add:again": ("player:add", {"player": teams[0].players[0]}),
        "undo": ("action:undo", {"action_id": undo_stack[-1].action_id if undo_stack else uuid4()}),
        "undo:stale": ("action:undo", {"action_id": UUID(int=0)}),
        "discard": ("challenge:discard", {}),
    }[step]


def expand_step(session, step):
    score = re.fullmatch(r"(\d+)-(\d+)", step)
    if not score:
        return [step]
    start_steps = ["start"] if session.match.status == "ended" else []
    return [*start_steps, *["+home"] * int(score[1]), *["+away"] * int(score[2]), "end"]


def run_steps(team_count, playoffs, steps):
    """Kick off, apply `steps`, and return the session and the rejection codes."""
    teams = build_teams(team_count)
    session = ChallengeSession(uuid4())
    time = datetime(2027, 1, 1, tzinfo=UTC)
    rejection_codes = []
    for step in ["kickoff", *steps.split()]:
        for single_step in expand_step(session, step):
            time += STEP_INTERVAL
            action_type, fields = build_action(session, teams, playoffs, single_step)
            try:
                session.apply_action(action_type, occurred_at=time, **fields)
            except ActionRejectedError as error:
                rejection_codes.append(error.code)
    return session, rejection_codes


def summarize_state(state):
    if state is None:
        return {"phase": "setup"}
    colors = {team.id: team.color for team in state.teams}
    latest_match = state.matches[-1]
    is_interval = latest_match.status == "ended" and state.phase != "done"
    pairing = get_next_pairing(state) if is_interval else None
    return {
        "phase": state.phase,
        "matches": [
            f"{match.round} {colors[match.home_team_id]} {match.home_goals}-{match.away_goals} "
            f"{colors[match.away_team_id]} {colors.get(match.shootout_winner_id, match.status)}"
            for match in state.matches
        ],
        "next": pairing
        and f"{pairing.round} {colors[pairing.home_team_id]} {colors[pairing.away_team_id]}",
        "table": [
            f"{colors[row.team_id]} {row.points} {row.goals_for}:{row.goals_against} "
            f"{row.wins}/{row.draws}/{row.losses}"
            for row in get_standings(state)
        ],
        "best": colors.get(get_best_team_id(state)),
        "teamSizes": [len(team.players) for team in state.teams],
        "isPaused": latest_match.paused_at is not None,
        "pausedMs": latest_match.paused_ms,
        "undoDepth": len(state.undo_stack),
    }


def run_vector(vector):
    session, rejection_codes = run_steps(vector["teamCount"], vector["playoffs"], vector["steps"])
    return {**summarize_state(session.state), "rejections": " ".join(rejection_codes)}


def build_random_vector(seed):
    random = Random(seed)
    steps = random.choices(list(STEP_WEIGHTS), list(STEP_WEIGHTS.values()), k=10 + seed // 2)
    steps += ["end", "league", *random.choices(list(STEP_WEIGHTS), k=8), "1-0"] * (seed % 3)
    vector = {
        "name": f"seed {seed}",
        "teamCount": 2 + seed % 5,
        "playoffs": seed % 4 > 0,
        "steps": " ".join(steps),
    }
    return {**vector, "expected": run_vector(vector)}


if __name__ == "__main__":
    lines = [json.dumps(build_random_vector(seed)) for seed in range(40)]
    RANDOM_VECTORS_PATH.write_text("[\n" + ",\n".join(lines) + "\n]\n")

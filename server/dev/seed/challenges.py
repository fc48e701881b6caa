"""Finished challenges in last week's games, and one that is live when the seed runs."""

from datetime import datetime, timedelta
from random import Random
from uuid import NAMESPACE_URL, uuid5

from dev.challenge_session import ChallengeSession, build_player, build_teams
from dev.seed.accounts import get_seed_players, get_seed_user
from dev.seed.timeslots import list_seeded_timeslots
from dev.seed.venues import find_live_venue
from floodlit.accounts.models import User
from floodlit.challenges.models import Challenge
from floodlit.challenges.operations import submit_event
from floodlit.challenges.state_schemas import ChallengePhase
from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.timeslots import spots
from floodlit.timeslots.models import AttendanceState, Timeslot

SCORES = ((2, 1), (0, 1), (1, 1), (3, 0), (1, 2), (1, 0), (0, 2))
LIVE_PLAYER_COUNT = 12


def start_session(
    timeslot: Timeslot, users: list[User], team_count: int, start_time: datetime
) -> ChallengeSession:
    organizer = db.session.get_one(User, timeslot.organizer_id)
    session = ChallengeSession(
        timeslot.id, lambda event: submit_event(event, organizer.id), start_time=start_time
    )
    players = [build_player(user) for user in sorted(users, key=lambda user: -user.skill)]
    session.kick_off(build_teams(team_count, players), playoffs=True)
    return session


def seed_finished_challenge(timeslot: Timeslot) -> None:
    random = Random(timeslot.id.int)
    attendances = spots.list_attendances(timeslot, AttendanceState.GOING)
    # The last player to book does not turn up.
    users = [attendance.user for attendance in attendances[:-1]]
    session = start_session(timeslot, users, 4 if len(users) >= 16 else 3, timeslot.starts_at)
    session.play_matches(*random.sample(SCORES, 6))
    session.end_league()
    while session.state and session.state.phase is not ChallengePhase.DONE:
        session.play_matches(random.choice(SCORES))


def seed_live_challenge() -> None:
    now = get_current_time()
    timeslot_id = uuid5(NAMESPACE_URL, f"floodlit:live-challenge:{now.date()}")
    venue = find_live_venue("Coram's Fields")
    if db.session.get(Timeslot, timeslot_id) or venue is None:
        return
    organizer = get_seed_user("organizer")
    starts_at = now.replace(minute=now.minute // 15 * 15, second=0, microsecond=0)
    starts_at -= timedelta(minutes=15)
    timeslot = Timeslot(
        id=timeslot_id,
        venue=venue,
        organizer_id=organizer.id,
        title="Winner stays on",
        starts_at=starts_at,
        ends_at=starts_at + timedelta(hours=2),
        capacity=LIVE_PLAYER_COUNT,
        currency=venue.currency,
        skill_min=1,
        skill_max=5,
    )
    db.session.add(timeslot)
    db.session.flush()
    users = list(dict.fromkeys([organizer, get_seed_user("player"), *get_seed_players()]))
    for user in users[:LIVE_PLAYER_COUNT]:
        spots.take_spot(timeslot, spots.build_attendance(timeslot, user.id))

    session = start_session(timeslot, users[:LIVE_PLAYER_COUNT], 3, now - timedelta(minutes=13))
    session.play_matches(*SCORES[:4])
    session.score_goals(2, 1)


def seed_challenges() -> None:
    host_ids = {get_seed_user(role).id for role in ("organizer", "manager")}
    for timeslot in list_seeded_timeslots():
        is_finished = timeslot.ends_at < get_current_time()
        is_eligible = timeslot.organizer_id in host_ids and timeslot.going_count >= 10
        if is_finished and is_eligible and not db.session.get(Challenge, timeslot.id):
            seed_finished_challenge(timeslot)
    seed_live_challenge()

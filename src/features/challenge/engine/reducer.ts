/**
 * The challenge's rules as a pure function. `server/floodlit/challenges/reducer.py` is its twin;
 * shared test vectors hold them equal.
 */
import type {
  AddPlayerAction,
  ChallengeEvent,
  ChallengeMatch,
  ChallengePlayer,
  ChallengeState,
  ChallengeTeam,
  ClockAction,
  EndMatchAction,
  KickOffAction,
  ScoreTapAction,
  UndoAction,
  UndoType,
} from '@/shared/api/generated';

import { getLatestMatch, getNextPairing, hasTeam } from './standings';

export const MAX_PLAYER_COUNT = 80;
const MAX_GOAL_COUNT = 99;
const MAX_LEAGUE_MATCH_COUNT = 200;
const MAX_UNDO_DEPTH = 30;

export type ChallengeAction = ChallengeEvent['action'];

export type RejectionCode =
  | 'challenge_exists'
  | 'stale_action'
  | 'score_out_of_range'
  | 'shootout_winner_required'
  | 'player_already_added'
  | 'player_limit_reached'
  | 'match_limit_reached';

export class ActionRejectedError extends Error {
  constructor(readonly code: RejectionCode) {
    super(`action is rejected with code=${code}`);
  }
}

function requireCondition(
  condition: unknown,
  code: RejectionCode = 'stale_action',
): asserts condition {
  if (!condition) throw new ActionRejectedError(code);
}

/** Returns the state after `action`, or throws ActionRejectedError. */
export function reduceChallenge(
  state: ChallengeState | null,
  action: ChallengeAction,
): ChallengeState | null {
  if (action.type === 'challenge:start') {
    requireCondition(state === null, 'challenge_exists');
    return kickOff(action);
  }
  requireCondition(state !== null && getLatestMatch(state).id === action.matchId);

  switch (action.type) {
    case 'score:tap':
      return tapScore(state, action);
    case 'clock:set':
      return setClock(state, action);
    case 'match:end':
      return endMatch(state, action);
    case 'match:start':
      return startMatch(state, action);
    case 'league:end':
      return endLeague(state, action);
    case 'player:add':
      return addPlayer(state, action);
    case 'action:undo':
      return undoAction(state, action);
    case 'challenge:discard':
      return null;
  }
}

/** Returns the team that a late arrival joins. */
export function getSmallestTeam(state: ChallengeState): ChallengeTeam {
  return state.teams.reduce((smallest, team) =>
    team.players.length < smallest.players.length ? team : smallest,
  );
}

export function isShootoutRequired(match: ChallengeMatch): boolean {
  return match.round !== 'league' && match.homeGoals === match.awayGoals;
}

function getLiveMatch(state: ChallengeState): ChallengeMatch {
  const match = getLatestMatch(state);
  requireCondition(match.status === 'live');
  return match;
}

function requireBetweenMatches(state: ChallengeState): void {
  requireCondition(getLatestMatch(state).status === 'ended' && state.phase !== 'done');
}

function updateMatch(state: ChallengeState, changes: Partial<ChallengeMatch>): ChallengeState {
  const match = { ...getLatestMatch(state), ...changes };
  return { ...state, matches: [...state.matches.slice(0, -1), match] };
}

function updatePlayers(
  state: ChallengeState,
  teamId: string | null,
  getPlayers: (players: ChallengePlayer[]) => ChallengePlayer[],
): ChallengeState {
  const teams = state.teams.map((team) =>
    team.id === teamId ? { ...team, players: getPlayers(team.players) } : team,
  );
  return { ...state, teams };
}

function pushUndoEntry(
  state: ChallengeState,
  action: ChallengeAction,
  type: UndoType,
  teamId: string | null = null,
): ChallengeState {
  const undoStack = [...state.undoStack, { actionId: action.id, type, teamId }];
  return { ...state, undoStack: undoStack.slice(-MAX_UNDO_DEPTH) };
}

function appendMatch(state: ChallengeState, action: ChallengeAction): ChallengeState {
  const match: ChallengeMatch = {
    ...getNextPairing(state),
    id: action.id,
    status: 'live',
    homeGoals: 0,
    awayGoals: 0,
    shootoutWinnerId: null,
    startedAt: action.occurredAt,
    endedAt: null,
    pausedAt: null,
    pausedMs: 0,
  };
  return { ...state, matches: [...state.matches, match] };
}

function addGoals(state: ChallengeState, teamId: string | null, delta: number): ChallengeState {
  const match = getLiveMatch(state);
  requireCondition(hasTeam(match, teamId));
  const homeGoals = match.homeGoals + (teamId === match.homeTeamId ? delta : 0);
  const awayGoals = match.awayGoals + (teamId === match.awayTeamId ? delta : 0);
  const isInRange = [homeGoals, awayGoals].every((goals) => goals >= 0 && goals <= MAX_GOAL_COUNT);
  requireCondition(isInRange, 'score_out_of_range');
  return updateMatch(state, { homeGoals, awayGoals });
}

function kickOff(action: KickOffAction): ChallengeState {
  const { teamSize, matchMinutes, playoffs, teams } = action;
  // The server's schema has this limit. Its refusal would come only after an offline session.
  const playerCount = teams.flatMap((team) => team.players).length;
  requireCondition(playerCount <= MAX_PLAYER_COUNT, 'player_limit_reached');
  return appendMatch(
    { phase: 'league', teamSize, matchMinutes, playoffs, teams, matches: [], undoStack: [] },
    action,
  );
}

function tapScore(state: ChallengeState, action: ScoreTapAction): ChallengeState {
  const undoType = action.delta > 0 ? 'goal_added' : 'goal_removed';
  const nextState = addGoals(state, action.teamId, action.delta);
  return pushUndoEntry(nextState, action, undoType, action.teamId);
}

function setClock(state: ChallengeState, { isPaused, occurredAt }: ClockAction): ChallengeState {
  const match = getLiveMatch(state);
  const pausedAt = match.pausedAt ?? occurredAt;
  if (isPaused) return updateMatch(state, { pausedAt });
  const pauseMs = Math.max(0, Date.parse(occurredAt) - Date.parse(pausedAt));
  return updateMatch(state, { pausedAt: null, pausedMs: match.pausedMs + pauseMs });
}

function endMatch(state: ChallengeState, action: EndMatchAction): ChallengeState {
  const match = getLiveMatch(state);
  const hasShootout = isShootoutRequired(match);
  requireCondition(
    hasTeam(match, action.shootoutWinnerId) || !hasShootout,
    'shootout_winner_required',
  );
  const nextState = updateMatch(state, {
    status: 'ended',
    endedAt: action.occurredAt,
    shootoutWinnerId: hasShootout ? action.shootoutWinnerId : null,
  });
  const phase = match.round === 'final' ? 'done' : state.phase;
  return pushUndoEntry({ ...nextState, phase }, action, 'match_ended');
}

function startMatch(state: ChallengeState, action: ChallengeAction): ChallengeState {
  requireBetweenMatches(state);
  if (state.phase === 'league') {
    requireCondition(state.matches.length < MAX_LEAGUE_MATCH_COUNT, 'match_limit_reached');
  }
  return pushUndoEntry(appendMatch(state, action), action, 'match_started');
}

function endLeague(state: ChallengeState, action: ChallengeAction): ChallengeState {
  requireBetweenMatches(state);
  requireCondition(state.phase === 'league');
  const phase = state.playoffs ? 'playoffs' : 'done';
  return pushUndoEntry({ ...state, phase }, action, 'league_ended');
}

function addPlayer(state: ChallengeState, action: AddPlayerAction): ChallengeState {
  requireBetweenMatches(state);
  const { player } = action;
  const players = state.teams.flatMap((team) => team.players);
  const usedIds = players.flatMap(({ id, userId }) => [id, userId]);
  const isAdded = usedIds.includes(player.id) || usedIds.includes(player.userId ?? player.id);
  requireCondition(!isAdded, 'player_already_added');
  requireCondition(players.length < MAX_PLAYER_COUNT, 'player_limit_reached');
  const teamId = getSmallestTeam(state).id;
  const nextState = updatePlayers(state, teamId, (teamPlayers) => [...teamPlayers, player]);
  return pushUndoEntry(nextState, action, 'player_added', teamId);
}

function undoAction(previousState: ChallengeState, action: UndoAction): ChallengeState {
  const entry = previousState.undoStack.at(-1);
  requireCondition(entry && entry.actionId === action.actionId);
  const state = { ...previousState, undoStack: previousState.undoStack.slice(0, -1) };

  switch (entry.type) {
    case 'goal_added':
      return addGoals(state, entry.teamId, -1);
    case 'goal_removed':
      return addGoals(state, entry.teamId, 1);
    case 'match_started':
      return { ...state, matches: state.matches.slice(0, -1) };
    case 'match_ended':
      return updateMatch(
        { ...state, phase: state.phase === 'done' ? 'playoffs' : state.phase },
        { status: 'live', endedAt: null, shootoutWinnerId: null },
      );
    case 'league_ended':
      return { ...state, phase: 'league' };
    case 'player_added':
      return updatePlayers(state, entry.teamId, (players) => players.slice(0, -1));
  }
}

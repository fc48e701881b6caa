/** What the screens derive from a challenge's state. The rules are in `engine`. */
import type { ChallengeMatch, ChallengeState, ChallengeTeam } from '@/shared/api/generated';

import {
  getLatestMatch,
  getNextPairing,
  getRotation,
  getStandings,
  getWinnerId,
  hasTeam,
  SEMIFINAL_TEAM_COUNT,
  type MatchPairing,
} from './engine';

export function getTeam(state: ChallengeState, teamId: string): ChallengeTeam {
  const team = state.teams.find(({ id }) => id === teamId);
  if (!team) throw new Error(`teamId=${teamId} is not in state.teams`);
  return team;
}

export function findUserTeam(
  state: ChallengeState,
  userId: string | undefined,
): ChallengeTeam | undefined {
  return state.teams.find((team) => team.players.some((player) => player.userId === userId));
}

export function findLiveMatch(state: ChallengeState): ChallengeMatch | undefined {
  const match = getLatestMatch(state);
  return match.status === 'live' ? match : undefined;
}

/** Return the live match, or between matches the next one. */
export function getCurrentPairing(state: ChallengeState): MatchPairing {
  return findLiveMatch(state) ?? getNextPairing(state);
}

/** Return the number of the current pairing, counted from 1. */
export function getCurrentMatchNumber(state: ChallengeState): number {
  return state.matches.length + (findLiveMatch(state) ? 0 : 1);
}

/** A playoff match, played or not. A team id is null until the semifinal decides it. */
export type BracketSlot = { teamIds: (string | null)[]; match?: ChallengeMatch };

export function getBracket(state: ChallengeState): {
  semifinals: BracketSlot[];
  final: BracketSlot;
} {
  const seeds = getStandings(state).map(({ teamId }) => teamId);
  const finalMatch = state.matches.find(({ round }) => round === 'final');
  if (seeds.length < SEMIFINAL_TEAM_COUNT) {
    return { semifinals: [], final: { teamIds: seeds.slice(0, 2), match: finalMatch } };
  }
  const semifinalMatches = state.matches.filter(({ round }) => round === 'semifinal');
  const semifinals = [0, 1].map((index) => ({
    teamIds: [seeds[index] ?? null, seeds[SEMIFINAL_TEAM_COUNT - 1 - index] ?? null],
    match: semifinalMatches[index],
  }));
  const finalistIds = semifinals.map(({ match }) =>
    match?.status === 'ended' ? getWinnerId(match) : null,
  );
  return { semifinals, final: { teamIds: finalistIds, match: finalMatch } };
}

/** Return how many matches come before the team's next: 0 if it is on, null if it is knocked out. */
export function getMatchesUntilTurn(state: ChallengeState, teamId: string): number | null {
  if (hasTeam(getCurrentPairing(state), teamId)) return 0;
  if (state.phase === 'league') return getRotation(state).indexOf(teamId) - 1;
  const { semifinals, final } = getBracket(state);
  const remainingSlots = [...semifinals, final].filter(({ match }) => match?.status !== 'ended');
  const index = remainingSlots.findIndex(({ teamIds }) => teamIds.includes(teamId));
  return index === -1 ? null : index;
}

/** What derives from the matches. `server/floodlit/challenges/standings.py` is its twin. */
import type {
  ChallengeMatch,
  ChallengeState,
  MatchRound,
  TeamStanding,
} from '@/shared/api/generated';

const WIN_POINTS = 3;
const DRAW_POINTS = 1;
export const SEMIFINAL_TEAM_COUNT = 4;

export type MatchPairing = Pick<ChallengeMatch, 'round' | 'homeTeamId' | 'awayTeamId'>;

export function getWinnerId(match: ChallengeMatch): string | null {
  if (match.homeGoals === match.awayGoals) return match.shootoutWinnerId;
  return match.homeGoals > match.awayGoals ? match.homeTeamId : match.awayTeamId;
}

export function getEndedMatches(state: ChallengeState, round: MatchRound): ChallengeMatch[] {
  return state.matches.filter((match) => match.round === round && match.status === 'ended');
}

export function hasTeam(match: MatchPairing, teamId: string | null): boolean {
  return teamId === match.homeTeamId || teamId === match.awayTeamId;
}

/** Returns the team's totals over those of the ended `matches` that it played. */
export function tallyTeam(teamId: string, matches: ChallengeMatch[]): TeamStanding {
  const scores = matches
    .filter((match) => hasTeam(match, teamId))
    .map(({ homeTeamId, homeGoals, awayGoals }) =>
      homeTeamId === teamId
        ? { scored: homeGoals, conceded: awayGoals }
        : { scored: awayGoals, conceded: homeGoals },
    );
  const wins = scores.filter(({ scored, conceded }) => scored > conceded).length;
  const draws = scores.filter(({ scored, conceded }) => scored === conceded).length;
  return {
    teamId,
    played: scores.length,
    wins,
    draws,
    losses: scores.length - wins - draws,
    goalsFor: scores.reduce((total, { scored }) => total + scored, 0),
    goalsAgainst: scores.reduce((total, { conceded }) => total + conceded, 0),
    points: wins * WIN_POINTS + draws * DRAW_POINTS,
  };
}

function comparePrimaryKeys(first: TeamStanding, second: TeamStanding): number {
  return (
    second.points - first.points ||
    second.goalsFor - second.goalsAgainst - (first.goalsFor - first.goalsAgainst) ||
    second.goalsFor - first.goalsFor
  );
}

/** Ranks by points, goal difference, goals, head-to-head points, fewer matches, team order. */
export function getStandings(state: ChallengeState): TeamStanding[] {
  const matches = getEndedMatches(state, 'league');
  const standings = state.teams.map((team) => tallyTeam(team.id, matches));

  function getHeadToHeadPoints(standing: TeamStanding): number {
    const tiedIds = standings
      .filter((other) => comparePrimaryKeys(standing, other) === 0)
      .map((other) => other.teamId);
    const tiedMatches = matches.filter(
      (match) => tiedIds.includes(match.homeTeamId) && tiedIds.includes(match.awayTeamId),
    );
    return tallyTeam(standing.teamId, tiedMatches).points;
  }

  return [...standings].sort(
    (first, second) =>
      comparePrimaryKeys(first, second) ||
      getHeadToHeadPoints(second) - getHeadToHeadPoints(first) ||
      first.played - second.played ||
      standings.indexOf(first) - standings.indexOf(second),
  );
}

/**
 * Returns the home team, the away team and the queue after the ended league matches. The team
 * that stays on plays at home, so on a draw the home team is always the one to leave.
 */
export function getRotation(state: ChallengeState): string[] {
  const teamIds = state.teams.map((team) => team.id);
  if (teamIds.length === 2) return teamIds;
  for (const match of getEndedMatches(state, 'league')) {
    const leavingIndex = match.homeGoals > match.awayGoals ? 1 : 0;
    teamIds.push(...teamIds.splice(leavingIndex, 1));
  }
  return teamIds;
}

function pairTeams(round: MatchRound, [homeTeamId, awayTeamId]: (string | undefined)[]) {
  if (!homeTeamId || !awayTeamId) throw new Error(`round=${round} needs two teams`);
  return { round, homeTeamId, awayTeamId };
}

/** Returns the match that follows an ended match, in the league or playoff phase. */
export function getNextPairing(state: ChallengeState): MatchPairing {
  if (state.phase === 'league') return pairTeams('league', getRotation(state));
  const seeds = getStandings(state).map((standing) => standing.teamId);
  if (seeds.length < SEMIFINAL_TEAM_COUNT) return pairTeams('final', seeds);
  const winnerIds = getEndedMatches(state, 'semifinal').flatMap(
    (match) => getWinnerId(match) ?? [],
  );
  if (winnerIds.length === 2) return pairTeams('final', winnerIds);
  return pairTeams('semifinal', winnerIds.length ? [seeds[1], seeds[2]] : [seeds[0], seeds[3]]);
}

export function getLatestMatch(state: ChallengeState): ChallengeMatch {
  const match = state.matches.at(-1);
  if (!match) throw new Error('state.matches is empty');
  return match;
}

export function getBestTeamId(state: ChallengeState): string | null {
  if (state.phase !== 'done') return null;
  if (state.playoffs) return getWinnerId(getLatestMatch(state));
  return getStandings(state)[0]?.teamId ?? null;
}

import { randomUUID } from 'node:crypto';

import type { ChallengeState, ChallengeTeam } from '@/shared/api/generated';
import { buildChallengePlayer, buildChallengeTeams } from '../../../../test/builders/challenge';

import randomVectors from '../../../../server/tests/challenges/random_vectors.json';
import ruleVectors from '../../../../server/tests/challenges/rule_vectors.json';
import { ActionRejectedError, reduceChallenge, type ChallengeAction } from './reducer';
import { getBestTeamId, getLatestMatch, getNextPairing, getStandings } from './standings';

// `docs/challenge.md` describes the format of the vectors.
type Vector = { name: string; teamCount: number; playoffs: boolean; steps: string };

const STEP_INTERVAL_MS = 1500;

function buildAction(
  state: ChallengeState | null,
  teams: ChallengeTeam[],
  playoffs: boolean,
  step: string,
) {
  if (step === 'kickoff') {
    return { type: 'challenge:start', teams, teamSize: 1, matchMinutes: 7, playoffs };
  }
  if (state === null) return { type: 'match:start' };
  const { id: matchId, homeTeamId, awayTeamId } = getLatestMatch(state);
  const actions: Record<string, object> = {
    '+home': { type: 'score:tap', teamId: homeTeamId, delta: 1 },
    '+away': { type: 'score:tap', teamId: awayTeamId, delta: 1 },
    '-home': { type: 'score:tap', teamId: homeTeamId, delta: -1 },
    '-away': { type: 'score:tap', teamId: awayTeamId, delta: -1 },
    '+last': { type: 'score:tap', teamId: teams.at(-1)!.id, delta: 1 },
    stale: { type: 'score:tap', teamId: homeTeamId, delta: 1, matchId: 'another-match' },
    pause: { type: 'clock:set', isPaused: true },
    resume: { type: 'clock:set', isPaused: false },
    end: { type: 'match:end', shootoutWinnerId: null },
    'end:home': { type: 'match:end', shootoutWinnerId: homeTeamId },
    'end:away': { type: 'match:end', shootoutWinnerId: awayTeamId },
    start: { type: 'match:start' },
    league: { type: 'league:end' },
    add: { type: 'player:add', player: buildChallengePlayer() },
    'add:again': { type: 'player:add', player: teams[0]!.players[0] },
    undo: { type: 'action:undo', actionId: state.undoStack.at(-1)?.actionId },
    'undo:stale': { type: 'action:undo', actionId: 'another-action' },
    discard: { type: 'challenge:discard' },
  };
  return { matchId, ...actions[step] };
}

function expandStep(state: ChallengeState | null, step: string): string[] {
  const score = /^(\d+)-(\d+)$/.exec(step);
  if (!score) return [step];
  return [
    ...(getLatestMatch(state!).status === 'ended' ? ['start'] : []),
    ...Array<string>(Number(score[1])).fill('+home'),
    ...Array<string>(Number(score[2])).fill('+away'),
    'end',
  ];
}

function summarizeState(state: ChallengeState | null) {
  if (state === null) return { phase: 'setup' };
  const latestMatch = getLatestMatch(state);
  const isInterval = latestMatch.status === 'ended' && state.phase !== 'done';
  const pairing = isInterval ? getNextPairing(state) : null;
  return {
    phase: state.phase,
    matches: state.matches.map(
      (match) =>
        `${match.round} ${match.homeTeamId} ${match.homeGoals}-${match.awayGoals} ` +
        `${match.awayTeamId} ${match.shootoutWinnerId ?? match.status}`,
    ),
    next: pairing && `${pairing.round} ${pairing.homeTeamId} ${pairing.awayTeamId}`,
    table: getStandings(state).map(
      (row) =>
        `${row.teamId} ${row.points} ${row.goalsFor}:${row.goalsAgainst} ` +
        `${row.wins}/${row.draws}/${row.losses}`,
    ),
    best: getBestTeamId(state),
    teamSizes: state.teams.map((team) => team.players.length),
    isPaused: latestMatch.pausedAt !== null,
    pausedMs: latestMatch.pausedMs,
    undoDepth: state.undoStack.length,
  };
}

function runVector({ teamCount, playoffs, steps }: Vector) {
  const teams = buildChallengeTeams(teamCount);
  const rejectionCodes: string[] = [];
  let state: ChallengeState | null = null;
  let time = Date.UTC(2027, 0, 1);
  for (const step of `kickoff ${steps}`.trim().split(' ')) {
    for (const singleStep of expandStep(state, step)) {
      time += STEP_INTERVAL_MS;
      const base = { id: randomUUID(), occurredAt: new Date(time).toISOString() };
      const action: object = { ...base, ...buildAction(state, teams, playoffs, singleStep) };
      try {
        state = reduceChallenge(state, action as ChallengeAction);
      } catch (error) {
        if (!(error instanceof ActionRejectedError)) throw error;
        rejectionCodes.push(error.code);
      }
    }
  }
  return { ...summarizeState(state), rejections: rejectionCodes.join(' ') };
}

it.each([...ruleVectors, ...randomVectors])('shared vector: $name', (vector) => {
  expect(runVector(vector)).toMatchObject(vector.expected);
});

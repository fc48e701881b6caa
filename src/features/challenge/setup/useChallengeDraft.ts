import type { ChallengePlayer, TimeslotDetail } from '@/shared/api/generated';
import { useAppDispatch, useAppSelector } from '@/state';

import { getSkillSpread } from '../balance/costs';
import { balanceTeams } from '../balanceTeams';
import { getRoster } from '../roster';
import { draftUpdated, selectDrafts, type ChallengeDraft } from './draftSlice';

export const TEAM_COLORS = ['lime', 'cyan', 'orange', 'violet', 'pink', 'white'] as const;

const DEFAULT_TEAM_SIZE = 5;
const MIN_ROTATION_PLAYER_COUNT = 12;

/** Suggest teams of about five, and at least three of them once there are enough to rotate. */
function createDefaultDraft(playerCount: number): ChallengeDraft {
  const minTeamCount = playerCount >= MIN_ROTATION_PLAYER_COUNT ? 3 : 2;
  const teamCount = Math.min(
    TEAM_COLORS.length,
    Math.max(minTeamCount, Math.floor(playerCount / DEFAULT_TEAM_SIZE)),
  );
  const teamSize = Math.floor(playerCount / teamCount);
  return {
    teamCount,
    teamSize: teamSize > 1 ? teamSize : DEFAULT_TEAM_SIZE,
    matchMinutes: 7,
    playoffs: true,
    checkedInIds: [],
    walkIns: [],
    lineups: null,
    balancedSpread: 0,
  };
}

function shufflePlayers(players: ChallengePlayer[]): ChallengePlayer[] {
  return players
    .map((player) => ({ player, sortKey: Math.random() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ player }) => player);
}

/** Return the ids of `team` with one goalkeeper first, so that they do not start as a substitute. */
function createLineup(team: ChallengePlayer[]): string[] {
  const goalkeeper = team.find(({ position }) => position === 'GK');
  const players = goalkeeper
    ? [goalkeeper, ...team.filter((player) => player !== goalkeeper)]
    : team;
  return players.map(({ id }) => id);
}

/** Return the stored set-up of the game's challenge, resolved against its current roster. */
export function useChallengeDraft(timeslot: TimeslotDetail) {
  const dispatch = useAppDispatch();
  const storedDraft = useAppSelector((state) =>
    selectDrafts(state).drafts.find(({ timeslotId }) => timeslotId === timeslot.id),
  );
  const roster = getRoster(timeslot);
  const draft = { ...createDefaultDraft(roster.length), ...storedDraft?.changes };
  const players = [...roster.filter(({ id }) => draft.checkedInIds.includes(id)), ...draft.walkIns];
  const teams = draft.lineups?.map((lineup) =>
    lineup.flatMap((playerId) => players.find(({ id }) => id === playerId) ?? []),
  );

  // The whole draft is stored, so that the suggested format stops following the roster.
  function updateDraft(changes: Partial<ChallengeDraft>) {
    dispatch(draftUpdated({ timeslotId: timeslot.id, changes: { ...draft, ...changes } }));
  }

  function balanceDraft() {
    const balancedTeams = balanceTeams(shufflePlayers(players), draft.teamCount);
    updateDraft({
      lineups: balancedTeams.map(createLineup),
      balancedSpread: getSkillSpread(balancedTeams),
    });
  }

  return { draft, roster, players, teams, updateDraft, balanceDraft };
}

import { randomUUID } from 'node:crypto';

import type { ChallengePlayer, ChallengeTeam, TeamColor } from '@/shared/api/generated';

const COLORS: TeamColor[] = ['lime', 'cyan', 'orange', 'violet', 'pink', 'white'];

export function buildChallengePlayer(overrides: Partial<ChallengePlayer> = {}): ChallengePlayer {
  return {
    id: randomUUID(),
    userId: null,
    hostId: null,
    displayName: 'Walk-in',
    photoUrl: null,
    position: 'ANY',
    skill: 3,
    ...overrides,
  };
}

/** Returns teams of one player each, whose ids are their colours. */
export function buildChallengeTeams(teamCount: number): ChallengeTeam[] {
  return COLORS.slice(0, teamCount).map((color) => ({
    id: color,
    color,
    players: [buildChallengePlayer()],
  }));
}

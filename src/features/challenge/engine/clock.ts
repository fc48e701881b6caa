import type { ChallengeMatch } from '@/shared/api/generated';

/** Returns the playing time at `now` (epoch milliseconds), from the match's timestamps alone. */
export function getElapsedMs(match: ChallengeMatch, now: number): number {
  const stoppedAt = match.pausedAt ?? match.endedAt;
  const endTime = stoppedAt === null ? now : Date.parse(stoppedAt);
  return Math.max(0, endTime - Date.parse(match.startedAt) - match.pausedMs);
}

import type { ChallengeMatch } from '@/shared/api/generated';

import { getElapsedMs } from './clock';

const NOW = Date.parse('2027-01-01T19:05:00Z');

function buildMatch(overrides: Partial<ChallengeMatch>) {
  const times = { startedAt: '2027-01-01T19:00:00Z', endedAt: null, pausedAt: null, pausedMs: 0 };
  return { ...times, ...overrides } as ChallengeMatch;
}

it('excludes finished pauses', () => {
  expect(getElapsedMs(buildMatch({ pausedMs: 60_000 }), NOW)).toBe(240_000);
});

it('is constant during a pause', () => {
  expect(getElapsedMs(buildMatch({ pausedAt: '2027-01-01T19:01:00Z' }), NOW)).toBe(60_000);
});

it('stops at the end of the match', () => {
  expect(getElapsedMs(buildMatch({ endedAt: '2027-01-01T19:02:00Z' }), NOW)).toBe(120_000);
});

it('is 0 on a phone whose clock is behind the organizer’s', () => {
  expect(getElapsedMs(buildMatch({ startedAt: '2027-01-01T19:05:02Z' }), NOW)).toBe(0);
});

import type { FeedDetail, FeedRun } from '@/shared/api/generated';

export function buildFeedRun(overrides: Partial<FeedRun> = {}): FeedRun {
  return {
    finishedAt: new Date().toISOString(),
    errorCode: null,
    addedCount: 0,
    updatedCount: 0,
    cancelledCount: 0,
    skipped: [],
    ...overrides,
  };
}

export function buildFeed(overrides: Partial<FeedDetail> = {}): FeedDetail {
  return {
    id: 'feed-1',
    name: 'Hackney Kickabout',
    url: 'https://feeds.example/hackney.ics',
    pageUrl: 'https://feeds.example/hackney',
    timeZone: 'Europe/London',
    defaultVenue: null,
    isPaused: false,
    isRunning: false,
    lastRun: buildFeedRun(),
    ...overrides,
  };
}

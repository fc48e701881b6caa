import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import type { FeedDetail } from '../../src/shared/api/generated';
import { sendRequest } from './apiClient';
import type { Player } from './players';
import { getSchedule } from './timeslots';

/** iCalendar property names and their raw values. */
type CalendarEvent = Record<string, string>;

export function buildCalendarEvent(title: string, properties: CalendarEvent = {}): CalendarEvent {
  return {
    UID: randomUUID(),
    SUMMARY: title,
    DTSTART: getSchedule(72).start.replace(/[-:]|\.000/g, ''),
    GEO: '51.5331;-0.0671',
    ...properties,
  };
}

/** Serve the events from the fake source, and return the feed's URL. */
export async function publishFeed(events: CalendarEvent[]): Promise<string> {
  const url = `https://feeds.example/${randomUUID()}.ics`;
  await sendRequest('put', '/dev/feeds', { data: { url, events } });
  return url;
}

/** Add a feed of the events, and wait for its first run. */
export async function importEvents(
  moderator: Player,
  name: string,
  events: CalendarEvent[],
): Promise<FeedDetail> {
  const url = await publishFeed(events);
  const feedSettings = { name, url, pageUrl: 'https://feeds.example/', timeZone: 'Europe/London' };
  const feed = await moderator.api.createFeed({ feedSettings });
  await expect
    .poll(async () => (await moderator.api.getFeed({ feedId: feed.id })).isRunning)
    .toBe(false);
  return feed;
}

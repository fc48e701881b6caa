import type { Page } from '@playwright/test';

import type { SeriesCreation, SeriesDetail, VenueDetail } from '../../src/shared/api/generated';
import type { Coordinates } from './browser';
import { pressButton } from './buttons';
import { getSeededPlayer, type Player } from './players';
import { translate } from './translate';
import * as venues from './venues';

// Away from the seed, whose lists other tests read.
const MANCHESTER = { lat: 53.4631, lng: -2.2413 };
const MILLISECONDS_PER_DAY = 86_400_000;

/** Return the UTC date `dayCount` days from now, as `yyyy-MM-dd`. */
export function getDateFromToday(dayCount: number): string {
  return new Date(Date.now() + dayCount * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

/** Return the date of an ISO weekday in next week. */
export function getNextWeekDate(weekday: number): string {
  return getDateFromToday(7 - (new Date().getUTCDay() || 7) + weekday);
}

type VenueFields = Partial<Coordinates> & { name?: string; paid?: boolean };

/** Create an approved venue at a fixed point in the seed's time zone. */
export function createApprovedVenue(
  creator: Player,
  fields: VenueFields = {},
): Promise<VenueDetail> {
  return venues.createApprovedVenue(creator, { ...MANCHESTER, name: 'Platt Fields', ...fields });
}

export async function createManagedVenue(
  manager: Player,
  fields: VenueFields = {},
): Promise<VenueDetail> {
  const venue = await createApprovedVenue(manager, fields);
  const moderator = await getSeededPlayer('moderator');
  await moderator.api.verifyVenue({
    venueId: venue.id,
    venueVerification: { managerIds: [manager.id] },
  });
  return venue;
}

/** Create free games on Tuesdays at 19:00, from next week. */
export function createSeries(
  organizer: Player,
  fields: Partial<SeriesCreation> & { venueId: string },
): Promise<SeriesDetail> {
  return organizer.api.createSeries({
    seriesCreation: {
      title: 'Tuesday night 7s',
      weekdays: [2],
      localStartTime: '19:00',
      durationMinutes: 90,
      firstDate: getNextWeekDate(1),
      capacity: 14,
      ...fields,
    },
  });
}

/** Set a date or time field of the game form, such as `starts`, through the preview's picker. */
export async function pickValue(page: Page, field: string, value: string): Promise<void> {
  const label = translate(`organize:form.${field}`);
  await page.getByRole('button', { name: `${label}: ` }).click();
  await page.getByLabel(label, { exact: true }).fill(value);
  await pressButton(page, 'actions.done');
}

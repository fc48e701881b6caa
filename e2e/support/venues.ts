import { randomInt } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { VenueCreation, VenueDetail } from '../../src/shared/api/generated';
import type { Coordinates } from './browser';
import { getSeededPlayer, type Player } from './players';
import { translate } from './translate';

const METERS_PER_DEGREE = 111_000;

/** Return a point in the Spanish countryside that no other test is likely to use. */
export function createRemotePoint(): Coordinates {
  return { lat: 38 + randomInt(3000) / 1000, lng: -6 + randomInt(4000) / 1000 };
}

export function moveNorth({ lat, lng }: Coordinates, meters: number): Coordinates {
  return { lat: lat + meters / METERS_PER_DEGREE, lng };
}

export function createVenueName(prefix: string): string {
  return `${prefix} ${randomInt(100_000, 1_000_000)}`;
}

export function createPendingVenue(
  creator: Player,
  fields: Partial<VenueCreation> = {},
): Promise<VenueDetail> {
  return creator.api.createVenue({
    venueCreation: {
      name: createVenueName('Campo Municipal'),
      ...createRemotePoint(),
      surface: 'artificial',
      lit: true,
      paid: false,
      ...fields,
    },
  });
}

export async function createApprovedVenue(
  creator: Player,
  fields: Partial<VenueCreation> = {},
): Promise<VenueDetail> {
  const { id } = await createPendingVenue(creator, fields);
  return (await getSeededPlayer('moderator')).api.approveVenue({ venueId: id });
}

/** Pick `content` from the preview's photo library, through the "Add a photo" tile. */
export async function pickPhoto(page: Page, content: Buffer): Promise<void> {
  await page.getByRole('button', { name: translate('venues:photos.add') }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: translate('venues:photos.library') }).click();
  await (await fileChooser).setFiles({ name: 'pitch.png', mimeType: 'image/png', buffer: content });
  await page.getByText(translate('venues:photos.library')).waitFor({ state: 'detached' });
}

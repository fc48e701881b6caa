import type { Page } from '@playwright/test';

import {
  createPlayer,
  expect,
  failRequests,
  getSeededPlayer,
  setLocation,
  signIn,
  test,
} from './support';
import { createTimeslot } from './support/timeslots';
import {
  createApprovedVenue,
  createRemotePoint,
  createVenueName,
  moveNorth,
  pickPhoto,
} from './support/venues';

async function fillVenueForm(page: Page, name: string) {
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('radio', { name: 'Futsal' }).click();
}

test('acceptance check 2: a new venue is pending for its creator and in the queue', async ({
  page,
  openSecondPage,
}) => {
  const name = createVenueName('Pista del Río');
  await setLocation(page, createRemotePoint());
  await signIn(page, await createPlayer(), '/map');

  await page.getByRole('button', { name: 'Add venue', exact: true }).click();
  await fillVenueForm(page, name);
  await page.getByRole('button', { name: 'Add to the map' }).click();

  await expect(page.getByRole('heading', { name })).toBeVisible();
  await expect(page.getByText('Pending', { exact: true }).last()).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name, exact: true })).toContainText('Pending');

  const moderatorPage = await openSecondPage();
  await moderatorPage.setViewportSize({ width: 390, height: 4000 });
  await signIn(moderatorPage, await getSeededPlayer('moderator'), '/moderation');
  await expect(moderatorPage.getByText(name)).toBeVisible();
});

test('acceptance check 3: a similar name 50 m from a venue warns of a duplicate', async ({
  page,
}) => {
  const player = await createPlayer();
  const venue = await createApprovedVenue(player, { name: 'Campo de San José' });
  await setLocation(page, moveNorth(venue, 50));
  await signIn(page, player, '/add-venue');

  await page.getByRole('textbox', { name: 'Name' }).fill('san jose');

  await expect(page.getByText('This may already be on the map')).toBeVisible();
  await expect(page.getByText('50 m away')).toBeVisible();
  await expect(page.getByRole('button', { name: 'It’s a different venue, add it' })).toBeEnabled();
  await page.getByRole('button', { name: 'Open Campo de San José' }).click();
  await expect(page.getByRole('heading', { name: 'Campo de San José' })).toBeVisible();
});

test('a failed upload is retried and ends in the gallery', async ({ page }) => {
  const player = await createPlayer();
  await setLocation(page, createRemotePoint());
  await signIn(page, player, '/add-venue');
  await fillVenueForm(page, createVenueName('Pista Norte'));
  await failRequests(page, /\/photos$/);
  await pickPhoto(page, await page.screenshot());
  await expect(page.getByRole('button', { name: 'Add to the map' })).toBeDisabled();

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Upload photo 1 again' }).click();
  await page.getByRole('button', { name: 'Add to the map' }).click();

  await expect(page.getByRole('img', { name: 'Photo 1 of 1' }).last()).toBeVisible();
});

test('a file that is not an image is refused and the form keeps its values', async ({ page }) => {
  await signIn(page, await createPlayer(), '/add-venue');
  await fillVenueForm(page, 'Canal cage');

  await pickPhoto(page, Buffer.from('not an image'));

  await expect(page.getByText('That file isn’t a photo we can use')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Canal cage');
  await expect(page.getByRole('radio', { name: 'Futsal' })).toBeChecked();
});

test('a follower hears of a new game at the venue', async ({ page }) => {
  const [follower, organizer] = await Promise.all([createPlayer(), createPlayer()]);
  const venue = await createApprovedVenue(organizer);
  await signIn(page, follower, `/venues/${venue.id}`);
  await page.getByRole('button', { name: 'Follow this venue' }).click();
  await expect(page.getByRole('button', { name: 'Stop following this venue' })).toBeVisible();

  await createTimeslot(organizer, { venueId: venue.id, currency: 'EUR', title: 'Sunset sevens' });
  await page.goto('/inbox');
  await page.getByRole('button', { name: venue.name }).click();

  await expect(page.getByRole('heading', { name: 'Sunset sevens' })).toBeVisible();
});

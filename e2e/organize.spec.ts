import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { E2E_API_URL } from '../dev/scripts/environment';
import { createPlayer, expect, signIn, test } from './support';
import {
  createApprovedVenue,
  createSeries,
  getDateFromToday,
  pickValue,
} from './support/organizing';
import { addPayer, createPaidTimeslot } from './support/payments';
import { createPaidOrganizer } from './support/payouts';
import { addPlayers, createTimeslot } from './support/timeslots';

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Publish the form, and return the id of the game whose detail opens. */
async function publishGame(page: Page): Promise<string> {
  await pressButton(page, 'Publish game');
  await page.waitForURL(/\/games\/[\w-]{36}$/);
  return page.url().slice(-36);
}

test('a free game takes at most three taps from Venue detail', async ({ page }) => {
  const organizer = await createPlayer();
  const venue = await createApprovedVenue(organizer);
  await signIn(page, organizer, `/venues/${venue.id}`);

  await pressButton(page, 'Create a game here');
  await publishGame(page);

  await expect(page.getByRole('heading', { name: 'Pickup game' })).toBeVisible();
  await expect(page.getByText('1/10').last()).toBeVisible();
});

test('the centre button creates a call for one sub at a searched venue', async ({ page }) => {
  const organizer = await createPlayer();
  const name = `League pitch ${randomUUID().slice(0, 8)}`;
  await createApprovedVenue(organizer, { name });
  await signIn(page, organizer, '/my-games');

  await page
    .getByRole('button', { name: /^Create/ })
    .last()
    .click();
  await page.getByRole('dialog').getByRole('button', { name: /sub/i }).click();
  await pressButton(page, 'Venue: Choose a venue');
  await page.getByRole('dialog').getByRole('searchbox').fill(name);
  await page.getByRole('button', { name }).click();
  await pressButton(page, 'Decrease Subs needed');
  await publishGame(page);

  await expect(page.getByText('Subs needed: 1').last()).toBeVisible();
});

test.describe('on a phone in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('19:00 on a summer date in Madrid is stored as 17:00Z and shown as 19:00', async ({
    page,
  }) => {
    const now = new Date();
    const date = `${now.getUTCFullYear() + (now.getUTCMonth() < 5 ? 0 : 1)}-06-01`;
    const organizer = await createPlayer();
    const venue = await createApprovedVenue(organizer, { lat: 40.47, lng: -3.58 });
    await signIn(page, organizer, `/new-game?venueId=${venue.id}`);

    await pickValue(page, 'date', date);
    await pickValue(page, 'starts', '19:00');
    const timeslotId = await publishGame(page);

    const { start } = await organizer.api.getTimeslot({ timeslotId });
    expect(new Date(start).toISOString()).toBe(`${date}T17:00:00.000Z`);
    await expect(page.getByText(/1 Jun, 19:00–20:30/)).toBeVisible();
  });
});

test('an overlap warns and does not block a game that runs past midnight', async ({ page }) => {
  const organizer = await createPlayer();
  const { id: venueId } = await createApprovedVenue(organizer);
  const localStart = `${getDateFromToday(4)}T00:15`;
  const localEnd = `${getDateFromToday(4)}T00:45`;
  await createTimeslot(await createPlayer(), { venueId, localStart, localEnd });
  await signIn(page, organizer, `/new-game?venueId=${venueId}`);

  await pickValue(page, 'date', getDateFromToday(3));
  await pickValue(page, 'starts', '23:00');
  await expect(page.getByText('Another game is on at that time')).toBeVisible();
  const timeslotId = await publishGame(page);

  const { end } = await organizer.api.getTimeslot({ timeslotId });
  expect(end).toContain(`${getDateFromToday(4)}T00:30`);
});

test('a price typed as 6,50 is stored as 650', async ({ page }) => {
  const organizer = await createPaidOrganizer();
  const venue = await createApprovedVenue(organizer);
  await signIn(page, organizer, `/new-game?venueId=${venue.id}`);

  await page.getByLabel('Price each').fill('6,50');
  const timeslotId = await publishGame(page);

  expect((await organizer.api.getTimeslot({ timeslotId })).priceMinor).toBe(650);
});

test('a link-only game is absent from its venue and joinable by link', async ({
  page,
  openSecondPage,
}) => {
  const [organizer, friend] = await Promise.all([createPlayer(), createPlayer()]);
  const venue = await createApprovedVenue(organizer);
  await signIn(page, organizer, `/new-game?venueId=${venue.id}`);

  await page.getByRole('switch', { name: 'Link only' }).click();
  const timeslotId = await publishGame(page);

  expect((await friend.api.searchTimeslots({ venueId: venue.id })).items).toEqual([]);
  const friendPage = await openSecondPage();
  await signIn(friendPage, friend, `/games/${timeslotId}`);
  await pressButton(friendPage, 'Join');
  await expect(friendPage.getByText('2/10').last()).toBeVisible();
});

test('a minimum and guests set in the form reach the game', async ({ page }) => {
  const organizer = await createPlayer();
  const venue = await createApprovedVenue(organizer);
  await signIn(page, organizer, `/new-game?venueId=${venue.id}`);

  await pickValue(page, 'date', getDateFromToday(3));
  await page.getByRole('switch', { name: 'Allow guests' }).click();
  await page.getByRole('switch', { name: 'Set a minimum' }).click();
  await pressButton(page, 'Increase Decide this long before kick-off');
  const timeslotId = await publishGame(page);

  await expect(page.getByText(/7 more/).last()).toBeVisible();
  expect(await organizer.api.getTimeslot({ timeslotId })).toMatchObject({
    allowsGuests: true,
    minPlayersDeadline: expect.stringContaining(`${getDateFromToday(3)}T13:00`),
  });
});

test('capacity 8 is refused with the reason when 9 spots are taken', async ({ page }) => {
  const organizer = await createPlayer();
  const { id } = await createTimeslot(organizer);
  await addPlayers(id, 9);
  await signIn(page, organizer, `/games/${id}`);

  await pressButton(page, 'Edit game');
  await pressButton(page, 'Decrease Players');
  await pressButton(page, 'Decrease Players');
  await pressButton(page, 'Save changes');

  await expect(page.getByText('9 players already have a spot.').first()).toBeVisible();
});

test('a larger capacity promotes the waitlist', async ({ page }) => {
  const organizer = await createPlayer();
  const { id } = await createTimeslot(organizer, { capacity: 2 });
  await addPlayers(id, 5);
  await signIn(page, organizer, `/games/${id}`);

  await pressButton(page, 'Edit game');
  await pressButton(page, 'Increase Players');
  await pressButton(page, 'Increase Players');
  await pressButton(page, 'Save changes');

  await expect(page.getByText('4/4')).toBeVisible();
  await expect(page.getByRole('list', { name: 'Waitlist' })).toContainText('Nina Costa');
});

test('removing a player promotes the first in line', async ({ page }) => {
  const organizer = await createPlayer();
  const { id } = await createTimeslot(organizer, { capacity: 2 });
  await addPlayers(id, 3);
  await signIn(page, organizer, `/games/${id}`);

  await pressButton(page, 'Manage bookings');
  await pressButton(page, 'Remove Tom Reyes');
  await pressButton(page, 'Remove player');

  const goingList = page.getByRole('list', { name: 'Going' });
  await expect(goingList).toContainText('Sofia Lind');
  await expect(goingList).not.toContainText('Tom Reyes');
});

test('cancelling a paid game states the refund and makes it', async ({ page }) => {
  const { id, host } = await createPaidTimeslot();
  const payers = [await addPayer(id), await addPayer(id)];
  await signIn(page, host, `/games/${id}`);

  await pressButton(page, 'Cancel game');
  await expect(page.getByRole('dialog')).toContainText('refund the £13.00');
  await pressButton(page, 'Cancel the game');

  for (const { api, paymentId } of payers) {
    await expect
      .poll(async () => (await api.getPayment({ paymentId })).status, { timeout: 60_000 })
      .toBe('refunded');
  }
});

test('a copy of a game falls on the same weekday and time', async ({ page }) => {
  const organizer = await createPlayer();
  const { id: venueId } = await createApprovedVenue(organizer);
  const date = getDateFromToday(2);
  const times = { localStart: `${date}T20:15`, localEnd: `${date}T21:15` };
  const original = await createTimeslot(organizer, { venueId, title: 'Office five', ...times });
  await organizer.api.cancelTimeslot({ timeslotId: original.id });
  await signIn(page, organizer, `/games/${original.id}`);

  await pressButton(page, 'Copy to a new date');
  const timeslotId = await publishGame(page);

  expect(await organizer.api.getTimeslot({ timeslotId })).toMatchObject({
    title: 'Office five',
    start: expect.stringContaining(`${getDateFromToday(9)}T20:15`),
  });
});

test('any organizer publishes eight weeks of a repeating game', async ({ page }) => {
  const organizer = await createPlayer();
  const venue = await createApprovedVenue(organizer);
  await signIn(page, organizer, `/new-game?venueId=${venue.id}`);

  await pickValue(page, 'date', getDateFromToday(2));
  await page.getByRole('switch', { name: 'Repeat every week' }).click();
  await pressButton(page, 'Publish games');

  await expect(page.getByRole('button', { name: /19:00 · Pickup game/ })).toHaveCount(8);
});

test('a new time applies to the rest of a series', async ({ page }) => {
  const organizer = await createPlayer();
  const venue = await createApprovedVenue(organizer);
  const { timeslots } = await createSeries(organizer, { venueId: venue.id });
  await signIn(page, organizer, `/games/${timeslots[2]!.id}`);
  await expect(page.getByText('Repeats every week')).toBeVisible();

  await pressButton(page, 'Edit game');
  await page.getByRole('button', { name: 'This and all later games' }).click();
  await pickValue(page, 'starts', '20:00');
  await pressButton(page, 'Save changes');

  await expect(page.getByRole('button', { name: /19:00 · Tuesday/ })).toHaveCount(2);
  await expect(page.getByRole('button', { name: /20:00 · Tuesday/ })).toHaveCount(6);
});

test('cancelling the rest of a series keeps the earlier games', async ({ page }) => {
  const organizer = await createPlayer();
  const venue = await createApprovedVenue(organizer);
  const { timeslots } = await createSeries(organizer, { venueId: venue.id });
  await signIn(page, organizer, `/games/${timeslots[2]!.id}`);

  await pressButton(page, 'Cancel game');
  await page.getByRole('switch', { name: 'Cancel all later games too' }).click();
  await pressButton(page, 'Cancel these games');
  await page.getByRole('button', { name: /Repeats every week/ }).click();

  await expect(page.getByRole('button', { name: /Tuesday night 7s.*Cancelled/ })).toHaveCount(6);
});

test('the share page shows markup in a title as text', async ({ page }) => {
  const title = '<img src=x> & <b>5s</b>';
  const { id } = await createTimeslot(await createPlayer(), { title });

  await page.goto(`${E2E_API_URL}/games/${id}`);

  await expect(page.getByRole('heading')).toHaveText(title);
});

import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import {
  createPlayer,
  denyLocation,
  expect,
  goOffline,
  goOnline,
  setLocation,
  signIn,
  test,
} from './support';
import { createTimeslot } from './support/timeslots';

const OFFLINE_BANNER = /You’re offline/;

function getCards(page: Page) {
  return page.getByRole('button').filter({ has: page.getByRole('img', { name: /interested/ }) });
}

/** Create a free game with open spots, and open it from the search. */
async function openNewGame(page: Page) {
  const title = `Game ${randomUUID()}`;
  await createTimeslot(await createPlayer(), { title });
  await page.getByRole('searchbox').fill(title);
  await getCards(page).filter({ hasText: title }).click();
}

async function waitUntilCached(page: Page, endpointName: string) {
  await page.waitForFunction(
    (name) => localStorage.getItem('floodlit.queryCache')?.includes(name),
    endpointName,
  );
}

test('acceptance check 10: offline, Games shows cached results under the banner and Join is disabled', async ({
  page,
}) => {
  await signIn(page, await createPlayer(), '/games');
  await expect(getCards(page).first()).toBeVisible();
  await openNewGame(page);
  await expect(page.getByRole('button', { name: 'Join' })).toBeEnabled();
  await waitUntilCached(page, 'getTimeslot(');
  const detailUrl = page.url();

  await goOffline(page);
  await page.goto('/games');

  await expect(page.getByText(OFFLINE_BANNER)).toBeVisible();
  await expect(getCards(page).first()).toBeVisible();
  await page.goto(detailUrl);
  await expect(page.getByRole('button', { name: 'Join' })).toBeDisabled();
  await goOnline(page);
  await expect(page.getByRole('button', { name: 'Join' })).toBeEnabled();
});

test('cached games survive a move and two cold starts offline', async ({ page }) => {
  await signIn(page, await createPlayer(), '/games');
  await expect(getCards(page).first()).toBeVisible();
  await waitUntilCached(page, 'searchTimeslotsPages(');

  await goOffline(page);
  await setLocation(page, { lat: 51.55, lng: -0.05 });
  await page.reload();
  await expect(getCards(page).first()).toBeVisible();
  await page.reload();

  await expect(page.getByText(OFFLINE_BANNER)).toBeVisible();
  await expect(getCards(page).first()).toBeVisible();
});

test('the filter sheet narrows the games to one kind', async ({ page }) => {
  await signIn(page, await createPlayer(), '/games');

  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('checkbox', { name: 'Subs needed' }).click();
  await page.getByRole('button', { name: 'Show games' }).click();

  await expect(getCards(page).first()).toContainText(/Subs needed: \d/);
  await expect(getCards(page).filter({ hasNotText: 'Subs needed' })).toHaveCount(0);
});

test('text search finds games by venue name', async ({ page }) => {
  await signIn(page, await createPlayer(), '/games');

  await page.getByRole('searchbox').fill('HAGGERSTON');

  await expect(getCards(page).first()).toContainText('Haggerston');
  await expect(getCards(page).filter({ hasNotText: 'Haggerston' })).toHaveCount(0);
});

test('scrolling loads the next page', async ({ page }) => {
  await signIn(page, await createPlayer(), '/games');
  await getCards(page).first().hover();
  const nextPageResponse = page.waitForResponse(/\/timeslots\?.*cursor=/);

  await page.mouse.wheel(0, 20_000);

  expect((await nextPageResponse).ok()).toBe(true);
});

test('without location, choosing a city shows its games', async ({ page }) => {
  await denyLocation(page);
  await signIn(page, await createPlayer(), '/games');

  await page.getByRole('button', { name: 'Choose a city', exact: true }).click();
  await page.getByRole('dialog').getByRole('searchbox').fill('london');
  await page
    .getByRole('button', { name: /London.*United Kingdom/ })
    .first()
    .click();

  await expect(getCards(page).first()).toBeVisible();
});

test('a joined game appears in My games', async ({ page }) => {
  await signIn(page, await createPlayer(), '/my-games');
  await page.getByRole('button', { name: 'Find a game' }).click();
  await openNewGame(page);
  await page.getByRole('button', { name: 'Join' }).click();
  await expect(page.getByRole('button', { name: /^Leave/ })).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'My games' }).click();

  await expect(getCards(page)).toHaveCount(1);
  await expect(getCards(page)).toContainText('You’re going');
});

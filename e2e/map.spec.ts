import type { Page } from '@playwright/test';

import {
  createPlayer,
  denyLocation,
  expect,
  goOffline,
  setLocation,
  signIn,
  test,
} from './support';

const SAHARA = { lat: 23.4, lng: 12.6 };
const HAGGERSTON_PARK = { lat: 51.533, lng: -0.067 };

function getPin(page: Page, name: string) {
  return page.getByRole('group', { name: 'Map of venues' }).getByRole('button', { name });
}

test('acceptance check 1: an empty area invites a new account to add a venue', async ({ page }) => {
  await setLocation(page, SAHARA);

  await signIn(page, await createPlayer(), '/map');

  await expect(page.getByText('No venues yet, add one')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add venue' })).toBeVisible();
});

test('a pin opens its venue with the upcoming games', async ({ page }) => {
  await setLocation(page, HAGGERSTON_PARK);
  await signIn(page, await createPlayer(), '/map');

  await getPin(page, 'Haggerston Park').click();

  await expect(page.getByRole('heading', { name: 'Haggerston Park' })).toBeVisible();
  await expect(page.getByText(/^\d+\/\d+$/).first()).toBeVisible();
});

test('without location, a searched city centres the map', async ({ page }) => {
  await denyLocation(page);
  await signIn(page, await createPlayer(), '/map');

  await page.getByRole('button', { name: 'Choose a city' }).click();
  await page.getByRole('searchbox').fill('sao paulo');
  await page.getByRole('button', { name: /^São Paulo Brazil/ }).click();

  await expect(getPin(page, 'Quadra da Praça Roosevelt')).toBeInViewport();
});

test('the verified filter hides other venues', async ({ page }) => {
  await setLocation(page, HAGGERSTON_PARK);
  await signIn(page, await createPlayer(), '/map');
  await expect(getPin(page, 'Victoria Park')).toBeAttached();

  await page.getByRole('checkbox', { name: 'Verified' }).click();

  await expect(getPin(page, 'Victoria Park')).not.toBeAttached();
  await expect(getPin(page, 'Haggerston Park')).toBeVisible();
});

test('zooming out turns pins into a cluster', async ({ page }) => {
  await setLocation(page, HAGGERSTON_PARK);
  await signIn(page, await createPlayer(), '/map');
  await getPin(page, 'Haggerston Park').hover();

  await page.mouse.wheel(0, 2400);

  await expect(page.getByRole('button', { name: /^\d\d venues, zoom in/ })).toBeVisible();
});

test('after a cold start offline and a short walk, the map keeps its pins', async ({ page }) => {
  await setLocation(page, HAGGERSTON_PARK);
  await signIn(page, await createPlayer(), '/map');
  await expect(getPin(page, 'Haggerston Park')).toBeVisible();
  await page.waitForFunction(() => localStorage['floodlit.queryCache']?.includes('Haggerston'));

  await goOffline(page);
  await setLocation(page, { lat: 51.54, lng: -0.08 });
  await page.reload();

  await expect(page.getByText('You’re offline')).toBeVisible();
  await expect(getPin(page, 'Haggerston Park')).toBeVisible();
});

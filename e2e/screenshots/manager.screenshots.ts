import type { Page } from '@playwright/test';

import {
  captureScreen,
  createPlayer,
  expect,
  failRequests,
  getButton,
  getSeededPlayer,
  goOffline,
  signIn,
  stallRequests,
  test,
  translate,
} from '../support';
import { createManagedVenue } from '../support/organizing';

function openTab(page: Page, tab: string): Promise<void> {
  return page.getByRole('tab', { name: translate(`manager:tabs.${tab}`) }).click();
}

test('dashboard', async ({ page }) => {
  await signIn(page, await getSeededPlayer('manager'), '/manage');
  await expect(page.getByText(/Haggerston night 7s/).last()).toBeVisible();
  await captureScreen(page, 'manager-games');

  await openTab(page, 'bookings');
  await page
    .getByRole('button', { name: /Haggerston night 7s/ })
    .first()
    .click();
  await page.getByRole('listitem').nth(4).scrollIntoViewIfNeeded();
  await captureScreen(page, 'manager-bookings');

  await openTab(page, 'repeating');
  await expect(page.getByText('Walking football').last()).toBeVisible();
  await captureScreen(page, 'manager-repeating');

  await openTab(page, 'games');
  await goOffline(page);
  await captureScreen(page, 'manager-offline');
});

test('venue without games', async ({ page }) => {
  const manager = await createPlayer();
  const name = 'The Sir Tom Finney Memorial Community Football and Recreation Ground, Pitch No 2';
  await createManagedVenue(manager, { name });
  await signIn(page, manager, '/manage');
  await expect(page.getByText(translate('manager:noGames.title'))).toBeVisible();
  await captureScreen(page, 'manager-empty');
});

test('no venue', async ({ page }) => {
  await signIn(page, await createPlayer(), '/manage');
  await expect(page.getByText(translate('manager:noVenues.title'))).toBeVisible();
  await captureScreen(page, 'manager-no-venues');
});

test('loading and failure', async ({ page }) => {
  await stallRequests(page, /dashboard/);
  await signIn(page, await getSeededPlayer('manager'), '/manage');
  await expect(getButton(page, 'manager:addSeries')).toBeVisible();
  await captureScreen(page, 'manager-loading');

  await failRequests(page, /dashboard/);
  await page.reload();
  await expect(page.getByText(translate('manager:weekLoadFailed'))).toBeVisible();
  await captureScreen(page, 'manager-error');
});

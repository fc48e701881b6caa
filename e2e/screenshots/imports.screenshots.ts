import type { Page } from '@playwright/test';

import type { FeedDetail } from '../../src/shared/api/generated';
import {
  captureScreen,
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

const FEEDS_PATH = /\/moderation\/feeds$/;
const SEEDED_FEED_NAMES = /^(East London|Shoreditch|Camden)/;

async function openImportTab(page: Page): Promise<void> {
  await signIn(page, await getSeededPlayer('moderator'), '/moderation');
  await page.getByRole('tab', { name: translate('moderation:tabs.import') }).click();
}

/** Show the seeded feeds as `transform` returns them, without changing the shared rows. */
async function transformFeeds(page: Page, transform: (feeds: FeedDetail[]) => FeedDetail[]) {
  const { items } = await (await getSeededPlayer('moderator')).api.listFeeds({ limit: 100 });
  const feeds = transform(items.filter((feed) => SEEDED_FEED_NAMES.test(feed.name)));
  await page.route(FEEDS_PATH, (route) =>
    route.fulfill({
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { items: feeds, nextCursor: null },
    }),
  );
}

test('feeds, and editing one', async ({ page }) => {
  await transformFeeds(page, (feeds) => feeds);
  await openImportTab(page);
  const card = page.getByRole('group', { name: 'Shoreditch Lunchtime FC' });
  await expect(card).toBeVisible();
  await captureScreen(page, 'imports');

  await card.getByRole('button', { name: translate('imports:actions.edit') }).click();
  await expect(getButton(page, 'imports:remove.action')).toBeVisible();
  await captureScreen(page, 'imports-edit');
  await getButton(page, 'imports:remove.action').click();
  await captureScreen(page, 'imports-remove');
});

test('running, failing and paused feeds, then offline', async ({ page }) => {
  await transformFeeds(page, ([first, second, third]) => [
    { ...first!, isRunning: true, lastRun: null },
    third!,
    { ...second!, isPaused: true },
  ]);
  await openImportTab(page);
  await expect(page.getByText(translate('imports:status.running'))).toBeVisible();
  await captureScreen(page, 'imports-states');

  await goOffline(page);
  await expect(page.getByText(translate('common:offline.banner')).last()).toBeVisible();
  await captureScreen(page, 'imports-offline');
});

test('no feeds, and adding one', async ({ page }) => {
  await transformFeeds(page, () => []);
  await openImportTab(page);
  await expect(page.getByText(translate('imports:empty.title'))).toBeVisible();
  await captureScreen(page, 'imports-empty');

  await getButton(page, 'imports:actions.add').click();
  await getButton(page, 'imports:form.add').click();
  await captureScreen(page, 'imports-add-errors');
  await page.getByRole('button', { name: translate('imports:form.defaultVenue') }).click();
  await expect(page.getByRole('dialog').getByText('Haggerston Park').first()).toBeVisible();
  await captureScreen(page, 'imports-default-venue');
});

test('loading', async ({ page }) => {
  await stallRequests(page, FEEDS_PATH);
  await openImportTab(page);
  await captureScreen(page, 'imports-loading');
});

test('error', async ({ page }) => {
  await failRequests(page, FEEDS_PATH);
  await openImportTab(page);
  await expect(page.getByText(translate('imports:loadFailed'))).toBeVisible();
  await captureScreen(page, 'imports-error');
});

import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { createPlayer, expect, getSeededPlayer, signIn, test } from './support';
import { buildCalendarEvent, importEvents, publishFeed } from './support/feeds';

function createUniqueName(prefix: string): string {
  return `${prefix} ${randomUUID().slice(0, 8)}`;
}

async function openImportTab(page: Page): Promise<void> {
  await signIn(page, await getSeededPlayer('moderator'), '/moderation');
  await page.getByRole('tab', { name: 'Import' }).click();
}

test('acceptance check 11: an imported event opens at its source and has no Join or Pay', async ({
  page,
}) => {
  const title = createUniqueName('Park kickabout');
  const event = buildCalendarEvent(title, { URL: 'https://feeds.example/events/1' });
  await importEvents(await getSeededPlayer('moderator'), 'Hackney Casuals', [event]);
  await signIn(page, await createPlayer(), '/games');

  await page.getByPlaceholder('Search games or venues').fill(title);
  await page.getByRole('button', { name: title }).getByText('From Hackney Casuals').click();
  await page.getByRole('button', { name: 'Open at source' }).click();

  await expect(page.getByText('https://feeds.example/events/1')).toBeVisible();
  await expect(page.getByRole('button', { name: /^(Join|Pay)/ })).toHaveCount(0);
});

test('a moderator adds a feed and sees its first run', async ({ page }) => {
  const name = createUniqueName('Sunday group');
  const url = await publishFeed([
    buildCalendarEvent('Morning game'),
    buildCalendarEvent('Pub quiz', { GEO: '0;0' }),
  ]);
  await openImportTab(page);

  await page.getByRole('button', { name: 'Add feed' }).click();
  await page.getByRole('textbox', { name: 'Group name' }).fill(name);
  await page.getByRole('textbox', { name: 'Calendar link' }).fill(url);
  await page.getByRole('textbox', { name: 'Group page' }).fill('feeds.example/sunday');
  await page.getByRole('button', { name: 'Add and import' }).click();

  const card = page.getByRole('group', { name });
  await expect(card.getByLabel('Added: 1')).toBeVisible();
  await expect(card.getByText('1 skipped: no location')).toBeVisible();
  await expect(card.getByText('Pub quiz')).toBeVisible();
});

test('a default venue brings in the events that had no location', async ({ page }) => {
  const name = createUniqueName('Lunchtime group');
  const event = buildCalendarEvent('Lunchtime game', { GEO: '0;0' });
  await importEvents(await getSeededPlayer('moderator'), name, [event]);
  await openImportTab(page);
  const card = page.getByRole('group', { name });

  await card.getByRole('button', { name: 'Edit feed' }).click();
  await page.getByRole('button', { name: 'Default venue' }).click();
  await page.getByRole('dialog').getByText('Haggerston Park', { exact: true }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(card.getByLabel('Added: 1')).toBeVisible();
});

test('a moderator removes a feed', async ({ page }) => {
  const name = createUniqueName('Former group');
  await importEvents(await getSeededPlayer('moderator'), name, []);
  await openImportTab(page);

  await page.getByRole('group', { name }).getByRole('button', { name: 'Edit feed' }).click();
  await page.getByRole('button', { name: 'Remove feed' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove feed' }).click();

  await expect(page.getByRole('button', { name: 'Add feed' })).toBeVisible();
  await expect(page.getByRole('group', { name })).toHaveCount(0);
});

import type { Page } from '@playwright/test';

import { createPlayer, expect, getSeededPlayer, signIn, test } from './support';
import { createTimeslot } from './support/timeslots';
import { createApprovedVenue, createPendingVenue, moveNorth } from './support/venues';

// The queues are shared with other tests, and a list renders only the cards in view.
test.use({ viewport: { width: 390, height: 4000 } });

async function openModeration(page: Page, path = '') {
  await signIn(page, await getSeededPlayer('moderator'), `/moderation${path}`);
}

function getCard(page: Page, venueName: string) {
  return page.getByLabel(venueName, { exact: true }).first();
}

test('approving a venue shows it to other players', async ({ page }) => {
  const venue = await createPendingVenue(await createPlayer());
  await openModeration(page);

  await getCard(page, venue.name).getByRole('button', { name: 'Approve' }).click();

  await expect(getCard(page, venue.name)).not.toBeAttached();
  const stranger = await createPlayer();
  expect((await stranger.api.getVenue({ venueId: venue.id })).status).toBe('approved');
});

test('the creator reads the reason for a rejection', async ({ page }) => {
  const creator = await createPlayer();
  const venue = await createPendingVenue(creator);
  await openModeration(page, `/venues/${venue.id}`);

  await page.getByRole('button', { name: 'Reject' }).click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('It is a private garden');
  await page.getByRole('button', { name: 'Reject venue' }).click();
  await expect(page.getByText(`${venue.name} was rejected.`)).toBeVisible();

  await signIn(page, creator, '/inbox');
  await expect(page.getByText('It is a private garden')).toBeVisible();
});

test('the second moderator to decide sees a conflict', async ({ page }) => {
  const venue = await createPendingVenue(await createPlayer());
  await openModeration(page, `/venues/${venue.id}`);
  await page.getByRole('button', { name: 'Reject' }).click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Not a pitch');

  await (await getSeededPlayer('moderator')).api.approveVenue({ venueId: venue.id });
  await page.getByRole('button', { name: 'Reject venue' }).click();

  await expect(page.getByText('Another moderator has just decided on this venue.')).toBeVisible();
});

test('after a merge, the old link opens the survivor with the moved game', async ({ page }) => {
  const player = await createPlayer();
  const target = await createApprovedVenue(player);
  const source = await createApprovedVenue(player, moveNorth(target, 40));
  await createTimeslot(player, { venueId: source.id, currency: 'EUR', title: 'Moved fives' });
  await openModeration(page, `/venues/${source.id}`);

  await page.getByRole('button', { name: 'Merge' }).click();
  await page.getByRole('dialog').getByRole('button', { name: target.name }).click();
  await page.getByRole('button', { name: 'Merge venues' }).click();
  await expect(page.getByText('Duplicate merged in')).toBeVisible();

  await signIn(page, player, `/venues/${source.id}`);
  await expect(page.getByRole('heading', { name: target.name })).toBeVisible();
  await expect(page.getByText('Moved fives')).toBeVisible();
});

test('a moderator edits a venue', async ({ page }) => {
  const venue = await createPendingVenue(await createPlayer());
  await openModeration(page, `/venues/${venue.id}`);

  await page.getByRole('button', { name: 'Edit details' }).click();
  await page.getByRole('textbox', { name: 'Currency' }).fill('usd');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Europe/Madrid · USD')).toBeVisible();
  await expect(page.getByText('Details edited')).toBeVisible();
});

test('a player reports a venue and a moderator resolves the report', async ({ page }) => {
  const player = await createPlayer();
  const venue = await createApprovedVenue(player);
  await signIn(page, player, `/venues/${venue.id}`);
  await page.getByRole('button', { name: 'Report a problem' }).click();
  await page.getByRole('radio', { name: 'Closed or gone' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('A moderator will take a look')).toBeVisible();

  await openModeration(page);
  await page.getByRole('tab', { name: 'Reports' }).click();
  await getCard(page, venue.name).getByRole('button', { name: 'Mark resolved' }).click();

  await expect(getCard(page, venue.name)).not.toBeAttached();
});

test('an approved claim verifies the venue and makes the player its manager', async ({ page }) => {
  const player = await createPlayer();
  const venue = await createApprovedVenue(player);
  await signIn(page, player, `/venues/${venue.id}`);
  await page.getByRole('button', { name: 'Do you run this venue?' }).click();
  await page.getByRole('textbox', { name: 'Your role' }).fill('I am the caretaker');
  await page.getByRole('button', { name: 'Send request' }).click();
  await expect(page.getByText('Your request is being checked')).toBeVisible();

  await openModeration(page);
  await page.getByRole('tab', { name: 'Verify' }).click();
  await getCard(page, venue.name).getByRole('button', { name: 'Make manager' }).click();
  await expect(getCard(page, venue.name)).not.toBeAttached();

  await signIn(page, player, `/venues/${venue.id}`);
  await expect(page.getByText('Verified', { exact: true }).last()).toBeVisible();
  await expect(page.getByRole('button', { name: 'Manage this venue' })).toBeVisible();
});

test('a selected tab scrolls into view on a narrow phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await signIn(page, await getSeededPlayer('moderator'), '/moderation');
  await page.getByRole('tab', { name: /New · / }).waitFor();
  const lastTab = page.getByRole('tab', { name: /Payouts/ });
  await expect(lastTab).not.toBeInViewport();

  // Unlike click(), this does not scroll to the tab first.
  await lastTab.dispatchEvent('click');

  await expect(lastTab).toBeInViewport({ ratio: 1 });
});

import type { Page } from '@playwright/test';

import { createPlayer, expect, getSeededPlayer, signIn, test } from './support';
import { createChatWithMessage, createUniqueName } from './support/safety';
import { createTimeslot } from './support/timeslots';

async function openSafetyQueue(page: Page, playerName: string) {
  await signIn(page, await getSeededPlayer('moderator'), '/moderation');
  await page.getByRole('tab', { name: /Safety/ }).click();
  return page.getByLabel(`Report of ${playerName}`);
}

test('a reported message is removed by a moderator', async ({ page, openSecondPage }) => {
  const { timeslotId, reader, sender, text } = await createChatWithMessage();
  await signIn(page, reader, `/games/${timeslotId}/chat`);
  await page.getByRole('button', { name: text }).click();
  await page.getByRole('button', { name: 'Report this message' }).click();
  await page.getByRole('radio', { name: 'Spam or scam' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  const moderatorPage = await openSecondPage();
  const report = await openSafetyQueue(moderatorPage, sender.user.displayName);
  await report.getByRole('button', { name: 'Remove message' }).click();
  await moderatorPage.getByRole('dialog').getByRole('button', { name: 'Remove message' }).click();

  await expect(report).toBeHidden();
  await expect(page.getByText(text)).toHaveCount(0);
});

test('blocking hides the messages of the blocked player', async ({ page }) => {
  const { timeslotId, reader, sender, text } = await createChatWithMessage();
  await signIn(page, reader, `/games/${timeslotId}/chat`);
  await page.getByRole('button', { name: text }).click();

  await page.getByRole('button', { name: `Block ${sender.user.displayName}` }).click();
  await page.getByRole('button', { name: 'Block', exact: true }).click();

  await expect(page.getByText(text)).toHaveCount(0);
});

test('a blocked player can join again only after being unblocked', async ({ page }) => {
  const [organizer, player] = await Promise.all([
    createPlayer(),
    createPlayer({ displayName: 'Tom Reyes' }),
  ]);
  const { id: timeslotId } = await createTimeslot(organizer);
  const joinGame = () => player.api.joinTimeslot({ timeslotId, bookingRequest: {} });
  await organizer.api.blockPlayer({ userId: player.id });
  await expect(joinGame()).rejects.toThrow('join_not_allowed');
  await signIn(page, organizer, '/account');

  await page.getByRole('button', { name: 'Blocked players' }).click();
  await page.getByRole('button', { name: 'Unblock Tom Reyes' }).click();

  await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
  expect((await joinGame()).viewer.state).toBe('going');
});

test('a suspended player is signed out and told why', async ({ page, openSecondPage }) => {
  const [reporter, player] = await Promise.all([
    createPlayer(),
    createPlayer({ displayName: createUniqueName() }),
  ]);
  await reporter.api.reportPlayer({
    userId: player.id,
    safetyReportCreation: { reason: 'harassment' },
  });
  const report = await openSafetyQueue(page, player.user.displayName);
  await report.getByRole('button', { name: 'Suspend' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Suspend' }).click();
  await expect(report).toBeHidden();

  const playerPage = await openSecondPage();
  await signIn(playerPage, player);
  await playerPage.getByLabel('Email').fill(player.email);
  await playerPage.getByLabel('Password', { exact: true }).fill(player.password);
  await playerPage.getByRole('button', { name: 'Sign in', exact: true }).click();

  await expect(playerPage.getByText(/This account is suspended/)).toBeVisible();
});

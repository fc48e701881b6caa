import type { Page } from '@playwright/test';

import { createPlayer, expect, readLatestMail, sendRequest, signIn, test } from './support';
import type { Player } from './support';
import { denyPushPermission, launchFromNotification } from './support/push';
import { addPlayers, createTimeslot } from './support/timeslots';

type PushLog = { tokens: string[]; items: { title: string; data: Record<string, unknown> }[] };

function readPushLog({ token }: Player): Promise<PushLog> {
  return sendRequest('get', '/dev/push', { token });
}

/** Create a full game. `freeSpot` makes one of its players leave. */
async function createFullGame() {
  const { id } = await createTimeslot(await createPlayer(), { capacity: 2, title: 'Full house' });
  const [leavingPlayer] = await addPlayers(id, 2);
  return { id, freeSpot: () => leavingPlayer!.api.leaveTimeslot({ timeslotId: id }) };
}

async function createPromotedPlayer(profile: Record<string, unknown> = {}): Promise<Player> {
  const game = await createFullGame();
  const player = await createPlayer(profile);
  await player.api.joinTimeslot({ timeslotId: game.id, bookingRequest: {} });
  await game.freeSpot();
  return player;
}

async function expectGameOpen(page: Page) {
  await expect(page.getByRole('heading', { name: 'Full house' })).toBeVisible();
}

test('a promotion is pushed, and tapping it opens the game from a cold start', async ({ page }) => {
  const game = await createFullGame();
  const player = await createPlayer();
  await signIn(page, player, `/games/${game.id}`);
  await page.getByRole('button', { name: /^Join/ }).click();
  await expect.poll(async () => (await readPushLog(player)).tokens).toHaveLength(1);

  await game.freeSpot();
  await expect.poll(async () => (await readPushLog(player)).items[0]?.title).toBe('You’re in!');
  await launchFromNotification(page, (await readPushLog(player)).items[0]!.data);

  await expectGameOpen(page);
});

test('a promotion is mailed in the language of its recipient', async () => {
  const player = await createPromotedPlayer({ language: 'es' });

  expect((await readLatestMail(player.email)).subject).toBe('¡Tienes plaza!');
});

test('the bell leads through the inbox to the game', async ({ page }) => {
  await signIn(page, await createPromotedPlayer(), '/my-games');

  await page.getByRole('button', { name: 'Notifications, 1 unread' }).click();
  await page.getByRole('button', { name: /A spot opened up/ }).click();

  await expectGameOpen(page);
});

test('opening the inbox clears the bell', async ({ page }) => {
  await signIn(page, await createPromotedPlayer(), '/my-games');
  await page.getByRole('button', { name: 'Notifications, 1 unread' }).click();
  await expect(page.getByText(/A spot opened up/)).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: 'Notifications', exact: true })).toBeVisible();
});

test('a category stays off after a restart', async ({ page }) => {
  const player = await createPlayer();
  await signIn(page, player, '/inbox/settings');
  await page.getByRole('switch', { name: 'Reminders' }).click();
  await expect
    .poll(async () => (await player.api.getNotificationSettings()).mutedCategories)
    .toEqual(['reminders']);

  await page.reload();

  await expect(page.getByRole('switch', { name: 'Reminders' })).not.toBeChecked();
});

test('denied permission points to the system settings', async ({ page }) => {
  await signIn(page, await createPlayer(), '/inbox/settings');
  await denyPushPermission(page);

  await page.reload();

  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
});

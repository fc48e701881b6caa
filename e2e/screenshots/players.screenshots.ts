import { randomUUID } from 'node:crypto';

import {
  captureScreen,
  createPlayer,
  expect,
  getSeededPlayer,
  signIn,
  test,
  translate,
} from '../support';

test('record', async ({ page }) => {
  const seededPlayer = await getSeededPlayer('player');
  await signIn(page, seededPlayer, '/profile');
  await expect(page.getByText(translate('players:recentForm'))).toBeVisible();
  await captureScreen(page, 'profile-record');

  await signIn(page, await createPlayer(), `/players/${seededPlayer.id}`);
  await expect(page.getByText(translate('players:recentForm'))).toBeVisible();
  await captureScreen(page, 'player');
});

test('blocked newcomer, and not found', async ({ page }) => {
  const viewer = await createPlayer();
  const newcomer = await createPlayer({ displayName: 'Maximiliano Fernández de la Concepción' });
  await viewer.api.blockPlayer({ userId: newcomer.id });
  await signIn(page, viewer, `/players/${newcomer.id}`);
  await expect(page.getByText(translate('players:blocked'))).toBeVisible();
  await captureScreen(page, 'player-blocked');

  await page.goto(`/players/${randomUUID()}`);
  await expect(page.getByText(translate('players:notFound.title'))).toBeVisible();
  await captureScreen(page, 'player-not-found');
});

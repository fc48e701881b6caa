import type { Page } from '@playwright/test';

import {
  createAccount,
  createPlayer,
  expect,
  type Player,
  pressButton,
  signIn,
  test,
} from './support';
import { tapNotification } from './support/push';
import { createTimeslot } from './support/timeslots';

async function submitSignInForm(page: Page, { email, password }: Player): Promise<void> {
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

test('a signed-out player lands on the linked game after signing in, with the tabs behind it', async ({
  page,
}) => {
  const player = await createPlayer();
  const { id } = await createTimeslot(player, { title: 'Linked game' });

  await page.goto(`/games/${id}`);
  await submitSignInForm(page, player);

  await expect(page.getByRole('heading', { name: 'Linked game' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible();
});

test('a link also waits for profile setup', async ({ page }) => {
  const { id } = await createTimeslot(await createPlayer(), { title: 'Linked game' });

  await page.goto(`/games/${id}`);
  await submitSignInForm(page, await createAccount());
  await page.getByLabel('Display name').fill('Ana Silva');
  await page.getByRole('radio', { name: 'Midfielder' }).click();
  await page.getByRole('radio', { name: /Level 3/ }).click();
  await page.getByRole('button', { name: 'Find a game' }).click();

  await expect(page.getByRole('heading', { name: 'Linked game' })).toBeVisible();
});

test('a rejected token signs the player out', async ({ page }) => {
  await signIn(page, { ...(await createPlayer()), token: 'revoked' }, '/games');

  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
});

test('an unknown link opens the map', async ({ page }) => {
  await signIn(page, await createPlayer(), '/no/such/screen');

  await expect(page.getByRole('tab', { name: 'Map' })).toHaveAttribute('aria-selected', 'true');
});

test('a tapped notification closes the sheet that would cover its game', async ({ page }) => {
  const player = await createPlayer();
  const { id: timeslotId } = await createTimeslot(player, { title: 'Notified game' });
  await signIn(page, player, '/games');
  await pressButton(page, 'navigation:create.open');
  await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 0.9 });

  await tapNotification(page, { destination: 'timeslot', timeslotId });

  await expect(page.getByRole('heading', { name: 'Notified game' })).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

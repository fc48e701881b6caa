import type { Page } from '@playwright/test';

import {
  createCredentials,
  createPlayer,
  expect,
  goOffline,
  goOnline,
  readLatestMail,
  signIn,
  test,
} from './support';

type Credentials = { email: string; password: string };

async function submitCredentials(page: Page, { email, password }: Credentials, action: string) {
  await page.getByRole('tab', { name: action }).click();
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: action, exact: true }).click();
}

async function readMailedCode(email: string): Promise<string> {
  return /\d{6}/.exec((await readLatestMail(email)).body)![0];
}

async function signOut(page: Page) {
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('tab', { name: 'Create account' })).toBeVisible();
}

test('a new player creates an account and sets up a profile', async ({ page }) => {
  await page.goto('/');
  await submitCredentials(page, createCredentials(), 'Create account');

  await page.getByLabel('Display name').fill('Ana Lima');
  await page.getByRole('radio', { name: 'Goalkeeper' }).click();
  await page.getByRole('radio', { name: 'Level 4, Advanced' }).click();
  await page.getByRole('button', { name: /^Home city/ }).click();
  await page.getByPlaceholder(/city/i).fill('sao paulo');
  await page
    .getByRole('button', { name: /São Paulo/ })
    .first()
    .click();
  await page.getByRole('button', { name: 'Find a game' }).click();
  await page.getByRole('tab', { name: 'Profile' }).click();

  await expect(page.getByText('Ana Lima')).toBeVisible();
  await expect(page.getByLabel('Goalkeeper')).toBeVisible();
  await expect(page.getByText('São Paulo', { exact: true })).toBeVisible();
});

test('sign-in ignores the case and spacing of the email', async ({ page }) => {
  const { email, password } = await createPlayer();
  await page.goto('/');

  await submitCredentials(page, { email: `${email.toUpperCase()} `, password }, 'Sign in');

  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();
});

test('a mailed code resets the password', async ({ page }) => {
  const { email } = await createPlayer();
  await page.goto('/');
  await page.getByLabel('Email').fill(email);
  await page.getByRole('button', { name: 'Forgot your password?' }).click();
  await page.getByRole('button', { name: 'Send code' }).click();

  await page.getByLabel('Code', { exact: true }).fill(await readMailedCode(email));
  await page.getByLabel('New password').fill('a new password');
  await page.getByRole('button', { name: 'Save and sign in' }).click();

  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();
});

test('a mailed code verifies the email', async ({ page }) => {
  const player = await createPlayer();
  await signIn(page, player, '/account');
  await page.getByRole('button', { name: /Verify your email/ }).click();
  await page.getByRole('button', { name: 'Send code' }).click();

  await page.getByLabel('Code', { exact: true }).fill(await readMailedCode(player.email));
  await page.getByRole('button', { name: 'Verify', exact: true }).click();

  await expect(page.getByRole('button', { name: /^Email .* Verified/ })).toBeVisible();
});

test('Google asks for the password before it links an existing account', async ({ page }) => {
  const { email, password } = await createPlayer();
  page.on('dialog', (dialog) => dialog.accept(email));
  await page.goto('/');
  await page.getByRole('button', { name: 'Continue with Google' }).click();

  await page.getByRole('dialog').getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Link Google and sign in' }).click();

  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();
});

test('signing out offline revokes the session after reconnecting', async ({ page }) => {
  const player = await createPlayer();
  await signIn(page, player, '/account');
  await expect(page.getByText(player.email)).toBeVisible();
  await goOffline(page);
  await signOut(page);

  await goOnline(page);

  await expect.poll(() => player.api.getMe().catch(String)).toContain('401');
});

test('signing out removes the cached profile from the phone', async ({ page }) => {
  const player = await createPlayer();
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await signIn(page, player, '/account');
  await expect.poll(readStorage).toContain(player.email);

  await signOut(page);

  await expect.poll(readStorage).not.toContain(player.email);
});

test('a revoked session returns to sign-in', async ({ page }) => {
  const player = await createPlayer();
  await player.api.signOut();

  await signIn(page, player, '/profile');

  await expect(page.getByRole('tab', { name: 'Create account' })).toBeVisible();
});

import { createPlayer, expect, signIn, test } from './support';

test('an edit shows on the profile', async ({ page }) => {
  await signIn(page, await createPlayer(), '/profile');
  await page.getByRole('button', { name: 'Edit profile' }).click();

  await page.getByLabel('Display name').fill('Samuel Rivera');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('heading', { name: 'Edit profile' })).toBeHidden();
  await expect(page.getByText('Samuel Rivera')).toBeVisible();
});

test('a picked photo becomes the profile photo', async ({ page }) => {
  const player = await createPlayer();
  await signIn(page, player, '/profile/edit');
  await page.getByRole('button', { name: 'Add a photo' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /library/ }).click();

  await (await fileChooser).setFiles('assets/icon.png');

  await expect.poll(async () => (await player.api.getMe()).photoUrl).toMatch(/^http/);
  await expect(page.getByRole('button', { name: 'Change photo' })).toBeEnabled();
});

test('the language override survives a restart', async ({ page }) => {
  await signIn(page, await createPlayer(), '/profile/language');
  await page.getByRole('radio', { name: 'Español' }).click();
  await expect(page.getByRole('heading', { name: 'Idioma' })).toBeVisible();

  await page.goto('/profile');

  await expect(page.getByRole('heading', { name: 'Perfil' })).toBeVisible();
});

test('a deleted account can no longer sign in', async ({ page }) => {
  const player = await createPlayer();
  await signIn(page, player, '/account');
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await page.getByLabel('Email').fill(player.email);
  await page.getByLabel('Password', { exact: true }).fill(player.password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();

  await expect(page.getByText('That email and password don’t match.')).toBeVisible();
});

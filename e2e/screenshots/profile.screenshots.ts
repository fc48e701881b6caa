import {
  captureScreen,
  createAccount,
  createPlayer,
  expect,
  failRequests,
  getSeededPlayer,
  goOffline,
  signIn,
  test,
  translate,
} from '../support';

test('profile setup', async ({ page }) => {
  await signIn(page, await createAccount());
  await page.getByLabel(translate('profile:form.displayName')).fill('Maya Okafor');
  await page.getByRole('radio', { name: translate('position.MID') }).click();
  await captureScreen(page, 'profile-setup');
});

test('profile and its screens', async ({ page }) => {
  const openRow = (key: string) =>
    page
      .getByRole('button', { name: translate(key) })
      .last()
      .click();
  await signIn(page, await getSeededPlayer('player'), '/profile');
  await expect(page.getByText('Maya Okafor')).toBeVisible();
  await captureScreen(page, 'profile');

  await openRow('profile:edit.title');
  await captureScreen(page, 'profile-edit');
  await openRow('actions.close');

  await openRow('profile:language.title');
  await captureScreen(page, 'language');
  await openRow('actions.back');

  await goOffline(page);
  await captureScreen(page, 'profile-offline');
});

test('profile of a venue manager', async ({ page }) => {
  await signIn(page, await getSeededPlayer('manager'), '/profile');
  await expect(page.getByText('Priya Nair')).toBeVisible();
  await captureScreen(page, 'profile-manager');
});

test('profile error', async ({ page }) => {
  await failRequests(page, /\/me$/);
  await signIn(page, await createPlayer(), '/profile');
  await expect(page.getByText(translate('profile:loadFailed'))).toBeVisible();
  await captureScreen(page, 'profile-error');
});

test('account', async ({ page }) => {
  const player = await createPlayer();
  await signIn(page, player, '/account');
  await expect(page.getByText(player.email)).toBeVisible();
  await captureScreen(page, 'account');

  await page.getByRole('button', { name: translate('profile:delete.action') }).click();
  await captureScreen(page, 'account-delete');
});

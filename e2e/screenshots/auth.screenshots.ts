import {
  captureScreen,
  createPlayer,
  expect,
  goOffline,
  pressButton,
  signIn,
  test,
  translate,
} from '../support';

test('sign-in', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText(translate('auth:legal.terms'))).toBeAttached();
  await captureScreen(page, 'sign-in');

  await page.getByRole('tab', { name: translate('auth:createAccount') }).click();
  await page.getByLabel(translate('auth:fields.email')).fill('maya.example.com');
  await page.getByLabel(translate('auth:fields.password'), { exact: true }).fill('short');
  await pressButton(page, 'auth:createAccount');
  await expect(page.getByRole('alert')).toHaveCount(2);
  await captureScreen(page, 'create-account-errors');

  await goOffline(page);
  await captureScreen(page, 'sign-in-offline');
});

test('Google link', async ({ page }) => {
  const { email } = await createPlayer();
  page.on('dialog', (dialog) => dialog.accept(email));
  await page.goto('/');
  await pressButton(page, 'auth:google.continue');
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'sign-in-google-link');
});

test('password reset', async ({ page }) => {
  await page.goto('/');
  await page.getByLabel(translate('auth:fields.email')).fill('maya@example.com');
  await pressButton(page, 'auth:forgotPassword');
  await captureScreen(page, 'reset-password');

  await pressButton(page, 'auth:code.send');
  await expect(page.getByText(translate('auth:code.title'))).toBeVisible();
  await captureScreen(page, 'reset-password-code');
});

test('email verification', async ({ page }) => {
  await signIn(page, await createPlayer(), '/account/verify-email');
  await expect(page.getByText(translate('auth:verify.title'))).toBeVisible();
  await captureScreen(page, 'verify-email');

  await pressButton(page, 'auth:code.send');
  await page.getByLabel(translate('auth:fields.code'), { exact: true }).fill('12345');
  await pressButton(page, 'auth:verify.submit');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'verify-email-wrong-code');
});

test('credential changes', async ({ page }) => {
  await signIn(page, await createPlayer(), '/account/password');
  await expect(page.getByText(translate('auth:changePassword.title'))).toBeVisible();
  await captureScreen(page, 'change-password');

  await page.goto('/account/email');
  await expect(page.getByText(translate('auth:changeEmail.title'))).toBeVisible();
  await captureScreen(page, 'change-email');
});

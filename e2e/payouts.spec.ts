import { randomUUID } from 'node:crypto';

import { createPlayer, expect, getSeededPlayer, signIn, test } from './support';
import { addPayer, createPaidTimeslot } from './support/payments';
import { createVerifiedPlayer } from './support/payouts';

test('an organizer requests a payout account and a moderator activates it', async ({
  page,
  openSecondPage,
}) => {
  const holderName = `Club ${randomUUID().slice(0, 8)}`;
  await signIn(page, await createVerifiedPlayer(), '/profile');
  await page.getByRole('button', { name: /Payout account/ }).click();
  await page.getByRole('button', { name: 'Request an account' }).click();
  await page.getByRole('textbox', { name: 'Account holder' }).fill(holderName);
  await page.getByRole('button', { name: 'Send request' }).click();
  await expect(page.getByText(/We’re reviewing your request/)).toBeVisible();

  const moderatorPage = await openSecondPage();
  await signIn(moderatorPage, await getSeededPlayer('moderator'), '/moderation');
  await moderatorPage.getByRole('tab', { name: /Payouts/ }).click();
  await moderatorPage.getByLabel(holderName).getByRole('button', { name: 'Activate' }).click();
  await moderatorPage.getByLabel('Account reference').fill('acct_123');
  await moderatorPage.getByRole('button', { name: 'Activate account' }).click();
  await expect(moderatorPage.getByLabel(holderName)).toBeHidden();

  await page.reload();
  await expect(page.getByText('You can set a price on your pickup games.')).toBeVisible();
});

test('an unverified player is sent to verify their email first', async ({ page }) => {
  await signIn(page, await createPlayer(), '/payout-account');

  await page.getByRole('button', { name: 'Verify your email first' }).click();

  await expect(page).toHaveURL(/verify-email/);
});

test('the takings of a future game are pending', async ({ page }) => {
  const { id, host } = await createPaidTimeslot();
  await addPayer(id);
  await addPayer(id);

  await signIn(page, host, '/payout-account');

  await expect(page.getByLabel('Pending: £13.00')).toBeVisible();
  await expect(page.getByLabel('Owed to you: £0.00')).toBeVisible();
});

test('a moderator records a payout, which the organizer sees', async ({ page }) => {
  const reference = `TR-${randomUUID().slice(0, 8)}`;
  const organizer = await getSeededPlayer('organizer');
  await signIn(page, await getSeededPlayer('moderator'), '/moderation');
  await page.getByRole('tab', { name: /Payouts/ }).click();
  await page.getByRole('radio', { name: 'To pay' }).click();

  await page
    .getByLabel(organizer.user.displayName)
    .getByRole('button', { name: 'Record payout: £' })
    .click();
  await page.getByLabel(/Amount sent/).fill('1,50');
  await page.getByLabel(/Transfer reference/).fill(reference);
  await page.getByRole('button', { name: 'Record as paid' }).click();

  await expect(page.getByText('Payout of £1.50 recorded.')).toBeVisible();
  expect((await organizer.api.listLedgerEntries({ limit: 100 })).items).toContainEqual(
    expect.objectContaining({ kind: 'payout', amountMinor: 150, description: reference }),
  );
});

test('a moderator retries the seeded failing refund', async ({ page }) => {
  await signIn(page, await getSeededPlayer('moderator'), '/moderation');
  await page.getByRole('tab', { name: /Payouts/ }).click();
  await page.getByRole('radio', { name: 'Failing refunds' }).click();

  await page.getByRole('button', { name: 'Retry now' }).first().click();

  await expect(page.getByText('The refund went through.')).toBeVisible();
});

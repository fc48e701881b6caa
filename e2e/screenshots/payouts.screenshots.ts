import { captureScreen, expect, getSeededPlayer, signIn, test, translate } from '../support';
import { createVerifiedPlayer } from '../support/payouts';

test('request', async ({ page }) => {
  const organizer = await createVerifiedPlayer();
  await signIn(page, organizer, '/payout-account');
  await expect(page.getByText(translate('payouts:ledger.empty'))).toBeVisible();
  await captureScreen(page, 'payout-account-none');

  await page.getByRole('button', { name: translate('payouts:request.open') }).click();
  await page.getByRole('textbox').fill('Sam Rivera');
  await captureScreen(page, 'payout-account-request');

  await page.getByRole('button', { name: translate('payouts:request.submit') }).click();
  await expect(page.getByText(translate('payouts:statusDetail.pending'))).toBeVisible();
  await captureScreen(page, 'payout-account-pending');

  const moderator = await getSeededPlayer('moderator');
  await moderator.api.rejectPayoutAccount({
    userId: organizer.id,
    payoutAccountRejection: { reason: 'The name doesn’t match the processor’s records.' },
  });
  await page.reload();
  await expect(
    page.getByRole('button', { name: translate('payouts:request.again') }),
  ).toBeVisible();
  await captureScreen(page, 'payout-account-rejected');
});

test('ledger', async ({ page }) => {
  await signIn(page, await getSeededPlayer('organizer'), '/payout-account');
  await expect(page.getByText('+').first()).toBeVisible();
  await captureScreen(page, 'payout-account-ledger');
});

test('moderator queues', async ({ page }) => {
  await signIn(page, await getSeededPlayer('moderator'), '/moderation');
  await page
    .getByRole('tab')
    .filter({ hasText: translate('moderation:tabs.payouts') })
    .click();
  await expect(page.getByText(translate('payouts:activate.open')).first()).toBeVisible();
  await captureScreen(page, 'moderation-payout-requests');

  await page.getByRole('radio', { name: translate('payouts:queue.refunds.label') }).click();
  await expect(page.getByText(translate('payouts:refund.retry')).first()).toBeVisible();
  await captureScreen(page, 'moderation-failing-refunds');

  await page.getByRole('radio', { name: translate('payouts:queue.owed.label') }).click();
  const recordButton = page.getByRole('button', { name: translate('payouts:record.open') }).first();
  await expect(recordButton).toBeVisible();
  await captureScreen(page, 'moderation-payouts-owed');

  await recordButton.click();
  await captureScreen(page, 'moderation-record-payout');
});

import type { Page } from '@playwright/test';

import { createPlayer, expect, type Player, signIn, test } from './support';
import {
  addPayer,
  chargeCard,
  createPaidTimeslot,
  expireHolds,
  getCardForm,
  getProcessorTotals,
  submitCard,
  TEST_CARDS,
} from './support/payments';
import { getSchedule } from './support/timeslots';

async function openCheckout(page: Page, player: Player, timeslotId: string): Promise<string> {
  await signIn(page, player, `/games/${timeslotId}`);
  await page.getByRole('button', { name: 'Pay and reserve · £6.50' }).click();
  await expect(getCardForm(page).getByLabel('Card number')).toBeVisible();
  return (await player.api.getTimeslot({ timeslotId })).viewer.pendingPaymentId!;
}

async function createTimeslotWithOneSpot(): Promise<string> {
  const { id } = await createPaidTimeslot({ capacity: 2, isOrganizerPlaying: true });
  return id;
}

test('paying returns to the game as going, and lists the payment', async ({ page }) => {
  const paymentId = await openCheckout(
    page,
    await createPlayer(),
    await createTimeslotWithOneSpot(),
  );

  await submitCard(page, TEST_CARDS.settles);

  await expect(page.getByRole('button', { name: 'Leave', exact: true })).toBeVisible();
  await expect(page.getByText('You’re going')).toBeVisible();
  expect(await getProcessorTotals(paymentId)).toEqual({ chargedMinor: 650, refundedMinor: 0 });
  await page.goto('/payments');
  await expect(page.getByRole('button', { name: /Mixed 5-a-side.*£6\.50.*Paid/ })).toBeVisible();
});

test('acceptance check 5: the last spot shows as Full until its hold expires', async ({
  page,
  openSecondPage,
}) => {
  const timeslotId = await createTimeslotWithOneSpot();
  await openCheckout(page, await createPlayer(), timeslotId);
  await expect(page.getByRole('timer')).toContainText(/10:00|9:\d\d/);

  const secondPage = await openSecondPage();
  await signIn(secondPage, await createPlayer(), `/games/${timeslotId}`);
  await expect(secondPage.getByText('Full', { exact: true })).toBeVisible();

  await expireHolds(timeslotId);
  await secondPage.reload();
  await expect(secondPage.getByRole('button', { name: /Pay and reserve/ })).toBeVisible();
  await expect(secondPage.getByText('Full', { exact: true })).toBeHidden();
});

test('acceptance check 6: a declined card shows an error and the spot is released at expiry', async ({
  page,
}) => {
  const timeslotId = await createTimeslotWithOneSpot();
  const player = await createPlayer();
  await openCheckout(page, player, timeslotId);

  await submitCard(page, TEST_CARDS.declines);
  await expect(page.getByRole('alert')).toContainText('Your card was declined');
  await expect(getCardForm(page).getByLabel('Card number')).toBeEmpty();
  expect(await player.api.getTimeslot({ timeslotId })).toMatchObject({
    spotsLeft: 0,
    viewer: { state: 'held' },
  });

  await expireHolds(timeslotId);
  await expect(page.getByText('Your hold ran out')).toBeVisible();
  expect(await player.api.getTimeslot({ timeslotId })).toMatchObject({
    spotsLeft: 1,
    goingCount: 1,
  });
});

test('acceptance check 12: cancelling a paid game refunds every payer', async ({
  page,
  openSecondPage,
}) => {
  const { id, host } = await createPaidTimeslot();
  const payers = [await addPayer(id), await addPayer(id), await addPayer(id)];
  await signIn(page, host, `/games/${id}`);

  await page.getByRole('button', { name: /Cancel game/ }).click();
  await page.getByRole('button', { name: 'Cancel the game' }).click();
  await expect(page.getByText('The organizer cancelled this game.')).toBeVisible();

  for (const { api, paymentId } of payers) {
    await expect
      .poll(async () => (await api.getPayment({ paymentId })).status, { timeout: 60_000 })
      .toBe('refunded');
    expect(await getProcessorTotals(paymentId)).toEqual({ chargedMinor: 650, refundedMinor: 650 });
  }
  const payerPage = await openSecondPage();
  await signIn(payerPage, payers[0]!, '/payments');
  await expect(payerPage.getByText('Refunded', { exact: true })).toBeVisible();
});

test('another card pays after a decline', async ({ page }) => {
  await openCheckout(page, await createPlayer(), await createTimeslotWithOneSpot());
  await submitCard(page, TEST_CARDS.declines);
  await expect(page.getByRole('alert')).toContainText('Your card was declined');

  await submitCard(page, TEST_CARDS.settles);

  await expect(page.getByRole('button', { name: 'Leave', exact: true })).toBeVisible();
});

test('a payment that times out waits for the bank and then books the spot', async ({ page }) => {
  await openCheckout(page, await createPlayer(), await createTimeslotWithOneSpot());

  await submitCard(page, TEST_CARDS.timesOut);

  await expect(page.getByText(/Waiting for your bank/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Leave', exact: true })).toBeVisible({
    timeout: 60_000,
  });
});

test('closing the app during checkout leaves the same payment to finish', async ({ page }) => {
  const timeslotId = await createTimeslotWithOneSpot();
  const paymentId = await openCheckout(page, await createPlayer(), timeslotId);

  await page.goto(`/games/${timeslotId}`);
  await expect(page.getByRole('timer')).toContainText('Your spot is held');
  await page.getByRole('button', { name: 'Finish paying · £6.50' }).click();
  await submitCard(page, TEST_CARDS.settles);

  await expect(page.getByRole('button', { name: 'Leave', exact: true })).toBeVisible();
  expect((await getProcessorTotals(paymentId)).chargedMinor).toBe(650);
});

test('a late payment for a spot that is gone is refunded', async ({ page }) => {
  const timeslotId = await createTimeslotWithOneSpot();
  const paymentId = await openCheckout(page, await createPlayer(), timeslotId);
  await expireHolds(timeslotId);
  await addPayer(timeslotId);

  await chargeCard(paymentId);

  await expect(page.getByText(/Your payment arrived after your hold ended/)).toBeVisible();
});

test('a sold-out checkout offers the waitlist', async ({ page }) => {
  const timeslotId = await createTimeslotWithOneSpot();
  await addPayer(timeslotId);
  await signIn(page, await createPlayer(), `/checkout/${timeslotId}`);

  await expect(page.getByText('Sold out')).toBeVisible();
  await page.getByRole('button', { name: 'Join waitlist' }).click();

  await expect(page.getByText('You’re number 1 on the waitlist.')).toBeVisible();
});

for (const [hours, expectedText] of [
  [48, 'We’ll refund £6.50'],
  [5, 'you won’t get your £6.50 back'],
] as const) {
  test(`leaving ${hours} hours ahead says: ${expectedText}`, async ({ page }) => {
    const { id } = await createPaidTimeslot(getSchedule(hours));
    await signIn(page, await addPayer(id), `/games/${id}`);

    await page.getByRole('button', { name: 'Leave', exact: true }).click();

    await expect(page.getByRole('dialog')).toContainText(expectedText);
  });
}

import { expect, type FrameLocator, type Page } from '@playwright/test';

import type { GuestInput, TimeslotDetail } from '../../src/shared/api/generated';
import { sendRequest } from './apiClient';
import { createPaidOrganizer } from './payouts';
import { createPlayer, type Player } from './players';
import { createTimeslot } from './timeslots';

export const TEST_CARDS = {
  settles: '4242424242424242',
  declines: '4000000000000002',
  timesOut: '4000000000000119',
};

/** Create a game at £6.50 a spot, with its own organizer. */
export async function createPaidTimeslot(
  fields: Parameters<typeof createTimeslot>[1] = {},
): Promise<TimeslotDetail & { host: Player }> {
  const host = await createPaidOrganizer();
  return {
    ...(await createTimeslot(host, { title: 'Mixed 5-a-side', priceMinor: 650, ...fields })),
    host,
  };
}

export async function chargeCard(
  paymentId: string,
  cardNumber = TEST_CARDS.settles,
): Promise<void> {
  await sendRequest('post', `/dev/payments/${paymentId}/confirm`, { data: { cardNumber } });
}

export async function expireHolds(timeslotId: string): Promise<void> {
  await sendRequest('post', '/dev/holds/expire', { data: { timeslotId } });
}

/** Return the processor's side of a payment. */
export function getProcessorTotals(
  paymentId: string,
): Promise<{ chargedMinor: number; refundedMinor: number }> {
  return sendRequest('get', `/dev/payments/${paymentId}`);
}

/** Register a player who pays for a spot through the API. */
export async function addPayer(
  timeslotId: string,
  { profile, guests }: { profile?: Record<string, unknown>; guests?: GuestInput[] } = {},
): Promise<Player & { paymentId: string }> {
  const player = await createPlayer(profile);
  const { paymentId } = await player.api.startCheckout({ timeslotId, bookingRequest: { guests } });
  await chargeCard(paymentId);
  await expect
    .poll(async () => (await player.api.getPayment({ paymentId })).checkoutState)
    .toBe('paid');
  return { ...player, paymentId };
}

export function getCardForm(page: Page): FrameLocator {
  return page.frameLocator('iframe');
}

export async function submitCard(page: Page, cardNumber: string): Promise<void> {
  const form = getCardForm(page);
  await form.getByLabel('Card number').fill(cardNumber);
  await form.getByLabel('Expiry').fill('0839');
  await form.getByLabel('CVC').fill('123');
  // Enter does not depend on the button's position on the screen, as a click does.
  await form.getByRole('button', { name: /^Pay/ }).press('Enter');
}

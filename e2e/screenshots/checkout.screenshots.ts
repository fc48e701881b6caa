import {
  captureScreen,
  captureWhenVisible,
  createPlayer,
  expect,
  failRequests,
  getSeededPlayer,
  signIn,
  test,
  translate,
} from '../support';
import {
  addPayer,
  chargeCard,
  createPaidTimeslot,
  expireHolds,
  getCardForm,
  submitCard,
  TEST_CARDS,
} from '../support/payments';
import { addPlayers, SAMPLE_PROFILES } from '../support/timeslots';

test('paying', async ({ page }) => {
  const { id } = await createPaidTimeslot({
    isOrganizerPlaying: true,
    minPlayers: 6,
    minPlayersLeadMinutes: 24 * 60,
  });
  await addPayer(id, { profile: SAMPLE_PROFILES[0] });
  await signIn(page, await createPlayer(), `/games/${id}`);
  await captureWhenVisible(page, 'Tom Reyes', 'timeslot-paid');

  await page.goto(`/checkout/${id}`);
  await expect(getCardForm(page).getByLabel('Card number')).toBeVisible();
  await captureScreen(page, 'checkout-form');

  await submitCard(page, TEST_CARDS.declines);
  await expect(page.getByText(translate('checkout:declined'))).toBeVisible();
  await expect(getCardForm(page).getByLabel('Card number')).toBeVisible();
  await captureScreen(page, 'checkout-declined');

  await page.getByRole('button', { name: translate('actions.close'), exact: true }).click();
  await captureWhenVisible(page, translate('timeslot:leave.hold.action'), 'timeslot-held');

  await page.goto(`/checkout/${id}`);
  await submitCard(page, TEST_CARDS.timesOut);
  await captureWhenVisible(page, translate('checkout:processing.notice'), 'checkout-processing');
  await captureWhenVisible(page, translate('checkout:paid.title'), 'checkout-paid');
});

test('expired, refunded and sold out', async ({ page }) => {
  const { id } = await createPaidTimeslot({ capacity: 2, isOrganizerPlaying: true });
  const player = await createPlayer();
  const { paymentId } = await player.api.startCheckout({ timeslotId: id, bookingRequest: {} });
  await signIn(page, player, `/checkout/${id}`);
  await expect(page.getByRole('timer')).toBeVisible();

  await expireHolds(id);
  await captureWhenVisible(page, translate('checkout:expired.title'), 'checkout-expired');

  await addPayer(id);
  await chargeCard(paymentId);
  await captureWhenVisible(page, translate('checkout:refundReason.late'), 'checkout-refunded');

  await page.reload();
  await captureWhenVisible(page, translate('checkout:soldOut.title'), 'checkout-sold-out');

  await failRequests(page, /\/checkout$/);
  await page.reload();
  await captureWhenVisible(page, translate('checkout:startFailed'), 'checkout-error');
});

test('offer', async ({ page }) => {
  const { id } = await createPaidTimeslot({ capacity: 2, isOrganizerPlaying: true });
  const payer = await addPayer(id);
  const [waitingPlayer] = await addPlayers(id, 2);
  await payer.api.leaveTimeslot({ timeslotId: id });
  await signIn(page, waitingPlayer!, `/games/${id}`);
  await captureWhenVisible(page, translate('timeslot:hold.offered'), 'timeslot-offer');
});

test('guests and cancellation', async ({ page }) => {
  const { id, host } = await createPaidTimeslot({ allowsGuests: true });
  await addPayer(id, {
    profile: SAMPLE_PROFILES[1],
    guests: [{ name: 'Jo', position: 'DEF', skill: 2 }],
  });
  await signIn(page, await createPlayer(), `/games/${id}`);
  await page.getByRole('button', { name: translate('timeslot:guests.title') }).click();
  await captureScreen(page, 'timeslot-guests');

  await host.api.cancelTimeslot({ timeslotId: id });
  await page.reload();
  await captureWhenVisible(page, translate('timeslot:cancelled.organizer'), 'timeslot-cancelled');
});

test('payment history', async ({ page }) => {
  await signIn(page, await getSeededPlayer('player'), '/payments');
  await captureWhenVisible(page, translate('checkout:history.status.settled'), 'payments');

  await signIn(page, await createPlayer(), '/payments');
  await captureWhenVisible(page, translate('checkout:history.emptyTitle'), 'payments-empty');
});

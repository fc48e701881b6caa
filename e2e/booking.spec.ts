import type { Page } from '@playwright/test';

import { createPlayer, expect, sendRequest, signIn, test } from './support';
import { addPayer, createPaidTimeslot, submitCard, TEST_CARDS } from './support/payments';
import { addPlayers, createTimeslot } from './support/timeslots';

async function enterGuests(page: Page, names: string[]): Promise<void> {
  await page.getByRole('button', { name: /Bring guests/ }).click();
  for (const [index, name] of names.entries()) {
    if (index > 0) await page.getByRole('button', { name: 'Add a guest' }).click();
    await page
      .getByRole('group', { name: `Guest ${index + 1}` })
      .getByLabel('Name')
      .fill(name);
  }
}

/** A full paid game with two waiting players, from which a payer has just left. */
async function createOffer() {
  const { id } = await createPaidTimeslot({ capacity: 2, isOrganizerPlaying: true });
  const payer = await addPayer(id);
  const [first, second] = await addPlayers(id, 2);
  await payer.api.leaveTimeslot({ timeslotId: id });
  return { id, first: first!, second: second! };
}

test('an offered spot is paid for, and goes to the next in line after a leave', async ({
  page,
  openSecondPage,
}) => {
  const { id, first, second } = await createOffer();
  await signIn(page, first, `/games/${id}`);

  await expect(page.getByRole('timer')).toContainText(
    /A spot opened up for you(2:00:00|1:5\d:\d\d)/,
  );
  await page.getByRole('button', { name: 'Pay and reserve · £6.50' }).click();
  await submitCard(page, TEST_CARDS.settles);
  await page.getByRole('button', { name: 'Leave', exact: true }).click();
  await page.getByRole('button', { name: 'Leave game' }).click();
  await expect(page.getByRole('button', { name: 'Join waitlist' })).toBeVisible();

  const secondPage = await openSecondPage();
  await signIn(secondPage, second, `/games/${id}`);
  await expect(secondPage.getByRole('timer')).toContainText('A spot opened up for you');
  await expect(secondPage.getByLabel('Waitlist: 0')).toBeVisible();
});

test('declining an offer passes it on', async ({ page }) => {
  const { id, first, second } = await createOffer();
  await signIn(page, first, `/games/${id}`);

  await page.getByRole('button', { name: 'Decline', exact: true }).click();
  await page.getByRole('button', { name: 'Decline spot' }).click();

  await expect(page.getByRole('button', { name: 'Join waitlist' })).toBeVisible();
  expect((await second.api.getTimeslot({ timeslotId: id })).viewer).toMatchObject({
    state: 'held',
    isOffer: true,
  });
});

test('a player joins a free game with two guests', async ({ page }) => {
  const { id } = await createTimeslot(await createPlayer(), { allowsGuests: true });
  await signIn(page, await createPlayer({ displayName: 'Ana Silva' }), `/games/${id}`);

  await enterGuests(page, ['Jo', 'Alex']);
  await page
    .getByRole('group', { name: 'Guest 2' })
    .getByRole('radio', { name: 'Goalkeeper' })
    .click();
  await page.getByRole('button', { name: 'Take 3 spots' }).click();

  await expect(page.getByText('You’re going with 2 guests')).toBeVisible();
  await expect(page.getByRole('listitem').last()).toHaveText(/AlexGuest of Ana SilvaGK/);
  await expect(page.getByLabel('Going: 3/10')).toBeVisible();
});

test('a player pays for a guest', async ({ page }) => {
  const { id } = await createPaidTimeslot({ allowsGuests: true });
  await signIn(page, await createPlayer(), `/games/${id}`);

  await enterGuests(page, ['Jo']);
  await page.getByRole('button', { name: 'Pay and reserve · £13.00' }).click();
  await expect(page.getByText('Total · 2 spots')).toBeVisible();
  await submitCard(page, TEST_CARDS.settles);

  await expect(page.getByText('You’re going with 1 guest')).toBeVisible();
});

test('a party that does not fit waits until it does', async ({ page }) => {
  const { id } = await createTimeslot(await createPlayer(), { capacity: 2, allowsGuests: true });
  const [goingPlayer] = await addPlayers(id, 1);
  await signIn(page, await createPlayer(), `/games/${id}`);

  await enterGuests(page, ['Jo']);
  await page.getByRole('button', { name: 'Wait for 2 spots' }).click();
  await expect(page.getByText('You’re number 1 on the waitlist.')).toBeVisible();
  await goingPlayer!.api.leaveTimeslot({ timeslotId: id });
  await page.reload();

  await expect(page.getByText('You’re going with 1 guest')).toBeVisible();
});

async function decideMinimum(page: Page, timeslotId: string): Promise<void> {
  await sendRequest('post', '/dev/minimums/decide', { data: { timeslotId } });
  await page.reload();
}

test('a game is confirmed at its deadline once the minimum has joined', async ({ page }) => {
  const { id } = await createTimeslot(await createPlayer(), {
    minPlayers: 2,
    minPlayersLeadMinutes: 24 * 60,
  });
  await addPlayers(id, 1);
  await signIn(page, await createPlayer(), `/games/${id}`);
  await expect(page.getByText(/Needs 1 more player by/)).toBeVisible();
  await page.getByRole('button', { name: 'Join', exact: true }).click();
  await expect(page.getByText('You’re going')).toBeVisible();

  await decideMinimum(page, id);

  await expect(page.getByText('Game on: enough players have joined.')).toBeVisible({
    timeout: 60_000,
  });
});

test('a paid game below its minimum is cancelled and refunded', async ({ page }) => {
  const { id } = await createPaidTimeslot({
    minPlayers: 4,
    minPlayersLeadMinutes: 24 * 60,
  });
  const payer = await addPayer(id);
  await signIn(page, payer, `/games/${id}`);
  await expect(page.getByText(/Needs 3 more players by/)).toBeVisible();

  await decideMinimum(page, id);

  await expect(page.getByText(/cancelled because too few players joined/)).toBeVisible({
    timeout: 60_000,
  });
  await expect
    .poll(async () => (await payer.api.getPayment({ paymentId: payer.paymentId })).status, {
      timeout: 60_000,
    })
    .toBe('refunded');
});

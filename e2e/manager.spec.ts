import { createPlayer, expect, signIn, test } from './support';
import { createManagedVenue, getNextWeekDate } from './support/organizing';
import { addPayer } from './support/payments';
import { addPlayers, createTimeslot } from './support/timeslots';

async function createNextWeekGame(overrides = {}) {
  const manager = await createPlayer();
  const venue = await createManagedVenue(manager);
  const date = getNextWeekDate(3);
  const { id } = await createTimeslot(manager, {
    venueId: venue.id,
    localStart: `${date}T19:00`,
    localEnd: `${date}T20:00`,
    ...overrides,
  });
  return { manager, id };
}

test('a manager sees a week’s fill, takings and bookings', async ({ page }) => {
  const { manager, id } = await createNextWeekGame({ capacity: 4, priceMinor: 650 });
  await addPayer(id, { profile: { displayName: 'Tom Reyes' } });
  await signIn(page, manager, '/profile');

  await page.getByRole('button', { name: /Manage venues/ }).click();
  await page.getByRole('button', { name: 'Next week' }).click();
  await page.getByRole('tab', { name: 'Bookings' }).click();
  await page.getByRole('button', { name: /Evening 5-a-side/ }).click();

  await expect(page.getByLabel('Spots filled: 25%')).toBeVisible();
  await expect(page.getByLabel('Takings: £6.50')).toBeVisible();
  await expect(page.getByRole('list', { name: 'Going' })).toContainText(/Tom Reyes.*Paid £6.50/);
});

test('a manager adds a priced series and ends it', async ({ page }) => {
  const manager = await createPlayer();
  await createManagedVenue(manager);
  await signIn(page, manager, '/manage');

  await page.getByRole('button', { name: 'Add repeating games' }).click();
  await page.getByLabel('Price each').fill('7');
  await page.getByRole('button', { name: 'Publish games' }).click();
  await expect(page.getByRole('heading', { name: 'Repeating games' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).last().click();
  await page.getByRole('tab', { name: 'Repeating' }).click();
  await page.getByRole('button', { name: /Pickup game.*£7.00/ }).click();
  await page.getByRole('button', { name: 'End series' }).click();
  await page.getByRole('button', { name: 'Cancel all games' }).click();

  await expect(page.getByText('This series has ended')).toBeVisible();
});

test('an expanded booking list is current after a return to the dashboard', async ({ page }) => {
  const { manager, id } = await createNextWeekGame();
  await signIn(page, manager, '/manage');
  await page.getByRole('button', { name: 'Next week' }).click();
  await page.getByRole('tab', { name: 'Bookings' }).click();
  await page.getByRole('button', { name: /Evening 5-a-side/ }).click();
  await page.getByText(/Nobody has booked yet/).waitFor();
  await page.getByRole('button', { name: 'Add a game' }).click();

  await addPlayers(id, 1);
  await page.getByRole('button', { name: 'Close' }).click();

  await expect(page.getByRole('list', { name: 'Going' })).toContainText('Tom Reyes');
});

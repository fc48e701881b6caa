import { createPlayer, expect, failRequests, goOffline, goOnline, signIn, test } from './support';
import { addPlayers, createTimeslot } from './support/timeslots';

test('acceptance check 4: a waitlisted player is going once another leaves', async ({
  page,
  openSecondPage,
}) => {
  const { id } = await createTimeslot(await createPlayer(), { capacity: 10 });
  const [leavingPlayer] = await addPlayers(id, 10);
  await signIn(page, await createPlayer(), `/games/${id}`);

  await page.getByRole('button', { name: 'Join waitlist' }).click();
  await expect(page.getByText('You’re number 1 on the waitlist.')).toBeVisible();

  const leavingPage = await openSecondPage();
  await signIn(leavingPage, leavingPlayer!, `/games/${id}`);
  await leavingPage.getByRole('button', { name: 'Leave', exact: true }).click();
  await leavingPage.getByRole('button', { name: 'Leave game' }).click();
  await expect(leavingPage.getByRole('button', { name: 'Join waitlist' })).toBeVisible();

  await expect(page.getByText('You’re going')).toBeVisible({ timeout: 30_000 });
  await expect(page.getByLabel('Going: 10/10')).toBeVisible();
  await expect(page.getByLabel('Waitlist: 0')).toBeVisible();
});

test('acceptance check 7: the detail lists three attendees with position and skill', async ({
  page,
}) => {
  const { id } = await createTimeslot(await createPlayer());
  await addPlayers(id, 3);

  await signIn(page, await createPlayer(), `/games/${id}`);

  const rows = page.getByRole('list', { name: 'Players' }).getByRole('listitem');
  await expect(rows).toHaveText([/Tom Reyes.*GK/, /Idris Khan.*FWD/, /Sofia Lind.*DEF/]);
  for (const [index, skill] of [3, 4, 2].entries()) {
    await expect(rows.nth(index).getByLabel(`Level ${skill}`)).toBeVisible();
  }
  await expect(page.getByLabel('Going: 3/10')).toBeVisible();
  await expect(page.getByLabel('Interested: 0')).toBeVisible();
  await expect(page.getByLabel('Waitlist: 0')).toBeVisible();
});

test('a player can be interested and going at once', async ({ page }) => {
  const { id } = await createTimeslot(await createPlayer());
  await signIn(page, await createPlayer({ displayName: 'Ana Silva' }), `/games/${id}`);

  await page.getByRole('checkbox', { name: 'Interested' }).click();
  await page.getByRole('button', { name: 'Join', exact: true }).click();

  await expect(page.getByRole('list', { name: 'Players' })).toContainText('Ana Silva');
  await expect(page.getByLabel('Interested: 1')).toBeVisible();
});

test('an opened game shows after an offline restart, and Join returns with the connection', async ({
  page,
}) => {
  const { id } = await createTimeslot(await createPlayer());
  await signIn(page, await createPlayer(), `/games/${id}`);
  const joinButton = page.getByRole('button', { name: 'Join', exact: true });
  await expect(joinButton).toBeEnabled();
  await page.waitForFunction((id) => localStorage.getItem('floodlit.queryCache')?.includes(id), id);

  await goOffline(page);
  await page.reload();
  await expect(page.getByText(/You’re offline · last updated/)).toBeVisible();
  await expect(joinButton).toBeDisabled();

  await goOnline(page);
  await expect(joinButton).toBeEnabled();
});

test('a failed join is reported and can be repeated', async ({ page }) => {
  const { id } = await createTimeslot(await createPlayer());
  await signIn(page, await createPlayer(), `/games/${id}`);
  await failRequests(page, /attendance$/);

  await page.getByRole('button', { name: 'Join', exact: true }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await page.unrouteAll();
  await page.getByRole('button', { name: 'Join', exact: true }).click();

  await expect(page.getByText('You’re going')).toBeVisible();
});

test('the Notes tab scrolls its panel into view', async ({ page }) => {
  const organizer = await createPlayer();
  const { id } = await createTimeslot(organizer, { notes: 'Meet at the north gate.' });
  await page.setViewportSize({ width: 390, height: 640 });
  await signIn(page, organizer, `/games/${id}`);
  const notesTab = page.getByRole('tab', { name: 'Notes' });
  await notesTab.evaluate((element) => element.scrollIntoView({ block: 'end' }));

  await notesTab.click();

  await expect(page.getByText('Meet at the north gate.')).toBeInViewport();
});

test('Share passes the game’s link to the system', async ({ page }) => {
  const { id, shareUrl } = await createTimeslot(await createPlayer());
  await signIn(page, await createPlayer(), `/games/${id}`);

  await page.getByRole('button', { name: 'Share' }).click();

  await expect(page.getByRole('alert')).toContainText(shareUrl);
});

test('a game can be added to the calendar', async ({ page }) => {
  const { id, start } = await createTimeslot(await createPlayer());
  await signIn(page, await createPlayer(), `/games/${id}`);

  await page.getByRole('button', { name: 'Add to calendar' }).click();

  await expect(page.getByRole('alert')).toContainText(
    `Evening 5-a-side, ${new Date(start).toISOString()}`,
  );
});

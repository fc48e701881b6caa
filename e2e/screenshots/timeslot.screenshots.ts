import { randomUUID } from 'node:crypto';

import {
  captureScreen,
  createPlayer,
  expect,
  failRequests,
  goOffline,
  signIn,
  stallRequests,
  test,
  translate,
} from '../support';
import { addPlayers, createTimeslot } from '../support/timeslots';

const ORGANIZER_PROFILE = { displayName: 'Maya Okafor', position: 'MID', skill: 4 };

test('open game', async ({ page }) => {
  const { id } = await createTimeslot(await createPlayer(ORGANIZER_PROFILE), {
    title: 'Tuesday night 7s',
    capacity: 7,
    isOrganizerPlaying: true,
    notes: 'Bring a light and a dark shirt. We meet by the north gate ten minutes before kick-off.',
  });
  await addPlayers(id, 5);
  await signIn(page, await createPlayer(), `/games/${id}`);
  const joinButton = page.getByRole('button', {
    name: translate('timeslot:actions.join'),
    exact: true,
  });
  await expect(joinButton).toBeVisible();
  await captureScreen(page, 'timeslot-open');

  await page.getByRole('checkbox', { name: translate('timeslot:actions.interested') }).click();
  await joinButton.click();
  await expect(page.getByText(translate('timeslot:going'))).toBeVisible();
  await page.getByRole('tab', { name: translate('timeslot:tabs.notes') }).click();
  await captureScreen(page, 'timeslot-going');

  await page
    .getByRole('button', { name: translate('timeslot:leave.spot.action'), exact: true })
    .click();
  await captureScreen(page, 'timeslot-leave');
});

test('waitlist', async ({ page }) => {
  const { id } = await createTimeslot(await createPlayer(), {
    capacity: 2,
    kind: 'sub_needed',
    title: 'League side needs a keeper and a centre back for the cup tie',
  });
  await addPlayers(id, 3);
  await signIn(page, await createPlayer(), `/games/${id}`);
  await page.getByRole('button', { name: translate('timeslot:actions.joinWaitlist') }).click();
  await expect(
    page.getByRole('button', { name: translate('timeslot:leave.waitlist.action') }),
  ).toBeVisible();
  await captureScreen(page, 'timeslot-waitlisted');
});

test('empty game, offline', async ({ page }) => {
  const { id } = await createTimeslot(await createPlayer());
  await signIn(page, await createPlayer(), `/games/${id}`);
  await expect(page.getByText(translate('timeslot:noPlayers.title'))).toBeVisible();
  await goOffline(page);
  await captureScreen(page, 'timeslot-offline');
});

test('loading, error and not found', async ({ page }) => {
  await stallRequests(page, /\/timeslots\//);
  await signIn(page, await createPlayer(), `/games/${randomUUID()}`);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'timeslot-loading');

  await failRequests(page, /\/timeslots\//);
  await page.reload();
  await expect(page.getByText(translate('timeslot:loadFailed'))).toBeVisible();
  await captureScreen(page, 'timeslot-error');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.reload();
  await expect(page.getByText(translate('timeslot:notFound.message'))).toBeVisible();
  await captureScreen(page, 'timeslot-not-found');
});

test('centre button', async ({ page }) => {
  await signIn(page, await createPlayer(), '/games');
  await page
    .getByRole('button', { name: translate('navigation:create.open'), exact: true })
    .click();
  await captureScreen(page, 'create-sheet');
});

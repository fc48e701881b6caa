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
import { denyPushPermission } from '../support/push';
import { addPlayers, createTimeslot, getSchedule } from '../support/timeslots';

const INBOX_PATH_PATTERN = /\/notifications$/;

test('inbox', async ({ page }) => {
  const [organizer, player] = await Promise.all([createPlayer(), createPlayer()]);
  const { id: timeslotId } = await createTimeslot(organizer, { capacity: 2 });
  const [leavingPlayer] = await addPlayers(timeslotId, 2);
  await player.api.joinTimeslot({ timeslotId, bookingRequest: {} });
  await leavingPlayer!.api.leaveTimeslot({ timeslotId });
  await player.api.markInboxRead({ inboxReadMarker: { until: new Date().toISOString() } });
  await organizer.api.updateTimeslot({ timeslotId, timeslotUpdate: getSchedule(72) });
  await organizer.api.cancelTimeslot({ timeslotId });

  await signIn(page, player, '/my-games');
  await page
    .getByRole('button', { name: translate('notifications:bellLabel', { count: 2 }) })
    .click();
  await expect(
    page.getByLabel(translate('notifications:unread'), { exact: true }).first(),
  ).toBeVisible();
  await captureScreen(page, 'inbox');

  await goOffline(page);
  await captureScreen(page, 'inbox-offline');
});

test('empty inbox', async ({ page }) => {
  await signIn(page, await createPlayer(), '/inbox');
  await expect(page.getByText(translate('notifications:empty.title'))).toBeVisible();
  await captureScreen(page, 'inbox-empty');
});

test('inbox loading', async ({ page }) => {
  await stallRequests(page, INBOX_PATH_PATTERN);
  await signIn(page, await createPlayer(), '/inbox');
  await expect(page.getByRole('heading', { name: translate('notifications:title') })).toBeVisible();
  await captureScreen(page, 'inbox-loading');
});

test('inbox error', async ({ page }) => {
  await failRequests(page, INBOX_PATH_PATTERN);
  await signIn(page, await createPlayer(), '/inbox');
  await expect(page.getByText(translate('notifications:loadFailed'))).toBeVisible();
  await captureScreen(page, 'inbox-error');
});

test('notification settings', async ({ page }) => {
  await signIn(page, await createPlayer(), '/inbox/settings');
  await page
    .getByRole('switch', { name: translate('notifications:categories.chat.label') })
    .click();
  await captureScreen(page, 'notification-settings');

  await denyPushPermission(page);
  await page.reload();
  await expect(page.getByText(translate('notifications:permission.denied.title'))).toBeVisible();
  await captureScreen(page, 'notification-settings-denied');
});

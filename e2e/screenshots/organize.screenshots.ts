import type { Page } from '@playwright/test';

import { E2E_API_URL } from '../../dev/scripts/environment';
import {
  captureScreen,
  createPlayer,
  expect,
  failRequests,
  getButton,
  goOffline,
  signIn,
  test,
  translate,
} from '../support';
import {
  createApprovedVenue,
  createSeries,
  getDateFromToday,
  pickValue,
} from '../support/organizing';
import { addPayer, createPaidTimeslot } from '../support/payments';
import { addPlayers, createTimeslot, SAMPLE_PROFILES } from '../support/timeslots';

const ORGANIZER_PROFILE = { displayName: 'Maya Okafor', skill: 4 };

function pressSwitch(page: Page, key: string): Promise<void> {
  return page.getByRole('switch', { name: translate(`organize:${key}`) }).click();
}

test('new game', async ({ page }) => {
  const organizer = await createPlayer(ORGANIZER_PROFILE);
  const { id: venueId } = await createApprovedVenue(organizer);
  const date = getDateFromToday(4);
  const times = { localStart: `${date}T20:00`, localEnd: `${date}T21:00` };
  await createTimeslot(organizer, { venueId, ...times });
  await signIn(page, organizer, `/new-game?venueId=${venueId}`);
  await expect(getButton(page, 'organize:form.publish')).toBeVisible();
  await captureScreen(page, 'create-game');

  await pickValue(page, 'date', date);
  await pressSwitch(page, 'form.repeat');
  await expect(page.getByText(translate('organize:form.overlap'))).toBeVisible();
  await captureScreen(page, 'create-game-repeating');

  await pressSwitch(page, 'form.minimum');
  await getButton(page, 'actions.increase', {
    label: translate('organize:form.leadTime'),
  }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'create-game-options');

  await goOffline(page);
  await page.getByRole('tab', { name: translate('kind.sub_needed') }).click();
  await pressSwitch(page, 'form.repeat');
  await captureScreen(page, 'create-game-offline');
});

test('new game without a venue', async ({ page }) => {
  await signIn(page, await createPlayer(), '/new-game?kind=tournament');
  await getButton(page, 'organize:form.publish').click();
  await captureScreen(page, 'create-game-no-venue');

  await page.getByRole('button', { name: translate('organize:form.chooseVenue') }).click();
  await expect(page.getByText('Haggerston Park').last()).toBeVisible();
  await captureScreen(page, 'create-game-venue-search');
});

test('new game that fails to load', async ({ page }) => {
  const organizer = await createPlayer();
  const venue = await createApprovedVenue(organizer);
  await failRequests(page, /timeslot-options/);
  await signIn(page, organizer, `/new-game?venueId=${venue.id}`);
  await expect(getButton(page, 'actions.retry').last()).toBeVisible();
  await captureScreen(page, 'create-game-error');
});

test('managing a paid game', async ({ page }) => {
  const { id, host } = await createPaidTimeslot({ capacity: 4, isOrganizerPlaying: true });
  for (const profile of SAMPLE_PROFILES.slice(0, 3)) await addPayer(id, { profile });
  await addPlayers(id, 2);
  await signIn(page, host, `/games/${id}`);
  await expect(getButton(page, 'organize:actions.edit.label')).toBeVisible();
  await captureScreen(page, 'organizer-actions');

  await getButton(page, 'organize:actions.cancel.label').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'organizer-cancel');
  await getButton(page, 'organize:cancel.keep').click();

  await getButton(page, 'organize:actions.bookings.label').click();
  const removeButton = getButton(page, 'organize:remove.action', { name: 'Sofia Lind' });
  await expect(removeButton).toBeVisible();
  await captureScreen(page, 'organizer-bookings');
  await removeButton.click();
  await captureScreen(page, 'organizer-remove');

  await page.goto(`/games/${id}/edit`);
  await pickValue(page, 'starts', '23:00');
  await getButton(page, 'actions.decrease', { label: translate('organize:form.players') }).click();
  await getButton(page, 'organize:form.save').click();
  await expect(
    page.getByText(translate('organize:errors.capacity_below_occupied', { count: 4 })).first(),
  ).toBeVisible();
  await captureScreen(page, 'edit-game-refused');
});

test('series', async ({ page }) => {
  const organizer = await createPlayer(ORGANIZER_PROFILE);
  const venue = await createApprovedVenue(organizer);
  const { timeslots } = await createSeries(organizer, {
    venueId: venue.id,
    weekdays: [2, 4],
    isOrganizerPlaying: true,
  });
  await addPlayers(timeslots[0]!.id, 5);
  await organizer.api.cancelTimeslot({ timeslotId: timeslots[2]!.id });
  await signIn(page, organizer, `/games/${timeslots[0]!.id}`);
  const seriesRow = page.getByRole('button', { name: translate('organize:series.repeats') });
  await expect(seriesRow).toBeVisible();

  await getButton(page, 'organize:actions.cancel.label').click();
  await pressSwitch(page, 'cancel.includeFollowing');
  await captureScreen(page, 'series-cancel');
  await getButton(page, 'organize:cancel.keep').click();

  await getButton(page, 'organize:actions.edit.label').click();
  await captureScreen(page, 'series-edit-scope');
  await page.getByRole('button', { name: translate('organize:editScope.following') }).click();
  await page.getByRole('checkbox', { checked: true }).first().waitFor();
  await captureScreen(page, 'series-edit');
  await getButton(page, 'actions.close').last().click();

  await seriesRow.click();
  await expect(getButton(page, 'organize:series.end')).toBeVisible();
  await captureScreen(page, 'series-detail');
  await getButton(page, 'organize:series.end').click();
  await getButton(page, 'organize:series.endConfirm').click();
  await expect(page.getByText(translate('organize:series.endedTitle'))).toBeVisible();
  await captureScreen(page, 'series-ended');
});

test('share pages', async ({ page }) => {
  const { id, venueId } = await createPaidTimeslot();
  const paths = { game: `games/${id}`, venue: `venues/${venueId}`, missing: 'games/unknown' };
  for (const [name, path] of Object.entries(paths)) {
    await page.goto(`${E2E_API_URL}/${path}`);
    await captureScreen(page, `share-page-${name}`);
  }
});

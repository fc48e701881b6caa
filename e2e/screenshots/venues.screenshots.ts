import {
  captureScreen,
  createPlayer,
  failRequests,
  getSeededPlayer,
  goOffline,
  pressButton,
  setLocation,
  signIn,
  stallRequests,
  test,
  translate,
  type Player,
} from '../support';
import { createApprovedVenue, createPendingVenue, pickPhoto } from '../support/venues';

const LONG_NAME =
  'Complexo Desportivo Municipal Engenheiro José Maria de Albuquerque e Vasconcelos';

async function getVenuePath(player: Player, query: string): Promise<string> {
  const { items } = await player.api.searchVenues({ query });
  return `/venues/${items[0]!.id}`;
}

test('venue detail', async ({ page }) => {
  const player = await createPlayer();
  await signIn(page, player, await getVenuePath(player, 'Haggerston Park'));
  await page
    .getByText(/^\d+\/\d+$/)
    .first()
    .waitFor();
  await captureScreen(page, 'venue-detail');

  await pressButton(page, 'venues:report.title');
  await page.getByRole('radio').first().click();
  await captureScreen(page, 'venue-report');
  await pressButton(page, 'actions.cancel');

  await page.getByRole('button', { name: translate('venues:claim.rowTitle') }).click();
  await captureScreen(page, 'venue-claim');
  await pressButton(page, 'actions.cancel');

  await goOffline(page);
  await page.getByRole('heading', { name: 'Haggerston Park' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'venue-offline');
});

test('venue with photos', async ({ page }) => {
  const manager = await getSeededPlayer('manager');
  await signIn(page, manager, await getVenuePath(manager, 'Mile End Stadium'));
  await page
    .getByText(/^\d+\/\d+$/)
    .first()
    .waitFor();
  await page.mouse.move(160, 120);
  await page.mouse.wheel(page.viewportSize()!.width, 0);
  await captureScreen(page, 'venue-gallery');

  await pressButton(page, 'venues:photos.manage');
  await captureScreen(page, 'venue-photos');
});

test('venue without games', async ({ page }) => {
  const player = await createPlayer();
  const venue = await createApprovedVenue(player, { name: LONG_NAME, surface: 'indoor' });
  await signIn(page, player, `/venues/${venue.id}`);
  await page.getByText(translate('venues:games.emptyTitle')).waitFor();
  await captureScreen(page, 'venue-no-games');
});

test('pending venue', async ({ page }) => {
  const player = await createPlayer();
  const venue = await createPendingVenue(player, { name: 'Pista del Río', surface: 'futsal' });
  await signIn(page, player, `/venues/${venue.id}`);
  await page.getByText(translate('venues:review.pending')).waitFor();
  await captureScreen(page, 'venue-pending');

  await signIn(page, await createPlayer(), `/venues/${venue.id}`);
  await page.getByText(translate('venues:notFound.title')).waitFor();
  await captureScreen(page, 'venue-not-found');
});

test('venue while loading', async ({ page }) => {
  const player = await createPlayer();
  await stallRequests(page, /\/venues\/[\da-f-]+$/);
  await signIn(page, player, await getVenuePath(player, 'Haggerston Park'));
  await page.getByRole('button', { name: translate('actions.back') }).waitFor();
  await captureScreen(page, 'venue-loading');
});

test('add venue', async ({ page }) => {
  await setLocation(page, { lat: 51.5332, lng: -0.06765 });
  await signIn(page, await createPlayer(), '/add-venue');
  await page.getByText(translate('venues:nearby.title')).waitFor();
  await pressButton(page, 'venues:add.submit');
  await captureScreen(page, 'add-venue-errors');

  await page.getByRole('textbox').fill('Haggerston pitch');
  await page.getByRole('radio', { name: translate('surface.artificial') }).click();
  await page.getByText(translate('venues:nearby.duplicate')).waitFor();
  await captureScreen(page, 'add-venue-duplicate');

  const picture = await page.screenshot({ clip: { x: 20, y: 70, width: 200, height: 200 } });
  await Promise.all([page.waitForResponse(/\/photos$/), pickPhoto(page, picture)]);
  await failRequests(page, /\/photos$/);
  await pickPhoto(page, picture);
  await page.mouse.move(160, 500);
  await page.mouse.wheel(0, 2000);
  await captureScreen(page, 'add-venue-photos');
});

test('followed venues', async ({ page }) => {
  await signIn(page, await getSeededPlayer('player'), '/followed-venues');
  await page.getByText('Haggerston Park').last().waitFor();
  await captureScreen(page, 'followed-venues');

  await signIn(page, await createPlayer(), '/followed-venues');
  await page.getByText(translate('venues:follow.emptyTitle')).waitFor();
  await captureScreen(page, 'followed-venues-empty');
});

import {
  captureScreen,
  captureWhenVisible,
  createPlayer,
  denyLocation,
  failRequests,
  getSeededPlayer,
  goOffline,
  setLocation,
  signIn,
  stallRequests,
  test,
  translate,
} from '../support';

const SEARCH_PATH = /\/timeslots$/;

test('games', async ({ page }) => {
  await signIn(page, await getSeededPlayer('player'), '/games');
  await captureWhenVisible(page, /\d+\/\d+/, 'games');

  await page.getByRole('button', { name: translate('games:filters.open') }).click();
  await page.getByRole('checkbox', { name: translate('kind.pickup') }).click();
  await page.getByRole('checkbox', { name: translate('kind.sub_needed') }).click();
  await page.getByRole('switch', { name: translate('games:filters.hasSpots') }).click();
  await captureScreen(page, 'games-filters');

  await page.getByRole('button', { name: translate('games:filters.apply') }).click();
  await goOffline(page);
  await captureWhenVisible(page, translate('offline.banner'), 'games-offline');
});

test('games with no match', async ({ page }) => {
  await signIn(page, await createPlayer(), '/games');
  await page.getByRole('searchbox').fill('zzz');
  await captureWhenVisible(page, translate('games:empty.noMatchTitle'), 'games-no-match');
});

test('games in an empty area', async ({ page }) => {
  await setLocation(page, { lat: 64.14, lng: -21.9 });
  await signIn(page, await createPlayer(), '/games');
  await captureWhenVisible(page, translate('games:empty.noGamesTitle'), 'games-empty');
});

test('games without a location', async ({ page }) => {
  await denyLocation(page);
  await signIn(page, await createPlayer(), '/games');
  await captureWhenVisible(page, translate('games:empty.noOriginTitle'), 'games-no-location');
});

test('games loading', async ({ page }) => {
  await stallRequests(page, SEARCH_PATH);
  await signIn(page, await createPlayer(), '/games');
  await captureWhenVisible(page, translate('games:nearYou'), 'games-loading');
});

test('games after a server error', async ({ page }) => {
  await failRequests(page, SEARCH_PATH);
  await signIn(page, await createPlayer(), '/games');
  await captureWhenVisible(page, translate('games:loadFailed'), 'games-error');
});

test('my games', async ({ page }) => {
  await signIn(page, await getSeededPlayer('player'), '/my-games');
  await captureWhenVisible(page, /\d+\/\d+/, 'my-games');

  await page.getByRole('tab', { name: translate('games:myGames.past.tab') }).click();
  await captureWhenVisible(page, translate('games:card.played'), 'my-games-past');

  await page.getByRole('tab', { name: translate('games:myGames.organizing.tab') }).click();
  await captureWhenVisible(
    page,
    translate('games:myGames.organizing.emptyTitle'),
    'my-games-empty',
  );
});

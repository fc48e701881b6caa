import {
  captureScreen,
  createPlayer,
  denyLocation,
  failRequests,
  goOffline,
  setLocation,
  signIn,
  test,
  translate,
} from '../support';

const SHOREDITCH = { lat: 51.5275, lng: -0.078 };

test('map with venues', async ({ page }) => {
  await setLocation(page, SHOREDITCH);
  await signIn(page, await createPlayer(), '/map');
  await page.getByRole('group', { name: translate('map:venuesInView') }).waitFor();
  await captureScreen(page, 'map');

  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, 420);
  await captureScreen(page, 'map-city');
  await page.mouse.wheel(0, 2700);
  await captureScreen(page, 'map-clusters');
});

test('map filters', async ({ page }) => {
  await setLocation(page, SHOREDITCH);
  await signIn(page, await createPlayer(), '/map');
  await page.getByRole('button', { name: translate('map:filters.surface') }).click();
  await captureScreen(page, 'map-surface-filter');

  await page.getByRole('button', { name: translate('surface.sand') }).click();
  await page.getByText(translate('map:noMatches.title')).waitFor();
  await captureScreen(page, 'map-no-matches');
});

test('map offline', async ({ page }) => {
  await setLocation(page, SHOREDITCH);
  await signIn(page, await createPlayer(), '/map');
  await page.getByRole('group', { name: translate('map:venuesInView') }).waitFor();
  await goOffline(page);
  await captureScreen(page, 'map-offline');
});

test('empty map', async ({ page }) => {
  await setLocation(page, { lat: 23.4, lng: 12.6 });
  await signIn(page, await createPlayer(), '/map');
  await page.getByText(translate('map:empty.title')).waitFor();
  await captureScreen(page, 'map-empty');
});

test('map error', async ({ page }) => {
  await failRequests(page, /venues\/pins/);
  await signIn(page, await createPlayer(), '/map');
  await page.getByText(translate('map:loadFailed')).waitFor();
  await captureScreen(page, 'map-error');
});

test('map without location', async ({ page }) => {
  await denyLocation(page);
  await signIn(page, await createPlayer(), '/map');
  await page.getByText(translate('map:noOrigin.title')).waitFor();
  await captureScreen(page, 'map-location-denied');

  await page.getByRole('button', { name: translate('map:city.title') }).click();
  await page.getByRole('searchbox').fill('san');
  await page.getByText('Santiago').first().waitFor();
  await captureScreen(page, 'map-city-search');
});

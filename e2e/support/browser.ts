import type { Page, Route } from '@playwright/test';

import { E2E_API_URL, E2E_PREVIEW_URL } from '../../dev/scripts/environment';
import type { Player } from './players';

const SESSION_KEY = 'floodlit.session';
const BLANK_PAGE_URL = `${E2E_PREVIEW_URL}/blank`;

export type Coordinates = { lat: number; lng: number };

/** Open the app at `appPath` with the player's session, without the sign-in screen. */
export async function signIn(page: Page, player: Player, appPath = '/'): Promise<void> {
  await page.route(BLANK_PAGE_URL, (route) => route.fulfill({ contentType: 'text/html' }), {
    times: 1,
  });
  await page.goto(BLANK_PAGE_URL);
  const { token, user } = player;
  const session = { token, userId: user.id, isProfileComplete: user.isProfileComplete };
  await page.evaluate(
    ({ key, value }) => {
      localStorage.clear();
      localStorage.setItem(key, value);
    },
    { key: SESSION_KEY, value: JSON.stringify(session) },
  );
  await page.goto(appPath);
}

async function fulfillFromPreviewServer(route: Route): Promise<void> {
  await route.fulfill({ response: await route.fetch() });
}

/** Cut the network. The app's own files still load, as on a phone, so a reload is a cold start. */
export async function goOffline(page: Page): Promise<void> {
  await page.context().route(`${E2E_PREVIEW_URL}/**`, fulfillFromPreviewServer);
  await page.context().setOffline(true);
}

export async function goOnline(page: Page): Promise<void> {
  await page.context().setOffline(false);
  await page.context().unroute(`${E2E_PREVIEW_URL}/**`, fulfillFromPreviewServer);
}

export function setLocation(page: Page, { lat, lng }: Coordinates): Promise<void> {
  return page.context().setGeolocation({ latitude: lat, longitude: lng });
}

export async function denyLocation(page: Page): Promise<void> {
  await page.context().clearPermissions();
  await page.context().grantPermissions(['local-network-access']);
}

function matchApiPath(pathPattern: RegExp): (url: URL) => boolean {
  return (url) => url.origin === E2E_API_URL && pathPattern.test(url.pathname);
}

/** Answer matching API requests with 503, until `page.unrouteAll()`. */
export async function failRequests(page: Page, pathPattern: RegExp): Promise<void> {
  await page.route(matchApiPath(pathPattern), (route) =>
    route.fulfill({
      status: 503,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { code: 'service_unavailable', message: 'Injected by failRequests' },
    }),
  );
}

/** Leave matching API requests unanswered, which keeps a screen in its loading state. */
export async function stallRequests(page: Page, pathPattern: RegExp): Promise<void> {
  await page.route(matchApiPath(pathPattern), () => undefined);
}

import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { E2E_API_URL, E2E_PREVIEW_URL } from './dev/scripts/environment';
import { SCREENSHOT_LANGUAGE, SCREENSHOT_WIDTH } from './e2e/support/captureScreen';

// In order of preference: the headless shell uses the least CPU.
const CHROMIUM_COMMANDS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];
const LOCALES: Record<string, string> = { en: 'en-GB', es: 'es-ES', pt: 'pt-BR' };
const isCi = Boolean(process.env.CI);

function findChromiumPath(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidatePaths = CHROMIUM_COMMANDS.flatMap((command) =>
    directories.map((directory) => path.join(directory, command)),
  );
  const chromiumPath = process.env.CHROMIUM_PATH || candidatePaths.find(existsSync);
  if (!chromiumPath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return chromiumPath;
}

export default defineConfig({
  fullyParallel: true,
  forbidOnly: isCi,
  workers: Number(process.env.E2E_WORKERS || (isCi ? 2 : 1)),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: E2E_PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: LOCALES.en,
    timezoneId: 'Europe/London',
    colorScheme: 'dark',
    geolocation: { latitude: 51.5332, longitude: -0.0686 },
    // Chromium does not count a page that goOffline serves as loopback, and would block its calls.
    permissions: ['geolocation', 'local-network-access'],
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromiumPath(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-gpu',
        '--disable-quic',
        '--disable-sync',
        // The tests are hermetic: no host name other than loopback resolves.
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      ],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.screenshots.ts',
      use: {
        viewport: { width: SCREENSHOT_WIDTH, height: 844 },
        deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE || 1),
        locale: LOCALES[SCREENSHOT_LANGUAGE],
      },
    },
  ],
  webServer: [
    { part: 'server', url: `${E2E_API_URL}/health` },
    { part: 'export', url: E2E_PREVIEW_URL },
  ].map(({ part, url }) => ({
    name: part,
    command: `npx tsx dev/scripts/startE2eStack.mts ${part}`,
    url,
    // `npm run e2e:stack` keeps both parts running between test runs.
    reuseExistingServer: !isCi,
    timeout: 900_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
  })),
});

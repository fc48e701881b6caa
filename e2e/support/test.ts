import { type BrowserContext, test as baseTest, expect, type Page } from '@playwright/test';

// Chromium logs refused requests and lost connections itself. Status 500 is never expected.
const NETWORK_LOG_PATTERN =
  /^Failed to load resource: (net::ERR_|.* status of (4\d\d|503))|^WebSocket connection to .* failed/;

async function prepareContext(context: BrowserContext, errors: string[]): Promise<void> {
  // The headless shell fires no change event on navigator.connection. Without that object, NetInfo
  // listens to the window's online and offline events.
  await context.addInitScript('delete Navigator.prototype.connection');
  context.on('weberror', (webError) => errors.push(String(webError.error().stack)));
  context.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text())) {
      errors.push(`${message.text()} (${message.location().url})`);
    }
  });
}

type Fixtures = {
  /** Console errors and uncaught exceptions so far. The test fails unless it ends empty. */
  browserErrors: string[];
  /** Open another phone: a page with its own storage and connection. */
  openSecondPage: () => Promise<Page>;
};

export const test = baseTest.extend<Fixtures>({
  browserErrors: [
    async ({ context }, runTest) => {
      const errors: string[] = [];
      await prepareContext(context, errors);
      await runTest(errors);
      await context.unrouteAll({ behavior: 'ignoreErrors' });
      expect(errors, 'console errors and uncaught exceptions').toEqual([]);
    },
    { auto: true },
  ],
  openSecondPage: async ({ browser, browserErrors }, runTest) => {
    const contexts: BrowserContext[] = [];
    await runTest(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      await prepareContext(context, browserErrors);
      return context.newPage();
    });
    for (const context of contexts) {
      await context.unrouteAll({ behavior: 'ignoreErrors' });
      await context.close();
    }
  },
});

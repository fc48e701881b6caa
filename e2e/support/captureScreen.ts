import path from 'node:path';

import type { Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/scripts/environment';

export const SCREENSHOT_WIDTH = Number(process.env.SCREENSHOT_WIDTH || 390);
export const SCREENSHOT_LANGUAGE = process.env.SCREENSHOT_LANGUAGE || 'en';

// Reanimated drives sheets and fill bars from JavaScript, where Playwright cannot finish them.
const ANIMATION_DURATION_MS = 700;

const variant = `${SCREENSHOT_LANGUAGE}-${SCREENSHOT_WIDTH}`;
const outputDirectory = path.join(
  ROOT_DIRECTORY,
  'screenshots',
  variant === 'en-390' ? '' : variant,
);

/** Write the viewport to `screenshots/<name>.png`, or to `screenshots/es-320/` for that variant. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await page.evaluate(() => document.fonts.ready.then(() => undefined));
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({ path: path.join(outputDirectory, `${name}.png`) });
}

import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/scripts/environment';

export const SCREENSHOT_WIDTH = Number(process.env.SCREENSHOT_WIDTH || 390);
export const SCREENSHOT_LANGUAGE = process.env.SCREENSHOT_LANGUAGE || 'en';

// Reanimated drives sheets and fill bars from JavaScript, where Playwright cannot finish them.
const ANIMATION_DURATION_MS = 700;
const TEXT_TIMEOUT_MS = 40_000;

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

/** Wait until `text` is visible, then capture the screen as `name`. */
export async function captureWhenVisible(
  page: Page,
  text: string | RegExp,
  name: string,
): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible({
    timeout: TEXT_TIMEOUT_MS,
  });
  await captureScreen(page, name);
}

import type { Page } from '@playwright/test';

type PushData = Record<string, unknown>;

export async function tapNotification(page: Page, data: PushData): Promise<void> {
  await page.evaluate(
    (detail) => window.dispatchEvent(new CustomEvent('preview:pushTap', { detail })),
    data,
  );
}

/** Restart the app as a tap on a notification would. */
export async function launchFromNotification(page: Page, data: PushData): Promise<void> {
  await page.evaluate(
    (json) => localStorage.setItem('preview.pushLaunchTap', json),
    JSON.stringify(data),
  );
  await page.goto('/');
}

/** Takes effect the next time the app reads the permission. */
export async function denyPushPermission(page: Page): Promise<void> {
  await page.evaluate(() => localStorage.setItem('preview.pushPermission', 'denied'));
}

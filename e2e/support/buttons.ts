import type { Locator, Page } from '@playwright/test';

import { translate } from './translate';

type TextValues = Record<string, unknown>;

/** Locate the button whose whole label is the text `key`, such as `organize:form.publish`. */
export function getButton(scope: Page | Locator, key: string, values?: TextValues): Locator {
  return scope.getByRole('button', { name: translate(key, values), exact: true });
}

export function pressButton(
  scope: Page | Locator,
  key: string,
  values?: TextValues,
): Promise<void> {
  return getButton(scope, key, values).click();
}

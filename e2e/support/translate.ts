import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createInstance } from 'i18next';

import { ROOT_DIRECTORY } from '../../dev/scripts/environment';
import { SCREENSHOT_LANGUAGE } from './captureScreen';

const localeDirectory = path.join(ROOT_DIRECTORY, 'src/shared/i18n/locales', SCREENSHOT_LANGUAGE);
const namespaces = Object.fromEntries(
  readdirSync(localeDirectory)
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => [
      path.basename(fileName, '.json'),
      JSON.parse(readFileSync(path.join(localeDirectory, fileName), 'utf8')),
    ]),
);

const i18n = createInstance();
void i18n.init({
  lng: SCREENSHOT_LANGUAGE,
  resources: { [SCREENSHOT_LANGUAGE]: namespaces },
  defaultNS: 'common',
  interpolation: { escapeValue: false },
  initAsync: false,
});

/** Return the app's text for `namespace:key`, so that a screenshot flow runs in every language. */
export const translate = i18n.t;

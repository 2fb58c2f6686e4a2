import { createRequire } from 'node:module';
import path from 'node:path';

import { createInstance } from 'i18next';

import { test as appTest } from './fixtures';

// The app's workspace is CommonJS.
const { buildTranslation } = createRequire(import.meta.url)('../../mobile/src/i18n/translations');

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../screenshots');
const LAYOUT_SETTLE_MS = 700;

const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

export const test = appTest.extend({
  /** The app's texts in the project's language. */
  t: async ({ locale }, provide) => {
    const language = locale.slice(0, 2);
    const resources = { [language]: { translation: buildTranslation(language) } };
    await provide(
      await createInstance().init({
        lng: language,
        resources,
        interpolation: { escapeValue: false },
      }),
    );
  },

  /** A shared, read-only relay with national data and history. */
  nationalRelay: ({}, provide) => provide({ url: process.env.NATIONAL_RELAY_URL }),

  /** Saves the current state in both themes and at both sizes. */
  capture: async ({ page, app }, provide, testInfo) => {
    await provide(async (name) => {
      for (const size of [LARGE_PHONE, SMALL_PHONE]) {
        await app.setScreenSize(size);
        for (const colorScheme of ['light', 'dark']) {
          await page.emulateMedia({ colorScheme });
          await page.waitForTimeout(LAYOUT_SETTLE_MS);
          const fileName = `${name}.${size.width}-${colorScheme}.png`;
          await page.screenshot({
            path: path.join(OUTPUT_DIRECTORY, testInfo.project.name, fileName),
          });
        }
      }
      await app.setScreenSize(LARGE_PHONE);
      await page.emulateMedia({ colorScheme: 'light' });
    });
  },
});

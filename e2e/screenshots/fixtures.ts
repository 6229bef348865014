import path from 'node:path';

import type { Page } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';

import { PROJECT_DIRECTORY } from '../../dev/server/environment';
import type { Role } from '../../dev/server/testServer';
import { en } from '../../src/locales/en';
import { es } from '../../src/locales/es';
import { test as base, expect } from '../support/fixtures';

const OUTPUT_DIRECTORY =
  process.env.SCREENSHOT_DIRECTORY ?? path.join(PROJECT_DIRECTORY, '.dev/screenshots');
const DEMO_PASSWORD = 'lotwise-demo';
const TRANSITION_DURATION_MS = 600;

interface Fixtures {
  /** Signs in to the demo data, which all screenshots share: leave it unchanged. */
  signInToDemo: (role: Role, centerName?: string, query?: Record<string, string>) => Promise<void>;
  /** Saves the screen as `<name>.<project>.png`. */
  capture: (name: string) => Promise<void>;
  /** Translates a key such as `orders:title` into the project's language. */
  t: TFunction<(keyof typeof en)[]>;
}

/** Projects of both languages share the demo users, so the stored profile cannot decide. */
async function overrideProfileLanguage(page: Page, apiUrl: string, language: string) {
  await page.route(new RegExp(`^${apiUrl}/(auth/login|profile)$`), async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replace(/"language":"\w+"/, `"language":"${language}"`);
    await route.fulfill({ response, body });
  });
}

export const test = base.extend<Fixtures>({
  page: async ({ page, apiUrl, locale }, provide) => {
    await overrideProfileLanguage(page, apiUrl, String(locale));
    await provide(page);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  },

  signInToDemo: async ({ app }, provide) => {
    await provide((role, centerName = 'Riverside Dental', query) =>
      app.signIn(
        { email: `${role}@lotwise.example`, password: DEMO_PASSWORD },
        role === 'staff' ? undefined : centerName,
        query,
      ),
    );
  },

  capture: async ({ page }, provide, { project }) => {
    await provide(async (name) => {
      await page.waitForTimeout(TRANSITION_DURATION_MS);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${name}.${project.name}.png`),
        style: '[data-testid=fake-camera] { visibility: hidden }',
      });
    });
  },

  t: async ({ locale }, provide) => {
    const options = {
      lng: locale,
      resources: { en, es },
      defaultNS: 'common',
      interpolation: { escapeValue: false },
    };
    await provide(await createInstance().init(options));
  },
});

export { expect };

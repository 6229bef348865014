import { defineConfig, type Project } from '@playwright/test';

import baseConfig from '../../playwright.config';

const VIEWPORTS = { large: { width: 390, height: 844 }, small: { width: 360, height: 640 } };
const COLOR_SCHEMES = ['light', 'dark'] as const;
const LANGUAGES = ['en', 'es'];

/** One project per size, theme and language, named like `small-dark-es`. */
const projects: Project[] = Object.entries(VIEWPORTS).flatMap(([size, viewport]) =>
  COLOR_SCHEMES.flatMap((colorScheme) =>
    LANGUAGES.map((locale) => ({
      name: `${size}-${colorScheme}-${locale}`,
      use: { viewport, colorScheme, locale },
    })),
  ),
);

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testIgnore: [],
  metadata: { hasDemoData: true },
  projects,
});

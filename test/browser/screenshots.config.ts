import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: 'screenshots.ts',
  outputDir: '../../build/screenshot-failures',
  projects: ['en', 'ko'].flatMap((language) =>
    VIEWPORTS.map((viewport) => ({
      name: `${language}-${viewport.width}x${viewport.height}`,
      use: { language, viewport, deviceScaleFactor: 2 },
    })),
  ),
});

import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const EXPORT_TIMEOUT_MS = 15 * 60_000;
const PORT = 8091;

/** A preview that is already running, such as `npm run dev`. Otherwise one is exported and served. */
const runningPreviewUrl = process.env.PREVIEW_URL;

function findChromium(): string {
  const chromiumPath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .flatMap((directory) => CHROMIUM_NAMES.map((name) => path.join(directory, name)))
      .find(existsSync);
  if (!chromiumPath) {
    throw new Error(`CHROMIUM_PATH is not set, and PATH has none of: ${CHROMIUM_NAMES.join(', ')}`);
  }
  return chromiumPath;
}

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  outputDir: 'build/browser-tests',
  reporter: 'list',
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: runningPreviewUrl ?? `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Asia/Seoul',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    // Without a GPU, the drifting landscape occupies a whole core.
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
  },
  webServer: runningPreviewUrl
    ? undefined
    : {
        command: `npm run export --workspace dev && sirv build/preview --single --quiet --host 127.0.0.1 --port ${PORT}`,
        url: `http://127.0.0.1:${PORT}`,
        cwd: __dirname,
        timeout: EXPORT_TIMEOUT_MS,
      },
});

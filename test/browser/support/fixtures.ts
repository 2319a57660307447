import { test as base, expect } from '@playwright/test';

import type { Language } from '../../../src/model/cue';
import { findAxeViolations } from './accessibility';
import { AppDriver, INJECTED_ERROR_MESSAGE } from './appDriver';

export { expect };

interface Fixtures {
  language: Language;
  app: AppDriver;
}

/** Fails a test on a console error, a request to another host, or an axe violation at its end. */
export const test = base.extend<Fixtures>({
  language: ['en', { option: true }],
  app: [
    async ({ baseURL, context, language, page }, runTest) => {
      const app = new AppDriver(page, language);
      const errors: string[] = [];
      const foreignUrls: string[] = [];
      page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
      page.on('pageerror', (error) => errors.push(error.message));
      const isForeign = (url: URL) => url.host !== new URL(baseURL).host;
      await context.route(isForeign, (route) => {
        foreignUrls.push(route.request().url());
        return route.abort();
      });
      // No socket is connected, so a dev server cannot reload the page during a test.
      await context.routeWebSocket(/./, (socket) => {
        if (isForeign(new URL(socket.url()))) foreignUrls.push(socket.url());
      });

      await runTest(app);

      await app.waitUntilSettled();
      const unexpectedErrors = errors.filter((error) => !error.includes(INJECTED_ERROR_MESSAGE));
      expect.soft(unexpectedErrors, 'console errors').toEqual([]);
      expect.soft(foreignUrls, 'requests to another host').toEqual([]);
      expect.soft(await findAxeViolations(page), 'axe violations').toEqual([]);
    },
    { auto: true },
  ],
});

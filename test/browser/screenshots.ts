import path from 'node:path';

import { test } from './support/fixtures';
import { TOURS } from './tours';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../build/screenshots');
const MAX_PAGE_COUNT = 5;

/** Scrolls the frontmost scroll view down by most of its height. Returns false at its end. */
function scrollToNextPage() {
  const root = document.querySelector('[aria-modal="true"]') ?? document.body;
  const scrollView = [...root.querySelectorAll('div')].findLast(
    (element) =>
      getComputedStyle(element).overflowY === 'auto' &&
      element.scrollHeight - element.clientHeight - element.scrollTop > 40,
  );
  scrollView?.scrollBy(0, scrollView.clientHeight * 0.85);
  return scrollView !== undefined;
}

for (const [tourName, runTour] of Object.entries(TOURS)) {
  test(tourName, async ({ app, page }, { project }) => {
    await runTour(app, async (stateName, { capturesAllPages = false, isFrozen = false } = {}) => {
      const basePath = path.join(OUTPUT_DIRECTORY, project.name, stateName);
      if (!isFrozen) await app.waitUntilSettled();
      await page.screenshot({ path: `${basePath}.png` });
      for (let pageNumber = 2; capturesAllPages && pageNumber <= MAX_PAGE_COUNT; pageNumber++) {
        if (!(await page.evaluate(scrollToNextPage))) break;
        await app.waitUntilSettled();
        await page.screenshot({ path: `${basePath}-${pageNumber}.png` });
      }
    });
  });
}

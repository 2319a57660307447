import type { Locator, Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { endShortWalk, pressMusicButton, startWalk } from './support/steps';

test.use({ viewport: { width: 320, height: 568 } });

/** Returns the label of each of `elements` that shares a pixel row with the toast. */
async function findCoveredLabels(page: Page, elements: Locator) {
  const toastBox = await page.getByRole('alert').boundingBox();
  return elements.evaluateAll(
    (nodes, { y, height }) =>
      nodes
        .filter((node) => {
          const { top, bottom } = node.getBoundingClientRect();
          return top < y + height && bottom > y;
        })
        .map((node) => node.ariaLabel ?? node.textContent),
    toastBox,
  );
}

test("a toast covers none of Home's title and controls", async ({ app, page }) => {
  await app.launch('/', { network: 'offline' });

  await pressMusicButton(app);

  const elements = page
    .getByRole('heading')
    .or(page.getByRole('radio'))
    .or(page.getByRole('button'));
  expect(await findCoveredLabels(page, elements)).toEqual([]);
});

test('a two-line toast covers neither Back nor Done at the end of Report', async ({
  app,
  page,
}) => {
  await app.launch();
  await startWalk(app);
  await app.setConditions({ storage: 'full' });
  await endShortWalk(app);

  await page
    .getByTestId('report-scroll-view')
    .evaluate((view) => view.scrollBy(0, view.scrollHeight));

  const elements = app
    .getControl('button', 'common:back')
    .or(app.getControl('button', 'report:done'));
  expect(await findCoveredLabels(page, elements)).toEqual([]);
});

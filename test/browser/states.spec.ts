import { enlargeText, findAxeViolations } from './support/accessibility';
import { findControlFaults } from './support/controlFaults';
import { expect, test } from './support/fixtures';
import { TOURS } from './tours';

test.use({ viewport: { width: 320, height: 568 } });

for (const [tourName, runTour] of Object.entries(TOURS)) {
  test(`every ${tourName} state is accessible at 320x568`, async ({ app, page }) => {
    await runTour(app, async (stateName, { isSwiped = false, isFrozen = false } = {}) => {
      if (isFrozen) return;
      await app.waitUntilSettled();
      expect.soft(await findAxeViolations(page), `${stateName}: axe`).toEqual([]);
      if (isSwiped) return;
      expect.soft(await page.evaluate(findControlFaults), `${stateName}: 100% text`).toEqual([]);

      const restoreText = await enlargeText(page);
      await app.waitUntilSettled();
      expect.soft(await page.evaluate(findControlFaults), `${stateName}: 200% text`).toEqual([]);
      await restoreText();
    });
  });
}

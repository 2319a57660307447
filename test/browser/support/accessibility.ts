import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { getMaxFontScale, typography, type TextVariant } from '../../../src/theme/typography';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** The app's `maxFontSizeMultiplier`, which a browser ignores, by font size. */
const MAX_SCALE_BY_FONT_SIZE = Object.fromEntries(
  Object.values(typography).flatMap((styles) =>
    Object.entries(styles).map(([variant, { fontSize }]) => [
      fontSize,
      getMaxFontScale(variant as TextVariant),
    ]),
  ),
);

export async function findAxeViolations(page: Page) {
  // Legacy mode runs in the page itself, instead of opening a second page for each analysis.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(WCAG_TAGS)
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

function setFontScale(page: Page, fontScale: number) {
  return page.evaluate((scale) => window.phone.setFontScale(scale), fontScale);
}

/** Emulates a phone's 200% text size. Returns the function that restores the text. */
export async function enlargeText(page: Page) {
  await setFontScale(page, 2);
  const content = await page.evaluate((maxScaleByFontSize) => {
    const elements = document.querySelectorAll<HTMLElement>('[dir="auto"], textarea, select');
    return [...elements]
      .map((element, index) => {
        const style = getComputedStyle(element);
        const fontSize = parseFloat(style.fontSize);
        const scale = maxScaleByFontSize[fontSize] ?? 2;
        element.dataset.textIndex = String(index);
        return `[data-text-index="${index}"] {
          font-size: ${fontSize * scale}px !important;
          line-height: calc(${style.lineHeight} * ${scale}) !important;
        }`;
      })
      .join('\n');
  }, MAX_SCALE_BY_FONT_SIZE);
  const styleElement = await page.addStyleTag({ content });
  return async () => {
    await styleElement.evaluate((element: Element) => element.remove());
    await setFontScale(page, 1);
  };
}

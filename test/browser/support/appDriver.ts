import { expect, type Locator, type Page } from '@playwright/test';
import { createInstance } from 'i18next';

import type { Conditions } from '../../../dev/conditions';
import type { UrlParameters } from '../../../dev/urlParameters';
import { resources } from '../../../src/i18n/resources';
import type { Language } from '../../../src/model/cue';

/** The only console error that does not fail a test. */
export const INJECTED_ERROR_MESSAGE = 'Error injected by the test';

/** The clock is stopped, so a walk moves only through `advanceClock`. */
const DEFAULT_PARAMETERS: UrlParameters = {
  panel: 'off',
  onboarding: 'done',
  permissions: 'granted',
  audio: 'silent',
  speed: '0',
};

type Role = Parameters<Page['getByRole']>[0];
type Values = Record<string, string | number>;

/** Operates the preview. Text is given by i18n key, so every step works in both languages. */
export class AppDriver {
  readonly translate: (key: string, values?: Values) => string;

  constructor(
    readonly page: Page,
    private readonly language: Language,
  ) {
    const i18n = createInstance();
    void i18n.init({
      resources,
      lng: language,
      initAsync: false,
      interpolation: { escapeValue: false },
    });
    this.translate = (key, values) => {
      if (!i18n.exists(key, values))
        throw new Error(`No "${language}" string has the key "${key}"`);
      return i18n.t(key, values);
    };
  }

  async launch(path = '/', parameters: UrlParameters = {}) {
    await this.openPage(path, parameters);
    await this.waitForLaunch();
  }

  /** Resolves when the page has loaded, which is before the app has started. */
  async openPage(path = '/', parameters: UrlParameters = {}) {
    const query = { ...DEFAULT_PARAMETERS, language: this.language, ...parameters };
    await this.waitForDatabase();
    await this.page.goto(`${path}?${new URLSearchParams(query)}`);
  }

  /** Like a kill between two writes, and a relaunch: stored data and conditions remain. */
  async reload() {
    await this.waitForDatabase();
    await this.page.reload();
    await this.waitForLaunch();
  }

  private waitForDatabase() {
    return this.page.evaluate(() => window.phone?.services.waitUntilDatabaseIdle());
  }

  private async waitForLaunch() {
    await expect(this.page.getByRole('button').first()).toBeVisible();
    await this.page.evaluate(() => {
      window.phone.services.randomSource.createSeed = () => 1;
    });
  }

  setConditions(conditions: Partial<Conditions>) {
    return this.page.evaluate((values) => window.phone.setConditions(values), conditions);
  }

  advanceClock(durationMs: number) {
    return this.page.evaluate((ms) => window.phone.services.clock.advanceBy(ms), durationMs);
  }

  /** Matches the start of the accessible name, which in a row continues with value and caption. */
  getControl(role: Role, key: string, values?: Values) {
    const escapedName = this.translate(key, values).replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
    return this.page.getByRole(role, { name: new RegExp(`^${escapedName}( |$)`) });
  }

  pressButton(key: string, values?: Values) {
    return this.getControl('button', key, values).click();
  }

  /** Leaves out the screens beneath the current one, which stay mounted. */
  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  expectText(key: string, values?: Values) {
    return expect(this.getText(this.translate(key, values)).first()).toBeVisible();
  }

  async swipeLeft(row: Locator) {
    const { x, y, width, height } = await row.boundingBox();
    await this.page.mouse.move(x + width * 0.8, y + height / 2);
    await this.page.mouse.down();
    await this.page.mouse.move(x + width * 0.3, y + height / 2, { steps: 10 });
    await this.page.mouse.up();
  }

  /** Resolves once the DOM has been unchanged for three frames and CSS transitions have ended. */
  waitUntilSettled() {
    return this.page.evaluate(async () => {
      let stableFrameCount = 0;
      const observer = new MutationObserver(() => (stableFrameCount = 0));
      observer.observe(document.body, { attributes: true, childList: true, subtree: true });
      const isTransition = ({ effect, playState }: Animation) =>
        playState === 'running' && effect.getTiming().iterations !== Infinity;
      while (stableFrameCount < 3 || document.getAnimations().some(isTransition)) {
        await new Promise(requestAnimationFrame);
        stableFrameCount += 1;
      }
      observer.disconnect();
    });
  }
}

import { expect } from '@playwright/test';

import { MAX_NOTE_LENGTH } from '../../../src/model/walk';
import type { ToastId } from '../../../src/toasts/toasts';
import type { AppDriver } from '../support/appDriver';
import {
  endShortWalk,
  getWalkRows,
  pressDialogButton,
  startWalk,
  swipeFirstWalk,
} from '../support/steps';
import type { Tour } from './tour';

/** In the order of History. */
const SAMPLE_WALK_IDS = [
  'full',
  'no-heart-rate',
  'no-route',
  'no-steps',
  'interrupted',
  'very-short',
  'five-hours',
  'no-sensors',
];

function expectHealthToast(app: AppDriver, toastId: ToastId) {
  const healthStore = app.translate('common:healthStores.ios');
  return app.expectText(`common:toasts.${toastId}`, { healthStore });
}

export const REPORT_TOURS: Record<string, Tour> = {
  async report(app, visitState) {
    await app.launch('/history', { history: 'sample' });
    for (const [index, walkId] of SAMPLE_WALK_IDS.entries()) {
      await getWalkRows(app).nth(index).click();
      await expect(app.page).toHaveURL(`/report/${walkId}`);
      await app.expectText('report:title');
      await visitState(`report-${walkId}`, { capturesAllPages: true });
      await app.pressButton('report:done');
    }
  },

  async 'report-editing'(app, visitState) {
    await app.launch('/report/full', { history: 'sample' });
    const noteField = app.getControl('textbox', 'report:note.label');
    await noteField.fill('A long note. '.repeat(MAX_NOTE_LENGTH).slice(0, MAX_NOTE_LENGTH));
    await visitState('report-note-at-limit');
    await app.pressButton('report:deleteWalk');
    await app.expectText('report:deletion.title');
    await visitState('report-delete-dialog');
  },

  async 'report-failures'(app, visitState) {
    await app.launch('/report/deleted');
    await app.expectText('report:notFound.title');
    await visitState('report-not-found');

    await app.launch('/', { health: 'blocked' });
    await startWalk(app);
    await endShortWalk(app);
    await expectHealthToast(app, 'healthPermissionRefused');
    await visitState('report-health-refused');

    await app.launch('/', { healthStore: 'fails' });
    await startWalk(app);
    await endShortWalk(app);
    await expectHealthToast(app, 'healthWriteFailed');
    await app.getControl('button', 'report:deleteWalk').scrollIntoViewIfNeeded();
    await visitState('report-health-failed');
  },

  async 'report-not-saved'(app, visitState) {
    await app.launch();
    await startWalk(app);
    await app.setConditions({ storage: 'full' });
    await endShortWalk(app);
    await app.getControl('button', 'common:retry').scrollIntoViewIfNeeded();
    await visitState('report-not-saved');
    await app.pressButton('report:done');
    await app.pressButton('home:history');
    await expect(getWalkRows(app)).toHaveCount(1);
    await visitState('history-not-saved');
  },

  async history(app, visitState) {
    await app.launch('/history');
    await app.expectText('history:empty.title');
    await visitState('history-empty');

    await app.launch('/history', { history: 'sample' });
    await expect(getWalkRows(app)).toHaveCount(SAMPLE_WALK_IDS.length);
    await visitState('history');
    await swipeFirstWalk(app);
    await visitState('history-swiped', { isSwiped: true });
    await app.pressButton('report:deleteWalk');
    await app.expectText('report:deletion.title');
    await visitState('history-delete-dialog');
    await pressDialogButton(app, 'report:deletion.confirm');
    await app.expectText('common:toasts.walkDeleted');
    await visitState('history-deleted');
  },

  async 'history-failures'(app, visitState) {
    await app.launch('/', { history: 'sample' });
    await app.setConditions({ storage: 'slow' });
    await app.pressButton('home:history');
    await expect(app.getControl('progressbar', 'common:loading')).toBeVisible();
    await visitState('history-loading');
    await app.setConditions({ storage: 'unreadable' });
    await app.expectText('history:loadFailure.title');
    await visitState('history-load-failure');

    await app.setConditions({ storage: 'works' });
    await app.pressButton('common:retry');
    await expect(getWalkRows(app)).toHaveCount(SAMPLE_WALK_IDS.length);
    await app.setConditions({ storage: 'slow' });
    await getWalkRows(app).first().click();
    await expect(app.getControl('progressbar', 'common:loading')).toBeVisible();
    await visitState('report-loading');
    await app.setConditions({ storage: 'unreadable' });
    await app.expectText('report:loadFailure.title');
    await visitState('report-load-failure');
  },
};

import { fireEvent, screen } from 'expo-router/testing-library';

import { createEndedRecord, storeRecords } from '../support/walkRecords';
import { renderApp } from './renderApp';

/** Stores the walk `walk`, made by `createEndedRecord(recordOptions)`, and opens its report. */
export function renderReport(recordOptions = {}, renderOptions = {}) {
  return renderApp({
    initialUrl: '/report/walk',
    prepare: (application) => storeRecords(application, [createEndedRecord(recordOptions)]),
    ...renderOptions,
  });
}

/** Presses a control and settles the storage calls that follow. */
export async function pressAndSettle(app, name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await app.advanceClock(0);
}

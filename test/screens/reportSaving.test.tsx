import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Platform, ScrollView } from 'react-native';

import * as routeGeometry from '../../src/screens/report/routeGeometry';
import { createFakeServices } from '../fakes/fakeServices';
import { createStraightRoute } from '../support/routes';
import { createEndedRecord, storeRecords } from '../support/walkRecords';
import { renderApp } from './renderApp';
import { pressAndSettle, renderReport } from './reportHarness';

const HEALTH_STORE = Platform.select({ ios: 'Apple Health', android: 'Health Connect' });

const readStoredWalk = ({ services }) => services.database.query('SELECT mood, note FROM Walk')[0];

async function typeNote(app, text) {
  fireEvent.changeText(screen.getByLabelText('Note'), text);
  await app.advanceClock(0);
}

async function renderUnsavedReport() {
  const services = createFakeServices();
  return renderApp({
    services,
    initialUrl: '/report/walk',
    prepare(application) {
      services.database.isFull = true;
      return storeRecords(application, [createEndedRecord()]);
    },
  });
}

afterEach(() => jest.restoreAllMocks());

describe('mood', () => {
  test('a tap saves the mood', async () => {
    const app = await renderReport();
    await pressAndSettle(app, 'Calm', 'radio');
    expect(readStoredWalk(app).mood).toBe(4);
  });

  test('the stored mood is checked', async () => {
    await renderReport({ mood: 2 });
    expect(screen.getByRole('radio', { name: 'Cloudy' })).toBeChecked();
  });

  test('a tap on the selected mood clears it', async () => {
    const app = await renderReport({ mood: 4 });
    await pressAndSettle(app, 'Calm', 'radio');
    expect(readStoredWalk(app).mood).toBeNull();
  });
});

describe('note', () => {
  test('a note is saved when the screen is left mid-word', async () => {
    const app = await renderReport();
    fireEvent.changeText(screen.getByLabelText('Note'), '바람이 불ㅇ');
    await pressAndSettle(app, 'Back');
    expect(readStoredWalk(app).note).toBe('바람이 불ㅇ');
  });

  test('a note is saved when the app goes to the background mid-word', async () => {
    const app = await renderReport();
    fireEvent.changeText(screen.getByLabelText('Note'), "It's 100% qui");
    act(() => app.services.appLifecycle.setForeground(false));
    await app.advanceClock(0);
    expect(readStoredWalk(app).note).toBe("It's 100% qui");
  });

  test('a long paste is limited to 500 whole emoji', async () => {
    const app = await renderReport();
    await typeNote(app, '👩🏽‍🌾'.repeat(501));
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('👩🏽‍🌾'.repeat(500));
    expect(readStoredWalk(app).note).toBe('👩🏽‍🌾'.repeat(500));
  });

  test('typing neither reloads nor redraws the route', async () => {
    const createRouteGeometry = jest.spyOn(routeGeometry, 'createRouteGeometry');
    const app = await renderReport({ routePoints: createStraightRoute(0, 60) });
    const loadRecord = jest.spyOn(app.application.walkArchive, 'loadRecord');
    await typeNote(app, 'Birds');
    expect(loadRecord).not.toHaveBeenCalled();
    expect(createRouteGeometry).toHaveBeenCalledTimes(1);
  });

  test('the focused note scrolls above the keyboard when the viewport shrinks', async () => {
    const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo');
    await renderReport();
    const note = screen.getByLabelText('Note');
    fireEvent(note, 'layout', { nativeEvent: { layout: { y: 1400, height: 150 } } });
    fireEvent(note, 'focus');
    fireEvent(screen.getByTestId('report-scroll-view'), 'layout', {
      nativeEvent: { layout: { height: 500 } },
    });
    expect(scrollTo).toHaveBeenLastCalledWith({ y: 1050 });
  });
});

describe('saved line', () => {
  test.each([
    [{ pendingHealthWrite: null }, 'Saved on this phone'],
    [{ healthSaved: true }, `Saved on this phone and to ${HEALTH_STORE}`],
    [{ pendingHealthWrite: 'workout' }, `Saved on this phone. Adding it to ${HEALTH_STORE}…`],
    [
      { pendingHealthWrite: 'workout', healthWriteFailed: true },
      `Saved on this phone, but not yet to ${HEALTH_STORE}. We'll keep trying.`,
    ],
  ])('%j reads "%s"', async (fields, expected) => {
    const app = await renderReport();
    await act(() => app.application.walkArchive.updateWalk('walk', fields));
    await app.advanceClock(0);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('a walk that storage refused is shown from memory, as not saved', async () => {
    await renderUnsavedReport();
    expect(screen.getByLabelText('Total time 20 minutes')).toBeOnTheScreen();
    expect(screen.getByText('Not saved yet')).toBeOnTheScreen();
  });

  test('a note that storage refused is reported as not saved', async () => {
    const app = await renderReport();
    app.services.database.isFull = true;
    await typeNote(app, 'Birds');
    expect(screen.getByText('Not saved yet')).toBeOnTheScreen();
  });

  test('the retry button saves the walk with the note typed meanwhile', async () => {
    const app = await renderUnsavedReport();
    await typeNote(app, 'Birds');
    app.services.database.isFull = false;
    await pressAndSettle(app, 'Try again');
    expect(readStoredWalk(app).note).toBe('Birds');
    expect(screen.getByText('Saved on this phone')).toBeOnTheScreen();
  });
});

describe('notifications permission', () => {
  async function renderWithStatus(status, settings = {}) {
    const services = createFakeServices();
    services.permissions.statuses.notifications = status;
    return renderReport({}, { services, settings });
  }

  test('the first report asks, and records that it asked', async () => {
    const { services, application } = await renderWithStatus('requestable');
    expect(services.permissions.requestedKinds).toEqual(['notifications']);
    expect(application.settings.getSettings().notificationPromptShown).toBe(true);
  });

  test('a later report does not ask', async () => {
    const { services } = await renderWithStatus('requestable', { notificationPromptShown: true });
    expect(services.permissions.requestedKinds).toEqual([]);
  });

  test.each(['granted', 'blocked', 'unavailable'])(
    'a %s permission is not requested',
    async (status) => {
      const { services } = await renderWithStatus(status);
      expect(services.permissions.requestedKinds).toEqual([]);
    },
  );
});

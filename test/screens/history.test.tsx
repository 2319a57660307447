import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createFakeServices } from '../fakes/fakeServices';
import { createStraightRoute } from '../support/routes';
import { createHeartSamples } from '../support/walkHarness';
import { createDailyRecords, createEndedRecord, storeRecords } from '../support/walkRecords';
import { advanceAnimations, renderApp } from './renderApp';
import { pressAndSettle } from './reportHarness';

const SENSOR_DATA = {
  routePoints: createStraightRoute(0, 9),
  heartSamples: createHeartSamples(100, 0, 9000),
};

function renderHistory(records, options = {}) {
  return renderApp({
    initialUrl: '/history',
    prepare: (application) => storeRecords(application, records),
    ...options,
  });
}

const getRow = (name) => screen.getByRole('button', { name });
const getLoadedWalks = () => screen.getByTestId('walk-list').props.data;
const swipeRow = (name) => fireEvent(getRow(name), 'swipeableOpenStartDrag');

// Jest resolves Swipeable's CommonJS build, whose callbacks Babel cannot turn into worklets. Metro
// bundles its source, which does not log this error.
beforeAll(() => {
  const logError = console.error;
  jest.spyOn(console, 'error').mockImplementation((...values) => {
    if (!/callbacks in the gesture are worklets/.test(values[0])) logError(...values);
  });
});

describe('list', () => {
  test('walks are listed newest first, under their months', async () => {
    const startTimes = ['2026-12-30T16:48', '2027-01-10T17:12', '2027-01-08T07:40'];
    await renderHistory(
      startTimes.map((time) =>
        createEndedRecord({ id: time, startedAt: Date.parse(`${time}+09:00`) }),
      ),
    );
    expect(screen.getAllByText(/\d{4}$|[AP]M$/).map(({ props }) => props.children)).toEqual([
      'January 2027',
      'Today, 5:12 PM',
      'Fri, Jan 8, 7:40 AM',
      'December 2026',
      'Wed, Dec 30, 4:48 PM',
    ]);
  });

  test.each([
    [{ plannedMinutes: 10 }, '10 min walk · 10:00'],
    [
      { plannedMinutes: null, durationMs: 760_000, status: 'abandoned' },
      'Open walk · 12:40 · Interrupted',
    ],
  ])('a row of %j reads "%s"', async (fields, expected) => {
    await renderHistory([createEndedRecord(fields)]);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('a walk that storage refused is listed as not saved', async () => {
    const { application, services, advanceClock } = await renderHistory([]);
    services.database.isFull = true;
    await act(() => storeRecords(application, [createEndedRecord()]));
    await advanceClock(0);
    expect(screen.getByText('20 min walk · 20:00 · Not saved yet')).toBeOnTheScreen();
  });

  test('the list reads no route points or heart samples', async () => {
    const services = createFakeServices();
    const query = jest.spyOn(services.database, 'query');
    await renderHistory([createEndedRecord(SENSOR_DATA)], { services });
    expect(getRow(/^Today/)).toBeOnTheScreen();
    expect(query.mock.calls.filter(([sql]) => /FROM (RoutePoint|HeartSample)/.test(sql))).toEqual(
      [],
    );
  });

  test('a long history mounts only its first rows', async () => {
    await renderHistory(createDailyRecords(100));
    expect(screen.getAllByText(/min walk/)).toHaveLength(10);
  });

  test('the end of the list loads the next page', async () => {
    const { advanceClock } = await renderHistory(createDailyRecords(100));
    fireEvent(screen.getByTestId('walk-list'), 'endReached');
    await advanceClock(0);
    expect(getLoadedWalks()).toHaveLength(60);
  });
});

describe('states', () => {
  test('the empty state leads to Home', async () => {
    const app = await renderHistory([]);
    expect(screen.getByText('No walks yet.')).toBeOnTheScreen();
    await pressAndSettle(app, 'Take a walk');
    expect(screen).toHavePathname('/');
  });

  test('a spinner shows while the first page loads', async () => {
    await renderApp({
      initialUrl: '/history',
      prepare: ({ walkArchive }) =>
        void jest.spyOn(walkArchive, 'listWalks').mockReturnValue(new Promise(() => {})),
    });
    await advanceAnimations();
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  test('a failed load can be retried', async () => {
    const app = await renderApp({
      initialUrl: '/history',
      async prepare(application) {
        await storeRecords(application, [createEndedRecord()]);
        jest
          .spyOn(application.walkArchive, 'listWalks')
          .mockRejectedValueOnce(new Error('SQLITE_IOERR'));
      },
    });
    await pressAndSettle(app, 'Try again');
    expect(getRow(/^Today/)).toBeOnTheScreen();
  });
});

describe('with a report open', () => {
  async function openReport() {
    const app = await renderHistory(createDailyRecords(2));
    await pressAndSettle(app, /^Yesterday/);
    return app;
  }

  test('a row opens its report', async () => {
    await openReport();
    expect(screen).toHavePathname('/report/walk-1');
  });

  test('the hidden list does not reload', async () => {
    const app = await openReport();
    const listWalks = jest.spyOn(app.application.walkArchive, 'listWalks');
    await pressAndSettle(app, 'Calm', 'radio');
    expect(listWalks).not.toHaveBeenCalled();
  });

  test('Done returns to a list that shows the new mood', async () => {
    const app = await openReport();
    await pressAndSettle(app, 'Calm', 'radio');
    await pressAndSettle(app, 'Done');
    expect(getRow('Yesterday, 5:12 PM, 20 min walk, 20 minutes, Mood: Calm')).toBeOnTheScreen();
  });

  test('a delete returns to a list without the walk', async () => {
    const app = await openReport();
    await pressAndSettle(app, 'Delete walk');
    await pressAndSettle(app, 'Delete');
    expect(getLoadedWalks().map(({ id }) => id)).toEqual(['walk-0']);
  });
});

describe('deleting', () => {
  test('check 11: a confirmed delete removes the walk with its route and heart-rate rows', async () => {
    const app = await renderHistory([
      createEndedRecord({ id: 'deleted', ...SENSOR_DATA }),
      createEndedRecord({ id: 'kept', ...SENSOR_DATA, startedAt: Date.UTC(2027, 0, 2) }),
    ]);
    swipeRow(/^Today/);
    await pressAndSettle(app, 'Delete walk');
    await pressAndSettle(app, 'Delete');

    expect(screen.queryByText(/^Today/)).toBeNull();
    for (const source of ['id FROM Walk', 'walkId FROM RoutePoint', 'walkId FROM HeartSample']) {
      const rows = app.services.database.query(`SELECT DISTINCT ${source}`);
      expect(rows.flatMap(Object.values)).toEqual(['kept']);
    }
  });

  test('a cancelled delete keeps the walk', async () => {
    const app = await renderHistory([createEndedRecord()]);
    swipeRow(/^Today/);
    await pressAndSettle(app, 'Delete walk');
    await pressAndSettle(app, 'Cancel');
    expect(app.services.database.query('SELECT id FROM Walk')).toEqual([{ id: 'walk' }]);
  });

  test('the screen-reader action asks for confirmation', async () => {
    await renderHistory([createEndedRecord()]);
    fireEvent(getRow(/^Today/), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
    expect(screen.getByText('Delete this walk?')).toBeOnTheScreen();
  });

  test('swiping a second row hides the first delete button', async () => {
    await renderHistory(createDailyRecords(2));
    swipeRow(/^Today/);
    swipeRow(/^Yesterday/);
    expect(screen.getAllByRole('button', { name: 'Delete walk' })).toHaveLength(1);
  });
});

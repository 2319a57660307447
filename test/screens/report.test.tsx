import { fireEvent, screen } from 'expo-router/testing-library';

import { createStraightRoute } from '../support/routes';
import { createEndedRecord, storeRecords } from '../support/walkRecords';
import { advanceAnimations, renderApp } from './renderApp';
import { pressAndSettle, renderReport } from './reportHarness';

const ROUTE = { routePoints: createStraightRoute(0, 900), distanceM: 1260 };
const HEART_SAMPLES = [102, 117, 135].map((bpm, index) => ({ tMs: index * 1000, bpm }));

describe('figures', () => {
  test.each([
    'Total time 20 minutes',
    'Steps 1,842',
    'Distance 1.3 km',
    'Sounds and sights 2 minutes 45 seconds',
    '1 Station',
    '0 Pauses',
    '0 Rests',
    'Lowest 102',
    'Average 118',
    'Highest 135',
    'Your route, 1.3 km, coloured by phase',
  ])('a full report has "%s"', async (label) => {
    await renderReport({ ...ROUTE, steps: 1842, heartSamples: HEART_SAMPLES });
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  test("the chart describes the walk's limit, not the current setting", async () => {
    await renderReport(
      { heartSamples: HEART_SAMPLES, hrUpper: 110 },
      { settings: { hrUpper: 150 } },
    );
    expect(screen.getByRole('img', { name: /from 102 to 135 .* limit was 110/ })).toBeOnTheScreen();
  });

  test('the date is local to where the walk was walked', async () => {
    await renderReport({ startedAt: Date.parse('2027-01-09T23:50-05:00'), utcOffsetMinutes: -300 });
    expect(screen.getByText('Sat, Jan 9 · 11:50 PM')).toBeOnTheScreen();
  });

  test('a walk of another year shows its year', async () => {
    await renderReport({ startedAt: Date.parse('2026-12-30T09:00+09:00') });
    expect(screen.getByText('Dec 30, 2026 · 9:00 AM')).toBeOnTheScreen();
  });

  test('a Korean phone gets a Korean report', async () => {
    await renderReport({}, { languageTag: 'ko-KR' });
    expect(screen.getByLabelText('걸은 시간 20분')).toBeOnTheScreen();
  });
});

describe('states', () => {
  test('without a route, "Route unavailable" replaces the map and the distance', async () => {
    await renderReport();
    expect(screen.getByText('Route unavailable')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^(Distance|Your route)/)).toBeNull();
  });

  test.each([
    [null, 'No step count'],
    [0, 'Steps 0'],
  ])('%s steps read as "%s"', async (steps, label) => {
    await renderReport({ steps });
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  test('without samples there is no heart-rate section', async () => {
    await renderReport();
    expect(screen.queryByText('Heart rate')).toBeNull();
  });

  test('a walk that ended at once is reported as a short walk', async () => {
    await renderReport({ durationMs: 0 });
    expect(screen.getByText('A short walk')).toBeOnTheScreen();
  });

  test('an abandoned walk is reported as interrupted', async () => {
    await renderReport({ status: 'abandoned', durationMs: 505_000 });
    expect(screen.getByText('This walk was interrupted')).toBeOnTheScreen();
  });

  test('a spinner shows while the walk loads', async () => {
    await renderApp({
      initialUrl: '/report/walk',
      prepare: ({ walkArchive }) =>
        void jest.spyOn(walkArchive, 'loadRecord').mockReturnValue(new Promise(() => {})),
    });
    await advanceAnimations();
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  test('a failed load can be retried', async () => {
    const app = await renderApp({
      initialUrl: '/report/walk',
      async prepare(application) {
        await storeRecords(application, [createEndedRecord()]);
        jest
          .spyOn(application.walkArchive, 'loadRecord')
          .mockRejectedValueOnce(new Error('SQLITE_IOERR'));
      },
    });
    await pressAndSettle(app, 'Try again');
    expect(screen.getByText('Your walk')).toBeOnTheScreen();
  });

  test('an unknown walk leads to History', async () => {
    const app = await renderApp({ initialUrl: '/report/unknown' });
    await pressAndSettle(app, 'Open History');
    expect(screen).toHavePathname('/history');
  });
});

describe('leaving', () => {
  test.each(['Done', 'Back'])('%s leads to Home from a deep link', async (name) => {
    await pressAndSettle(await renderReport(), name);
    expect(screen).toHavePathname('/');
  });

  test('Done leads to Home after a walk', async () => {
    const app = await renderApp();
    await pressAndSettle(app, 'Start');
    await app.advanceClock(600_000);
    await app.advanceClock(0);
    await pressAndSettle(app, 'Done');
    expect(screen).toHavePathname('/');
  });

  test('a confirmed delete removes the walk and leaves the report', async () => {
    const app = await renderReport();
    await pressAndSettle(app, 'Delete walk');
    await pressAndSettle(app, 'Delete');
    expect(app.services.database.query('SELECT id FROM Walk')).toEqual([]);
    expect(screen).toHavePathname('/');
  });

  test('a cancelled delete keeps the walk', async () => {
    const app = await renderReport();
    await pressAndSettle(app, 'Delete walk');
    await pressAndSettle(app, 'Cancel');
    expect(app.services.database.query('SELECT id FROM Walk')).toEqual([{ id: 'walk' }]);
  });

  test('a failed delete stays on the report and says so', async () => {
    const app = await renderReport();
    app.services.database.isFull = true;
    await pressAndSettle(app, 'Delete walk');
    await pressAndSettle(app, 'Delete');
    expect(screen.getByText("Couldn't delete. Please try again.")).toBeOnTheScreen();
    expect(screen).toHavePathname('/report/walk');
  });

  test('the dialog says that the entry in the health store stays', async () => {
    await renderReport({ healthSaved: true });
    fireEvent.press(screen.getByRole('button', { name: 'Delete walk' }));
    expect(screen.getByText(/Its entry in (Apple Health|Health Connect) stays/)).toBeOnTheScreen();
  });
});

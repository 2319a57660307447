import { SimulatedPhone } from '../../dev/simulation/simulatedPhone';
import { createStatisticsClient } from '../../src/device/statisticsClient';
import { startStatisticsEndpoint } from '../fakes/statisticsEndpoint';
import { createStraightRoute } from '../support/routes';
import { MINUTE, readLastRecord, SECOND, selectEvents, simulateWalk } from '../support/walkHarness';

async function startWalkWithStatistics(url, fetch) {
  const phone = new SimulatedPhone();
  const { clock } = phone.services;
  phone.services.statisticsClient = createStatisticsClient({ url, clock, fetch });
  await phone.launch();
  phone.application.walkController.startWalk(10, 'normal');
  return phone;
}

test('a walk ended at 4 min writes a workout but no mindful minutes', async () => {
  const actions = [{ atMs: 4 * MINUTE, type: 'end' }];
  const { healthCalls } = await simulateWalk({ plannedMinutes: 10, actions });

  expect(healthCalls).toEqual([{ method: 'writeWorkout', pointCount: 0 }]);
});

test('a walk without a network plays every cue and is saved', async () => {
  const rejectRequest = () => Promise.reject(new TypeError('Network request failed'));
  const phone = await startWalkWithStatistics('http://127.0.0.1/statistics', rejectRequest);
  await phone.services.clock.advanceBy(10 * MINUTE);

  const record = await readLastRecord(phone);
  const cueIds = selectEvents(record, 'cue', 'returnCue', 'feelCue').map(({ value }) => value);
  expect(record.walk.status).toBe('finished');
  expect(cueIds.length).toBeGreaterThan(12);
  expect(phone.getPlayedClips().map(({ cue }) => cue.id)).toEqual(cueIds);
});

test('the statistics body of a walk with a route, steps and heart rate holds none of them', async () => {
  const endpoint = await startStatisticsEndpoint();
  try {
    const phone = await startWalkWithStatistics(endpoint.url, fetch);
    const { clock, heartFeed, stepCounter } = phone.services;
    heartFeed.setBpm(101);
    stepCounter.totalStepCount = 1234;
    for (const { tMs: _tMs, ...position } of createStraightRoute(1, 600)) {
      await clock.advanceBy(SECOND);
      phone.emitFix(position);
    }

    const request = await endpoint.firstRequest;
    expect((await readLastRecord(phone)).walk).toMatchObject({ steps: 1234, hadWatch: true });
    expect(request.body).toBe('{"length":10,"bucket":"5-15","restCount":0}');
  } finally {
    await endpoint.close();
  }
});

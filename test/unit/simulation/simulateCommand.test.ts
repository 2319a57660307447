import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { parseScenario } from '../../../dev/simulation/scenario';
import { simulateWalk } from '../../support/walkHarness';

function runCommand(fileContent) {
  const directory = mkdtempSync(join(tmpdir(), 'osol-'));
  const path = join(directory, 'scenario.json');
  writeFileSync(path, fileContent);
  const result = spawnSync('npm', ['run', '--silent', 'simulate', '--', path], {
    encoding: 'utf8',
  });
  rmSync(directory, { recursive: true });
  return result;
}

test('prints one JSON object, also for a file with a byte order mark', () => {
  const { stdout } = runCommand('\uFEFF{"plannedMinutes": 10}');

  expect(JSON.parse(stdout).walk).toMatchObject({
    status: 'finished',
    spacing: 'normal',
    randomSeed: 1,
  });
});

test('exits with code 2 and names the invalid field', () => {
  expect(runCommand('{"plannedMinutes": 12}')).toMatchObject({
    status: 2,
    stdout: '',
    stderr: expect.stringContaining('plannedMinutes'),
  });
});

test.each([
  ['plannedMinutes', { plannedMinutes: undefined }],
  ['spacing', { spacing: 'often' }],
  ['settings.hrUpper', { settings: { hrUpper: 200 } }],
  ['settings.hrupper', { settings: { hrupper: 130 } }],
  ['routePoints.0.lat', { routePoints: [{ tMs: 0, lat: '37', lon: 127 }] }],
  ['actions.0.type', { actions: [{ atMs: 0, type: 'jump' }] }],
  ['actions.0.minutes', { actions: [{ atMs: 0, type: 'rest', minutes: 4 }] }],
  ['action', { action: [{ atMs: 0, type: 'end' }] }],
  ['heartRate', { heartRate: [{ tMs: 0, bpm: 140 }] }],
  ['setings', { setings: { hrUpper: 130 } }],
  ['Spacing', { Spacing: 'sparse' }],
  ['actions.0.durationMs', { actions: [{ atMs: 0, type: 'kill' }] }],
])('an invalid %s is named', (field, fields) => {
  expect(() => parseScenario({ plannedMinutes: 10, ...fields })).toThrow(`${field}:`);
});

test('metadata of any type is accepted', () => {
  const metadata = { source: 'a.gpx', license: 'MIT', speed: 2, tags: [], device: { os: 'iOS' } };

  expect(parseScenario({ plannedMinutes: 10, ...metadata })).toEqual(
    parseScenario({ plannedMinutes: 10 }),
  );
});

test('names the ignored keys on stderr, except for source and license', () => {
  expect(runCommand('{"plannedMinutes": 10, "source": "a.gpx", "sead": 7}')).toMatchObject({
    status: 0,
    stderr: 'Ignored top-level keys: sead\n',
  });
});

test('one scenario gives the same output again', async () => {
  expect(await simulateWalk({ plannedMinutes: 10 })).toEqual(
    await simulateWalk({ plannedMinutes: 10 }),
  );
});

test('a heart sample from before Start is dropped by the walk', async () => {
  const heartSamples = [-1000, 1000].map((tMs) => ({ tMs, bpm: 80 }));

  expect((await simulateWalk({ plannedMinutes: 10, heartSamples })).heartSamples).toMatchObject([
    { tMs: 1000 },
  ]);
});

test('heart samples still count after a wall clock shift lengthened the downtime', async () => {
  const actions = [
    { atMs: 60_000, type: 'kill', durationMs: 10_000 },
    { atMs: 65_000, type: 'shiftWallClock', offsetMs: 600_000 },
    { atMs: 70_000, type: 'resume' },
  ];
  const heartSamples = [{ tMs: 80_000, bpm: 80 }];

  expect(
    (await simulateWalk({ plannedMinutes: 10, actions, heartSamples })).heartSamples,
  ).toMatchObject([{ tMs: 680_000 }]);
});

test('an open walk that nothing ends is an invalid scenario', async () => {
  await expect(simulateWalk({ plannedMinutes: null })).rejects.toThrow('no "end" action');
});

test('an action that does not apply is ignored', async () => {
  const actions = [
    { atMs: 1000, type: 'resume' },
    { atMs: 2000, type: 'rest', minutes: 1 },
  ];

  expect((await simulateWalk({ plannedMinutes: 10, actions })).walk.elapsedMs).toBe(600_000);
});

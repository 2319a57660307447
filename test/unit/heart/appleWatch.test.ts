import * as fc from 'fast-check';

import { MAX_MESSAGE_AGE_MS } from '../../../src/device/heart/appleWatch';
import { parseWatchMessage } from '../../../src/device/heart/watchProtocol';
import { createHeartFixture } from './heartFixture';

const CUE = { textKo: '발바닥을 느껴 보세요.', textEn: 'Feel the soles of your feet.' };

function openWatchSession({ language = 'en', isReachable = true } = {}) {
  const fixture = createHeartFixture({ language });
  fixture.watch.isReachable = isReachable;
  const onCommand = jest.fn();
  return { ...fixture, onCommand, session: fixture.services.watchCompanion.openSession(onCommand) };
}

test('starts the watch app when a session opens', () => {
  const { watch } = openWatchSession();
  expect(watch.library.startWatchApp).toHaveBeenCalledTimes(1);
});

test.each([
  ['en', CUE.textEn],
  ['ko', CUE.textKo],
])('sends the sentence in %s', (language, sentence) => {
  const { watch, session } = openWatchSession({ language });
  session.updateDisplay({ status: 'walking', cue: CUE });
  expect(watch.deliveredMessages).toEqual([{ type: 'display', status: 'walking', sentence }]);
});

test('sends an empty sentence instead of null', () => {
  const { watch, session } = openWatchSession();
  session.updateDisplay({ status: 'paused', cue: null });
  expect(watch.deliveredMessages).toEqual([{ type: 'display', status: 'paused', sentence: '' }]);
});

test('sends the kind of a haptic', () => {
  const { watch, session } = openWatchSession();
  session.playHaptic('slowDown');
  expect(watch.deliveredMessages).toEqual([{ type: 'haptic', kind: 'slowDown' }]);
});

test('gives a late watch the current display and none of the missed haptics', async () => {
  const { watch, session, clock } = openWatchSession({ isReachable: false });
  session.updateDisplay({ status: 'walking', cue: CUE });
  session.playHaptic('cue');
  await clock.advanceBy(180_000);
  watch.isReachable = true;
  watch.sendToPhone({ type: 'displayRequest' });
  expect(watch.deliveredMessages).toEqual([
    { type: 'display', status: 'walking', sentence: CUE.textEn },
  ]);
});

test.each(['pause', 'resume'])('passes on the %s command', (command) => {
  const { watch, onCommand } = openWatchSession();
  watch.sendToPhone({ type: 'command', command });
  expect(onCommand.mock.calls).toEqual([[command]]);
});

test('drops a stale command', () => {
  const { watch, onCommand } = openWatchSession();
  watch.sendToPhone({ type: 'command', command: 'pause' }, MAX_MESSAGE_AGE_MS + 1);
  expect(onCommand).not.toHaveBeenCalled();
});

test('drops a command after close', () => {
  const { watch, session, onCommand } = openWatchSession();
  session.close();
  watch.sendToPhone({ type: 'command', command: 'pause' });
  expect(onCommand).not.toHaveBeenCalled();
});

test('sends end once on close, and nothing afterwards', () => {
  const { watch, session } = openWatchSession();
  session.close();
  session.close();
  session.updateDisplay({ status: 'walking', cue: CUE });
  session.playHaptic('cue');
  expect(watch.deliveredMessages).toEqual([{ type: 'end' }]);
});

test('answers end to a watch that was unreachable at close', () => {
  const { watch, session } = openWatchSession({ isReachable: false });
  session.close();
  watch.isReachable = true;
  watch.sendToPhone({ type: 'displayRequest' });
  expect(watch.deliveredMessages).toEqual([{ type: 'end' }]);
});

test('keeps the next session open when the previous one closes late', () => {
  const { services, watch, session } = openWatchSession();
  services.watchCompanion.openSession(jest.fn());
  session.close();
  expect(watch.deliveredMessages).toEqual([]);
});

test('runs no timer during a session', () => {
  expect(openWatchSession().clock.getTimerCount()).toBe(0);
});

test('reports the watch app as not installed when the query rejects', async () => {
  const { services, watch } = createHeartFixture();
  watch.library.getIsWatchAppInstalled.mockRejectedValue(new Error('Session is not activated'));
  expect(await services.heartSensorPairing.isWatchAppInstalled()).toBe(false);
});

describe('parseWatchMessage', () => {
  test.each([
    null,
    'heartRate',
    { type: 'unknown', epochMs: 1 },
    { type: 'heartRate', bpm: 90 },
    { type: 'heartRate', epochMs: Infinity, bpm: 90 },
    { type: 'heartRate', epochMs: 1, bpm: '90' },
    { type: 'heartRate', epochMs: 1, bpm: 0 },
    { type: 'heartRate', epochMs: 1, bpm: NaN },
    { type: 'command', epochMs: 1, command: 'end' },
  ])('returns null for %p', (payload) => {
    expect(parseWatchMessage(payload)).toBeNull();
  });

  test('never throws', () => {
    const payloads = fc.oneof(
      fc.anything(),
      fc.record({ type: fc.constant('heartRate'), epochMs: fc.anything(), bpm: fc.anything() }),
    );
    fc.assert(
      fc.property(payloads, (payload) => {
        expect(() => parseWatchMessage(payload)).not.toThrow();
      }),
      { seed: 1 },
    );
  });
});

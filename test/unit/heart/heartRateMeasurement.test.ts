import * as fc from 'fast-check';

import { parseHeartRateMeasurement } from '../../../src/device/heart/heartRateMeasurement';

test.each([
  ['an 8-bit value', [0x00, 72], 72],
  ['an 8-bit value above 127', [0x00, 200], 200],
  ['a 16-bit value', [0x01, 72, 0], 72],
  ['a 16-bit value in little-endian order', [0x01, 0x04, 0x01], 260],
  ['a value with skin contact', [0x06, 88], 88],
  ['a value whose contact bit is set without contact support', [0x02, 88], 88],
  ['an 8-bit value followed by energy and RR intervals', [0x1e, 95, 10, 0, 0x80, 0x02], 95],
])('reads %s', (_name, packet, expectedBpm) => {
  expect(parseHeartRateMeasurement(packet)).toBe(expectedBpm);
});

test.each([
  ['lost skin contact', [0x04, 88]],
  ['lost skin contact with a 16-bit value', [0x05, 88, 0]],
  ['0 bpm', [0x00, 0]],
  ['a 16-bit 0 bpm', [0x01, 0, 0]],
  ['an empty packet', []],
  ['a packet of flags only', [0x00]],
  ['a 16-bit value without its high byte', [0x01, 72]],
])('returns null for %s', (_name, packet) => {
  expect(parseHeartRateMeasurement(packet)).toBeNull();
});

test('returns null or a positive 16-bit integer for any packet, and never throws', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(255), { maxLength: 20 }), (packet) => {
      const bpm = parseHeartRateMeasurement(packet);
      return bpm === null || (Number.isInteger(bpm) && bpm >= 1 && bpm <= 0xffff);
    }),
    { seed: 0x2a37, numRuns: 2000 },
  );
});

import { CUES, getCue } from '../../../src/content/cues';

const FOCUS_PHASES = ['feet', 'breathSteps', 'body', 'soundSight', 'lookAround', 'hereNow'];
const POOL_SIZES = [
  ...[0, 1, 2].map((step) => ({ phase: 'settling', kind: 'guide', step, size: 6 })),
  ...FOCUS_PHASES.map((phase) => ({ phase, kind: 'guide', step: null, size: 22 })),
  ...FOCUS_PHASES.map((phase) => ({ phase, kind: 'return', step: null, size: 7 })),
  { phase: 'station', kind: 'guide', step: 0, size: 9 },
  { phase: 'station', kind: 'guide', step: 1, size: 5 },
  ...[0, 1, 2].map((step) => ({ phase: 'closing', kind: 'guide', step, size: 5 })),
  { phase: null, kind: 'slowDown', step: null, size: 6 },
  { phase: null, kind: 'feel', step: null, size: 4 },
];

test('the script has 231 cues', () => {
  expect(CUES).toHaveLength(231);
});

test.each(POOL_SIZES)(
  'phase $phase, kind $kind, step $step has $size cues',
  ({ phase, kind, step, size }) => {
    const pool = CUES.filter(
      (cue) => cue.phase === phase && cue.kind === kind && cue.step === step,
    );
    expect(pool).toHaveLength(size);
  },
);

test.each(['id', 'textKo', 'textEn'])('no two cues have the same %s', (field) => {
  expect(new Set(CUES.map((cue) => cue[field])).size).toBe(CUES.length);
});

test('getCue finds a cue by its id', () => {
  expect(getCue('feet-return-01')).toMatchObject({
    phase: 'feet',
    kind: 'return',
    audioFile: 'feet-return-01.m4a',
  });
});

test('getCue returns undefined for an unknown id', () => {
  expect(getCue('feet-return-99')).toBeUndefined();
});

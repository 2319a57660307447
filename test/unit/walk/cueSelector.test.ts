import { mersenne } from 'pure-rand/generator/mersenne';

import { CueSelector } from '../../../src/walk/cueSelector';

const RETURN_POOL = { phase: 'feet', kind: 'return', step: null };
const POOL_SIZE = 7;

const drawCues = (selector, count) =>
  Array.from({ length: count }, () => selector.drawCue(RETURN_POOL));

test('an exhausted pool is drawn whole again', () => {
  const cues = drawCues(new CueSelector(mersenne(1), []), 2 * POOL_SIZE);

  expect(new Set(cues.slice(POOL_SIZE)).size).toBe(POOL_SIZE);
});

test('no cue plays twice in a row across a reset', () => {
  const cues = drawCues(new CueSelector(mersenne(1), []), 50 * POOL_SIZE);

  expect(cues.filter((cue, index) => cue === cues[index - 1])).toEqual([]);
});

test('cues that were used before a relaunch stay used', () => {
  const usedCues = drawCues(new CueSelector(mersenne(1), []), 4);
  const laterCues = drawCues(new CueSelector(mersenne(1), usedCues), POOL_SIZE - 4);

  expect(new Set([...usedCues, ...laterCues]).size).toBe(POOL_SIZE);
});

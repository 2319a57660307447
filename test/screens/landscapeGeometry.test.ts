import {
  ARTWORK_WIDTH,
  BAND_BOTTOM_Y,
  BAND_TOP_Y,
  getRidgePath,
  RIDGES,
} from '../../src/components/landscape/geometry';

describe.each(RIDGES)('ridge %#', (ridge) => {
  test('spans the width of the artwork', () => {
    const xs = [...getRidgePath(ridge, BAND_BOTTOM_Y).matchAll(/[ML]([-\d.]+),/g)].map((match) =>
      Number(match[1]),
    );

    expect(Math.min(...xs)).toBeLessThanOrEqual(0);
    expect(Math.max(...xs)).toBeGreaterThanOrEqual(ARTWORK_WIDTH);
  });

  test('stays inside the ridge band, with its firs', () => {
    const ys = [...ridge.outlineYs, ...ridge.firs.map((fir) => fir.topY)];

    expect(Math.min(...ys)).toBeGreaterThanOrEqual(BAND_TOP_Y);
    expect(Math.max(...ys)).toBeLessThanOrEqual(BAND_BOTTOM_Y);
  });
});

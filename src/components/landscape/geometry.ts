import { area, curveBasis } from 'd3-shape';

/** The artwork's coordinate system is `ARTWORK_WIDTH` units wide, with y increasing downwards. */
export const ARTWORK_WIDTH = 390;
/** The ridge band runs from the top of the sun to the lowest point of the nearest ridge. */
export const BAND_TOP_Y = 435;
export const BAND_BOTTOM_Y = 616;
export const HORIZON_Y = 480;

export const SUN = { x: 236, y: 458, radius: 23, glowRadius: 170 };
export const MIST_BANDS = [
  { x: 120, y: 520 },
  { x: 280, y: 556 },
];
export const MIST_RADII = { x: 190, y: 22 };

export const TRAIL = {
  topY: 608,
  bottomY: 830,
  path: 'M222 612.2C214 624 176 627 176 639C176 654 232 660 214 690C196 722 96 756 62 860L318 860C286 786 300 726 276 684C258 653 196 650 196 639C196 629 228 626 231 612.2Z',
};

/** The tip is at the origin. */
export const FIR = {
  height: 100,
  path: 'M0 0 4 12 1 11 6 25 3 23 9 37 4 35 11 50 5 48 13 62 6 60 17 74 7 73 18 87 8 85 2 100 -2 100 -8 85 -18 89 -7 73 -17 75 -6 60 -15 62 -5 48 -11 51 -4 35 -9 39 -3 23 -6 26 -1 11 -3 14Z',
};

export const STARS: readonly [x: number, y: number, radius: number, opacity: number][] = [
  [50, 0, 0.5, 0.31],
  [335, 7, 0.8, 0.28],
  [379, 92, 0.7, 0.46],
  [344, 44, 0.6, 0.41],
  [224, 46, 0.4, 0.28],
  [387, 10, 0.5, 0.48],
  [255, 63, 0.8, 0.23],
  [233, 50, 0.8, 0.18],
  [65, 93, 0.8, 0.4],
  [47, 139, 0.4, 0.27],
  [331, 197, 0.9, 0.17],
  [142, 101, 0.9, 0.36],
  [334, 137, 0.8, 0.17],
  [204, 8, 0.7, 0.21],
  [311, 219, 0.8, 0.2],
  [12, 112, 0.5, 0.34],
  [149, 46, 0.7, 0.39],
  [229, 211, 0.5, 0.19],
  [56, 2, 0.5, 0.6],
  [256, 21, 0.5, 0.36],
  [181, 173, 0.8, 0.27],
  [221, 132, 0.9, 0.21],
  [57, 227, 0.9, 0.17],
  [267, 25, 1, 0.44],
  [167, 55, 0.9, 0.51],
  [191, 29, 0.7, 0.2],
];

export interface Ridge {
  topY: number;
  baseY: number;
  /** Share of the ground colour at `topY`. It also measures how near the ridge is. */
  groundMix: number;
  /** Share of the mist colour at `baseY`; `null` fades to the ground colour. */
  mistMix: number | null;
  /** Control points of the outline, `OUTLINE_STEP` apart from `OUTLINE_START_X`. */
  outlineYs: readonly number[];
  firs: readonly { x: number; topY: number; height: number }[];
}

const OUTLINE_START_X = -3;
const OUTLINE_STEP = 9;

/** Ordered far to near. */
export const RIDGES: readonly Ridge[] = [
  {
    topY: 436,
    baseY: 515,
    groundMix: 0,
    mistMix: 0.75,
    outlineYs: [
      466, 462.2, 456.2, 450.1, 446.1, 442.7, 439, 436.5, 435.7, 437.4, 440.3, 445.4, 451.6, 456.3,
      459.9, 463.1, 464.7, 464.5, 465.1, 467.5, 469.5, 470.6, 472.1, 473.2, 472.8, 472.5, 473.8,
      474.8, 473.9, 472.2, 470, 466.2, 461.7, 459.1, 457.9, 456.1, 454.3, 454.5, 457.2, 460, 464.4,
      470.2, 474.8, 477.1, 478.6,
    ],
    firs: [],
  },
  {
    topY: 451,
    baseY: 552,
    groundMix: 0.3,
    mistMix: 0.55,
    outlineYs: [
      512.6, 513, 514.1, 515.3, 515.5, 516, 516.8, 515.6, 512.2, 509.2, 507.1, 504.6, 502.5, 501.7,
      500.4, 497, 493.8, 492.6, 493.2, 493.9, 495.6, 497.2, 496.5, 494.7, 494.2, 494.6, 494.6,
      495.3, 496.9, 497, 495.1, 493.7, 493.1, 491.4, 488.8, 486.2, 482.1, 475.5, 468.6, 463.4,
      458.8, 454.4, 451.8, 451, 452.4,
    ],
    firs: [],
  },
  {
    topY: 485,
    baseY: 590,
    groundMix: 0.56,
    mistMix: 0.42,
    outlineYs: [
      487.7, 485.4, 484.8, 487.4, 492.9, 499.1, 504.3, 509.3, 514.4, 518.1, 521.1, 525.2, 529.1,
      530.9, 531.5, 532.1, 532.2, 531.7, 532.7, 535.1, 536.4, 536.4, 536.5, 536.5, 535.3, 534.4,
      534.7, 534.3, 532, 529.6, 528.1, 526.7, 526.9, 530, 534.3, 537.3, 539.7, 542.5, 545, 546.6,
      548.7, 551.2, 551.9, 550.5, 549.3,
    ],
    firs: [
      { x: 14, topY: 475, height: 19 },
      { x: 24, topY: 473, height: 23 },
      { x: 33, topY: 484, height: 18 },
      { x: 52, topY: 494, height: 20 },
      { x: 61, topY: 503, height: 16 },
    ],
  },
  {
    topY: 531,
    baseY: 625,
    groundMix: 0.78,
    mistMix: 0.3,
    outlineYs: [
      587.3, 587.1, 587.7, 588.5, 588.6, 588.6, 588.8, 588, 586.3, 585.8, 586.4, 586.8, 587.1,
      587.6, 587.4, 585.7, 584.1, 583.4, 582.4, 580.6, 578.9, 577, 574.1, 571.3, 570.1, 569.7, 569,
      568.3, 567.9, 566.4, 563.9, 562.2, 561.1, 559.2, 556.5, 553.9, 550.7, 546.5, 543.1, 541.4,
      539.9, 537.9, 536.3, 534.9, 532.8,
    ],
    firs: [
      { x: 300, topY: 541, height: 25 },
      { x: 313, topY: 531, height: 33 },
      { x: 325, topY: 531, height: 28 },
      { x: 346, topY: 514, height: 38 },
      { x: 360, topY: 518, height: 31 },
      { x: 376, topY: 503, height: 43 },
      { x: 388, topY: 510, height: 34 },
    ],
  },
  {
    topY: 573,
    baseY: 640,
    groundMix: 0.94,
    mistMix: null,
    outlineYs: [
      573.2, 574.8, 576.7, 579.4, 582.9, 586.1, 588.5, 590.7, 593, 595, 596.7, 598.8, 600.7, 601.7,
      602.4, 603.4, 604.6, 605.7, 607.3, 609.2, 610.2, 610.5, 611, 611.5, 611.7, 612, 612.6, 612.8,
      612.2, 611.8, 612.1, 612.4, 612.8, 613.8, 614.6, 614.4, 613.8, 613.4, 612.9, 612, 611.1,
      610.2, 608.5, 606.3, 604.6,
    ],
    firs: [
      { x: 4, topY: 499, height: 88 },
      { x: 27, topY: 480, height: 115 },
      { x: 52, topY: 526, height: 75 },
      { x: 72, topY: 553, height: 52 },
      { x: 368, topY: 563, height: 58 },
      { x: 386, topY: 541, height: 77 },
    ],
  },
];

/** Returns the SVG path of the area between the outline of `ridge` and `bottomY`. */
export function getRidgePath(ridge: Ridge, bottomY: number): string {
  const getPath = area<number>()
    .x((_, index) => OUTLINE_START_X + index * OUTLINE_STEP)
    .y0(bottomY)
    .y1((y) => y)
    .curve(curveBasis);
  return getPath(ridge.outlineYs) ?? '';
}

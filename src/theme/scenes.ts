import type { Phase } from '../model/walk';

export type SceneName = 'home' | Phase;

export interface Scene {
  skyTop: string;
  skyMiddle: string;
  horizon: string;
  farRidge: string;
  ground: string;
  sun: string;
}

export const scenes: Record<SceneName, Scene> = {
  home: {
    skyTop: '#050E2A',
    skyMiddle: '#1B3264',
    horizon: '#D9A38C',
    farRidge: '#5B6C9E',
    ground: '#04102A',
    sun: '#FFE2BD',
  },
  settling: {
    skyTop: '#040B24',
    skyMiddle: '#16295A',
    horizon: '#7D86BC',
    farRidge: '#465890',
    ground: '#030C22',
    sun: '#DDE3FF',
  },
  feet: {
    skyTop: '#051623',
    skyMiddle: '#12403F',
    horizon: '#C4BC84',
    farRidge: '#48786C',
    ground: '#03131A',
    sun: '#F7EFC0',
  },
  breathSteps: {
    skyTop: '#04142E',
    skyMiddle: '#12456B',
    horizon: '#8FC6CC',
    farRidge: '#41809B',
    ground: '#031226',
    sun: '#E4FAF8',
  },
  body: {
    skyTop: '#120E2C',
    skyMiddle: '#47305C',
    horizon: '#E0A08A',
    farRidge: '#84607F',
    ground: '#0C0A20',
    sun: '#FFDDC2',
  },
  soundSight: {
    skyTop: '#061733',
    skyMiddle: '#1D4A7C',
    horizon: '#E6CD9C',
    farRidge: '#5683A6',
    ground: '#041329',
    sun: '#FFF3D1',
  },
  station: {
    skyTop: '#061B2B',
    skyMiddle: '#19505C',
    horizon: '#E2D3A2',
    farRidge: '#588A86',
    ground: '#04151C',
    sun: '#FFF6D6',
  },
  lookAround: {
    skyTop: '#07203A',
    skyMiddle: '#1B5670',
    horizon: '#BEDBB6',
    farRidge: '#528F8E',
    ground: '#04171F',
    sun: '#F6FFE0',
  },
  hereNow: {
    skyTop: '#0E1233',
    skyMiddle: '#3A3C78',
    horizon: '#EDB783',
    farRidge: '#7A6C9C',
    ground: '#090C24',
    sun: '#FFE6BA',
  },
  closing: {
    skyTop: '#0B0A26',
    skyMiddle: '#382A5E',
    horizon: '#DA8578',
    farRidge: '#6A4F84',
    ground: '#07081C',
    sun: '#FFD0AE',
  },
};

/** The colour of each phase in the route, the phase bar and its legend. */
export const phaseColors: Record<Phase, string> = {
  settling: '#9AA6E0',
  feet: '#9CCB9A',
  breathSteps: '#7FC8DA',
  body: '#E3A6A0',
  soundSight: '#8FB4EC',
  station: '#F0CFA0',
  lookAround: '#8FD3C7',
  hereNow: '#C3A9E6',
  closing: '#E59A86',
};

/** Interpolates two `#RRGGBB` colours in sRGB. `ratio` 0 returns `from` and 1 returns `to`. */
export function mixColors(from: string, to: string, ratio: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const fromValue = parseInt(from.slice(offset, offset + 2), 16);
    const toValue = parseInt(to.slice(offset, offset + 2), 16);
    return Math.round(fromValue + (toValue - fromValue) * ratio)
      .toString(16)
      .padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

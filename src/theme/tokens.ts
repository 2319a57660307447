export const colors = {
  background: '#04102A',
  /** Sheets and dialogs. */
  panel: '#0C1A3A',
  /** The top of list screens, and toasts. */
  highlight: '#16295A',
  scrim: 'rgba(3, 10, 28, 0.7)',
  text: '#EEF1F6',
  textSecondary: '#A9B2C6',
  accent: '#8FD3C7',
  /** The fill of a selected control. */
  accentSurface: 'rgba(143, 211, 199, 0.14)',
  overline: '#F0CFA0',
  destructive: '#FF9A94',
  destructiveFill: '#A63F47',
  surface: 'rgba(255, 255, 255, 0.05)',
  divider: 'rgba(255, 255, 255, 0.09)',
  outline: 'rgba(255, 255, 255, 0.22)',
} as const;

export type ColorName = keyof typeof colors;

export const space = { xs: 4, sm: 8, md: 16, gutter: 24, lg: 32, xl: 48 } as const;

export const radii = { sm: 12, md: 18, lg: 24, full: 999 } as const;

export const sizes = {
  touchTarget: 44,
  icon: 20,
  iconStroke: 1.6,
  /** Content is centred at this width on a wider screen. */
  maxContentWidth: 520,
} as const;

export const durationsMs = {
  control: 160,
  sheet: 260,
  spinnerDelay: 400,
  sentence: 600,
  scene: 3000,
  ringBreath: 7200,
  mistDrift: 60_000,
  toast: 5000,
} as const;

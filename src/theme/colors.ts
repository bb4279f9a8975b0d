export const colors = {
  brand: '#0d2647',
  brandLight: '#1a3a63',
  brandDark: '#081a33',
  brandTint: '#e6ecf3',
  accent: '#f5a623',
  accentLight: '#f9b846',
  accentDark: '#e2940e',
  accentTint: '#fff3d6',
  accentHalo: 'rgba(245, 166, 35, 0.2)',
  accentText: '#8a5a00',
  success: '#166534',
  successTint: '#dcfce7',
  successBright: '#4ade80',
  danger: '#b91c1c',
  dangerTint: '#fee9e9',
  page: '#f5f7fa',
  card: '#ffffff',
  line: '#e6ebf2',
  inputEdge: '#8593a8',
  muted: '#55657c',
  onBrand: '#ffffff',
  mutedOnBrand: '#c9d5e6',
  glass: 'rgba(255, 255, 255, 0.14)',
  glassEdge: 'rgba(255, 255, 255, 0.24)',
  scrim: 'rgba(8, 26, 51, 0.6)',
  viewfinder: '#14181f',
  viewfinderControl: 'rgba(20, 24, 31, 0.72)',
} as const;

export type ColorName = keyof typeof colors;

/** A tint, and the colour that can be read on it. */
export const tones = {
  neutral: { fill: 'brandTint', ink: 'brand' },
  accent: { fill: 'accentTint', ink: 'accentText' },
  success: { fill: 'successTint', ink: 'success' },
  danger: { fill: 'dangerTint', ink: 'danger' },
  brand: { fill: 'brand', ink: 'onBrand' },
  glass: { fill: 'glass', ink: 'onBrand' },
} as const satisfies Record<string, { fill: ColorName; ink: ColorName }>;

export type Tone = keyof typeof tones;

export const motion = {
  pressScale: 0.97,
  sheetMilliseconds: 300,
  tabMilliseconds: 220,
  pulseMilliseconds: 800,
  toastMilliseconds: 3000,
} as const;

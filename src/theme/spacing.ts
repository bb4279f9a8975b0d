export const spacing = {
  hair: 2,
  tight: 4,
  small: 8,
  between: 12,
  inside: 14,
  side: 16,
  wide: 24,
} as const;

export type Spacing = keyof typeof spacing;

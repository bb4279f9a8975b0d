export const corners = {
  plate: 6,
  input: 12,
  button: 14,
  card: 16,
  sheet: 28,
  round: 999,
} as const;

export const sizes = {
  icon: 20,
  tile: 40,
  target: 48,
  button: 52,
  addButton: 56,
  headerBar: 64,
} as const;

export const depth = {
  resting: '0 1px 3px rgba(13, 38, 71, 0.06)',
  raised: '0 8px 24px rgba(13, 38, 71, 0.13)',
  glowing: '0 6px 18px rgba(226, 148, 14, 0.45)',
} as const;

import type { Lane, Pdf, TextStyle } from './text';

export const COLORS = {
  brand: '#0d2647',
  brandTint: '#e6ecf3',
  accent: '#f5a623',
  accentTint: '#fff3d6',
  line: '#d5dde8',
  muted: '#55657c',
};

export const STYLES = {
  title: { size: 14, weight: 'bold', color: COLORS.brand },
  strong: { size: 8, weight: 'bold', color: COLORS.brand },
  body: { size: 8, weight: 'regular', color: COLORS.brand },
  muted: { size: 8, weight: 'regular', color: COLORS.muted },
} satisfies Record<string, TextStyle>;

/** In points. The letterhead and the page number lie inside them. */
export const MARGINS = { top: 92, right: 36, bottom: 50, left: 36 };

export function drawRule(
  pdf: Pdf,
  { left, width }: Lane,
  top: number,
  color: string,
  thickness = 0.5,
): void {
  pdf.rect(left, top, width, thickness).fill(color);
}

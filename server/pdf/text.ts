import { FONT_FILES } from './fonts';
import { directionOf, runsOf, type Run } from './runs';

export type Pdf = PDFKit.PDFDocument;

export interface TextStyle {
  size: number;
  weight: 'regular' | 'bold';
  color: string;
}

/** A strip of the page, in points from its left edge. */
export interface Lane {
  left: number;
  width: number;
  align?: 'right';
}

// Roomy enough for the marks above and below Arabic and Devanagari letters.
const LINE_HEIGHT = 1.5;
const BASELINE = 1.1;

const graphemes = new Intl.Segmenter();

export function lineHeight({ size }: TextStyle): number {
  return size * LINE_HEIGHT;
}

function withFont(pdf: Pdf, { face }: Run, style: TextStyle): Pdf {
  return pdf.font(FONT_FILES[face][style.weight], style.size);
}

// A line is measured to wrap it, to fit it and to align it, and most lines come up again.
const widthsAtOnePoint = {
  regular: new Map<string, number>(),
  bold: new Map<string, number>(),
};

function widthOf(pdf: Pdf, line: string, style: TextStyle): number {
  const known = widthsAtOnePoint[style.weight];
  const width = known.get(line) ?? measure(pdf, line, { ...style, size: 1 });
  known.set(line, width);
  return width * style.size;
}

function measure(pdf: Pdf, line: string, style: TextStyle): number {
  return runsOf(line, 'ltr').reduce(
    (sum, run) => sum + withFont(pdf, run, style).widthOfString(run.text),
    0,
  );
}

/** Breaks between words, and inside only a word that is wider than the line. */
export function wrap(
  pdf: Pdf,
  text: string,
  width: number,
  style: TextStyle,
): string[] {
  const fits = (line: string): boolean =>
    widthOf(pdf, line.trim(), style) <= width;
  const flat = text.replace(/[\p{Cc}\u2028\u2029]+/gu, ' ');
  if (fits(flat)) {
    return [flat];
  }
  const parts = flat
    .split(/(?<= )/)
    .flatMap(word =>
      fits(word) ? word : [...graphemes.segment(word)].map(one => one.segment),
    );
  const lines: string[] = [];
  let line = '';
  for (const part of parts) {
    if (line && !fits(line + part)) {
      lines.push(line.trim());
      line = '';
    }
    line += part;
  }
  return [...lines, line.trim()];
}

export function drawLines(
  pdf: Pdf,
  lines: string[],
  lane: Lane,
  top: number,
  style: TextStyle,
): void {
  const direction = directionOf(lines.join(' '));
  pdf.fillColor(style.color);
  lines.forEach((line, index) => {
    const indent =
      lane.align === 'right' ? lane.width - widthOf(pdf, line, style) : 0;
    const baseline = top + index * lineHeight(style) + style.size * BASELINE;
    pdf.x = lane.left + indent;
    for (const run of runsOf(line, direction)) {
      // With no line break, pdfkit leaves `x` at the end of what it drew.
      withFont(pdf, run, style).text(run.text, pdf.x, baseline, {
        lineBreak: false,
        baseline: 'alphabetic',
      });
    }
  });
}

/** For what must not be broken, such as an amount: it shrinks until it fits. */
export function drawOnOneLine(
  pdf: Pdf,
  line: string,
  lane: Lane,
  top: number,
  style: TextStyle,
): void {
  const scale = Math.min(1, lane.width / widthOf(pdf, line, style));
  const size = style.size * scale;
  const drop = (style.size - size) * BASELINE;
  drawLines(pdf, [line], lane, top + drop, { ...style, size });
}

import { COLORS, drawRule, STYLES } from './look';
import type { Table, TableColumn, TableRow } from './paper';
import {
  drawLines,
  drawOnOneLine,
  lineHeight,
  wrap,
  type Lane,
  type Pdf,
} from './text';

/** A row that has been measured and can be drawn on any page. */
export interface Band {
  height: number;
  draw(top: number): void;
}

const LOOKS = {
  plain: { style: STYLES.body, fill: null },
  strong: { style: STYLES.strong, fill: null },
  remark: { style: STYLES.muted, fill: null },
  heading: { style: STYLES.strong, fill: COLORS.brandTint },
  total: { style: STYLES.strong, fill: COLORS.accentTint },
};

const PADDING = { side: 4, above: 2.5 };

export function measureRow(
  pdf: Pdf,
  page: Lane,
  { columns, span = { from: 0, to: 1 }, textSize, isUnruled }: Table,
  { cells, look = 'plain' }: TableRow,
): Band {
  const { fill, style: usual } = LOOKS[look];
  const style = textSize ? { ...usual, size: textSize } : usual;
  const whole = {
    left: page.left + page.width * span.from,
    width: page.width * (span.to - span.from),
  };

  // Laid out again for drawing, as the lines of every page would be too much to keep.
  function layOut(): { lane: Lane; text: string; lines: string[] }[] {
    const lanes = lanesOf(look === 'remark' ? [{ width: 1 }] : columns, whole);
    return lanes.map((lane, index) => {
      const text = cells[index] ?? '';
      const lines = lane.align ? [text] : wrap(pdf, text, lane.width, style);
      return { lane, text, lines };
    });
  }

  const lineCount = Math.max(...layOut().map(cell => cell.lines.length));
  const height = lineCount * lineHeight(style) + 2 * PADDING.above;
  return {
    height,
    draw(top) {
      if (fill) {
        drawRule(pdf, whole, top, fill, height);
      }
      for (const { lane, text, lines } of layOut()) {
        if (lane.align) {
          drawOnOneLine(pdf, text, lane, top + PADDING.above, style);
        } else {
          drawLines(pdf, lines, lane, top + PADDING.above, style);
        }
      }
      if (!isUnruled) {
        drawRule(pdf, whole, top + height, COLORS.line);
      }
    },
  };
}

function lanesOf(columns: TableColumn[], whole: Lane): Lane[] {
  const shares = columns.reduce((sum, column) => sum + column.width, 0);
  let edge = whole.left;
  return columns.map(column => {
    const width = (whole.width * column.width) / shares;
    const left = edge + PADDING.side;
    edge += width;
    return {
      left,
      width: width - 2 * PADDING.side,
      align: column.isNumber ? 'right' : undefined,
    };
  });
}

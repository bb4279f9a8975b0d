import { LOGO_SVG } from '@installbay/domain/logo';
import drawSvg from 'svg-to-pdfkit';
import type { Context } from '../context';
import { COLORS, drawRule, STYLES } from './look';
import type { Frame } from './paginate';
import { drawOnOneLine, type Lane, type Pdf } from './text';

export interface Letterhead {
  title: string;
  subtitle: string;
  /** Amounts are printed bare, so each page names their currency. */
  hasAmounts: boolean;
}

const LOGO = { top: 32, size: 36, gap: 10 };
const FIRST_LINE = 31;
const SECOND_LINE = 53;
const RULE = 77;
const TITLE_WIDTH = 170;
const SUBTITLE = { ...STYLES.muted, size: 9 };

export function drawLetterhead(
  pdf: Pdf,
  frame: Frame,
  { company, wording }: Context,
  { title, subtitle, hasAmounts }: Letterhead,
): void {
  const indent = LOGO.size + LOGO.gap;
  const left: Lane = {
    left: frame.left + indent,
    width: frame.width - indent - TITLE_WIDTH - LOGO.gap,
  };
  const right: Lane = {
    left: frame.left + frame.width - TITLE_WIDTH,
    width: TITLE_WIDTH,
    align: 'right',
  };
  drawSvg(pdf, LOGO_SVG, frame.left, LOGO.top, {
    width: LOGO.size,
    height: LOGO.size,
  });
  drawOnOneLine(pdf, company.name, left, FIRST_LINE, STYLES.title);
  if (hasAmounts) {
    const note = wording.t('pdf.amountsIn', { currency: company.currency });
    drawOnOneLine(pdf, note, left, SECOND_LINE, SUBTITLE);
  }
  drawOnOneLine(pdf, title, right, FIRST_LINE, STYLES.title);
  drawOnOneLine(pdf, subtitle, right, SECOND_LINE, SUBTITLE);
  drawRule(pdf, frame, RULE, COLORS.accent, 1.5);
}

export function drawFooter(
  pdf: Pdf,
  frame: Frame,
  { wording: { t, format }, now }: Context,
  numbering: { page: number; pages: number },
): void {
  const top = frame.bottom + 12;
  const made = t('pdf.made', { time: format.dayAndTime(now) });
  const toTheRight: Lane = { ...frame, align: 'right' };
  drawOnOneLine(pdf, made, frame, top, STYLES.muted);
  drawOnOneLine(pdf, t('pdf.page', numbering), toTheRight, top, STYLES.muted);
}

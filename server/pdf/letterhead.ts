import type { Instant } from '@installbay/domain/days';
import { LOGO_SVG } from '@installbay/domain/logo';
import type { Wording } from '@installbay/domain/wording';
import drawSvg from 'svg-to-pdfkit';
import { COLORS, drawRule, STYLES } from './look';
import type { Frame } from './paginate';
import type { PrintOrder } from './paper';
import { drawOnOneLine, type Lane, type Pdf } from './text';

const LOGO = { top: 32, size: 36, gap: 10 };
const FIRST_LINE = 31;
const SECOND_LINE = 53;
const RULE = 77;
const TITLE_WIDTH = 170;
const SUBTITLE = { ...STYLES.muted, size: 9 };

export function drawLetterhead(
  pdf: Pdf,
  frame: Frame,
  wording: Wording,
  { company, paper }: PrintOrder,
): void {
  const { title, subtitle, hasAmounts } = paper;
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
  { t, format }: Wording,
  { now, ...numbering }: { now: Instant; page: number; pages: number },
): void {
  const top = frame.bottom + 12;
  const made = t('pdf.made', { time: format.dayAndTime(now) });
  const toTheRight: Lane = { ...frame, align: 'right' };
  drawOnOneLine(pdf, made, frame, top, STYLES.muted);
  drawOnOneLine(pdf, t('pdf.page', numbering), toTheRight, top, STYLES.muted);
}

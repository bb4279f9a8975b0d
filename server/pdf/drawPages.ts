import { createWording } from '@installbay/domain/wording';
import PdfDocument from 'pdfkit';
import { FONT_FILES } from './fonts';
import { drawFooter, drawLetterhead } from './letterhead';
import { MARGINS } from './look';
import { paginate, type Frame } from './paginate';
import type { Paper, PrintOrder } from './paper';

const A4 = {
  portrait: { width: 595.28, height: 841.89 },
  landscape: { width: 841.89, height: 595.28 },
};

/** Draws each page only when the reader is ready for it. */
export async function* drawPages(
  order: PrintOrder,
): AsyncGenerator<Buffer | string> {
  const { paper, company, now } = order;
  const wording = createWording(company);
  const pdf = new PdfDocument({
    autoFirstPage: false,
    font: FONT_FILES.latin.regular,
    lang: wording.language,
    info: {
      Title: `${paper.title} · ${paper.subtitle}`,
      Author: company.name,
      CreationDate: new Date(now),
    },
  });
  const frame = frameOf(paper);
  const pages = paginate(pdf, frame, paper.tables);

  for (const [index, page] of pages.entries()) {
    pdf.addPage({ size: 'A4', layout: paper.layout });
    drawLetterhead(pdf, frame, wording, order);
    for (const { band, top } of page) {
      band.draw(top);
    }
    drawFooter(pdf, frame, wording, {
      now,
      page: index + 1,
      pages: pages.length,
    });
    // pdfkit writes a page out when the next one begins.
    yield pdf.read() ?? '';
  }
  pdf.end();
  yield* pdf;
}

function frameOf({ layout }: Paper): Frame {
  const { width, height } = A4[layout];
  return {
    left: MARGINS.left,
    width: width - MARGINS.left - MARGINS.right,
    top: MARGINS.top,
    bottom: height - MARGINS.bottom,
  };
}

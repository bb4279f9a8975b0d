import { Readable } from 'node:stream';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import PdfDocument from 'pdfkit';
import type { Context } from '../context';
import { FONT_FILES } from './fonts';
import { drawFooter, drawLetterhead, type Letterhead } from './letterhead';
import { MARGINS } from './look';
import { paginate, type Frame } from './paginate';
import type { Table } from './table';

export interface Paper extends Letterhead {
  layout: keyof typeof A4;
  tables: Table[];
}

const A4 = {
  portrait: { width: 595.28, height: 841.89 },
  landscape: { width: 841.89, height: 595.28 },
};

/** Draws each page only when the reader is ready for it, and serves other requests meanwhile. */
export function renderPdf(context: Context, paper: Paper): Readable {
  return Readable.from(drawPages(context, paper), { objectMode: false });
}

async function* drawPages(
  context: Context,
  paper: Paper,
): AsyncGenerator<Buffer | string> {
  const pdf = new PdfDocument({
    autoFirstPage: false,
    font: FONT_FILES.latin.regular,
    lang: context.wording.language,
    info: {
      Title: `${paper.title} · ${paper.subtitle}`,
      Author: context.company.name,
      CreationDate: new Date(context.now),
    },
  });
  const frame = frameOf(paper);
  const pages = await paginate(pdf, frame, paper.tables);

  for (const [index, page] of pages.entries()) {
    pdf.addPage({ size: 'A4', layout: paper.layout });
    drawLetterhead(pdf, frame, context, paper);
    for (const { band, top } of page) {
      band.draw(top);
      await letOthersRun();
    }
    drawFooter(pdf, frame, context, { page: index + 1, pages: pages.length });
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

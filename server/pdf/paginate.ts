import type { Table } from './paper';
import { measureRow, type Band } from './table';
import type { Lane, Pdf } from './text';

/** The part of a page that tables may fill. */
export interface Frame extends Lane {
  top: number;
  bottom: number;
}

type Page = { band: Band; top: number }[];

const GAP_BETWEEN_TABLES = 16;

/** Shares the rows out over pages, with their table's headings above them on each. */
export function paginate(pdf: Pdf, frame: Frame, tables: Table[]): Page[] {
  const pages: Page[] = [];
  let page: Page = [];
  let top = frame.top;
  let tableTop = frame.top;

  function place(band: Band): void {
    page.push({ band, top });
    top += band.height;
  }

  for (const table of tables) {
    tableTop = table.isBesideLast ? tableTop : clearOf(page, frame);
    top = tableTop;
    const headings = measureHeadings(pdf, frame, table);
    let headingsDue = headings;
    for (const row of table.rows) {
      const band = measureRow(pdf, frame, table, row);
      if (top + (headingsDue?.height ?? 0) + band.height > frame.bottom) {
        pages.push(page);
        page = [];
        top = frame.top;
        headingsDue = headings;
      }
      if (headingsDue) {
        place(headingsDue);
        headingsDue = null;
      }
      place(band);
    }
  }
  return [...pages, page];
}

/** Where a table can start, under all that is on the page. */
function clearOf(page: Page, frame: Frame): number {
  const ends = page.map(
    ({ band, top }) => top + band.height + GAP_BETWEEN_TABLES,
  );
  return Math.max(frame.top, ...ends);
}

function measureHeadings(pdf: Pdf, frame: Frame, table: Table): Band | null {
  const cells = table.columns.map(column => column.heading ?? '');
  return cells.some(Boolean)
    ? measureRow(pdf, frame, table, { cells, look: 'heading' })
    : null;
}

import { parse } from 'csv-parse/sync';
import { sql } from 'kysely';
import PdfParser from 'pdf2json';
import type { TestCompany } from './company';
import { addCustomer } from './records';

const NO_LOGGING = -1;

/** A report's CSV, as one object a row, keyed by heading. */
export async function readCsv(
  { admin }: TestCompany,
  name: string,
  query = '',
) {
  const file = await admin.read(`/reports/${name}?format=csv&${query}`);
  return parse(file, { bom: true, columns: true });
}

/** The lines of each page of a PDF, with a bar between cells: `Total | 250.00`. */
export async function readPdf({ admin }: TestCompany, path: string) {
  const file = await admin.read(path);
  const parser = new PdfParser();
  const { Pages } = await new Promise((resolve, reject) => {
    parser.on('pdfParser_dataReady', resolve);
    parser.on('pdfParser_dataError', reject);
    parser.parseBuffer(file, NO_LOGGING);
  });
  return Pages.map(linesOf);
}

/** pdf2json gives a piece's place in units of 16 points, and its width in points. */
function linesOf({ Texts }) {
  const lines = [];
  let last = { x: 0, y: -1, w: 0 };
  for (const piece of Texts) {
    const text = piece.R[0].T;
    const gap = (piece.x - last.x) * 16 - last.w;
    if (Math.abs(piece.y - last.y) > 0.4) {
      lines.push(text);
    } else {
      lines.push(lines.pop() + (gap > 6 ? ' | ' : '') + text);
    }
    last = piece;
  }
  return lines;
}

/** The counts of a summary's figures, by category. */
export function countsOf({ figures }) {
  return Object.fromEntries(figures.map(one => [one.category, one.count]));
}

export function barsOf({ bars }) {
  return bars.map(bar => [bar.label, bar.value]);
}

/** Unpaid invoices of 10.00 each, put straight into the database. */
export async function addManyInvoices(company, count: number, customer = {}) {
  const { id } = await addCustomer(company, customer);
  await sql`
    insert into invoices (number, customer_id, lines, tax_pct, total, due_date, created_at, created_by)
    select 'BULK-' || place, ${id}, '[]', 0, 10, '2027-01-21',
      timestamptz '2027-01-01 09:00Z' + place * interval '1 second', ${company.admin.id}
    from generate_series(1, ${count}::integer) as place`.execute(company.db);
}

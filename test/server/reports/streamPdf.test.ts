import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { streamPdf } from '../../../server/reports/streamPdf';

const MORE_THAN_ARE_DRAWN_AT_ONCE = 4;

const CONTEXT = {
  now: '2027-01-07T07:00:00.000Z',
  company: { name: 'Acme', locale: 'en-KE', currency: 'KES', timeZone: 'UTC' },
};

function paperOf(rowCount: number, layout = 'portrait') {
  const rows = Array.from({ length: rowCount }, (_, index) => ({
    cells: [`Row ${index}`],
  }));
  const tables = [{ columns: [{ width: 1 }], rows }];
  return { layout, title: 'Rows', subtitle: 'All dates', tables };
}

async function hangUpOnLongPdf() {
  const pdf = streamPdf(CONTEXT, paperOf(5000));
  await once(pdf, 'readable');
  pdf.destroy();
}

test('readers who hang up leave their turn to others', async () => {
  await Promise.all(
    Array.from({ length: MORE_THAN_ARE_DRAWN_AT_ONCE }, hangUpOnLongPdf),
  );

  expect(await text(streamPdf(CONTEXT, paperOf(1)))).toMatch(/%%EOF\n$/);
});

test('a PDF that cannot be drawn fails, and does not end as if whole', async () => {
  const pdf = streamPdf(CONTEXT, paperOf(1, 'no such layout'));

  await expect(text(pdf)).rejects.toThrow('drawing a PDF failed');
});

import { createWording } from '@installbay/domain/wording';
import { sql } from 'kysely';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { contextFor } from '../../../server/context';
import { receivables } from '../../../server/reports/definitions/receivables';
import { reportCsv } from '../../../server/reports/reportCsv';
import { addInvoice } from '../../support/billing';
import { NOW } from '../../support/company';
import { addSim, fitTracker } from '../../support/records';
import { addManyInvoices, readCsv } from '../../support/reports';
import { startCompany } from '../../support/server';

const MORE_THAN_THE_POOL = 12;

/** A download that has begun and is waiting for its reader. */
async function beginDownload({ db, settings, admin }) {
  const books = { db, company: settings, wording: createWording(settings) };
  const csv = reportCsv(
    contextFor(books, admin, new Date(NOW)),
    receivables,
    {},
  );
  await once(csv, 'readable');
  return csv;
}

test.each([
  ['=1+1', "'=1+1"],
  ['@home', "'@home"],
  ['-Dash Ltd', "'-Dash Ltd"],
  ['007', "'007"],
  ['Peña, "El Rápido"; Юг', 'Peña, "El Rápido"; Юг'],
])('a customer named %s stays text', async (name, cell) => {
  const company = await startCompany();
  await addManyInvoices(company, 1, { name });

  expect(await readCsv(company, 'receivables')).toMatchObject([
    { Customer: cell },
  ]);
});

test('a 20-digit ICCID is written in groups', async () => {
  const company = await startCompany();
  await addSim(company, { iccid: '89254021000000123456' });

  const [row] = await readCsv(company, 'stock');

  expect(row['IMEI or ICCID']).toBe('8925 4021 0000 0012 3456');
});

test('an amount below zero stays a number', async () => {
  const company = await startCompany();
  const { job } = await fitTracker(company);
  await company.admin.save(`/jobs/${job.id}/undo`, { reason: 'Wrong vehicle' });

  const rows = await readCsv(company, 'commissions');

  expect(rows.map(row => row.Amount)).toEqual(['500.00', '-500.00']);
});

test('an empty report is a byte order mark and its headings', async () => {
  const { admin } = await startCompany();

  const file = await admin.read('/reports/commissions?format=csv');

  expect(file.toString()).toBe(
    '\ufeffDate,Staff member,Source,Job,Plate,Customer,Amount\r\n',
  );
});

test('a company that writes decimal commas gets semicolons between cells', async () => {
  const company = await startCompany({ locale: 'de-DE' });
  await addInvoice(company, { total: '1250.50' });

  const file = await company.admin.read('/reports/receivables?format=csv');

  expect(file.toString()).toContain(';1250,50;0,00;1250,50\r\n');
});

test('a report of many batches has every row once, in order', async () => {
  const company = await startCompany();
  await addManyInvoices(company, 1500);

  const rows = await readCsv(company, 'receivables');

  expect(rows.map(row => row.Invoice)).toEqual(
    Array.from({ length: 1500 }, (_, index) => `BULK-${index + 1}`),
  );
});

test("rows on either side of the company's midnight each have their own day", async () => {
  const company = await startCompany({ timeZone: 'Asia/Karachi' });
  for (const createdAt of ['2027-01-05T18:59:59Z', '2027-01-05T19:00:00Z']) {
    const { id } = await addInvoice(company);
    await company.db
      .updateTable('invoices')
      .set({ createdAt })
      .where('id', '=', id)
      .execute();
  }

  const rows = await readCsv(company, 'receivables');

  expect(rows.map(row => row.Date)).toEqual(['2027-01-05', '2027-01-06']);
});

test('readers who hang up leave their connections free', async () => {
  const company = await startCompany();
  await addManyInvoices(company, 3000);

  for (let reader = 0; reader < MORE_THAN_THE_POOL; reader += 1) {
    (await beginDownload(company)).destroy();
  }

  expect(await readCsv(company, 'receivables')).toHaveLength(3000);
});

test('a download whose database connection is cut fails, and does not end as if whole', async () => {
  const company = await startCompany();
  await addManyInvoices(company, 3000);
  const csv = await beginDownload(company);
  const failed = once(csv, 'error');

  await sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and xact_start is not null
      and backend_type = 'client backend' and pid <> pg_backend_pid()`.execute(
    company.db,
  );

  await expect(text(csv)).rejects.toThrow(/connection/i);
  await failed;
});

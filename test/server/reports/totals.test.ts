import { sumOf, toMoney } from '@installbay/domain/money';
import {
  addDueVehicle,
  addInvoice,
  payInvoice,
  payRenewal,
} from '../../support/billing';
import { bookInstall, fitTracker } from '../../support/records';
import { addManyInvoices, readCsv, readPdf } from '../../support/reports';
import { startCompany } from '../../support/server';

async function startBusyCompany() {
  const company = await startCompany();
  await fitTracker(company);
  await bookInstall(company);
  await addInvoice(company, { total: '138.66', taxPct: '19' });
  await payInvoice(company, await addInvoice(company), { amount: '0.10' });
  await payRenewal(company, await addDueVehicle(company));
  await payRenewal(company, await addDueVehicle(company), { amount: '0.20' });
  return company;
}

test.each([
  ['renewals', 'Collected', '100.20', 'Total | 200.00 | 100.20'],
  ['receivables', 'Balance', '414.91', 'Total | 415.01 | 0.10 | 414.91'],
  ['jobs', 'Done', '1', 'Total | 1'],
  ['commissions', 'Amount', '500.00', 'Total | 500.00'],
])(
  'the %s total is the same on screen, in the CSV and in the PDF',
  async (name, column, total, lastRow) => {
    const company = await startBusyCompany();

    const summary = await company.admin.read(`/reports/${name}`);
    const rows = await readCsv(company, name);
    const pages = await readPdf(company, `/reports/${name}?format=pdf`);

    expect(summary.total).toBe(total);
    expect(sumOf(rows.map(row => row[column] || '0'))).toBe(toMoney(total));
    expect(pages.at(-1).at(-2)).toBe(lastRow);
  },
);

test('the number of stock moves is the same on screen, in the CSV and in the PDF', async () => {
  const company = await startBusyCompany();

  const [page] = await readPdf(company, '/reports/stock?format=pdf');

  expect((await company.admin.read('/reports/stock')).total).toBe('6');
  expect(await readCsv(company, 'stock')).toHaveLength(6);
  expect(page).toContain('Total | 6');
});

test('a PDF totals its own rows while invoices are being changed', async () => {
  const company = await startCompany();
  await addManyInvoices(company, 3);
  let isReading = true;
  async function keepChangingTotals() {
    for (let total = 1; isReading; total = (total % 300) + 1) {
      await company.db.updateTable('invoices').set({ total }).execute();
    }
  }
  const writing = keepChangingTotals();

  const reads = Array.from({ length: 5 }, () =>
    readPdf(company, '/reports/receivables?format=pdf'),
  );
  const files = await Promise.all(reads).finally(() => {
    isReading = false;
    return writing;
  });

  for (const [page] of files) {
    const balances = page.slice(-5, -1).map(line => line.split(' | ').at(-1));
    expect(sumOf(balances.slice(0, 3))).toBe(balances[3]);
  }
});

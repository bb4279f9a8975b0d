import { LIMITS } from '@installbay/domain/limits';
import { REPORT_NAMES } from '@installbay/domain/reports/types';
import { addInvoice, payInvoice, voidInvoice } from '../../support/billing';
import { addManyInvoices, readPdf } from '../../support/reports';
import { startCompany } from '../../support/server';

const RECEIVABLES =
  '/reports/receivables?format=pdf&from=2027-01-01&to=2027-01-31';

describe('a report', () => {
  test.each(REPORT_NAMES)('of %s says when it is empty', async name => {
    const pages = await readPdf(
      await startCompany(),
      `/reports/${name}?format=pdf`,
    );

    expect(pages).toEqual([expect.arrayContaining(['Nothing in these dates'])]);
  });

  test('has the company, the range, the headings and its number on every page', async () => {
    const company = await startCompany();
    await addManyInvoices(company, 60);

    const pages = await readPdf(company, RECEIVABLES);

    expect(pages).toEqual(
      [1, 2, 3].map(number =>
        expect.arrayContaining([
          'Acme Trackers',
          '1 Jan 2027 – 31 Jan 2027',
          'Date | Invoice | Customer | Phone | Due | Age | Invoiced | Paid | Balance',
          expect.stringContaining(`Page ${number} of 3`),
        ]),
      ),
    );
  });

  test('loses no row between pages', async () => {
    const company = await startCompany();
    await addManyInvoices(company, 60);

    const lines = (await readPdf(company, RECEIVABLES)).flat();

    expect(lines.filter(line => line.includes('BULK-'))).toHaveLength(60);
  });

  test('prints the longest name in full', async () => {
    const company = await startCompany();
    await addManyInvoices(company, 1, { name: 'Ж'.repeat(LIMITS.nameLength) });

    const [page] = await readPdf(company, RECEIVABLES);

    expect(page.join('').match(/Ж/g)).toHaveLength(LIMITS.nameLength);
  });

  test('prints four scripts in one cell', async () => {
    const company = await startCompany();
    await addManyInvoices(company, 1, { name: 'Peña Юг ورد कमल' });

    const [page] = await readPdf(company, RECEIVABLES);

    expect(page.join('\n')).toMatch(/Peña Юг [ورد]{3} कमल/);
  });

  test('survives a name with marks that the font cannot place', async () => {
    const company = await startCompany();
    await addManyInvoices(company, 1, { name: 'ڥ \u0674\u0650 \u06e6\u064e' });

    expect(await readPdf(company, RECEIVABLES)).toHaveLength(1);
  });

  test("has English dates where the fonts lack the company's script", async () => {
    const company = await startCompany({ locale: 'th-TH' });

    const [page] = await readPdf(company, RECEIVABLES);

    expect(page).toContain('1 Jan 2027 – 31 Jan 2027');
  });

  test('of more than 20,000 rows is refused, with what to do instead', async () => {
    const company = await startCompany();
    await addManyInvoices(company, LIMITS.pdfRows + 1);

    const { status, body } = await company.admin.get(RECEIVABLES);

    expect(status).toBe(422);
    expect(body.message).toBe(
      'This report has 20,001 rows, and a PDF holds 20,000. Choose a shorter range, or use CSV.',
    );
  });
});

describe('an invoice', () => {
  test('shows its lines, tax, payments and balance', async () => {
    const company = await startCompany();
    const lines = [{ description: 'Relay', qty: 2, unitPrice: '69.33' }];
    const invoice = await addInvoice(company, { lines, taxPct: '19' });
    await payInvoice(company, invoice, { amount: '100' });

    const [page] = await readPdf(company, `/invoices/${invoice.id}/pdf`);

    expect(page).toEqual(
      expect.arrayContaining([
        'INV-0001',
        'Rift Valley Dairies',
        'Relay | 2 | 69.33 | 138.66',
        'Tax (19%) | 26.35',
        'Total | 165.01',
        'Paid | 100.00',
        'Balance due (KES) | 65.01',
      ]),
    );
  });

  test('that is void says so in its title', async () => {
    const company = await startCompany();
    const { id } = await voidInvoice(company, await addInvoice(company));

    const [page] = await readPdf(company, `/invoices/${id}/pdf`);

    expect(page).toContain('Void invoice');
  });

  test('needs billing.view', async () => {
    const company = await startCompany();
    const { id } = await addInvoice(company);
    const technician = await company.addStaff('technician');

    expect((await technician.get(`/invoices/${id}/pdf`)).status).toBe(403);
  });
});

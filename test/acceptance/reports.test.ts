import { waitFor } from '@testing-library/react-native';
import { launchAs, startCompany, tap } from '../support/app';
import { addInvoice, payInvoice } from '../support/billing';

test('11. Print and download: a paid invoice prints, and the receivables report opens as a PDF', async () => {
  const company = await startCompany();
  const invoice = await addInvoice(company);
  await payInvoice(company, invoice);
  await addInvoice(company);
  const { printed, files } = await launchAs(company, company.admin);

  await tap('More');
  await tap(/^Invoices/);
  await tap(new RegExp(invoice.number));
  await tap('Print');

  expect(printed).toEqual([
    {
      title: 'Invoice INV-0001',
      html: expect.stringContaining('Rift Valley Dairies'),
    },
  ]);

  await tap('Back');
  await tap('Back');
  await tap(/^Reports/);
  await tap(/^Receivables/);
  await tap('PDF');

  await waitFor(() =>
    expect(files.opened).toEqual(['receivables_2027-01-07.pdf']),
  );
  expect(files.saved.get(files.opened[0]).toString()).toMatch(
    /^%PDF-.*%%EOF\n$/s,
  );
});

import { screen, waitFor } from '@testing-library/react-native';
import { fill, startCompany, tap } from '../../support/app';
import { addInvoice, payInvoice } from '../../support/billing';
import { addCustomer } from '../../support/records';
import { openInvoice, openList } from './openBilling';

test('the list says what is owed in all', async () => {
  const company = await startCompany();
  await addInvoice(company);
  await payInvoice(company, await addInvoice(company), { amount: '100' });

  await openList(company, 'Invoices');

  expect(
    await screen.findByText('Ksh 400.00 owed on 2 invoices'),
  ).toBeVisible();
});

test('Past due lists only late invoices, and says how late', async () => {
  const company = await startCompany();
  await addInvoice(company, { dueDate: '2027-01-04' });
  await addInvoice(company, { dueDate: '2027-01-07' });
  await openList(company, 'Invoices');

  await tap('Past due');

  expect(await screen.findByText('3 days late')).toBeVisible();
  expect(screen.queryByText('INV-0002')).toBeNull();
});

test("Print sends the invoice's slip, with its lines, tax and total", async () => {
  const company = await startCompany();
  const invoice = await addInvoice(company, { taxPct: '16' });
  const phone = await openInvoice(company, invoice);

  await tap('Print');

  const [{ title, html }] = phone.printed;
  expect(title).toBe('Invoice INV-0001');
  expect(html).toMatch(/GPS tracker.*Tax at 16%.*40\.00.*290\.00/s);
});

test("a customer's name stays text on the slip", async () => {
  const company = await startCompany();
  const { id } = await addCustomer(company, { name: "<b>O'Neil & Sons</b>" });
  const invoice = await addInvoice(company, { customerId: id });
  const phone = await openInvoice(company, invoice);

  await tap('Print');

  expect(phone.printed[0].html).toContain(
    '&lt;b&gt;O&#39;Neil &amp; Sons&lt;/b&gt;',
  );
});

test('Share offers the invoice as a PDF', async () => {
  const company = await startCompany();
  const { files } = await openInvoice(company, await addInvoice(company));

  await tap('Share');

  await waitFor(() => expect(files.shared).toEqual(['INV-0001.pdf']));
  expect(files.saved.get('INV-0001.pdf').toString()).toMatch(/^%PDF/);
});

test('an admin voids an invoice with a reason, after which it cannot be paid', async () => {
  const company = await startCompany();
  await openInvoice(company, await addInvoice(company));
  await tap('More actions');
  await tap(/^Void invoice/);

  await fill('Reason', 'Raised twice');
  await tap('Void invoice');

  expect(await screen.findByText(/Voided by Alice Admin/)).toBeVisible();
  expect(screen.queryByText('Record payment')).toBeNull();
});

test('the office is told why a part-paid invoice cannot be edited', async () => {
  const company = await startCompany();
  const invoice = await addInvoice(company);
  await payInvoice(company, invoice, { amount: '100' });
  await openInvoice(company, invoice, await company.addStaff('office'));

  await tap('More actions');

  expect(screen.getByText(/only an admin can edit it/)).toBeVisible();
});

test('the office is not offered Void', async () => {
  const company = await startCompany();
  const invoice = await addInvoice(company);
  await openInvoice(company, invoice, await company.addStaff('office'));

  await tap('More actions');

  expect(screen.getByText('Edit')).toBeVisible();
  expect(screen.queryByText('Void invoice')).toBeNull();
});

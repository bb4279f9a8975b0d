import { screen } from '@testing-library/react-native';
import { fill, startCompany, tap } from '../../support/app';
import { addInvoice, payInvoice } from '../../support/billing';
import { addCustomer } from '../../support/records';
import { openInvoice, openList } from './openBilling';

async function startInvoice() {
  const company = await startCompany();
  await addCustomer(company, { name: 'Coast Cargo' });
  await openList(company, 'Invoices');
  await tap('New invoice');
  await tap('Customer');
  await tap(/Coast Cargo/);
  return company;
}

async function fillLine(description, quantity, unitPrice) {
  await fill('Description', description);
  await fill('Quantity', quantity);
  await fill('Unit price', unitPrice);
}

async function openEditing(company, invoice) {
  await openInvoice(company, invoice);
  await tap('More actions');
  await tap(/^Edit/);
}

test('the total follows the lines and the tax as they are typed', async () => {
  await startInvoice();

  await fillLine('Relay', '3', '46,22');
  await fill('Tax rate (%)', '19');

  expect(screen.getByText('Total Ksh 165.01')).toBeVisible();
});

test('an invoice is saved without its blank lines, and then opened', async () => {
  const company = await startInvoice();
  await fillLine('Tracker', '2', '1,500.00');
  await tap('Add item');
  await tap('Add item');
  await fillLine('Fitting', '1', '500');

  await tap('Save invoice');

  expect(await screen.findByLabelText(/Balance: Ksh\s3,500\.00/)).toBeVisible();
  const [{ lines }] = (await company.admin.read('/invoices')).items;
  expect(lines.map(line => line.description)).toEqual(['Tracker', 'Fitting']);
});

test('removing a line takes it out of the total', async () => {
  await startInvoice();
  await fillLine('Tracker', '1', '1500');
  await tap('Add item');
  await fillLine('Fitting', '1', '500');

  await tap('Remove: Item 1');

  expect(screen.getByText('Total Ksh 500.00')).toBeVisible();
});

test('a price in doubt and a broken quantity are each explained, also below a blank line', async () => {
  await startInvoice();
  await tap('Add item');
  await fillLine('Tracker', '1.5', '1.500');

  await tap('Save invoice');

  expect(
    await screen.findByText(/could mean thousands or decimals/),
  ).toBeVisible();
  expect(screen.getByText('Enter a whole number, 1 or more')).toBeVisible();
});

test('a new invoice starts with the tax rate of the latest one', async () => {
  const company = await startCompany();
  await addInvoice(company, { taxPct: '7.5' });
  await openList(company, 'Invoices');

  await tap('New invoice');

  expect(await screen.findByDisplayValue('7.5')).toBeVisible();
});

test('an edit shows on the invoice once it is saved', async () => {
  const company = await startCompany();
  await openEditing(company, await addInvoice(company, { total: '1250' }));

  await fill('Quantity', '2');
  await tap('Save invoice');

  expect(await screen.findByLabelText(/Total: Ksh\s2,500\.00/)).toBeVisible();
});

test('an edit to less than what was paid is explained', async () => {
  const company = await startCompany();
  const invoice = await addInvoice(company);
  await payInvoice(company, invoice, { amount: '100' });
  await openEditing(company, invoice);

  await fill('Unit price', '90');
  await tap('Save invoice');

  expect(await screen.findByText(/100.00 already paid/)).toBeVisible();
});

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fill, launchAs, startCompany, tap } from '../../support/app';
import { addDueVehicle, addInvoice, payInvoice } from '../../support/billing';
import { openList } from './openBilling';

/** The form for an invoice on which 1,150 is still owed. */
async function startInvoicePayment() {
  const company = await startCompany();
  await payInvoice(company, await addInvoice(company, { total: '1250' }), {
    amount: '100',
  });
  const phone = await openList(company, 'Payments');
  await tap('Record payment');
  await tap(/INV-0001/);
  await screen.findByText('Save payment');
  return { company, phone };
}

/** The form for a fee of 100, on a vehicle that expires on 17 January. */
async function startRenewalPayment() {
  const company = await startCompany();
  const vehicle = await addDueVehicle(company, { plate: 'KCU 660P' });
  await launchAs(company, company.admin);
  await tap('Renewals');
  await tap(/KCU 660P/);
  await tap('Record payment');
  await screen.findByText('Save payment');
  return { company, vehicle };
}

test("the form comes filled with an invoice's balance", async () => {
  await startInvoicePayment();

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1,150.00');
  expect(screen.getByText('Pays INV-0001 in full')).toBeVisible();
});

test('a smaller amount says what will still be owed', async () => {
  await startInvoicePayment();

  await fill('Amount', '1 000,5');

  expect(
    screen.getByText('INV-0001 will have Ksh 149.50 left to pay'),
  ).toBeVisible();
});

test('more than the balance is refused without asking the server', async () => {
  const { company } = await startInvoicePayment();
  await company.takeRequests();

  await fill('Amount', '1200');
  await tap('Save payment');

  expect(
    screen.getByText(/more than the Ksh 1,150.00 still owed/),
  ).toBeVisible();
  expect(await company.takeRequests()).not.toContain('POST /payments');
});

test('a receipt is printed on saving when it was asked for', async () => {
  const { phone } = await startInvoicePayment();

  await tap('Print a receipt');
  await tap('Save payment');

  await waitFor(() =>
    expect(phone.printed).toMatchObject([{ title: 'Receipt RCT-0002' }]),
  );
});

test('a double tap records one payment', async () => {
  const { company } = await startRenewalPayment();
  const save = screen.getByRole('button', { name: 'Save payment' });

  await act(async () => {
    fireEvent.press(save);
    fireEvent.press(save);
  });

  await screen.findByText('KCU 660P renewed to 17 Jan 2028');
  expect((await company.admin.read('/payments')).items).toHaveLength(1);
});

test('a payment retried after its reply was lost buys one year', async () => {
  const { company } = await startRenewalPayment();
  await company.setFault('loseReply');
  await tap('Save payment');
  await screen.findByText('No connection – try again');
  await company.setFault('none');

  await tap('Retry');

  await screen.findByText('KCU 660P renewed to 17 Jan 2028');
  expect((await company.admin.read('/payments')).items).toHaveLength(1);
});

test('a renewal comes filled with its fee, and says the date that it buys', async () => {
  await startRenewalPayment();

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('100.00');
  expect(screen.getByText('Renews this vehicle to 17 Jan 2028')).toBeVisible();
});

test('less than the fee says that it will not renew', async () => {
  await startRenewalPayment();

  await fill('Amount', '99.99');

  expect(screen.getByText('Does not renew this vehicle')).toBeVisible();
});

test("a renewal can also pay one of the customer's open invoices", async () => {
  const { company, vehicle } = await startRenewalPayment();
  const { id } = await addInvoice(company, {
    customerId: vehicle.customerId,
    total: '100',
  });

  await tap('Also pays invoice');
  await tap(/INV-0001/);
  await tap('Save payment');

  await screen.findByText('KCU 660P renewed to 17 Jan 2028');
  expect((await company.admin.read(`/invoices/${id}`)).status).toBe('paid');
});

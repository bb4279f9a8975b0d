import { screen } from '@testing-library/react-native';
import { openInvoice } from '../app/billing/openBilling';
import { fill, startCompany, tap } from '../support/app';
import { addInvoice } from '../support/billing';

test('7. Partial invoice payment: the invoice shows partial with a balance of 150, and the customer owes 100 less', async () => {
  const company = await startCompany();
  const invoice = await addInvoice(company, { total: '250' });
  await addInvoice(company, { customerId: invoice.customerId, total: '70' });
  await openInvoice(company, invoice, await company.addStaff('office'));

  await tap('Record payment');
  await fill('Amount', '100');
  await tap('Save payment');

  expect(await screen.findByLabelText(/Balance: Ksh\s150\.00/)).toBeVisible();
  expect(screen.getByText('Partial')).toBeVisible();
  await tap(/^Rift Valley Dairies/);
  expect(await screen.findByLabelText(/Balance: Ksh\s220\.00/)).toBeVisible();
});

import { screen } from '@testing-library/react-native';
import { launchAs, startCompany, tap } from '../../support/app';

test.each([
  ['No jobs scheduled', 'New job', ['Jobs']],
  ['Nothing is due', 'Add vehicle', ['Renewals']],
  ['No devices yet', 'Receive devices', ['Stock']],
  ['No SIMs yet', 'Receive SIMs', ['Stock', 'SIMs']],
  ['No models or operators yet', 'Receive stock', ['More', /^Stock levels/]],
  ['No invoices yet', 'New invoice', ['More', /^Invoices/]],
  ['No payments yet', 'Record payment', ['More', /^Payments/]],
])(
  'a new company’s list says “%s” and offers %s',
  async (message, button, way) => {
    const company = await startCompany();
    await launchAs(company, company.admin);

    for (const step of way) {
      await tap(step);
    }

    expect(await screen.findByText(message)).toBeVisible();
    expect(screen.getByRole('button', { name: button })).toBeVisible();
  },
);

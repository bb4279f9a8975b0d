import { addInvoice, paymentFor } from '../../support/billing';
import { readPdf } from '../../support/reports';
import { startCompany } from '../../support/server';

/** Numbers and French punctuation hold no-break spaces. */
function withPlainSpaces(text) {
  return text.replace(/\s/g, ' ');
}

describe.each([
  {
    locale: 'es-CO',
    currency: 'COP',
    refusal: 'El monto supera el saldo de INV-0001, que es $ 12.500,50',
    role: 'Almacenista',
    customer: 'Cliente',
    page: 'Página 1 de 1',
    amount: '12.500,50',
  },
  {
    locale: 'fr-FR',
    currency: 'EUR',
    refusal: 'Ce montant dépasse le solde de INV-0001, soit 12 500,50 €',
    role: 'Magasinier',
    customer: 'Client',
    page: 'Page 1 sur 1',
    amount: '12 500,50',
  },
  {
    locale: 'de-DE',
    currency: 'EUR',
    refusal: 'This is more than the 12.500,50 € still owed on INV-0001',
    role: 'Storekeeper',
    customer: 'Customer',
    page: 'Page 1 of 1',
    amount: '12.500,50',
  },
])('A company in $locale', ({ locale, currency, ...words }) => {
  async function withInvoice() {
    const company = await startCompany({ locale, currency });
    const invoice = await addInvoice(company, { total: '12500.50' });
    return { company, invoice };
  }

  test(`is refused with “${words.refusal}”`, async () => {
    const { company, invoice } = await withInvoice();

    const { body } = await company.admin.post(
      '/payments',
      paymentFor(invoice, { amount: '20000' }),
    );

    expect(withPlainSpaces(body.message)).toBe(words.refusal);
  });

  test(`starts with a role named ${words.role}`, async () => {
    const company = await startCompany({ locale, currency });

    const { items } = await company.admin.read('/roles');

    expect(items.map(role => role.name)).toContain(words.role);
  });

  test(`has “${words.page}” and its own numbers in a PDF report`, async () => {
    const { company } = await withInvoice();

    const [lines] = await readPdf(company, '/reports/receivables?format=pdf');

    const page = withPlainSpaces(lines.join(' '));
    expect(page).toContain(words.page);
    expect(page).toContain(words.amount);
  });

  test(`has a column headed ${words.customer} in a CSV report`, async () => {
    const { company } = await withInvoice();

    const file = await company.admin.read('/reports/receivables?format=csv');

    const [headings] = file.toString().split('\n');
    expect(headings.split(/[,;"]/)).toContain(words.customer);
  });
});

import { screen } from '@testing-library/react-native';
import { fakePhone } from '../../fakes/fakePhone';
import {
  fill,
  launchApp,
  launchAs,
  startCompany,
  tap,
} from '../../support/app';
import { addInvoice } from '../../support/billing';

function phoneIn(locale) {
  const phone = fakePhone();
  phone.platform.locale = locale;
  return phone;
}

describe.each([
  {
    locale: 'es-CO',
    language: /^Español/,
    more: 'Más',
    settings: /^Ajustes/,
    invoices: /^Facturas/,
    print: 'Imprimir',
    slipTitle: 'Factura INV-0001',
    billedTo: 'Facturado a',
  },
  {
    locale: 'fr-FR',
    language: /^Français/,
    more: 'Plus',
    settings: /^Réglages/,
    invoices: /^Factures/,
    print: 'Imprimer',
    slipTitle: 'Facture INV-0001',
    billedTo: 'Facturé à',
  },
])('On an English phone, a company in $locale', ({ locale, ...words }) => {
  test('has screens in its language, which Settings names', async () => {
    const company = await startCompany({ locale });
    await launchAs(company, company.admin);

    await tap(words.more);
    await tap(words.settings);

    expect(await screen.findByText(words.language)).toBeVisible();
  });

  test('prints a slip in its language', async () => {
    const company = await startCompany({ locale });
    await addInvoice(company);
    const { printed } = await launchAs(company, company.admin);

    await tap(words.more);
    await tap(words.invoices);
    await tap(/INV-0001/);
    await tap(words.print);

    expect(printed).toEqual([
      { title: words.slipTitle, html: expect.stringContaining(words.billedTo) },
    ]);
  });
});

test.each([
  ['es-MX', 'Código de empresa', 'Continuar', 'Empresa desconocida'],
  ['fr-CA', 'Code entreprise', 'Continuer', 'Entreprise inconnue'],
  ['sw-KE', 'Company code', 'Continue', 'Unknown company'],
])(
  'until a company is known, a phone in %s asks for “%s” and refuses in that language',
  async (locale, field, button, refusal) => {
    await launchApp(await startCompany(), { phone: phoneIn(locale) });

    await fill(field, 'NOBODY');
    await tap(button);

    expect(await screen.findByText(refusal)).toBeVisible();
  },
);

test.each([
  ['es-CO', 'Contraseña'],
  ['de-DE', 'Password'],
])(
  'once a French phone knows a company in %s, it asks for “%s”',
  async (locale, field) => {
    const company = await startCompany({ locale });
    await launchApp(company, { phone: phoneIn('fr-FR') });

    await fill('Code entreprise', company.settings.code);
    await tap('Continuer');

    expect(await screen.findByLabelText(field)).toBeVisible();
  },
);

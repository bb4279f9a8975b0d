import { launchAs, tap } from '../../support/app';

export async function openList(
  company,
  list: 'Invoices' | 'Payments',
  person = company.admin,
) {
  const phone = await launchAs(company, person);
  await tap('More');
  await tap(new RegExp(`^${list}`));
  return phone;
}

export async function openInvoice(company, invoice, person?) {
  const phone = await openList(company, 'Invoices', person);
  await tap(new RegExp(invoice.number));
  return phone;
}

export async function openLatestPayment(company, person?) {
  const phone = await openList(company, 'Payments', person);
  await tap(/^Ksh/);
  return phone;
}

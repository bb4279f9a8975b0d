import { randomUUID } from 'node:crypto';
import { addDueVehicle, renewalPaymentFor } from '../../support/billing';
import { startCompany } from '../../support/server';

test.each([
  ['technician', 'GET', '/receivables'],
  ['technician', 'GET', '/invoices'],
  ['technician', 'GET', '/invoices/:id'],
  ['technician', 'POST', '/invoices'],
  ['technician', 'PUT', '/invoices/:id'],
  ['technician', 'GET', '/payments'],
  ['technician', 'GET', '/payments/:id'],
  ['technician', 'POST', '/payments'],
  ['office', 'POST', '/invoices/:id/void'],
  ['office', 'POST', '/payments/:id/reverse'],
])('the %s role may not %s %s', async (role, method, path) => {
  const company = await startCompany();
  const person = await company.addStaff(role);

  const reply = await person.request(method, path.replace(':id', randomUUID()));

  expect(reply.status).toBe(403);
});

test("a payment's commission is shown to its earner and an admin, but not to a colleague", async () => {
  const company = await startCompany();
  const earner = await company.addStaff('office', {
    renewalCommissionPct: '5',
  });
  const colleague = await company.addStaff('office');
  const { id } = await earner.save(
    '/payments',
    renewalPaymentFor(await addDueVehicle(company)),
  );

  const seen = await Promise.all(
    [earner, company.admin, colleague].map(person =>
      person.read(`/payments/${id}`),
    ),
  );

  expect(seen.map(payment => payment.commission)).toEqual([
    '5.00',
    '5.00',
    undefined,
  ]);
});

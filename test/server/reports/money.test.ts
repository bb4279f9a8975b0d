import { addDays } from '@installbay/domain/days';
import {
  addDueVehicle,
  addInvoice,
  payInvoice,
  payRenewal,
  renewalPaymentFor,
  reversePayment,
  voidInvoice,
} from '../../support/billing';
import { NOW, TODAY } from '../../support/company';
import { fitTracker } from '../../support/records';
import { barsOf, countsOf } from '../../support/reports';
import { startCompany } from '../../support/server';

function deleteCustomers({ db }) {
  return db.updateTable('customers').set({ deletedAt: NOW }).execute();
}

describe('receivables', () => {
  test('only what is still owed counts, not paid or void invoices', async () => {
    const company = await startCompany();
    await payInvoice(company, await addInvoice(company), { amount: '100' });
    await payInvoice(company, await addInvoice(company));
    await voidInvoice(company, await addInvoice(company));

    expect(await company.admin.read('/reports/receivables')).toMatchObject({
      rowCount: 1,
      total: '150.00',
    });
  });

  test('a reversed payment is owed again', async () => {
    const company = await startCompany();
    await reversePayment(
      company,
      await payInvoice(company, await addInvoice(company)),
    );

    expect((await company.admin.read('/reports/receivables')).total).toBe(
      '250.00',
    );
  });

  test("a deleted customer's debt stays", async () => {
    const company = await startCompany();
    await addInvoice(company);
    await deleteCustomers(company);

    expect((await company.admin.read('/reports/receivables')).total).toBe(
      '250.00',
    );
  });

  test('debts are aged by the days since they fell due', async () => {
    const company = await startCompany({ now: '2026-09-01T06:00:00Z' });
    for (const daysLate of [0, 1, 30, 31, 60, 61, 90, 91]) {
      await addInvoice(company, {
        total: '10',
        dueDate: addDays(TODAY, -daysLate),
      });
    }
    await company.setTime(NOW);
    const admin = await company.signInAgain(company.admin);

    const report = await admin.read('/reports/receivables');

    expect(countsOf(report)).toEqual({ notYetDue: 1, pastDue: 7 });
    expect(barsOf(report)).toEqual([
      ['Not yet due', '10.00'],
      ['1–30 days late', '20.00'],
      ['31–60 days late', '20.00'],
      ['61–90 days late', '20.00'],
      ['Over 90 days late', '10.00'],
    ]);
  });
});

describe('renewals', () => {
  const JANUARY = '/reports/renewals?from=2027-01-01&to=2027-01-31';

  test('payments count by their day, and unpaid vehicles by their expiry', async () => {
    const company = await startCompany();
    await payRenewal(company, await addDueVehicle(company));
    await payRenewal(company, await addDueVehicle(company), { amount: '40' });
    await addDueVehicle(company, { renewalExpiry: '2027-01-06' });
    await addDueVehicle(company, { renewalExpiry: '2027-02-01' });

    expect(await company.admin.read(JANUARY)).toMatchObject({
      total: '140.00',
      figures: [
        { category: 'renewed', count: 1, amount: '100.00' },
        { category: 'partPaid', count: 1, amount: '40.00' },
        { category: 'expiring', count: 1, amount: '100.00' },
        { category: 'expired', count: 1, amount: '100.00' },
      ],
    });
  });

  test('after a reversal nothing is collected and the vehicle expires again', async () => {
    const company = await startCompany();
    await reversePayment(
      company,
      await payRenewal(company, await addDueVehicle(company)),
    );

    const report = await company.admin.read(JANUARY);

    expect(report.total).toBe('0.00');
    expect(countsOf(report)).toMatchObject({ renewed: 0, expiring: 1 });
  });

  test('a payment on an invoice alone is no renewal', async () => {
    const company = await startCompany();
    await payInvoice(company, await addInvoice(company));

    expect((await company.admin.read(JANUARY)).rowCount).toBe(0);
  });

  test("a deleted customer's vehicles are not expected to renew", async () => {
    const company = await startCompany();
    await addDueVehicle(company);
    await deleteCustomers(company);

    expect((await company.admin.read(JANUARY)).rowCount).toBe(0);
  });

  test.each(['Pacific/Auckland', 'America/Los_Angeles'])(
    'in %s an expiry keeps its day, and only later days are upcoming',
    async timeZone => {
      const company = await startCompany({
        timeZone,
        now: '2027-01-07T09:00:00Z',
      });
      await addDueVehicle(company, { renewalExpiry: TODAY });
      await addDueVehicle(company, { renewalExpiry: '2027-07-01' });

      expect(await company.admin.read('/reports/renewals')).toMatchObject({
        latest: [{ day: TODAY, category: 'expiring' }],
        upcoming: [{ day: '2027-07-01' }],
      });
    },
  );
});

describe('commissions', () => {
  test('each person has a bar, the largest first, even if two share a name', async () => {
    const company = await startCompany();
    const office = await company.addStaff('office', {
      renewalCommissionPct: '5',
    });
    await office.save(
      '/payments',
      renewalPaymentFor(await addDueVehicle(company)),
    );
    await fitTracker(company);
    await fitTracker(company);

    expect(barsOf(await company.admin.read('/reports/commissions'))).toEqual([
      ['Tom Technician', '500.00'],
      ['Tom Technician', '500.00'],
      ['Olive Office', '5.00'],
    ]);
  });

  test('an undone install is taken back in the month of the undo', async () => {
    const company = await startCompany();
    const { job } = await fitTracker(company);
    await company.setTime('2027-02-03T06:00:00Z');
    const admin = await company.signInAgain(company.admin);
    await admin.save(`/jobs/${job.id}/undo`, { reason: 'Wrong vehicle' });

    const totalOf = async query =>
      (await admin.read(`/reports/commissions?${query}`)).total;

    expect(await totalOf('to=2027-01-31')).toBe('500.00');
    expect(await totalOf('from=2027-02-01')).toBe('-500.00');
  });

  test('the latest rows name the job or the payment that earned them', async () => {
    const company = await startCompany();
    const { job, technician } = await fitTracker(company);
    const payment = await payRenewal(company, await addDueVehicle(company));

    const { latest } = await company.admin.read('/reports/commissions');

    expect(latest.map(entry => entry.record)).toEqual([
      { type: 'payment', id: payment.id },
      { type: 'job', id: job.id, technicianId: technician.id },
    ]);
  });
});

import { bookInstall, bookRemoval, fitTracker } from '../../support/records';
import { barsOf, countsOf, readCsv } from '../../support/reports';
import { startCompany } from '../../support/server';

const FAULTY_DEVICE = { deviceOutcome: 'faulty', simOutcome: 'good' };

describe('jobs', () => {
  test('installs and removals are work done by their technician', async () => {
    const company = await startCompany();
    const { job } = await bookRemoval(company);
    await company.admin.save(`/jobs/${job.id}/complete`, FAULTY_DEVICE);
    await bookInstall(company);

    const report = await company.admin.read('/reports/jobs');

    expect(countsOf(report)).toEqual({
      installs: 1,
      removals: 1,
      scheduled: 1,
      cancelled: 0,
    });
    expect(barsOf(report)).toEqual([['Tom Technician', '2']]);
  });

  test('a tracker that was already fitted is listed, but is not work done', async () => {
    const company = await startCompany();
    const { job, units } = await bookInstall(company);
    await company.admin.save(`/jobs/${job.id}/complete`, {
      ...units,
      alreadyFitted: true,
      renewalExpiry: '2027-05-01',
    });

    const report = await company.admin.read('/reports/jobs');

    expect(countsOf(report)).toMatchObject({ installs: 0, alreadyFitted: 1 });
    expect(report.total).toBe('0');
  });

  test('an undone job is listed apart from cancelled ones, and is not work done', async () => {
    const company = await startCompany();
    const reason = { reason: 'Wrong vehicle' };
    const undone = await fitTracker(company);
    const cancelled = await bookInstall(company);
    await company.admin.save(`/jobs/${undone.job.id}/undo`, reason);
    await company.admin.save(`/jobs/${cancelled.job.id}/cancel`, reason);

    const report = await company.admin.read('/reports/jobs');

    expect(countsOf(report)).toMatchObject({ cancelled: 1, jobUndone: 1 });
    expect(report.total).toBe('0');
  });

  test('a completed job counts on the day it was done, not the day it was booked for', async () => {
    const company = await startCompany();
    await fitTracker(company, {
      booking: { scheduledAt: '2027-01-09T07:00:00Z' },
    });

    const rows = await readCsv(
      company,
      'jobs',
      'from=2027-01-07&to=2027-01-07',
    );

    expect(rows).toMatchObject([{ Date: '2027-01-07', Status: 'Completed' }]);
  });
});

describe('stock', () => {
  test('movements are counted by their cause', async () => {
    const company = await startCompany();
    const { job, device } = await fitTracker(company);
    await company.admin.save(`/jobs/${job.id}/undo`, {
      reason: 'Wrong vehicle',
    });
    await company.admin.save(`/devices/${device.id}/status`, {
      status: 'faulty',
      note: 'No fix',
    });

    expect(countsOf(await company.admin.read('/reports/stock'))).toEqual({
      received: 2,
      fitted: 2,
      removed: 0,
      changed: 1,
      moveUndone: 2,
    });
  });

  test("correcting a fitted device's IMEI moves no stock", async () => {
    const company = await startCompany();
    const { device } = await fitTracker(company);
    const corrected = await company.admin.put(`/devices/${device.id}`, {
      ...device,
      imei: '356938035643809',
      note: 'Mistyped',
    });

    const summary = await company.admin.read('/reports/stock');

    expect(corrected.status).toBe(200);
    expect(countsOf(summary).changed).toBe(0);
  });

  test('a part that is removed as faulty does not come back onto the shelf', async () => {
    const company = await startCompany();
    const { job } = await bookRemoval(company);
    await company.admin.save(`/jobs/${job.id}/complete`, FAULTY_DEVICE);

    const rows = await readCsv(company, 'stock');

    expect(rows.filter(row => row.Type === 'Device')).toMatchObject([
      { Movement: 'Received', In: '1', Out: '' },
      { Movement: 'Fitted', In: '', Out: '1' },
      { Movement: 'Removed', In: '', Out: '' },
    ]);
  });
});

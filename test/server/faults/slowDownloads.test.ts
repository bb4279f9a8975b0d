import { once } from 'node:events';
import { openBooks } from '../../../server/company/openBooks';
import { contextFor } from '../../../server/context';
import { receivables } from '../../../server/reports/definitions/receivables';
import { reportCsv } from '../../../server/reports/reportCsv';
import { fitTracker } from '../../support/records';
import { addManyInvoices } from '../../support/reports';
import { startCompany } from '../../support/server';

const MORE_THAN_THE_POOL = 25;

test('an install completes while more downloads stall than the pool has connections', async () => {
  const company = await startCompany();
  await addManyInvoices(company, 3000);
  const { staff, role } = company.admin;
  const context = contextFor(
    await openBooks(company.db),
    { staff, role },
    new Date(),
  );
  const unread = Array.from({ length: MORE_THAN_THE_POOL }, () =>
    reportCsv(context, receivables, {}),
  );
  await once(unread[0], 'readable');

  const { job } = await fitTracker(company).finally(() =>
    unread.forEach(csv => csv.destroy()),
  );

  expect(job.status).toBe('completed');
});

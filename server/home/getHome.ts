import type { Home } from '@installbay/domain/home/types';
import { can, type Permission } from '@installbay/domain/permissions';
import { getReceivables } from '../billing/getReceivables';
import type { Context } from '../context';
import { getWorkDay } from '../jobs/getWorkDay';
import { getQueueTotals } from '../renewals/queries';
import { getStockSummary } from '../stock/getStockSummary';
import { countJobsToday } from './countJobsToday';
import { getFirstSteps } from './getFirstSteps';

export async function getHome(context: Context): Promise<Home> {
  function ifAllowed<Part>(
    permission: Permission,
    getPart: (context: Context) => Promise<Part>,
  ): Promise<Part> | undefined {
    return can(context.role, permission) ? getPart(context) : undefined;
  }

  const [work, jobsToday, renewals, receivables, stock, firstSteps] =
    await Promise.all([
      ifAllowed('jobs.work', getWorkDay),
      ifAllowed('jobs.assign', countJobsToday),
      ifAllowed('renewals.work', getQueueTotals),
      ifAllowed('billing.view', getReceivables),
      ifAllowed('stock.view', getStockSummary),
      ifAllowed('customers.write', getFirstSteps),
    ]);
  return { work, jobsToday, renewals, receivables, stock, firstSteps };
}

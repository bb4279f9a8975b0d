import type { Receivables } from '../billing/types';
import type { WorkDay } from '../jobs/types';
import type { QueueTotals } from '../renewals/types';
import type { StockSummary } from '../stock/types';

export interface JobsToday {
  scheduled: number;
  /** Trackers recorded as already fitted are not work done. */
  completed: number;
}

export interface FirstStep {
  name: 'stock' | 'customer' | 'staff' | 'job';
  isDone: boolean;
}

/** Each part is present only for someone who may see it. */
export interface Home {
  work?: WorkDay;
  jobsToday?: JobsToday;
  renewals?: QueueTotals;
  receivables?: Receivables;
  stock?: StockSummary;
  /** Only while the company is new. */
  firstSteps?: FirstStep[];
}

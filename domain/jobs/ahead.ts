import type { JobDetail, JobPage } from './types';

/** One technician's scheduled jobs, the earliest first, each as its own page shows it. */
export interface JobsAhead extends JobPage {
  items: JobDetail[];
}

import { aheadService } from '@/services/ahead.service';
import type { Can } from './useSession';

const REFRESH_MILLISECONDS = 5 * 60_000;

/** Keeps a technician's scheduled jobs saved, so that each opens with no signal. */
export function useJobsAhead(can: Can): void {
  const { useQuerySubscription } = aheadService.getJobsAhead;
  useQuerySubscription(undefined, {
    skip: !can('jobs.work'),
    pollingInterval: REFRESH_MILLISECONDS,
  });
}

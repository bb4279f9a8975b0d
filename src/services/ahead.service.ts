import type { JobsAhead } from '@installbay/domain/jobs/ahead';
import { can } from '@installbay/domain/permissions';
import type { Role } from '@installbay/domain/staff/types';
import type { Replies } from '@/store/savedReads.slice';
import { api, readKey, tagsOfRead } from './api';
import { jobsService } from './jobs.service';

export const aheadService = api.injectEndpoints({
  endpoints: build => ({
    getJobsAhead: build.query<JobsAhead, void>({
      query: () => ({ url: '/jobs/ahead' }),
      providesTags: (jobs, failure) => ['Ahead', ...tagsOfRead(jobs, failure)],
    }),
  }),
}).endpoints;

/** What the job list and each job's own page would have been told, had they asked. */
export function repliesAhead(jobs: JobsAhead, role: Role): Replies {
  const { getJob, listJobs } = jobsService;
  const replies: Replies = Object.fromEntries(
    jobs.items.map(job => [readKey(getJob.name, job.id), job]),
  );
  // For someone who assigns jobs, the list holds everyone's.
  if (!can(role, 'jobs.assign')) {
    const key = readKey(listJobs.name, { status: 'scheduled' });
    replies[key] = { pages: [jobs], pageParams: [null] };
  }
  return replies;
}

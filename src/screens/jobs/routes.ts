import type { Day } from '@installbay/domain/days';
import type { JobDetail, JobType } from '@installbay/domain/jobs/types';
import type { Choice } from '@/components';

export type JobRoutes = {
  JobList: { day?: Day; technician?: Choice } | undefined;
  NewJob:
    | {
        type?: JobType;
        customer?: Choice;
        vehicle?: Choice;
        technician?: Choice;
      }
    | undefined;
  Job: { id: string };
  JobCompleted: { job: JobDetail };
};

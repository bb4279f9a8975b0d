import { hasJobsToReassign } from '@installbay/domain/staff/rules';
import type { StaffDetail } from '@installbay/domain/staff/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, Pending, SectionTitle } from '@/components';
import { useList } from '@/hooks/useList';
import { useSession } from '@/hooks/useSession';
import { useStack } from '@/navigation/useStack';
import { JobCard } from '@/screens/jobs/JobCard';
import { jobsService } from '@/services/jobs.service';

const JOBS_SHOWN = 5;

interface Props {
  person: StaffDetail;
}

/** A person's next jobs, under a warning if they can no longer do them. */
export function ScheduledJobs({ person }: Props): ReactElement {
  const { t } = useTranslation();
  const { can } = useSession();
  return (
    <>
      {hasJobsToReassign(person) && (
        <Notice
          tone="accent"
          title={t('staff.jobsToReassign', { count: person.scheduledJobCount })}
          detail={t('staff.jobsStayBooked', { name: person.name })}
        />
      )}
      {can('jobs.assign') && <NextJobs person={person} />}
    </>
  );
}

function NextJobs({ person: { id, name } }: Props): ReactElement {
  const { t } = useTranslation();
  const stack = useStack();
  const jobs = useList(jobsService.listJobs, {
    status: 'scheduled',
    technicianId: id,
    limit: JOBS_SHOWN,
  });
  return (
    <>
      <SectionTitle
        title={t('staff.scheduledJobs')}
        action={{
          label: t('common.seeAll'),
          onPress: () => stack.push('JobList', { technician: { id, name } }),
        }}
      />
      {!jobs.data && <Pending read={jobs} shape={[2, 2]} />}
      {jobs.items.map(job => (
        <JobCard key={job.id} job={job} />
      ))}
    </>
  );
}

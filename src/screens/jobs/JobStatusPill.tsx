import { isLate } from '@installbay/domain/jobs/rules';
import type { Job, JobStatus } from '@installbay/domain/jobs/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components';
import { useDates } from '@/hooks/useDates';
import { useSession } from '@/hooks/useSession';
import type { Tone } from '@/theme';

const TONES: Record<JobStatus, Tone> = {
  scheduled: 'neutral',
  completed: 'success',
  cancelled: 'accent',
};

export function JobStatusPill({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const { today } = useDates();
  const { company } = useSession();
  if (isLate(job, today, company.timeZone)) {
    return <Pill label={t('jobs.late')} tone="danger" />;
  }
  const wasUndone = job.status === 'cancelled' && job.completedAt !== null;
  return (
    <Pill
      label={wasUndone ? t('jobs.undone') : t(`jobStatus.${job.status}`)}
      tone={TONES[job.status]}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingScreen } from '@/components';
import { useRead } from '@/hooks/useRead';
import type { ScreenProps } from '@/navigation/types';
import { jobsService } from '@/services/jobs.service';
import { ScheduledJob } from './form/ScheduledJob';
import { JobRecord } from './record/JobRecord';

export function JobScreen({ route }: ScreenProps<'Job'>): ReactElement {
  const { t } = useTranslation();
  const read = useRead(jobsService.getJob, route.params.id);
  const job = read.data;
  if (!job) {
    return <PendingScreen title={t('jobs.job')} read={read} />;
  }
  return job.status === 'scheduled' ? (
    <ScheduledJob job={job} savedAt={read.savedAt} />
  ) : (
    <JobRecord job={job} read={read} />
  );
}

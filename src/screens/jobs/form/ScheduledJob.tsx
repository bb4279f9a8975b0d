import type { Instant } from '@installbay/domain/days';
import type { JobDetail } from '@installbay/domain/jobs/types';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components';
import { useDates } from '@/hooks/useDates';
import { dotted } from '@/utils/dotted';
import { JobParties } from '../JobParties';
import { CompletionSheet } from './CompletionSheet';
import { InstallUnits } from './InstallUnits';
import { JobMenu } from './JobMenu';
import { RemovedParts } from './RemovedParts';
import { useCompletion } from './useCompletion';
import { useJobForm } from './useJobForm';
import { VisitSection } from './VisitSection';

interface Props {
  job: JobDetail;
  savedAt: Instant | null;
}

/** A job that is still to do: one form to edit it, complete it or cancel it. */
export function ScheduledJob({ job, savedAt }: Props): ReactElement {
  const { t } = useTranslation();
  const { nameMoment } = useDates();
  const form = useJobForm(job);
  const completion = useCompletion(job, form);

  return (
    <FormScreen
      form={form}
      title={dotted(t(`jobType.${job.type}`), job.number)}
      subtitle={t('jobs.scheduledFor', { when: nameMoment(job.scheduledAt) })}
      exit="back"
      actions={<JobMenu job={job} onCancelled={form.finish} />}
      savedAt={savedAt}
      submit={{ label: t('common.save') }}
      mainAction={{
        label: t('jobs.complete', { context: job.type }),
        icon: CircleCheck,
        onPress: completion.ask,
      }}
    >
      <JobParties job={job} />
      {job.type === 'install' ? (
        <InstallUnits form={form} jobId={job.id} />
      ) : (
        <RemovedParts form={form} job={job} />
      )}
      <VisitSection form={form} startsWithNotes={job.type === 'removal'} />
      {completion.isAsking && (
        <CompletionSheet
          job={job}
          values={form.values}
          save={completion}
          onConfirm={completion.confirm}
          onClose={completion.putOff}
        />
      )}
    </FormScreen>
  );
}

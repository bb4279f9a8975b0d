import type { Instant } from '@installbay/domain/days';
import {
  bookingSchema,
  completionSchema,
  type Completion,
} from '@installbay/domain/jobs/schemas';
import type { JobDetail } from '@installbay/domain/jobs/types';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen, MenuButton, ReasonSheet } from '@/components';
import { useDates } from '@/hooks/useDates';
import { useForm } from '@/hooks/useForm';
import { useFormCheck } from '@/hooks/useFormCheck';
import { useSave } from '@/hooks/useSave';
import { useToast } from '@/hooks/useToast';
import { useStack } from '@/navigation/useStack';
import { usePlatform } from '@/platform/environment';
import { jobsService } from '@/services/jobs.service';
import { dotted } from '@/utils/dotted';
import { JobParties } from '../JobParties';
import { CompletionSheet } from './CompletionSheet';
import { InstallUnits } from './InstallUnits';
import { toBooking, toCompletion, unsettledUnits, valuesOf } from './jobValues';
import { RemovedParts } from './RemovedParts';
import { VisitSection } from './VisitSection';

interface Props {
  job: JobDetail;
  savedAt: Instant | null;
}

/** A job that is still to do: one form to edit it, complete it or cancel it. */
export function ScheduledJob({ job, savedAt }: Props): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const stack = useStack();
  const { haptics } = usePlatform();
  const { nameMoment } = useDates();
  const [completion, setCompletion] = useState<Completion>();
  const [isCancelling, setIsCancelling] = useState(false);
  const draftName = `job/${job.id}`;

  const form = useForm({
    draftName,
    initialValues: valuesOf(job),
    schema: bookingSchema,
    toInput: toBooking,
    refusalsOf: (_booking, values) =>
      unsettledUnits(values, { areNeeded: false }),
    endpoint: jobsService.editJob,
    toRequest: booking => ({ id: job.id, ...booking }),
    // Only completing sends these, so saving must not drop them.
    keptAfterSave: [
      'deviceOutcome',
      'simOutcome',
      'deviceScanned',
      'simScanned',
      'alreadyFitted',
      'renewalExpiry',
    ],
    onSaved() {
      toast(t('jobs.saved', { job: job.number }));
      stack.goBack();
    },
  });
  const checkCompletion = useFormCheck({
    schema: completionSchema,
    toInput: toCompletion,
    refusalsOf: (_completion, values) =>
      unsettledUnits(values, { areNeeded: true }),
  });
  const completing = useSave(jobsService.completeJob, {
    draftName,
    onRefused: refused => form.showErrors(refused.fields ?? {}),
    onSaved(completed) {
      haptics.play('completed');
      setCompletion(undefined);
      form.finish();
      stack.replace('JobCompleted', { job: completed });
    },
  });

  function askToComplete(): void {
    const { input, errors } = checkCompletion(form.values);
    form.showErrors(errors);
    completing.clearFailure();
    setCompletion(input);
  }

  const cancel = {
    label: t('jobs.cancelJob'),
    hint: t('jobs.cancelHint'),
    icon: Ban,
    isDestructive: true,
    onPress: () => setIsCancelling(true),
  };

  return (
    <FormScreen
      form={form}
      title={dotted(t(`jobType.${job.type}`), job.number)}
      subtitle={t('jobs.scheduledFor', { when: nameMoment(job.scheduledAt) })}
      exit="back"
      actions={<MenuButton title={job.number} actions={[cancel]} />}
      savedAt={savedAt}
      submit={{ label: t('common.save') }}
      mainAction={{
        label: t('jobs.complete', { context: job.type }),
        icon: CircleCheck,
        onPress: askToComplete,
      }}
    >
      <JobParties job={job} />
      {job.type === 'install' ? (
        <InstallUnits form={form} jobId={job.id} />
      ) : (
        <RemovedParts form={form} job={job} />
      )}
      <VisitSection form={form} />
      {completion && (
        <CompletionSheet
          job={job}
          values={form.values}
          save={completing}
          onConfirm={() => completing.run({ id: job.id, ...completion })}
          onClose={() => setCompletion(undefined)}
        />
      )}
      {isCancelling && (
        <ReasonSheet
          id={job.id}
          endpoint={jobsService.cancelJob}
          title={t('jobs.cancelTitle', { job: job.number })}
          message={t('jobs.cancelMessage')}
          confirmLabel={t('jobs.cancelJob')}
          cancelLabel={t('jobs.keepJob')}
          onSaved={() => {
            form.finish();
            toast(t('jobs.cancelled', { job: job.number }));
          }}
          onClose={() => setIsCancelling(false)}
        />
      )}
    </FormScreen>
  );
}

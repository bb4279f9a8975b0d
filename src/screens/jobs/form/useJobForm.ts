import { jobEditSchema } from '@installbay/domain/jobs/schemas';
import type { JobDetail } from '@installbay/domain/jobs/types';
import { useTranslation } from 'react-i18next';
import { useDraft } from '@/hooks/useDraft';
import { useForm, type Form } from '@/hooks/useForm';
import { useToast } from '@/hooks/useToast';
import { useStack } from '@/navigation/useStack';
import { jobsService } from '@/services/jobs.service';
import {
  COMPLETION_FIELDS,
  draftNameOf,
  toEdit,
  unsettledUnits,
  valuesOf,
  type JobValues,
} from './jobValues';

/** The form of a scheduled job. Submitting it saves without completing. */
export function useJobForm(job: JobDetail): Form<JobValues> {
  const { t } = useTranslation();
  const toast = useToast();
  const stack = useStack();
  const draftName = draftNameOf(job);
  const draft = useDraft<JobValues>(draftName);
  return useForm({
    draftName,
    initialValues: valuesOf(job),
    schema: jobEditSchema,
    toInput: () => toEdit(draft.read()),
    refusalsOf: (_edit, values) => unsettledUnits(values, { areNeeded: false }),
    endpoint: jobsService.editJob,
    toRequest: edit => ({ id: job.id, ...edit }),
    keptAfterSave: COMPLETION_FIELDS,
    onSaved() {
      toast(t('jobs.saved', { job: job.number }));
      stack.goBack();
    },
  });
}

import {
  completionSchema,
  type Completion,
} from '@installbay/domain/jobs/schemas';
import type { JobDetail } from '@installbay/domain/jobs/types';
import { useState } from 'react';
import { useDraft } from '@/hooks/useDraft';
import type { Form } from '@/hooks/useForm';
import { useFormCheck } from '@/hooks/useFormCheck';
import { useSave, type SaveProgress } from '@/hooks/useSave';
import { useToast } from '@/hooks/useToast';
import { useStack } from '@/navigation/useStack';
import type { Refused } from '@/services/failure';
import { jobsService } from '@/services/jobs.service';
import {
  draftNameOf,
  toCompletion,
  unsettledUnits,
  type JobValues,
} from './jobValues';

/** After these the form gives way to the job's record, taking the sheet and its message with it. */
const JOB_IS_OVER = ['jobCompleted', 'jobCancelled', 'alreadySaved'];

interface Completing extends SaveProgress {
  isAsking: boolean;
  /** Asks for confirmation, or marks the fields that are not ready. */
  ask(): void;
  confirm(): void;
  putOff(): void;
}

export function useCompletion(
  job: JobDetail,
  form: Form<JobValues>,
): Completing {
  const toast = useToast();
  const stack = useStack();
  const [isAsking, setIsAsking] = useState(false);
  const draftName = draftNameOf(job);
  const draft = useDraft<JobValues>(draftName);
  const check = useFormCheck<JobValues, Completion>({
    schema: completionSchema,
    toInput: values => toCompletion(values, draft.read()),
    refusalsOf: (_completion, values) =>
      unsettledUnits(values, { areNeeded: true }),
  });
  const save = useSave(jobsService.completeJob, {
    draftName,
    onRefused: showRefusal,
    onSaved(completed) {
      setIsAsking(false);
      form.finish();
      stack.replace('JobCompleted', { job: completed });
    },
  });

  function showRefusal({ code, message, fields }: Refused): void {
    if (fields) {
      form.showErrors(fields);
      setIsAsking(false);
    } else if (JOB_IS_OVER.includes(code)) {
      toast(message, 'danger');
    }
  }

  function ask(): void {
    const { input, errors } = check(form.values);
    form.showErrors(errors);
    save.clearFailure();
    setIsAsking(input !== undefined);
  }

  async function confirm(): Promise<void> {
    const { input } = check(form.values);
    if (input) {
      await save.run({ id: job.id, ...input });
    } else {
      // A late look-up has changed a field under the sheet.
      ask();
    }
  }

  return {
    isAsking,
    isSaving: save.isSaving,
    failure: save.failure,
    ask,
    confirm,
    putOff: () => setIsAsking(false),
  };
}

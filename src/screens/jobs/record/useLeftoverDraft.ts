import { whyNotChange } from '@installbay/domain/jobs/rules';
import type { JobDetail } from '@installbay/domain/jobs/types';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useToast } from '@/hooks/useToast';
import { useSession } from '@/hooks/useSession';
import { useWording } from '@/i18n/wording';
import { useStack } from '@/navigation/useStack';
import { jobsService } from '@/services/jobs.service';
import { draftDropped, type Draft } from '@/store/drafts.slice';
import { useStoreDispatch, useStoreState } from '@/store/hooks';
import { draftNameOf } from '../form/jobValues';

/**
 * A job can end while this phone still has its draft: the reply to Complete was lost,
 * or someone else got there first. This says which, and drops the draft.
 */
export function useLeftoverDraft(job: JobDetail): void {
  const toast = useToast();
  const stack = useStack();
  const dispatch = useStoreDispatch();
  const { explain } = useWording();
  const { staff } = useSession();
  const isFocused = useIsFocused();
  const draftName = draftNameOf(job);
  const draft = useStoreState(state => state.drafts[draftName]);

  const settle = useEffectEvent(({ idempotencyKeys }: Draft) => {
    const awaitedReply = jobsService.completeJob.name in idempotencyKeys;
    const isOwnWork =
      job.status === 'completed' && job.completedBy === staff.id;
    const ending = whyNotChange(job);
    dispatch(draftDropped(draftName));
    if (awaitedReply && isOwnWork) {
      stack.replace('JobCompleted', { job });
    } else if (ending) {
      toast(explain(ending), 'danger');
    }
  });
  useEffect(() => {
    if (draft && isFocused) {
      settle(draft);
    }
  }, [draft, isFocused]);
}

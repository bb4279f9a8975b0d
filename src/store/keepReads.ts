import {
  isFulfilled,
  isRejectedWithValue,
  type UnknownAction,
} from '@reduxjs/toolkit';
import * as v from 'valibot';
import { aheadService, repliesAhead } from '@/services/ahead.service';
import { sessionService } from '@/services/session.service';
import type { Listen, State } from '.';
import { readRefused, readsSucceeded, type Replies } from './savedReads.slice';
import { serverNow } from './serverNow';

const readAction = v.object({
  meta: v.object({ arg: v.object({ queryCacheKey: v.string() }) }),
});
const refusedAction = v.object({
  payload: v.object({ kind: v.literal('refused') }),
});

/** Undefined for anything but a read. */
function readKeyOf(action: UnknownAction): string | undefined {
  return v.is(readAction, action) ? action.meta.arg.queryCacheKey : undefined;
}

function repliesToSave(action: UnknownAction, state: State): Replies | null {
  const key = readKeyOf(action);
  if (!key || sessionService.getMe.matchFulfilled(action)) {
    return null;
  }
  if (aheadService.getJobsAhead.matchFulfilled(action)) {
    const { person } = state.session;
    return person && repliesAhead(action.payload, person.role);
  }
  // The cache's copy shares its unchanged parts with the one before.
  const data = state.api.queries[key]?.data;
  return data ? { [key]: data } : null;
}

/** Saves each good reply, and forgets what the server has since refused. */
export function keepReads(listen: Listen): void {
  listen({
    matcher: isFulfilled,
    effect(action, { dispatch, getState }) {
      const replies = repliesToSave(action, getState());
      if (replies) {
        const savedAt = serverNow(getState().session).toISOString();
        dispatch(readsSucceeded({ replies, savedAt }));
      }
    },
  });
  listen({
    matcher: isRejectedWithValue,
    effect(action, { dispatch }) {
      const key = readKeyOf(action);
      if (key && v.is(refusedAction, action)) {
        dispatch(readRefused(key));
      }
    },
  });
}

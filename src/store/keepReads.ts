import {
  isFulfilled,
  isRejectedWithValue,
  type UnknownAction,
} from '@reduxjs/toolkit';
import * as v from 'valibot';
import { api, refreshEverything } from '@/services/api';
import { permissionRefused } from '@/services/permissionRefused';
import type { Listen } from '.';
import { readRefused, readSucceeded } from './savedReads.slice';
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

/** Keeps the saved reads and the cache in step with the server, the signal and the sign-in. */
export function keepReads(listen: Listen): void {
  listen({
    matcher: isFulfilled,
    effect(action, { dispatch, getState }) {
      const key = readKeyOf(action);
      const data = key && getState().api.queries[key]?.data;
      if (key && data) {
        const savedAt = serverNow(getState().session).toISOString();
        dispatch(readSucceeded({ key, data, savedAt }));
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
  listen({
    actionCreator: permissionRefused,
    effect(_action, { dispatch }) {
      dispatch(api.util.invalidateTags(['Me']));
    },
  });
  listen({
    predicate: (_action, state, before) =>
      state.connection.isOnline !== before.connection.isOnline,
    effect(_action, { dispatch }) {
      dispatch(refreshEverything());
    },
  });
  listen({
    predicate: (_action, state, before) =>
      !state.session.token && !!before.session.token,
    effect(_action, { dispatch }) {
      dispatch(api.util.resetApiState());
    },
  });
}

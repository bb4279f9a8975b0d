import { isFulfilled } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { api, refreshEverything } from '@/services/api';
import { permissionRefused } from '@/services/permissionRefused';
import { sessionService } from '@/services/session.service';
import type { Listen, State } from '.';
import { clockCompared, personRefreshed } from './session.slice';

export function selectHasUnansweredReads(state: State): boolean {
  return api.util.selectInvalidatedBy(state, ['Unanswered']).length > 0;
}

/** Keeps what is on screen in step with the signal, the role and the sign-in. */
export function keepFresh(listen: Listen): void {
  listen({
    predicate: (_action, state, before) =>
      state.connection.isOnline !== before.connection.isOnline,
    effect(_action, { dispatch }) {
      dispatch(refreshEverything());
    },
  });
  // A weak signal returns with no word from the phone. Any reply at all is the sign.
  listen({
    predicate: (action, state) =>
      isFulfilled(action) && selectHasUnansweredReads(state),
    effect(_action, { dispatch }) {
      dispatch(api.util.invalidateTags(['Unanswered']));
    },
  });
  listen({
    actionCreator: permissionRefused,
    effect(_action, { dispatch }) {
      dispatch(api.util.invalidateTags(['Me']));
    },
  });
  listen({
    matcher: sessionService.getMe.matchFulfilled,
    effect({ payload: { staff, role, now } }, { dispatch, getState }) {
      const { person } = getState().session;
      // An unchanged person stays the same object, so that no screen is drawn again.
      dispatch(
        personRefreshed(copyWithStructuralSharing(person, { staff, role })),
      );
      dispatch(clockCompared(Date.parse(now) - Date.now()));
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

import { useEffect, useRef } from 'react';
import { api, refreshEverything } from '@/services/api';
import { sessionService } from '@/services/session.service';
import { useStoreDispatch, useStoreState } from '@/store/hooks';
import { selectHasUnansweredReads } from '@/store/keepFresh';
import { readsCleared } from '@/store/savedReads.slice';
import type { Person } from '@/store/session.slice';
import { useOnReturn } from './useOnReturn';

const REFRESH_MILLISECONDS = 60_000;
const PROBE_MILLISECONDS = 5000;

/**
 * Brings a changed role and the server's clock to a phone that stays signed in.
 * While a read has had no answer, the same small request feels for the signal.
 */
export function useSessionRefresh(person: Person): void {
  const dispatch = useStoreDispatch();
  const isProbing = useStoreState(
    state => state.connection.isOnline && selectHasUnansweredReads(state),
  );
  const { useQuerySubscription } = sessionService.getMe;
  useQuerySubscription(undefined, {
    pollingInterval: isProbing ? PROBE_MILLISECONDS : REFRESH_MILLISECONDS,
  });
  useOnReturn(() => dispatch(refreshEverything()));

  // As an effect, this waits for the screens that a new role has lost to close.
  const reader = useRef(person);
  useEffect(() => {
    const before = reader.current;
    reader.current = person;
    // Replies are cut to fit the role.
    if (person.role.permissions.join() !== before.role.permissions.join()) {
      dispatch(readsCleared());
    }
    if (person !== before) {
      dispatch(api.util.invalidateTags(['Data']));
    }
  }, [dispatch, person]);
}

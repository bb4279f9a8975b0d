import type { Role } from '@installbay/domain/staff/types';
import { useEffect, useRef } from 'react';
import { api, refreshEverything } from '@/services/api';
import { sessionService } from '@/services/session.service';
import { useStoreDispatch, useStoreState } from '@/store/hooks';
import { selectHasUnansweredReads } from '@/store/keepFresh';
import { readsCleared } from '@/store/savedReads.slice';
import { useOnReturn } from './useOnReturn';

const REFRESH_MILLISECONDS = 60_000;
const PROBE_MILLISECONDS = 5000;

/**
 * Brings a changed role and the server's clock to a phone that stays signed in.
 * While a read has had no answer, the same small request feels for the signal.
 */
export function useSessionRefresh(role: Role): void {
  const dispatch = useStoreDispatch();
  const isProbing = useStoreState(
    state => state.connection.isOnline && selectHasUnansweredReads(state),
  );
  const { useQuerySubscription } = sessionService.getMe;
  useQuerySubscription(undefined, {
    pollingInterval: isProbing ? PROBE_MILLISECONDS : REFRESH_MILLISECONDS,
  });
  useOnReturn(() => dispatch(refreshEverything()));

  // Replies are cut to fit the role. As an effect, this waits for the screens that it lost to close.
  const permissions = role.permissions.join();
  const readWith = useRef(permissions);
  useEffect(() => {
    if (readWith.current !== permissions) {
      readWith.current = permissions;
      dispatch(readsCleared());
      dispatch(api.util.invalidateTags(['Data']));
    }
  }, [dispatch, permissions]);
}

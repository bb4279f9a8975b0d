import { useEffect } from 'react';
import { refreshEverything } from '@/services/api';
import { sessionService } from '@/services/session.service';
import { useStoreDispatch } from '@/store/hooks';
import { clockCompared, personRefreshed } from '@/store/session.slice';
import { useOnReturn } from './useOnReturn';

const REFRESH_MILLISECONDS = 60_000;

/** Brings a changed role and the server's clock to a phone that stays signed in. */
export function useSessionRefresh(): void {
  const dispatch = useStoreDispatch();
  const { useQuery } = sessionService.getMe;
  const { data } = useQuery(undefined, {
    pollingInterval: REFRESH_MILLISECONDS,
  });
  const { staff, role, now } = data ?? {};

  useOnReturn(() => dispatch(refreshEverything()));
  useEffect(() => {
    if (staff && role) {
      dispatch(personRefreshed({ staff, role }));
    }
  }, [dispatch, staff, role]);
  useEffect(() => {
    if (now) {
      dispatch(clockCompared(Date.parse(now) - Date.now()));
    }
  }, [dispatch, now]);
}

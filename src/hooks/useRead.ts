import type { Instant } from '@installbay/domain/days';
import type { SerializedError } from '@reduxjs/toolkit';
import type { SkipToken, TypedUseQuery } from '@reduxjs/toolkit/query/react';
import { useEffect, useState } from 'react';
import { api, readKey, type Client } from '@/services/api';
import { toFailure, type Failure } from '@/services/failure';
import { useStoreState, useWholeStore } from '@/store/hooks';

/** How long saved data may stand in for a reply before the banner says so. */
const PATIENCE_MILLISECONDS = 2000;

export interface Read<Data> {
  /** The latest reply, or the saved one until it comes. Undefined while there is neither. */
  data: Data | undefined;
  /** Why there is no data. Null while it may still come. */
  failure: Failure | null;
  /** Set while saved data is shown because the server is slow or could not be reached. */
  savedAt: Instant | null;
  refresh(): Promise<unknown>;
}

interface Query<Data> {
  currentData?: Data;
  fulfilledTimeStamp?: number;
  error?: Failure | SerializedError;
  /** True while it is skipped. */
  isUninitialized: boolean;
  isFetching: boolean;
  refetch(): Promise<unknown>;
}

export function useRead<Data, Argument>(
  endpoint: { name: string; useQuery: TypedUseQuery<Data, Argument, Client> },
  argument: NoInfer<Argument> | SkipToken,
): Read<Data> {
  const { useQuery } = endpoint;
  return useWithSavedData<Data>(
    readKey(endpoint.name, argument),
    useQuery(argument),
  );
}

export function useWithSavedData<Data>(
  key: string,
  query: Query<Data>,
): Read<Data> {
  const store = useWholeStore();
  // Once a reply has come the saved copy is not needed, and saving it again redraws nothing.
  const isAwaited = !query.isUninitialized && query.currentData === undefined;
  const saved = useStoreState(state =>
    isAwaited ? state.savedReads[key] : undefined,
  );
  const isSlow = useIsSlow(saved ? key : null);
  const failure = query.error ? toFailure(query.error) : null;
  const known = query.currentData ?? (saved?.data as Data | undefined);
  // A refusal is the server's last word, so it replaces whatever was saved.
  const data = failure?.kind === 'refused' ? undefined : known;

  function answeredAt(): Instant {
    const { clockOffset } = store.getState().session;
    const time = (query.fulfilledTimeStamp ?? 0) + clockOffset;
    return saved?.savedAt ?? new Date(time).toISOString();
  }

  async function refresh(): Promise<void> {
    if (!query.isUninitialized) {
      // A job that a pull brings into view must open with no signal too.
      store.dispatch(api.util.invalidateTags(['Ahead']));
      await query.refetch();
    }
  }

  return {
    data,
    failure: data || query.isFetching ? null : failure,
    savedAt: data && (failure || isSlow) ? answeredAt() : null,
    refresh,
  };
}

function useIsSlow(awaitedKey: string | null): boolean {
  const [slowKey, setSlowKey] = useState<string>();
  useEffect(() => {
    if (!awaitedKey) {
      return;
    }
    const timer = setTimeout(
      () => setSlowKey(awaitedKey),
      PATIENCE_MILLISECONDS,
    );
    return () => {
      clearTimeout(timer);
      setSlowKey(undefined);
    };
  }, [awaitedKey]);
  return slowKey === awaitedKey;
}

import type { Instant } from '@installbay/domain/days';
import type { SerializedError } from '@reduxjs/toolkit';
import type { SkipToken, TypedUseQuery } from '@reduxjs/toolkit/query/react';
import { readKey, type Client } from '@/services/api';
import { toFailure, type Failure } from '@/services/failure';
import { useStoreState } from '@/store/hooks';

export interface Read<Data> {
  /** The latest reply, or the saved one until it comes. Undefined while there is neither. */
  data: Data | undefined;
  /** Why there is no data. Null while it may still come. */
  failure: Failure | null;
  /** Set while saved data is shown because the server could not be reached. */
  savedAt: Instant | null;
  refresh(): Promise<unknown>;
}

interface Query<Data> {
  currentData?: Data;
  error?: Failure | SerializedError;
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
  const saved = useStoreState(state => state.savedReads[key]);
  const failure = query.error ? toFailure(query.error) : null;
  const known = query.currentData ?? (saved?.data as Data | undefined);
  // A refusal is the server's last word, so it replaces whatever was saved.
  const data = failure?.kind === 'refused' ? undefined : known;
  return {
    data,
    failure: data || query.isFetching ? null : failure,
    savedAt: data && failure && saved ? saved.savedAt : null,
    refresh: query.refetch,
  };
}

import type { Page } from '@installbay/domain/paging';
import type { UnknownAction } from '@reduxjs/toolkit';
import {
  createApi,
  type EndpointBuilder,
  type InfiniteQueryDefinition,
  type MutationDefinition,
  type QueryDefinition,
} from '@reduxjs/toolkit/query/react';
import { sendRequest, type ApiRequest } from './client';
import type { Failure } from './failure';

/**
 * Every read is `Data` and every write refreshes it, so no screen can be forgotten.
 * A read is also `Unanswered` while its last try has had no definite reply.
 */
const TAGS = ['Data', 'Unanswered', 'Me', 'Ahead'] as const;
type Tag = (typeof TAGS)[number];

export type Client = typeof sendRequest;
type Builder = EndpointBuilder<Client, Tag, 'api'>;
export type Cursor = string | null;

export interface Write<Input> {
  input: Input;
  idempotencyKey?: string;
}

export function readKey(endpointName: string, argument: unknown): string {
  return `${endpointName}(${JSON.stringify(argument)})`;
}

export const api = createApi({
  baseQuery: sendRequest,
  tagTypes: TAGS,
  // By default, one request that hangs would hold back every refresh.
  invalidationBehavior: 'immediately',
  refetchOnMountOrArgChange: true,
  serializeQueryArgs: ({ endpointName, queryArgs }) =>
    readKey(endpointName, queryArgs),
  endpoints: () => ({}),
});

export function refreshEverything(): UnknownAction {
  return api.util.invalidateTags(['Data', 'Me']);
}

export function tagsOfRead(_result: unknown, failure?: Failure): Tag[] {
  return failure && failure.kind !== 'refused'
    ? ['Data', 'Unanswered']
    : ['Data'];
}

/** An endpoint for `useRead`. */
export function read<Result, Argument>(
  build: Builder,
  request: (argument: Argument) => ApiRequest,
): QueryDefinition<Argument, Client, Tag, Result, 'api'> {
  return build.query<Result, Argument>({
    query: request,
    providesTags: tagsOfRead,
  });
}

/** An endpoint for `useList`. */
export function list<Result extends Page<unknown>, Filter>(
  build: Builder,
  request: (filter: Filter) => ApiRequest,
): InfiniteQueryDefinition<Filter, Cursor, Client, Tag, Result, 'api'> {
  return build.infiniteQuery<Result, Filter, Cursor>({
    infiniteQueryOptions: {
      initialPageParam: null,
      getNextPageParam: page => page.nextCursor,
    },
    query({ queryArg, pageParam }) {
      const { url, params } = request(queryArg);
      return { url, params: { ...params, cursor: pageParam } };
    },
    providesTags: tagsOfRead,
    // Otherwise opening it again would fetch every page that was ever scrolled to.
    keepUnusedDataFor: 0,
  });
}

/** An endpoint for `useSave` and `useForm`. Once it is saved, what it `outdates` is read again. */
export function write<Result, Input>(
  build: Builder,
  request: (input: Input) => ApiRequest,
  outdates: (input: Input) => Tag = () => 'Data',
): MutationDefinition<Write<Input>, Client, Tag, Result, 'api'> {
  return build.mutation<Result, Write<Input>>({
    query: ({ input, idempotencyKey }) => ({
      data: {},
      ...request(input),
      idempotencyKey,
    }),
    invalidatesTags(_result, failure, { input }) {
      if (!failure) {
        return [outdates(input)];
      }
      // A refusal refreshes too, as it often means that the screen was out of date.
      return failure.kind === 'unreachable' ? [] : ['Data'];
    },
  });
}

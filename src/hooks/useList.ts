import type { Page } from '@installbay/domain/paging';
import type {
  InfiniteData,
  SkipToken,
  TypedUseInfiniteQuery,
} from '@reduxjs/toolkit/query/react';
import { useMemo } from 'react';
import { readKey, type Client, type Cursor } from '@/services/api';
import { useWithSavedData, type Read } from './useRead';

/** `data` is the first page, which also carries a list's counts and totals. */
export interface List<FirstPage extends Page<unknown>> extends Read<FirstPage> {
  items: FirstPage['items'];
  hasMore: boolean;
  isLoadingMore: boolean;
  /** Left out while it could do nothing, because a `FlatList` reports its end only once. */
  loadMore?: () => void;
}

export function useList<Result extends Page<unknown>, Filter>(
  endpoint: {
    name: string;
    useInfiniteQuery: TypedUseInfiniteQuery<Result, Filter, Cursor, Client>;
  },
  filter: NoInfer<Filter> | SkipToken,
): List<Result> {
  const { useInfiniteQuery } = endpoint;
  const query = useInfiniteQuery(filter);
  const read = useWithSavedData<InfiniteData<Result, Cursor>>(
    readKey(endpoint.name, filter),
    query,
  );
  const pages = read.data?.pages;
  const items = useMemo(
    () => pages?.flatMap(page => page.items) ?? [],
    [pages],
  );

  const canLoadMore = query.hasNextPage && !query.isFetching && !query.isError;

  return {
    ...read,
    data: pages?.[0],
    items,
    hasMore: query.hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    loadMore: canLoadMore ? () => query.fetchNextPage() : undefined,
  };
}

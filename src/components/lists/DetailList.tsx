import type { Instant } from '@installbay/domain/days';
import type { ReactElement, ReactNode } from 'react';
import type { Read } from '@/hooks/useRead';
import { PagedList, type PagedListProps } from './PagedList';

export interface DetailPage {
  /** The read of the record that the header shows. */
  record: Read<unknown>;
  /** `savedAt` is for the hero's banner. */
  renderHeader(savedAt: Instant | null): ReactNode;
}

/** The list of a detail page. One banner and one pull serve both it and the record above it. */
export function DetailList<Item extends { id: string }>({
  record,
  renderHeader,
  list,
  ...listProps
}: DetailPage & Omit<PagedListProps<Item>, 'header'>): ReactElement {
  const refresh = (): Promise<unknown> =>
    Promise.all([record.refresh(), list.refresh()]);
  return (
    <PagedList
      {...listProps}
      list={{ ...list, refresh }}
      header={renderHeader(list.savedAt ?? record.savedAt)}
    />
  );
}

import type { ReactElement } from 'react';
import type { Read } from '@/hooks/useRead';
import { SavedDataBanner } from '../feedback/SavedDataBanner';
import { PagedList, type PagedListProps } from './PagedList';

interface Props<Item> extends PagedListProps<Item> {
  /** The read of the record that the list's header shows. */
  record: Read<unknown>;
}

/** The list of a detail page. One banner and one pull serve both it and the record above it. */
export function DetailList<Item extends { id: string }>({
  record,
  list,
  ...listProps
}: Props<Item>): ReactElement {
  const refresh = (): Promise<unknown> =>
    Promise.all([record.refresh(), list.refresh()]);
  return (
    <>
      <SavedDataBanner savedAt={list.savedAt ?? record.savedAt} />
      <PagedList {...listProps} list={{ ...list, refresh }} />
    </>
  );
}

import type { Page } from '@installbay/domain/paging';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import type { List } from '@/hooks/useList';
import { colors, sizes, spacing } from '@/theme';
import { AddButton } from '../buttons/AddButton';
import type { Action } from '../buttons/Button';
import {
  EmptyState,
  NoMatch,
  type EmptyStateProps,
} from '../feedback/EmptyState';
import { Pending } from '../feedback/Pending';
import { SectionTitle } from '../layout/SectionTitle';
import { useBottomInset } from '../layout/useBottomInset';
import { usePullToRefresh } from '../layout/usePullToRefresh';
import { ListCell, type ListLayout } from './ListCell';

export interface PagedListProps<Item> {
  list: List<Page<Item>>;
  layout: ListLayout;
  renderItem(item: Item): ReactElement;
  empty: EmptyStateProps;
  /** What was searched for, to repeat when nothing matches. */
  searched?: string;
  /** Scrolls with the list, and stays up in every state. */
  header?: ReactNode;
  /** Starts a titled section wherever its answer changes. */
  sectionOf?(item: Item): string;
  /** The gold add button, and the button of the empty state. False if it is not allowed. */
  add?: Action | false;
}

/** A list with all its states: loading, failed, empty, no match, and more to come. */
export function PagedList<Item extends { id: string }>({
  list,
  layout,
  renderItem,
  empty,
  searched,
  header,
  sectionOf,
  add,
}: PagedListProps<Item>): ReactElement {
  const { items } = list;
  const roomForAdd = add ? sizes.addButton + spacing.side : 0;
  const paddingBottom = useBottomInset() + roomForAdd + spacing.tight;
  const isEmpty = list.data !== undefined && items.length === 0 && !searched;

  function sectionAt(index: number): string | null {
    const item = items[index];
    return item ? (sectionOf?.(item) ?? '') : null;
  }

  function renderCell(item: Item, index: number): ReactElement {
    const section = sectionAt(index);
    const isFirst = section !== sectionAt(index - 1);
    return (
      <>
        {isFirst && section ? (
          <View style={styles.above}>
            <SectionTitle title={section} />
          </View>
        ) : null}
        <ListCell
          layout={layout}
          isFirst={isFirst}
          isLast={section !== sectionAt(index + 1)}
        >
          {renderItem(item)}
        </ListCell>
      </>
    );
  }

  function renderNothing(): ReactElement {
    if (!list.data) {
      return <Pending read={list} />;
    }
    return searched ? (
      <NoMatch search={searched} />
    ) : (
      <EmptyState action={add} {...empty} />
    );
  }

  return (
    <View style={styles.frame}>
      <FlatList
        data={items}
        keyExtractor={item => item.id}
        renderItem={({ item, index }) => renderCell(item, index)}
        ListHeaderComponent={
          header ? <View style={styles.above}>{header}</View> : null
        }
        ListEmptyComponent={renderNothing()}
        ListFooterComponent={
          list.hasMore ? (
            <ActivityIndicator
              animating={list.isLoadingMore}
              color={colors.brand}
            />
          ) : null
        }
        onEndReached={list.loadMore}
        // One screen ahead. Left out, it is two points.
        onEndReachedThreshold={1}
        refreshControl={usePullToRefresh(list.refresh)}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[styles.content, { paddingBottom }]}
      />
      {add && !isEmpty && <AddButton {...add} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: {
    flexGrow: 1,
    paddingTop: spacing.inside,
    paddingHorizontal: spacing.side,
  },
  above: { gap: spacing.between, marginBottom: spacing.between },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/theme';
import { FieldScroller } from './FieldScroller';
import { useBottomInset } from './useBottomInset';
import { usePullToRefresh } from './usePullToRefresh';

interface Props {
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

/** The part of a screen that scrolls. */
export function Body({ onRefresh, children }: Props): ReactElement {
  const paddingBottom = useBottomInset() + spacing.side;
  return (
    <FieldScroller
      refreshControl={usePullToRefresh(onRefresh)}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </FieldScroller>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.between,
    paddingTop: spacing.inside,
    paddingHorizontal: spacing.side,
  },
});

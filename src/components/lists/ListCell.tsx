import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, corners, spacing } from '@/theme';
import { Divider } from '../cards/Card';
import { TIMELINE_DOT } from './TimelineEntry';

/** `cards` stand apart. `rows` and `timeline` entries share one card. */
export type ListLayout = 'cards' | 'rows' | 'timeline';

interface Props {
  layout: ListLayout;
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** A virtualised list has no parent to draw a card, so each cell draws its own slice of one. */
export function ListCell({
  layout,
  isFirst,
  isLast,
  children,
}: Props): ReactElement {
  if (layout === 'cards') {
    return <View style={styles.apart}>{children}</View>;
  }
  return (
    <View
      style={[
        styles.slice,
        isFirst && styles.first,
        isLast && [styles.last, styles.apart],
      ]}
    >
      {layout === 'rows' && !isFirst && <Divider />}
      <View style={layout === 'timeline' && isFirst && styles.firstEntry}>
        {layout === 'timeline' && !isLast && <View style={styles.thread} />}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  apart: { marginBottom: spacing.between },
  slice: {
    paddingHorizontal: spacing.inside,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: corners.card,
    borderTopRightRadius: corners.card,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: corners.card,
    borderBottomRightRadius: corners.card,
  },
  firstEntry: { marginTop: spacing.inside },
  thread: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: TIMELINE_DOT / 2 - 1,
    width: 2,
    backgroundColor: colors.line,
  },
});

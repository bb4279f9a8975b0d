import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type FlexAlignType } from 'react-native';
import { spacing, type Spacing } from '@/theme';

interface Props {
  gap?: Spacing;
  align?: FlexAlignType;
  /** Takes the free space of its parent, and lets its text wrap or shorten. */
  grows?: boolean;
  children: ReactNode;
}

export function Column({
  gap = 'between',
  align,
  grows,
  children,
}: Props): ReactElement {
  return (
    <View
      style={[{ gap: spacing[gap], alignItems: align }, grows && styles.grows]}
    >
      {children}
    </View>
  );
}

interface RowProps extends Props {
  /** On a phone, a lone child that both grows and shrinks never wraps. Give it a `maxWidth` instead. */
  wraps?: boolean;
}

export function Row({
  gap = 'between',
  align = 'center',
  grows,
  wraps,
  children,
}: RowProps): ReactElement {
  return (
    <View
      style={[
        styles.row,
        { gap: spacing[gap], alignItems: align },
        grows && styles.grows,
        wraps && styles.wraps,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  grows: { flex: 1 },
  wraps: { flexWrap: 'wrap' },
});

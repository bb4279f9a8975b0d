import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/theme';
import { Row } from './Flex';
import { useBottomInset } from './useBottomInset';

interface Props {
  /** Shown above the buttons, where it cannot scroll out of sight. */
  notice?: ReactNode;
  children: ReactNode;
}

/** Keeps a screen's buttons under the thumb. */
export function Footer({ notice, children }: Props): ReactElement {
  const paddingBottom = useBottomInset() + spacing.between;
  return (
    <View style={[styles.footer, { paddingBottom }]}>
      {notice}
      <Row align="stretch">{children}</Row>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.between,
    paddingTop: spacing.between,
    paddingHorizontal: spacing.side,
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.card,
  },
});

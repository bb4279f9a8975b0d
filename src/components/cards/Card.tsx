import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, corners, depth, spacing } from '@/theme';
import { Touchable } from '../buttons/Touchable';

interface Props {
  /** For the card that overlaps a header. */
  isRaised?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  isRaised,
  onPress,
  style,
  children,
}: Props): ReactElement {
  const look = [styles.card, isRaised && styles.raised, style];
  if (onPress) {
    return (
      <Touchable onPress={onPress} style={look}>
        {children}
      </Touchable>
    );
  }
  return <View style={look}>{children}</View>;
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.between,
    padding: spacing.inside,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: corners.card,
    backgroundColor: colors.card,
    boxShadow: depth.resting,
  },
  raised: { borderColor: colors.card, boxShadow: depth.raised },
  divider: { height: 1, backgroundColor: colors.line },
});

import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, corners, depth, sizes, spacing } from '@/theme';
import { Glyph } from '../badges/Glyph';
import { useBottomInset } from '../layout/useBottomInset';
import type { Action } from './Button';
import { Touchable } from './Touchable';

export function AddButton({ label, onPress }: Action): ReactElement {
  const bottom = useBottomInset() + spacing.side;
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { bottom }]}
    >
      <Glyph icon={Plus} size={26} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.side,
    width: sizes.addButton,
    height: sizes.addButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.round,
    backgroundColor: colors.accent,
    boxShadow: depth.glowing,
  },
});

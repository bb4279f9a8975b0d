import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, type ColorName, type Tone } from '@/theme';
import { Glyph, type IconSource } from '../badges/Glyph';
import { IconTile } from '../badges/IconTile';
import { Touchable } from './Touchable';

interface Props {
  /** Only a screen reader says it. */
  label: string;
  icon: IconSource;
  /** Puts the icon on a tile. `glass` is the round one of the headers. */
  tone?: Tone;
  /** The colour of an icon with no tile. */
  color?: ColorName;
  onPress(): void;
}

export function IconButton({
  label,
  icon,
  tone,
  color,
  onPress,
}: Props): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.target}>
      {tone ? (
        <IconTile icon={icon} tone={tone} isRound={tone === 'glass'} />
      ) : (
        <Glyph icon={icon} color={color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

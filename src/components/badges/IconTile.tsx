import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, corners, sizes, tones, type Tone } from '@/theme';
import { Glyph, type IconSource } from './Glyph';

interface Props {
  icon: IconSource;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({
  icon,
  tone = 'neutral',
  size = sizes.tile,
  isRound,
}: Props): ReactElement {
  const { fill, ink } = tones[tone];
  const shape = {
    width: size,
    height: size,
    borderRadius: isRound ? corners.round : size * 0.3,
    backgroundColor: colors[fill],
  };
  return (
    <View style={[styles.tile, shape]}>
      <Glyph icon={icon} color={ink} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});

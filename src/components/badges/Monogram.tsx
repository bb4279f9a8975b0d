import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, corners, sizes } from '@/theme';
import { Text } from '../text/Text';
import { Glyph, type IconSource } from './Glyph';

interface Props {
  /** A name to take initials from, or an icon. */
  of: string | IconSource;
  /** `row` sits in a list. `person` and `record` have a gold edge and sit on a header. */
  look?: 'row' | 'person' | 'record';
}

function initialsOf(name: string): string {
  const words = name.split(/\s+/).filter(Boolean).slice(0, 2);
  return words
    .map(word => [...word][0])
    .join('')
    .toUpperCase();
}

export function Monogram({ of, look = 'row' }: Props): ReactElement {
  return (
    <View
      aria-hidden
      style={[styles.monogram, look !== 'row' && styles.edged, styles[look]]}
    >
      {typeof of === 'string' ? (
        <Text
          variant={look === 'row' ? 'strong' : 'title'}
          allowFontScaling={false}
        >
          {initialsOf(of)}
        </Text>
      ) : (
        <Glyph icon={of} size={30} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  monogram: { alignItems: 'center', justifyContent: 'center', aspectRatio: 1 },
  edged: {
    borderWidth: 3,
    borderColor: colors.accent,
    backgroundColor: colors.card,
  },
  row: {
    width: sizes.tile,
    borderRadius: corners.input,
    backgroundColor: colors.brandTint,
  },
  person: { width: 52, borderRadius: corners.round },
  record: { width: 64, borderRadius: 18 },
});

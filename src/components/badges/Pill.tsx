import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, corners, tones, type Tone } from '@/theme';
import { Text } from '../text/Text';

interface Props {
  label: string;
  tone?: Tone;
}

export function Pill({ label, tone = 'neutral' }: Props): ReactElement {
  const { fill, ink } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: colors[fill] }]}>
      <Text variant="small" color={ink} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    borderRadius: corners.round,
    paddingHorizontal: 9,
    paddingVertical: 3,
  },
});

import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { spacing, type Tone } from '@/theme';
import type { IconSource } from '../badges/Glyph';
import { IconTile } from '../badges/IconTile';
import { Row } from '../layout/Flex';
import { Text } from '../text/Text';
import { Card } from './Card';

const LONGEST_LARGE_FIGURE = 8;
const LABEL_LETTER_WIDTH = 9;

interface Props {
  icon: IconSource;
  tone?: Tone;
  label: string;
  value: string;
  caption?: string;
  onPress?: () => void;
}

/** Half a row wide. Put two in a `Row` that stretches. */
export function FigureTile({
  icon,
  tone,
  label,
  value,
  caption,
  onPress,
}: Props): ReactElement {
  // The label moves under the icon rather than break a word.
  const { fontScale } = useWindowDimensions();
  const longestWord = Math.max(...label.split(' ').map(word => word.length));
  const flexBasis = longestWord * LABEL_LETTER_WIDTH * fontScale;
  return (
    <Card onPress={onPress} style={styles.tile}>
      <Row gap="small" wraps>
        <IconTile icon={icon} tone={tone} size={32} />
        <Text variant="label" style={[styles.label, { flexBasis }]}>
          {label}
        </Text>
      </Row>
      <Text
        variant={value.length > LONGEST_LARGE_FIGURE ? 'heading' : 'figure'}
      >
        {value}
      </Text>
      {caption ? <Text variant="secondary">{caption}</Text> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: spacing.tight },
  label: { flexGrow: 1, maxWidth: '100%' },
});

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, type Tone } from '@/theme';
import { Glyph, type IconSource } from '../badges/Glyph';
import { IconTile } from '../badges/IconTile';
import { Touchable } from '../buttons/Touchable';
import { Row } from '../layout/Flex';
import { Text } from '../text/Text';
import { useIsLargeText } from '../text/useIsLargeText';

export interface RecordRowProps {
  icon?: IconSource;
  tone?: Tone;
  /** In place of an icon, such as a monogram or a time. */
  leading?: ReactNode;
  title: string | ReactElement;
  subtitle?: string | null;
  /** Pills or figures at the far end. Without any, a row that opens something shows a chevron. */
  trailing?: ReactNode;
  /** A control of its own, kept outside the row's target. */
  control?: ReactNode;
  onPress?: () => void;
}

export function RecordRow({
  icon,
  tone,
  leading,
  title,
  subtitle,
  trailing,
  control,
  onPress,
}: RecordRowProps): ReactElement {
  const fit = useIsLargeText() ? wrapping : oneLine;
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View style={[styles.words, fit.words]}>
        {typeof title === 'string' ? (
          <Text variant="heading" numberOfLines={2}>
            {title}
          </Text>
        ) : (
          title
        )}
        {subtitle ? (
          <Text variant="secondary" numberOfLines={3}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing && (
        <View style={[styles.trailing, fit.trailing]}>{trailing}</View>
      )}
      {onPress && !trailing && !control && (
        <Glyph icon={ChevronRight} color="inputEdge" />
      )}
    </>
  );
  return (
    <Row gap="tight">
      {onPress ? (
        <Touchable onPress={onPress} style={[styles.row, fit.row]}>
          {content}
        </Touchable>
      ) : (
        <View style={[styles.row, fit.row]}>{content}</View>
      )}
      {control}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.between,
    minHeight: sizes.target,
    paddingVertical: 10,
  },
  words: { gap: spacing.hair },
  trailing: { alignItems: 'flex-end', gap: spacing.hair },
});

const oneLine = StyleSheet.create({
  row: { flexWrap: 'nowrap' },
  words: { flex: 1 },
  trailing: { maxWidth: '55%' },
});

/** With large text, a wide amount or pill moves under the title rather than squeeze it. */
const wrapping = StyleSheet.create({
  row: { flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: spacing.tight },
  words: { flexGrow: 1, flexBasis: '40%' },
  trailing: { maxWidth: '100%' },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, type Tone } from '@/theme';
import { dotted } from '@/utils/dotted';
import type { IconSource } from '../badges/Glyph';
import { IconTile } from '../badges/IconTile';
import { Touchable } from '../buttons/Touchable';
import { Text } from '../text/Text';

export const TIMELINE_DOT = 32;

interface Props {
  icon: IconSource;
  tone?: Tone;
  title: string;
  /** When, who and the like, shown on one line. Empty ones are left out. */
  details: (string | null | undefined)[];
  /** What someone wrote, such as a reason. */
  note?: string | null;
  onPress?: () => void;
}

/** One entry of a `PagedList` in the `timeline` layout, which draws the line between them. */
export function TimelineEntry({
  icon,
  tone,
  title,
  details,
  note,
  onPress,
}: Props): ReactElement {
  const content = (
    <>
      <IconTile icon={icon} tone={tone} size={TIMELINE_DOT} isRound />
      <View style={styles.words}>
        <Text variant="heading">{title}</Text>
        <Text variant="secondary">{dotted(...details)}</Text>
        {note ? <Text>{note}</Text> : null}
      </View>
    </>
  );
  if (onPress) {
    return (
      <Touchable onPress={onPress} style={styles.entry}>
        {content}
      </Touchable>
    );
  }
  return (
    <View accessible style={styles.entry}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: {
    flexDirection: 'row',
    gap: spacing.between,
    minHeight: sizes.target,
    paddingBottom: spacing.between,
  },
  words: { flex: 1, marginTop: -spacing.hair },
});

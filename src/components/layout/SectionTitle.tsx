import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '@/theme';
import type { Action } from '../buttons/Button';
import { Touchable } from '../buttons/Touchable';
import { Text } from '../text/Text';

interface Props {
  title: string;
  /** A figure at the far end, such as a total. */
  note?: string;
  action?: Action;
}

export function SectionTitle({ title, note, action }: Props): ReactElement {
  return (
    <View style={[styles.line, action && styles.lineWithAction]}>
      <Text
        role="heading"
        variant="label"
        color="accentText"
        style={styles.title}
      >
        {title}
      </Text>
      {note ? <Text variant="control">{note}</Text> : null}
      {action && (
        <Touchable
          aria-label={`${action.label}: ${title}`}
          onPress={action.onPress}
          style={styles.action}
        >
          <Text variant="control">{action.label}</Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.between,
    marginTop: spacing.tight,
    marginBottom: -spacing.hair,
    paddingHorizontal: spacing.hair,
  },
  // The action's target reaches into the gaps above and below, so the line looks no taller.
  lineWithAction: { marginTop: -spacing.between, marginBottom: -spacing.side },
  title: { flex: 1, letterSpacing: 1 },
  action: {
    minHeight: sizes.target,
    minWidth: sizes.target,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FieldBinding } from '@/hooks/useForm';
import { colors, corners, sizes, spacing } from '@/theme';
import { Touchable } from '../buttons/Touchable';
import { Column } from '../layout/Flex';
import { Text } from '../text/Text';

interface Props extends FieldBinding<boolean> {
  label: string;
  hint?: string;
  isDisabled?: boolean;
}

/** The whole row is the target: the system's own switch is smaller than 48 points. */
export function SwitchRow({
  label,
  hint,
  error,
  value,
  onChange,
  isDisabled,
}: Props): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={error ?? hint}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Column gap="hair" grows>
        <Text variant="heading">{label}</Text>
        {hint ? <Text variant="secondary">{hint}</Text> : null}
        {error ? (
          <Text variant="control" color="danger">
            {error}
          </Text>
        ) : null}
      </Column>
      <View
        style={[
          styles.track,
          value && styles.on,
          isDisabled && styles.disabled,
        ]}
      >
        <View style={styles.knob} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.between,
    minHeight: sizes.target,
  },
  track: {
    width: 50,
    padding: 3,
    borderRadius: corners.round,
    backgroundColor: colors.inputEdge,
  },
  on: { alignItems: 'flex-end', backgroundColor: colors.brand },
  disabled: { opacity: 0.4 },
  knob: {
    width: 24,
    height: 24,
    borderRadius: corners.round,
    backgroundColor: colors.card,
  },
});

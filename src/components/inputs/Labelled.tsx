import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../text/Text';

export interface LabelledProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A label above any input, and its error or its hint below. */
export function Labelled({
  label,
  hint,
  error,
  children,
}: LabelledProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        // On a phone, `Text` ignores `aria-live`.
        <View accessible role="alert" aria-live="polite">
          <Text variant="control" color="danger">
            {error}
          </Text>
        </View>
      ) : null}
      {hint && !error ? <Text variant="secondary">{hint}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });

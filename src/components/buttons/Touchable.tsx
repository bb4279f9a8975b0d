import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { motion } from '@/theme';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

/** The base of everything that can be tapped. */
export function Touchable({
  style,
  onPress,
  role = 'button',
  ...props
}: Props): ReactElement {
  const isStill = useReducedMotion();
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [
        style,
        pressed && styles.dimmed,
        pressed && !isStill && styles.shrunk,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.8 },
  shrunk: { transform: [{ scale: motion.pressScale }] },
});

import Check from 'lucide-react-native/icons/check';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { colors, corners, spacing } from '@/theme';
import { Glyph } from '../badges/Glyph';

export function SuccessMark(): ReactElement {
  const scale = useSharedValue(0.4);
  const spring = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));
  useEffect(() => {
    scale.set(withSpring(1, { duration: 500, dampingRatio: 0.55 }));
  }, [scale]);
  return (
    <Animated.View style={[styles.halo, spring]}>
      <View style={styles.disc}>
        <Glyph icon={Check} size={44} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  halo: {
    marginTop: spacing.side,
    padding: spacing.between,
    borderRadius: corners.round,
    backgroundColor: colors.accentHalo,
  },
  disc: {
    padding: 20,
    borderRadius: corners.round,
    backgroundColor: colors.accent,
  },
});

import { useId, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import { colors } from '@/theme';

/** Navy with a gold glow. It fills its parent, unless `frame` places it. */
export function BrandBackdrop({ frame }: { frame?: ViewStyle }): ReactElement {
  const id = useId();
  return (
    <View aria-hidden style={[styles.backdrop, frame]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={`${id}ground`} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors.brand} />
            <Stop offset="0.5" stopColor={colors.brandLight} />
            <Stop offset="1" stopColor={colors.brandDark} />
          </LinearGradient>
          <RadialGradient id={`${id}glow`}>
            <Stop offset="0" stopColor={colors.accent} stopOpacity={0.32} />
            <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id}ground)`} />
        <Circle cx="94%" cy={36} r={180} fill={`url(#${id}glow)`} />
      </Svg>
    </View>
  );
}

/** Gold, for the one thing on a screen that should be tapped first. */
export function AccentBackdrop(): ReactElement {
  const id = useId();
  return (
    <View aria-hidden style={styles.backdrop}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors.accentLight} />
            <Stop offset="1" stopColor={colors.accentDark} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    pointerEvents: 'none',
  },
});

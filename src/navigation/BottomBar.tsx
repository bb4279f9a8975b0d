import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { Text, Touchable } from '@/components';
import { colors, corners, motion, spacing } from '@/theme';

const ICON_SIZE = 24;

export function BottomBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const tabPercent = 100 / state.routes.length;
  const dotPercent = tabPercent * state.index;
  const slide = useAnimatedStyle(() => ({
    left: withTiming(`${dotPercent}%`, { duration: motion.tabMilliseconds }),
  }));

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <Animated.View
        style={[styles.dotLane, { width: `${tabPercent}%` }, slide]}
      >
        <View style={styles.dot} />
      </Animated.View>
      {state.routes.map((route, index) => {
        const focused = index === state.index;
        const { title, tabBarIcon } = descriptors[route.key]?.options ?? {};
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={title}
            aria-selected={focused}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}
          >
            {tabBarIcon?.({ focused, size: ICON_SIZE, color: colors.brand })}
            {/* Five labels share the width, so they keep their size, as the system's own tab bars do. */}
            <View style={styles.label}>
              <Text
                variant={focused ? 'small' : 'caption'}
                numberOfLines={1}
                allowFontScaling={false}
              >
                {title}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.card,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.hair,
    paddingTop: spacing.inside,
    paddingBottom: spacing.small,
  },
  // A long word, such as Renovaciones, borrows the gaps beside its neighbours' labels.
  label: {
    alignSelf: 'stretch',
    alignItems: 'center',
    marginHorizontal: -spacing.small,
  },
  dotLane: { position: 'absolute', top: 5, alignItems: 'center' },
  dot: {
    width: 6,
    height: 6,
    borderRadius: corners.round,
    backgroundColor: colors.accent,
  },
});

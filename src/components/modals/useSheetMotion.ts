import { useEffect } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { motion } from '@/theme';

const CLOSING_DISTANCE = 80;
/** In points a second. */
const CLOSING_SPEED = 800;
const RISE = {
  duration: motion.sheetMilliseconds,
  easing: Easing.out(Easing.cubic),
};

interface SheetMotion {
  position: AnimatedStyle<ViewStyle>;
  drag: ReturnType<typeof usePanGesture>;
}

/** A sheet rises as it opens, follows a finger down, and closes after a long drag or a flick. */
export function useSheetMotion(onClose: () => void): SheetMotion {
  const drop = useSharedValue(useWindowDimensions().height / 2);
  useEffect(() => {
    drop.set(withTiming(0, RISE));
  }, [drop]);

  const position = useAnimatedStyle(() => ({
    transform: [{ translateY: drop.get() }],
  }));
  const drag = usePanGesture({
    testID: 'sheet-drag',
    onUpdate: ({ translationY }) => {
      drop.set(Math.max(translationY, 0));
    },
    onDeactivate: ({ translationY, velocityY, canceled }) => {
      const isClosing =
        translationY > CLOSING_DISTANCE || velocityY > CLOSING_SPEED;
      if (isClosing && !canceled) {
        scheduleOnRN(onClose);
      }
      // Also after asking to close, as its owner may keep it open.
      drop.set(withTiming(0, RISE));
    },
  });
  return { position, drag };
}

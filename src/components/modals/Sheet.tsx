import {
  useContext,
  useEffect,
  useLayoutEffect,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHandler,
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, corners, motion, sizes, spacing } from '@/theme';
import { Coverable, CoverContext } from '../layout/Coverable';
import { FieldScroller } from '../layout/FieldScroller';
import { Text } from '../text/Text';

interface Props {
  title: string;
  onClose(): void;
  /** Stays under the content, and above the keyboard. */
  footer?: ReactNode;
  /** For content that scrolls by itself: the sheet is tall, and adds no padding. */
  holdsList?: boolean;
  children: ReactNode;
}

/**
 * Open while it is rendered. It leaves with no animation, because iOS
 * will not show the next sheet while another is still on its way out.
 */
export function Sheet({
  title,
  onClose,
  footer,
  holdsList,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const isCovered = useContext(CoverContext) !== null;
  const drop = useSharedValue(useWindowDimensions().height / 2);
  const rise = useAnimatedStyle(() => ({
    transform: [{ translateY: drop.get() }],
  }));
  useEffect(() => {
    drop.set(
      withTiming(0, {
        duration: motion.sheetMilliseconds,
        easing: Easing.out(Easing.cubic),
      }),
    );
  }, [drop]);
  // KeyboardAvoidingView makes no room for a keyboard that was already open.
  useLayoutEffect(() => {
    if (Keyboard.isVisible()) {
      Keyboard.dismiss();
    }
  }, []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={isCovered ? BackHandler.exitApp : onClose}
    >
      <Coverable>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-bottom}
          style={styles.scrim}
        >
          <Pressable
            role="button"
            aria-label={t('common.close')}
            onPress={onClose}
            style={[styles.outside, { minHeight: top + sizes.target }]}
          />
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[
              styles.sheet,
              holdsList && styles.tall,
              { paddingBottom: bottom },
              rise,
            ]}
          >
            <View style={styles.handle} />
            <Text role="heading" variant="title" style={styles.title}>
              {title}
            </Text>
            {holdsList ? (
              children
            ) : (
              <FieldScroller contentContainerStyle={styles.padded}>
                {children}
              </FieldScroller>
            )}
            {footer && <View style={styles.padded}>{footer}</View>}
          </Animated.View>
        </KeyboardAvoidingView>
      </Coverable>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  outside: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: corners.sheet,
    borderTopRightRadius: corners.sheet,
    backgroundColor: colors.card,
  },
  tall: { height: '80%' },
  handle: {
    alignSelf: 'center',
    width: 44,
    height: 5,
    marginTop: 10,
    borderRadius: corners.round,
    backgroundColor: colors.mutedOnBrand,
  },
  title: { paddingHorizontal: spacing.side, paddingVertical: spacing.inside },
  padded: {
    gap: spacing.between,
    paddingHorizontal: spacing.side,
    paddingBottom: spacing.between,
  },
});

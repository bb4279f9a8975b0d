import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, corners, sizes, spacing } from '@/theme';
import { FieldScroller } from '../layout/FieldScroller';
import { Screen } from '../layout/Screen';
import { Text } from '../text/Text';
import { SheetWindow } from './SheetWindow';
import { useSheetMotion } from './useSheetMotion';

interface Props {
  title: string;
  onClose(): void;
  /** Stays under the content, and above the keyboard. */
  footer?: ReactNode;
  /** For a list, which scrolls and clears the home bar by itself: the sheet is tall, and adds no padding. */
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
  const { position, drag } = useSheetMotion(onClose);
  // KeyboardAvoidingView makes no room for a keyboard that was already open.
  useLayoutEffect(() => {
    if (Keyboard.isVisible()) {
      Keyboard.dismiss();
    }
  }, []);

  return (
    <SheetWindow onClose={onClose}>
      <Screen background="scrim">
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={() => onClose()}
          style={[styles.outside, { minHeight: top + sizes.target }]}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            holdsList ? styles.tall : { paddingBottom: bottom },
            position,
          ]}
        >
          <GestureDetector gesture={drag}>
            <View collapsable={false}>
              <View style={styles.handle} />
              <Text role="heading" variant="title" style={styles.title}>
                {title}
              </Text>
            </View>
          </GestureDetector>
          {holdsList ? (
            children
          ) : (
            <FieldScroller contentContainerStyle={styles.padded}>
              {children}
            </FieldScroller>
          )}
          {footer && <View style={styles.padded}>{footer}</View>}
        </Animated.View>
      </Screen>
    </SheetWindow>
  );
}

const styles = StyleSheet.create({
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

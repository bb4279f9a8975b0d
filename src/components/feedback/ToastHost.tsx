import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStoreDispatch, useStoreState } from '@/store/hooks';
import { toastHidden } from '@/store/toast.slice';
import { corners, depth, motion, spacing } from '@/theme';
import { Notice } from './Notice';

/** Shows at the top, clear of the keyboard and of the buttons under the thumb. */
export function ToastHost(): ReactElement | null {
  const dispatch = useStoreDispatch();
  const message = useStoreState(state => state.toast.message);
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!message) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(
      () => dispatch(toastHidden()),
      motion.toastMilliseconds,
    );
    return () => clearTimeout(timer);
  }, [dispatch, message]);

  return (
    message && (
      <View style={[styles.toast, { top: top + spacing.between }]}>
        <Notice tone={message.tone} title={message.text} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.side,
    right: spacing.side,
    borderRadius: corners.input,
    boxShadow: depth.raised,
    pointerEvents: 'none',
  },
});

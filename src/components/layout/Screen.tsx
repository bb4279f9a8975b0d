import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { colors, type ColorName } from '@/theme';
import { useBottomInset } from './useBottomInset';

interface Props {
  background?: ColorName;
  children: ReactNode;
}

export function Screen({ background = 'page', children }: Props): ReactElement {
  const bottomInset = useBottomInset();
  return (
    // Android draws edge to edge, so it needs the padding as much as iOS does.
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so the room left for that is given back.
      keyboardVerticalOffset={-bottomInset}
      style={[styles.screen, { backgroundColor: colors[background] }]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });

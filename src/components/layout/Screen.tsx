import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { colors, type ColorName } from '@/theme';

interface Props {
  background?: ColorName;
  children: ReactNode;
}

export function Screen({ background = 'page', children }: Props): ReactElement {
  return (
    // Android draws edge to edge, so it needs the padding as much as iOS does.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { backgroundColor: colors[background] }]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });

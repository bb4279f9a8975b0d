import { LOGO_SVG } from '@installbay/domain/logo';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { colors } from '@/theme';

export function Logo({ size = 84 }: { size?: number }): ReactElement {
  return (
    <View aria-hidden style={[styles.edge, { borderRadius: size * 0.24 }]}>
      <SvgXml xml={LOGO_SVG} width={size} height={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  edge: { borderWidth: 1, borderColor: colors.glassEdge },
});

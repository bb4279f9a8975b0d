import type Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors, sizes, type ColorName } from '@/theme';

export type IconSource = typeof Check;

interface Props {
  icon: IconSource;
  color?: ColorName;
  size?: number;
}

export function Glyph({
  icon: Icon,
  color = 'brand',
  size = sizes.icon,
}: Props): ReactElement {
  return (
    <View aria-hidden>
      <Icon color={colors[color]} size={size} />
    </View>
  );
}

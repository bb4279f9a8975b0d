import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing, type ColorName } from '@/theme';
import { BrandBackdrop } from '../brand/Backdrops';
import { IconButton } from '../buttons/IconButton';
import { useIsTab } from '../layout/useBottomInset';
import { Text } from '../text/Text';

/** A glowing header and the `Hero` under it each show their part of one backdrop this high. */
export const GLOW_HEIGHT = 420;

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** A form closes and a page goes back. A tab has no way out. */
  exit?: 'back' | 'close';
  /** Before the title of a tab, such as a monogram. */
  leading?: ReactNode;
  /** Icon buttons in the `glass` tone. */
  actions?: ReactNode;
  /** For a screen that goes on with a `Hero`. */
  glows?: boolean;
  background?: ColorName;
  /** Under the title, such as a search box. */
  children?: ReactNode;
}

export function Header({
  title,
  subtitle,
  exit = 'back',
  leading,
  actions,
  glows,
  background = 'brand',
  children,
}: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const isTab = useIsTab();
  return (
    <View
      style={[
        styles.header,
        { paddingTop: top, backgroundColor: colors[background] },
      ]}
    >
      {glows && <BrandBackdrop frame={{ height: GLOW_HEIGHT }} />}
      <View style={styles.bar}>
        {!isTab && (
          <IconButton
            label={t(`common.${exit}`)}
            icon={exit === 'back' ? ChevronLeft : X}
            tone="glass"
            onPress={navigation.goBack}
          />
        )}
        {leading && <View style={styles.leading}>{leading}</View>}
        <View style={styles.titles}>
          <Text
            role="heading"
            variant="title"
            color="onBrand"
            numberOfLines={1}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="secondary" color="mutedOnBrand" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions}
      </View>
      {children && <View style={styles.below}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { overflow: 'hidden' },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tight,
    minHeight: sizes.headerBar,
    paddingHorizontal: spacing.between,
  },
  leading: { paddingHorizontal: spacing.tight },
  titles: { flex: 1, paddingHorizontal: spacing.tight },
  below: { paddingHorizontal: spacing.side, paddingBottom: spacing.inside },
});

import ExternalLink from 'lucide-react-native/icons/external-link';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Glyph, IconTile, Text, Touchable } from '@/components';
import { useOutsideApps } from '@/hooks/useOutsideApps';
import { useConfig } from '@/platform/environment';
import { colors, corners, spacing } from '@/theme';

/** For people who installed this app to follow their own vehicle. */
export function TrackingAppPointer(): ReactElement {
  const { t } = useTranslation();
  const { openAddress } = useOutsideApps();
  const { trackingAppUrl } = useConfig();
  return (
    <Touchable
      onPress={() => openAddress(trackingAppUrl)}
      style={styles.pointer}
    >
      <IconTile icon={MapPin} tone="glass" isRound />
      <Column gap="hair" grows>
        <Text variant="heading" color="onBrand">
          {t('explore.trackingApp')}
        </Text>
        <Text variant="secondary" color="mutedOnBrand">
          {t('explore.trackingAppHint')}
        </Text>
      </Column>
      <Glyph icon={ExternalLink} color="onBrand" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pointer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.between,
    padding: spacing.between,
    borderWidth: 1,
    borderColor: colors.glassEdge,
    borderRadius: corners.card,
    backgroundColor: colors.brand,
  },
});

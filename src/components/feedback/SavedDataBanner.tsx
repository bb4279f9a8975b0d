import type { Instant } from '@installbay/domain/days';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDates } from '@/hooks/useDates';
import { useFormat } from '@/i18n/wording';
import { colors, spacing } from '@/theme';
import { Glyph } from '../badges/Glyph';
import { Text } from '../text/Text';

/** Goes right under the header of every screen that reads. */
export function SavedDataBanner({
  savedAt,
}: {
  savedAt: Instant | null;
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { today, dayOf } = useDates();
  if (!savedAt) {
    return null;
  }
  const day = dayOf(savedAt);
  const time = day === today ? format.time(savedAt) : format.shortDay(day);
  return (
    <View accessible aria-live="polite" style={styles.banner}>
      <Glyph icon={CloudOff} color="accentText" size={18} />
      <Text variant="control" color="accentText" style={styles.title}>
        {t('common.viewingSavedData')}
      </Text>
      <Text variant="control" color="accentText">
        {t('common.savedFrom', { time })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.side,
    paddingVertical: 10,
    backgroundColor: colors.accentTint,
  },
  title: { flex: 1 },
});

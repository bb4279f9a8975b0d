import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme';
import { Glyph } from '../badges/Glyph';

interface Props {
  from: ReactElement;
  to: ReactElement;
}

/** What a step will turn into what, for the far end of a row in a confirm sheet. */
export function Change({ from, to }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.change}>
      {from}
      <View accessible role="img" aria-label={t('common.becomes')}>
        <Glyph icon={ArrowRight} size={14} />
      </View>
      {to}
    </View>
  );
}

const styles = StyleSheet.create({
  change: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.tight,
    maxWidth: '100%',
  },
});

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Column, Glyph, IconTile, Row, Text } from '@/components';
import { useStack } from '@/navigation/useStack';
import { colors } from '@/theme';
import { useWaitingBatch } from './receive/useBatch';

/** A storekeeper's main action: start a batch, or go on with the one that was left. */
export function ReceiveCard(): ReactElement {
  const { t } = useTranslation();
  const stack = useStack();
  const waiting = useWaitingBatch();
  return (
    <Card style={styles.card} onPress={() => stack.push('Receive')}>
      <Row>
        <IconTile icon={PackagePlus} tone="brand" size={52} />
        <Column gap="hair" grows>
          <Text variant="title">
            {t(waiting ? 'stock.home.resume' : 'stock.receiveStock')}
          </Text>
          <Text variant="strong">
            {waiting
              ? t('stock.home.resumeHint', { product: waiting.product })
              : t('stock.home.receiveHint')}
          </Text>
        </Column>
        <Glyph icon={ChevronRight} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.accent, borderColor: colors.accent },
});

import {
  lineKey,
  tally,
  type BatchLine,
  type Findings,
} from '@installbay/domain/stock/batch';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { ListCell, Notice, SectionTitle } from '@/components';
import { spacing } from '@/theme';
import { dotted } from '@/utils/dotted';
import { BatchRow, type BatchRowProps } from './BatchRow';

/** In screens, counting the one in view. Each scan shifts every row that is drawn. */
const DRAWN_HEIGHT = 7;

interface Props extends Omit<BatchRowProps, 'line' | 'known'> {
  lines: BatchLine[];
  findings: Findings;
  /** While the batch is being saved, a change to it would be lost. */
  isFrozen: boolean;
  header: ReactNode;
}

// A scan draws its own row and not its neighbours again, so their handlers must not hold the lines.
const KeptRow = memo(
  BatchRow,
  (before, after) => before.line === after.line && before.known === after.known,
);

export function BatchList({
  lines,
  findings,
  isFrozen,
  header,
  ...row
}: Props): ReactElement {
  const { t } = useTranslation();
  const totals = tally(lines, findings).map(({ state, total }) =>
    t(`stock.batch.tally.${state}`, { total }),
  );
  return (
    <FlatList
      data={lines}
      keyExtractor={lineKey}
      windowSize={DRAWN_HEIGHT}
      renderItem={({ item, index }) => (
        <ListCell
          layout="rows"
          isFirst={index === 0}
          isLast={index === lines.length - 1}
        >
          <KeptRow {...row} line={item} known={findings.get(lineKey(item))} />
        </ListCell>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {lines.length > 0 && (
            <SectionTitle
              title={t('stock.batch.lines', { count: lines.length })}
              note={dotted(...totals)}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        <Notice
          tone="neutral"
          icon={ScanLine}
          title={t('stock.batch.emptyTitle')}
          detail={t('stock.batch.emptyMessage', { context: row.kind })}
        />
      }
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      style={isFrozen && styles.frozen}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  frozen: { opacity: 0.5, pointerEvents: 'none' },
  content: { paddingHorizontal: spacing.side },
  header: { gap: spacing.between, paddingVertical: spacing.between },
});

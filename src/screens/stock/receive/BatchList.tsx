import {
  lineKey,
  linesToReview,
  tally,
  type BatchLine,
  type Findings,
} from '@installbay/domain/stock/batch';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { memo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { ListCell, Notice, SectionTitle, Segments } from '@/components';
import { spacing } from '@/theme';
import { dotted } from '@/utils/dotted';
import { BatchRow, type BatchRowProps } from './BatchRow';

/** In screens, counting the one in view. Each scan shifts every row that is drawn. */
const DRAWN_HEIGHT = 7;
/** In a longer batch, the few bad lines are hard to find by scrolling. */
const LINES_AT_A_GLANCE = 10;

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
  const [isReviewing, setIsReviewing] = useState(false);
  const toReview = linesToReview(lines, findings);
  const offersReview = lines.length > LINES_AT_A_GLANCE && toReview.length > 0;
  const shown = offersReview && isReviewing ? toReview : lines;
  const views = [
    { value: false, label: t('stock.all') },
    { value: true, label: t('stock.batch.toReview'), count: toReview.length },
  ];
  const totals = tally(lines, findings).map(({ state, total }) =>
    t(`stock.batch.tally.${state}`, { total }),
  );
  return (
    <FlatList
      data={shown}
      keyExtractor={lineKey}
      windowSize={DRAWN_HEIGHT}
      renderItem={({ item, index }) => (
        <ListCell
          layout="rows"
          isFirst={index === 0}
          isLast={index === shown.length - 1}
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
          {offersReview && (
            <Segments
              options={views}
              value={isReviewing}
              onChange={setIsReviewing}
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

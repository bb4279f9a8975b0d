import type { Home } from '@installbay/domain/home/types';
import type { QueueTotals } from '@installbay/domain/renewals/types';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Package from 'lucide-react-native/icons/package';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureTile, RECORD_ICONS, Row } from '@/components';
import { useDates } from '@/hooks/useDates';
import { useFormat } from '@/i18n/wording';
import { useStack } from '@/navigation/useStack';

export function RenewalTiles({
  renewals: { due, overdue },
}: {
  renewals: QueueTotals;
}): ReactElement {
  const { t } = useTranslation();
  const stack = useStack();
  const format = useFormat();
  return (
    <Row align="stretch">
      <FigureTile
        icon={RECORD_ICONS.renewal}
        tone="accent"
        label={t('renewals.state.due')}
        value={format.number(due.count)}
        caption={t('home.dueCaption', { count: due.count })}
        onPress={() => stack.push('RenewalList', { state: 'due' })}
      />
      <FigureTile
        icon={CalendarX}
        tone={overdue.count > 0 ? 'danger' : 'neutral'}
        label={t('renewals.state.overdue')}
        value={format.number(overdue.count)}
        caption={t('home.overdueCaption', { count: overdue.count })}
        onPress={() => stack.push('RenewalList', { state: 'overdue' })}
      />
    </Row>
  );
}

export function WorkTiles({
  jobsToday,
  stock,
}: Pick<Home, 'jobsToday' | 'stock'>): ReactElement {
  const { t } = useTranslation();
  const stack = useStack();
  const format = useFormat();
  const { today } = useDates();
  return (
    <Row align="stretch">
      {jobsToday && (
        <FigureTile
          icon={Wrench}
          label={t('home.jobsToday')}
          value={format.number(jobsToday.scheduled + jobsToday.completed)}
          caption={t('home.jobsCaption', { ...jobsToday })}
          onPress={() => stack.push('JobList', { day: today })}
        />
      )}
      {stock && (
        <FigureTile
          icon={Package}
          label={t('home.lowStock')}
          value={format.number(stock.low.length)}
          caption={t('home.lowStockCaption', { count: stock.low.length })}
          onPress={() => stack.push('StockLevels', { onlyLow: true })}
        />
      )}
    </Row>
  );
}

import { focusOf } from '@installbay/domain/home/focus';
import type { Home } from '@installbay/domain/home/types';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDates } from '@/hooks/useDates';
import { useSession } from '@/hooks/useSession';
import { useFormat } from '@/i18n/wording';
import { WorkDayFigures } from '@/screens/jobs/workDay/WorkDay';
import { StockFigures } from '@/screens/stock/StockHome';
import { HeadlineCard } from './HeadlineCard';
import { ReceivablesCard } from './ReceivablesCard';

/** The card that overlaps Home's header. */
export function LeadCard({ home }: { home: Home }): ReactElement {
  const focus = focusOf(home);
  if (focus === 'field' && home.work) {
    return <WorkDayFigures work={home.work} />;
  }
  if (focus === 'stock' && home.stock) {
    return <StockFigures stock={home.stock} />;
  }
  return home.receivables ? (
    <ReceivablesCard receivables={home.receivables} />
  ) : (
    <TodayCard />
  );
}

function TodayCard(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useDates();
  const { role } = useSession();
  return (
    <HeadlineCard
      icon={CalendarDays}
      label={t('common.today')}
      value={format.day(today)}
      caption={role.name}
    />
  );
}

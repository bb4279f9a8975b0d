import type { TimelineSubject } from '@installbay/domain/timeline/types';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailList, type DetailPage } from '@/components';
import { useList } from '@/hooks/useList';
import { customersService } from '@/services/customers.service';
import { HistoryEntry } from './HistoryEntry';

interface Props extends DetailPage {
  subject: TimelineSubject;
}

/** The history of a customer or of a vehicle, latest first. */
export function Timeline({ subject, ...page }: Props): ReactElement {
  const { t } = useTranslation();
  const history = useList(customersService.listTimeline, subject);
  return (
    <DetailList
      {...page}
      list={history}
      layout="timeline"
      renderItem={item => <HistoryEntry item={item} subject={subject} />}
      empty={{
        icon: Clock,
        title: t('customers.timeline.emptyTitle'),
        message: t('customers.timeline.emptyMessage'),
      }}
    />
  );
}

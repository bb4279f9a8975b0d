import {
  QUEUE_STATES,
  type QueueState,
} from '@installbay/domain/renewals/types';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Header,
  PagedList,
  SavedDataBanner,
  Screen,
  SearchBox,
  Segments,
} from '@/components';
import { useList } from '@/hooks/useList';
import { useSearch } from '@/hooks/useSearch';
import { useSession } from '@/hooks/useSession';
import type { ListScreenProps } from '@/navigation/types';
import { useStack } from '@/navigation/useStack';
import { renewalsService } from '@/services/renewals.service';
import { RenewalCard } from './RenewalCard';

export function RenewalListScreen({
  route,
}: ListScreenProps<'RenewalList'>): ReactElement {
  const { t } = useTranslation();
  const stack = useStack();
  const { can } = useSession();
  const search = useSearch();
  const [state, setState] = useState<QueueState>(route.params?.state ?? 'due');
  const renewals = useList(renewalsService.listRenewals, {
    state,
    q: search.query,
  });
  const totals = renewals.data?.totals;
  const options = QUEUE_STATES.map(value => ({
    value,
    label: t(`renewals.state.${value}`),
    count: totals?.[value].count,
  }));

  return (
    <Screen>
      <Header
        title={t('renewals.title')}
        subtitle={
          totals
            ? t(`renewals.total.${state}`, { fees: totals[state].fees })
            : t(`renewals.state.${state}`)
        }
      >
        <SearchBox search={search} hint={t('renewals.searchHint')} />
      </Header>
      <SavedDataBanner savedAt={renewals.savedAt} />
      <PagedList
        list={renewals}
        layout="cards"
        header={
          <Segments options={options} value={state} onChange={setState} />
        }
        renderItem={renewal => <RenewalCard renewal={renewal} />}
        searched={search.query}
        empty={{
          icon: CalendarCheck,
          tone: 'success',
          title: t(`renewals.empty.${state}`),
          message: t(`renewals.emptyMessage.${state}`),
          action: can('customers.write') && {
            label: t('vehicles.add'),
            onPress: () => stack.push('NewVehicle'),
          },
        }}
      />
    </Screen>
  );
}

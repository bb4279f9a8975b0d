import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Chips,
  Header,
  PagedList,
  RECORD_ICONS,
  SavedDataBanner,
  Screen,
  SearchBox,
} from '@/components';
import { useList } from '@/hooks/useList';
import { useRead } from '@/hooks/useRead';
import { useSearch } from '@/hooks/useSearch';
import { useSession } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/types';
import { billingService } from '@/services/billing.service';
import { InvoiceCard } from './InvoiceCard';

const FILTERS = ['all', 'unpaid', 'pastDue', 'paid', 'void'] as const;

export function InvoiceListScreen({
  route,
  navigation,
}: ScreenProps<'InvoiceList'>): ReactElement {
  const { t } = useTranslation();
  const { can } = useSession();
  const search = useSearch();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>(
    route.params?.status ?? 'all',
  );
  const invoices = useList(billingService.listInvoices, {
    status: filter === 'all' ? undefined : filter,
    q: search.query,
  });
  const receivables = useRead(billingService.getReceivables, undefined);
  const owed = receivables.data;

  return (
    <Screen>
      <Header
        title={t('billing.invoices.title')}
        subtitle={
          owed?.invoiceCount
            ? t('billing.invoices.receivables', {
                total: owed.total,
                count: owed.invoiceCount,
              })
            : undefined
        }
      >
        <SearchBox search={search} hint={t('billing.invoices.searchHint')} />
      </Header>
      <SavedDataBanner savedAt={invoices.savedAt} />
      <PagedList
        list={{
          ...invoices,
          refresh: () =>
            Promise.all([invoices.refresh(), receivables.refresh()]),
        }}
        layout="cards"
        header={
          <Chips
            options={FILTERS.map(value => ({
              value,
              label: t(`billing.invoices.filter.${value}`),
            }))}
            value={filter}
            onChange={setFilter}
          />
        }
        renderItem={invoice => <InvoiceCard invoice={invoice} />}
        searched={search.query}
        empty={{
          icon: RECORD_ICONS.invoice,
          title: t(`billing.invoices.empty.${filter}`),
          message: t('billing.invoices.emptyMessage'),
        }}
        add={
          can('billing.write') && {
            label: t('billing.invoiceForm.newTitle'),
            onPress: () => navigation.push('NewInvoice'),
          }
        }
      />
    </Screen>
  );
}

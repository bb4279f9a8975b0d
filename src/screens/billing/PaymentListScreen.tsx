import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Header,
  PagedList,
  RECORD_ICONS,
  SavedDataBanner,
  Screen,
  SearchBox,
} from '@/components';
import { useDates } from '@/hooks/useDates';
import { useList } from '@/hooks/useList';
import { useSearch } from '@/hooks/useSearch';
import { useSession } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/types';
import { billingService } from '@/services/billing.service';
import { PaymentRow } from './PaymentRow';
import { UnpaidInvoiceChoices } from './UnpaidInvoiceChoices';

export function PaymentListScreen({
  navigation,
}: ScreenProps<'PaymentList'>): ReactElement {
  const { t } = useTranslation();
  const { can } = useSession();
  const { dayOf, nameDay } = useDates();
  const search = useSearch();
  const payments = useList(billingService.listPayments, { q: search.query });
  const [isChoosing, setIsChoosing] = useState(false);

  const payRenewal = can('renewals.work') && (
    <Button
      label={t('billing.payments.payRenewal')}
      icon={RECORD_ICONS.renewal}
      look="outline"
      isCompact
      onPress={() => {
        setIsChoosing(false);
        navigation.push('RenewalList');
      }}
    />
  );

  return (
    <Screen>
      <Header title={t('billing.payments.title')}>
        <SearchBox search={search} hint={t('billing.payments.searchHint')} />
      </Header>
      <SavedDataBanner savedAt={payments.savedAt} />
      <PagedList
        list={payments}
        layout="rows"
        sectionOf={payment => nameDay(dayOf(payment.paidAt))}
        renderItem={payment => <PaymentRow payment={payment} namesCustomer />}
        searched={search.query}
        empty={{
          icon: RECORD_ICONS.payment,
          title: t('billing.payments.emptyTitle'),
          message: t('billing.payments.emptyMessage'),
        }}
        add={
          can('billing.write') && {
            label: t('billing.recordPayment'),
            onPress: () => setIsChoosing(true),
          }
        }
      />
      {isChoosing && (
        <UnpaidInvoiceChoices
          header={payRenewal}
          onPick={({ id }) => navigation.push('NewPayment', { invoiceId: id })}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Screen>
  );
}

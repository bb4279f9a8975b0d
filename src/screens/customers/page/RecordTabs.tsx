import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailList, RECORD_ICONS } from '@/components';
import { useList } from '@/hooks/useList';
import { InvoiceRow } from '@/screens/billing/InvoiceRow';
import { PaymentRow } from '@/screens/billing/PaymentRow';
import { Timeline } from '@/screens/timeline/Timeline';
import { billingService } from '@/services/billing.service';
import type { TabProps } from './tabProps';

export function InvoicesTab({ customer, ...page }: TabProps): ReactElement {
  const { t } = useTranslation();
  const invoices = useList(billingService.listInvoices, {
    customerId: customer.id,
  });
  return (
    <DetailList
      {...page}
      list={invoices}
      layout="rows"
      renderItem={invoice => <InvoiceRow invoice={invoice} />}
      empty={{
        icon: RECORD_ICONS.invoice,
        title: t('customers.page.noInvoicesTitle'),
        message: t('customers.page.noInvoicesMessage'),
      }}
    />
  );
}

export function PaymentsTab({ customer, ...page }: TabProps): ReactElement {
  const { t } = useTranslation();
  const payments = useList(billingService.listPayments, {
    customerId: customer.id,
  });
  return (
    <DetailList
      {...page}
      list={payments}
      layout="rows"
      renderItem={payment => <PaymentRow payment={payment} />}
      empty={{
        icon: RECORD_ICONS.payment,
        title: t('customers.page.noPaymentsTitle'),
        message: t('customers.page.noPaymentsMessage'),
      }}
    />
  );
}

export function HistoryTab({ customer, ...page }: TabProps): ReactElement {
  return <Timeline {...page} subject={{ kind: 'customer', id: customer.id }} />;
}

import type { Invoice } from '@installbay/domain/billing/types';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerSheet, RECORD_ICONS } from '@/components';
import { useList } from '@/hooks/useList';
import { useSearch } from '@/hooks/useSearch';
import { useFormat } from '@/i18n/wording';
import { billingService } from '@/services/billing.service';
import { dotted } from '@/utils/dotted';

interface Props {
  /** Left out, every customer's invoices are offered. */
  customerId?: string;
  pickedId?: string;
  header?: ReactNode;
  onPick(invoice: Invoice): void;
  onClose(): void;
}

export function UnpaidInvoiceChoices({
  customerId,
  ...picker
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const search = useSearch();
  const invoices = useList(billingService.listInvoices, {
    status: 'unpaid',
    customerId,
    q: search.query,
  });
  return (
    <PickerSheet
      {...picker}
      title={t('billing.invoices.unpaidTitle')}
      search={search}
      searchHint={t('billing.invoices.searchHint')}
      list={invoices}
      empty={{
        icon: RECORD_ICONS.invoice,
        title: t('billing.invoices.empty.unpaid'),
        message: t('billing.invoices.nothingToPay'),
      }}
      describe={invoice => ({
        icon: RECORD_ICONS.invoice,
        title: dotted(invoice.number, format.money(invoice.balance)),
        subtitle: customerId
          ? invoice.lines[0]?.description
          : invoice.customerName,
      })}
    />
  );
}

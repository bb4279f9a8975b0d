import type { Invoice } from '@installbay/domain/billing/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RECORD_ICONS, RecordRow, Text } from '@/components';
import { useDates } from '@/hooks/useDates';
import { useLinks } from '@/hooks/useLinks';
import { useFormat } from '@/i18n/wording';
import { InvoicePills } from './InvoicePills';

/** For a list that is about one customer. `InvoiceCard` names theirs. */
export function InvoiceRow({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { dayOf, nameDay } = useDates();
  return (
    <RecordRow
      icon={RECORD_ICONS.invoice}
      title={invoice.number}
      subtitle={nameDay(dayOf(invoice.createdAt))}
      trailing={
        <>
          <Text variant="heading">{format.money(invoice.total)}</Text>
          {invoice.status === 'partial' && (
            <Text variant="caption" align="right">
              {t('billing.invoices.stillOwed', { balance: invoice.balance })}
            </Text>
          )}
          <InvoicePills invoice={invoice} />
        </>
      }
      onPress={useLinks().invoice(invoice.id)}
    />
  );
}

import { isPastDue, isUnpaid } from '@installbay/domain/billing/invoiceRules';
import type { Invoice } from '@installbay/domain/billing/types';
import { daysBetween } from '@installbay/domain/days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill, RECORD_ICONS, RecordRow, Text } from '@/components';
import { useDates } from '@/hooks/useDates';
import { useLinks } from '@/hooks/useLinks';
import { useFormat } from '@/i18n/wording';
import { InvoiceStatusPill } from './InvoiceStatusPill';

/** For a list that is already about one customer. */
export function InvoiceRow({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { today, dayOf, nameDay } = useDates();
  return (
    <RecordRow
      icon={RECORD_ICONS.invoice}
      title={invoice.number}
      subtitle={nameDay(dayOf(invoice.createdAt))}
      trailing={
        <>
          <Text variant="heading">
            {format.money(isUnpaid(invoice) ? invoice.balance : invoice.total)}
          </Text>
          {isPastDue(invoice, today) ? (
            <Pill
              tone="danger"
              label={t('billing.daysLate', {
                count: daysBetween(invoice.dueDate, today),
              })}
            />
          ) : (
            <InvoiceStatusPill status={invoice.status} />
          )}
        </>
      }
      onPress={useLinks().invoice(invoice.id)}
    />
  );
}

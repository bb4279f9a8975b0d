import { isPastDue } from '@installbay/domain/billing/invoiceRules';
import type { Invoice, InvoiceStatus } from '@installbay/domain/billing/types';
import { daysBetween } from '@installbay/domain/days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill, Row } from '@/components';
import { useDates } from '@/hooks/useDates';
import type { Tone } from '@/theme';

const TONES: Record<InvoiceStatus, Tone> = {
  open: 'neutral',
  partial: 'accent',
  paid: 'success',
  void: 'neutral',
};

/** The status, and how late the invoice is once it is past due. */
export function InvoicePills({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation();
  const { today } = useDates();
  const count = daysBetween(invoice.dueDate, today);
  return (
    <Row gap="tight">
      {isPastDue(invoice, today) && (
        <Pill tone="danger" label={t('billing.daysLate', { count })} />
      )}
      <Pill
        label={t(`invoiceStatus.${invoice.status}`)}
        tone={TONES[invoice.status]}
      />
    </Row>
  );
}

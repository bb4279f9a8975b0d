import { isPastDue } from '@installbay/domain/billing/invoiceRules';
import type { InvoiceDetail } from '@installbay/domain/billing/types';
import type { Instant } from '@installbay/domain/days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CallButton,
  FiguresCard,
  Hero,
  Identity,
  Notice,
  RECORD_ICONS,
  RecordRow,
  RowGroup,
} from '@/components';
import { useDates } from '@/hooks/useDates';
import { useLinks } from '@/hooks/useLinks';
import { useFormat } from '@/i18n/wording';
import { InvoicePills } from '../InvoicePills';

interface Props {
  invoice: InvoiceDetail;
  savedAt: Instant | null;
}

/** Which invoice this is, what is owed on it, and by whom. */
export function InvoiceHead({ invoice, savedAt }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const links = useLinks();
  const { today } = useDates();
  const figures = (
    <FiguresCard
      figures={[
        { label: t('billing.total'), value: format.money(invoice.total) },
        {
          label: t('billing.balance'),
          value: format.money(invoice.balance),
          color: isPastDue(invoice, today) ? 'danger' : undefined,
        },
      ]}
    />
  );

  return (
    <>
      <Hero card={figures} savedAt={savedAt}>
        <Identity
          mark={RECORD_ICONS.invoice}
          title={invoice.number}
          lines={[t('billing.dueOn', { day: invoice.dueDate })]}
          badges={<InvoicePills invoice={invoice} />}
        />
      </Hero>
      {invoice.voidedAt && (
        <Notice
          tone="accent"
          title={t('billing.invoice.voidedBy', {
            name: invoice.voidedByName,
            when: format.dayAndTime(invoice.voidedAt),
          })}
          detail={invoice.voidReason ?? undefined}
        />
      )}
      <RowGroup>
        <RecordRow
          icon={RECORD_ICONS.customer}
          title={invoice.customerName}
          subtitle={invoice.customerPhone}
          control={
            <CallButton
              name={invoice.customerName}
              phone={invoice.customerPhone}
            />
          }
          onPress={links.customer(invoice.customerId)}
        />
      </RowGroup>
    </>
  );
}

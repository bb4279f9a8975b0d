import type { Payment } from '@installbay/domain/billing/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill, RECORD_ICONS, RecordRow } from '@/components';
import { useDates } from '@/hooks/useDates';
import { useLinks } from '@/hooks/useLinks';
import { useFormat } from '@/i18n/wording';
import { dotted } from '@/utils/dotted';

interface Props {
  payment: Payment;
  /** In place of the day, for a list of everyone's payments that is grouped by day. */
  namesCustomer?: boolean;
}

export function PaymentRow({ payment, namesCustomer }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { dayOf, nameDay } = useDates();
  return (
    <RecordRow
      icon={RECORD_ICONS.payment}
      tone={payment.reversedAt ? 'neutral' : 'success'}
      title={format.money(payment.amount)}
      subtitle={dotted(
        namesCustomer ? payment.customerName : nameDay(dayOf(payment.paidAt)),
        payment.plate,
        payment.invoiceNumber,
      )}
      trailing={
        payment.reversedAt ? (
          <Pill label={t('billing.reversed')} tone="accent" />
        ) : (
          <Pill label={t(`paymentMethod.${payment.method}`)} />
        )
      }
      onPress={useLinks().payment(payment.id)}
    />
  );
}

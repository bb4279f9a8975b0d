import type { PaymentDetail } from '@installbay/domain/billing/types';
import { useTranslation } from 'react-i18next';
import { useDates } from '@/hooks/useDates';
import { usePrint } from '@/hooks/usePrint';
import { useFormat } from '@/i18n/wording';
import { html, type Html } from '@/slips/html';
import { facts, figure, stamp } from '@/slips/slipPage';

/** A receipt is handed to the customer, so it never shows the commission. */
export function usePrintReceipt(): (payment: PaymentDetail) => void {
  const { t } = useTranslation();
  const format = useFormat();
  const { today, dayOf } = useDates();
  const print = usePrint();

  function bodyOf(payment: PaymentDetail): Html {
    const { invoiceBalance, reversedAt } = payment;
    const renewedTo = reversedAt ? null : payment.expiryAfter;
    return html`
      ${reversedAt && stamp(t('billing.reversed'))}
      ${figure(t('billing.slip.received'), format.money(payment.amount))}
      ${facts(t('billing.payment.title'), [
        [t('billing.slip.customer'), payment.customerName],
        [t('billing.date'), format.day(dayOf(payment.paidAt))],
        [t('billing.method'), t(`paymentMethod.${payment.method}`)],
        [t('billing.reference'), payment.reference],
        [t('billing.payment.recordedBy'), payment.recordedByName],
      ])}
      ${facts(t('billing.slip.paidFor'), [
        [t('billing.slip.renewalOf'), payment.plate],
        [t('billing.slip.renewedTo'), renewedTo && format.day(renewedTo)],
        [t('billing.invoice.title'), payment.invoiceNumber],
        [
          t('billing.slip.balanceOn', { day: today }),
          invoiceBalance && format.money(invoiceBalance),
        ],
      ])}
    `;
  }

  return payment =>
    print({
      title: t('billing.slip.receipt'),
      reference: payment.number,
      body: bodyOf(payment),
    });
}

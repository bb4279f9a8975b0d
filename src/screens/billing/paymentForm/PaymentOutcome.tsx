import { amountOrZero } from '@installbay/domain/amounts';
import {
  expiryBoughtBy,
  whyNotAmount,
  whyNotPayInvoice,
  whyNotPayRenewal,
} from '@installbay/domain/billing/paymentRules';
import type { Invoice } from '@installbay/domain/billing/types';
import { isMoreThan, subtract, type Money } from '@installbay/domain/money';
import type { Vehicle } from '@installbay/domain/vehicles/types';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components';
import { useDates } from '@/hooks/useDates';
import { useWording } from '@/i18n/wording';
import {
  isRenewal,
  owedOn,
  type Payable,
  type PaymentValues,
} from './paymentValues';

interface Props {
  payable: Payable;
  values: PaymentValues;
}

/** What saving would do with the amount as it is typed, or why it would be refused. */
export function PaymentOutcome({
  payable,
  values,
}: Props): ReactElement | null {
  const { explain, locale } = useWording();
  const { invoice } = values;
  const amount = amountOrZero(values.amount, locale);
  const closed = isRenewal(payable)
    ? whyNotPayRenewal(payable)
    : whyNotPayInvoice(payable);
  const reason = closed ?? (invoice && whyNotAmount(invoice, amount));
  if (reason) {
    return <Notice tone="danger" title={explain(reason)} />;
  }
  if (!isMoreThan(amount, '0')) {
    return null;
  }
  return (
    <>
      {isRenewal(payable) && (
        <RenewalOutcome vehicle={payable} amount={amount} />
      )}
      {invoice && <InvoiceOutcome invoice={invoice} amount={amount} />}
    </>
  );
}

function RenewalOutcome({
  vehicle,
  amount,
}: {
  vehicle: Vehicle;
  amount: Money;
}): ReactElement {
  const { t } = useTranslation();
  const day = expiryBoughtBy(amount, vehicle, useDates().today);
  if (!day) {
    return (
      <Notice
        tone="accent"
        title={t('billing.paymentForm.doesNotRenew')}
        detail={t('billing.paymentForm.underFee')}
      />
    );
  }
  return (
    <Notice
      tone="success"
      icon={CalendarCheck}
      title={t('billing.paymentForm.renewsTo', { day })}
      detail={
        isMoreThan(amount, owedOn(vehicle))
          ? t('billing.paymentForm.overFee')
          : undefined
      }
    />
  );
}

function InvoiceOutcome({
  invoice,
  amount,
}: {
  invoice: Invoice;
  amount: Money;
}): ReactElement {
  const { t } = useTranslation();
  const balance = subtract(invoice.balance, amount);
  const words = { invoice: invoice.number, balance };
  return isMoreThan(balance, '0') ? (
    <Notice tone="neutral" title={t('billing.paymentForm.leavesOwed', words)} />
  ) : (
    <Notice tone="success" title={t('billing.paymentForm.settles', words)} />
  );
}

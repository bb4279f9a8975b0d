import { PAYMENT_METHODS } from '@installbay/domain/billing/types';
import type { Instant } from '@installbay/domain/days';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AmountField,
  Card,
  ChoiceField,
  DayField,
  FormScreen,
  Labelled,
  SectionTitle,
  Segments,
  SwitchRow,
  TextField,
} from '@/components';
import { UnpaidInvoiceChoices } from '../UnpaidInvoiceChoices';
import { PayableCard } from './PayableCard';
import { PaymentOutcome } from './PaymentOutcome';
import { isRenewal, type Payable } from './paymentValues';
import { usePaymentForm } from './usePaymentForm';

interface Props {
  payable: Payable;
  savedAt: Instant | null;
}

export function PaymentForm({ payable, savedAt }: Props): ReactElement {
  const { t } = useTranslation();
  const form = usePaymentForm(payable);
  const invoice = form.field('invoice');

  return (
    <FormScreen
      form={form}
      title={t('billing.recordPayment')}
      subtitle={payable.customerName}
      savedAt={savedAt}
      submit={{ label: t('billing.paymentForm.save'), icon: CircleCheck }}
    >
      <PayableCard payable={payable} />
      <SectionTitle title={t('billing.payment.title')} />
      <Card>
        <AmountField
          label={t('billing.amount')}
          isLarge
          selectTextOnFocus
          {...form.field('amount')}
        />
        {!form.errors.amount && (
          <PaymentOutcome payable={payable} values={form.values} />
        )}
        {isRenewal(payable) && (
          <ChoiceField
            label={t('billing.paymentForm.alsoPays')}
            placeholder={t('billing.paymentForm.notInvoiced')}
            text={invoice.value?.number}
            error={invoice.error}
            onClear={() => invoice.onChange(null)}
            renderPicker={close => (
              <UnpaidInvoiceChoices
                customerId={payable.customerId}
                pickedId={invoice.value?.id}
                onPick={invoice.onChange}
                onClose={close}
              />
            )}
          />
        )}
        <Labelled label={t('billing.method')}>
          <Segments
            options={PAYMENT_METHODS.map(value => ({
              value,
              label: t(`paymentMethod.${value}`),
            }))}
            {...form.field('method')}
          />
        </Labelled>
        <DayField label={t('billing.date')} {...form.field('paidAt')} />
        <TextField
          label={t('billing.reference')}
          placeholder={t('billing.paymentForm.referenceHint')}
          keyboard="code"
          {...form.field('reference')}
        />
        <SwitchRow
          label={t('billing.paymentForm.printsReceipt')}
          {...form.field('printsReceipt')}
        />
      </Card>
    </FormScreen>
  );
}

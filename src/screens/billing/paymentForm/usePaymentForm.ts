import { useTranslation } from 'react-i18next';
import { useDates } from '@/hooks/useDates';
import { useForm, type Form } from '@/hooks/useForm';
import { useToast } from '@/hooks/useToast';
import { useFormat } from '@/i18n/wording';
import { useStack } from '@/navigation/useStack';
import { billingService } from '@/services/billing.service';
import { usePrintReceipt } from '../payment/usePrintReceipt';
import {
  isRenewal,
  owedOn,
  paymentFormRules,
  type Payable,
  type PaymentValues,
} from './paymentValues';

export function usePaymentForm(payable: Payable): Form<PaymentValues> {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useDates();
  const stack = useStack();
  const toast = useToast();
  const printReceipt = usePrintReceipt();
  const initialValues: PaymentValues = {
    amount: format.amount(owedOn(payable)),
    method: 'cash',
    paidAt: today,
    reference: '',
    invoice: isRenewal(payable) ? null : payable,
    printsReceipt: false,
  };

  const form: Form<PaymentValues> = useForm({
    draftName: `payment/new/${payable.id}`,
    initialValues,
    ...paymentFormRules(payable, today),
    endpoint: billingService.recordPayment,
    toRequest: input => input,
    onSaved(payment) {
      const { amount, plate, expiryAfter: day } = payment;
      toast(
        day
          ? t('billing.paymentForm.renewed', { plate, day })
          : t('billing.paymentForm.recorded', { amount }),
      );
      stack.goBack();
      if (form.values.printsReceipt) {
        printReceipt(payment);
      }
    },
  });
  return form;
}

import { hasStandingPayment } from '@installbay/domain/billing/invoiceRules';
import type { Invoice } from '@installbay/domain/billing/types';
import type { Instant } from '@installbay/domain/days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingScreen } from '@/components';
import { useForm } from '@/hooks/useForm';
import { useRead } from '@/hooks/useRead';
import { useToast } from '@/hooks/useToast';
import { useWording } from '@/i18n/wording';
import type { ScreenProps } from '@/navigation/types';
import { useStack } from '@/navigation/useStack';
import { billingService } from '@/services/billing.service';
import { InvoiceForm } from './InvoiceForm';
import { invoiceFormRules, valuesOf } from './invoiceValues';

export function EditInvoiceScreen({
  route,
}: ScreenProps<'EditInvoice'>): ReactElement {
  const { t } = useTranslation();
  const read = useRead(billingService.getInvoice, route.params.id);
  if (!read.data) {
    return <PendingScreen title={t('billing.invoice.title')} read={read} />;
  }
  return <EditInvoice invoice={read.data} savedAt={read.savedAt} />;
}

interface Props {
  invoice: Invoice;
  savedAt: Instant | null;
}

function EditInvoice({ invoice, savedAt }: Props): ReactElement {
  const { t } = useTranslation();
  const { format, locale } = useWording();
  const stack = useStack();
  const toast = useToast();
  const form = useForm({
    draftName: `invoice/${invoice.id}`,
    initialValues: valuesOf(invoice, format),
    ...invoiceFormRules(locale, invoice.paid),
    endpoint: billingService.editInvoice,
    toRequest: input => ({ id: invoice.id, ...input }),
    onSaved() {
      toast(t('billing.invoiceForm.saved', { invoice: invoice.number }));
      stack.goBack();
    },
  });

  return (
    <InvoiceForm
      form={form}
      title={t('billing.invoiceForm.editTitle', { invoice: invoice.number })}
      savedAt={savedAt}
      isCustomerFixed={hasStandingPayment(invoice)}
    />
  );
}

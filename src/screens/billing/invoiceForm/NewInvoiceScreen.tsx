import { usualDueDate } from '@installbay/domain/billing/invoiceRules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDates } from '@/hooks/useDates';
import { useForm } from '@/hooks/useForm';
import { useList } from '@/hooks/useList';
import { useToast } from '@/hooks/useToast';
import { useWording } from '@/i18n/wording';
import type { ScreenProps } from '@/navigation/types';
import { billingService } from '@/services/billing.service';
import { InvoiceForm } from './InvoiceForm';
import {
  blankLine,
  invoiceFormRules,
  type InvoiceValues,
} from './invoiceValues';

export function NewInvoiceScreen({
  route,
  navigation,
}: ScreenProps<'NewInvoice'>): ReactElement {
  const { t } = useTranslation();
  const { format, locale } = useWording();
  const { today } = useDates();
  const toast = useToast();
  const customer = route.params?.customer ?? null;
  // A company charges one rate of tax on nearly everything, so the latest invoice lends its own.
  const [latest] = useList(billingService.listInvoices, { limit: 1 }).items;
  const initialValues: InvoiceValues = {
    customer,
    dueDate: usualDueDate(today),
    lines: [blankLine()],
    taxPct: format.number(latest?.taxPct ?? 0),
  };
  const form = useForm({
    draftName: `invoice/new/${customer?.id ?? ''}`,
    initialValues,
    ...invoiceFormRules(locale),
    endpoint: billingService.raiseInvoice,
    toRequest: input => input,
    onSaved({ id, number }) {
      toast(t('billing.invoiceForm.raised', { invoice: number }));
      navigation.replace('Invoice', { id });
    },
  });

  return <InvoiceForm form={form} title={t('billing.invoiceForm.newTitle')} />;
}

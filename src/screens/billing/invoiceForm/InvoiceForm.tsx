import { totalsOf } from '@installbay/domain/billing/totals';
import type { Instant } from '@installbay/domain/days';
import { LIMITS } from '@installbay/domain/limits';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  DayField,
  FormScreen,
  Notice,
  SectionTitle,
  TextField,
} from '@/components';
import type { Form } from '@/hooks/useForm';
import { useWording } from '@/i18n/wording';
import { CustomerField } from '@/screens/customers/CustomerField';
import { TotalFacts } from '../TotalFacts';
import { blankLine, priceInvoice, type InvoiceValues } from './invoiceValues';
import { LineCard } from './LineCard';

interface Props {
  form: Form<InvoiceValues>;
  title: string;
  savedAt?: Instant | null;
  isCustomerFixed?: boolean;
}

export function InvoiceForm({
  form,
  isCustomerFixed,
  ...screen
}: Props): ReactElement {
  const { t } = useTranslation();
  const { locale } = useWording();
  const { lines } = form.values;
  const priced = priceInvoice(form.values, locale);
  const { total } = totalsOf(priced);

  return (
    <FormScreen
      {...screen}
      form={form}
      subtitle={t('billing.invoiceForm.runningTotal', { total })}
      submit={{ label: t('billing.invoiceForm.save'), icon: CircleCheck }}
    >
      <Card>
        <CustomerField isFixed={isCustomerFixed} {...form.field('customer')} />
        <DayField label={t('billing.dueDate')} {...form.field('dueDate')} />
      </Card>
      {lines.map((line, index) => (
        <LineCard key={index} form={form} line={line} index={index} />
      ))}
      {lines.length < LIMITS.invoiceLines && (
        <Button
          label={t('billing.invoiceForm.addItem')}
          icon={Plus}
          look="outline"
          isCompact
          onPress={() => form.change({ lines: [...lines, blankLine()] })}
        />
      )}
      <SectionTitle title={t('billing.invoiceForm.taxAndTotal')} />
      <Card>
        <TextField
          label={t('billing.invoiceForm.taxRate')}
          keyboard="decimal"
          selectTextOnFocus
          {...form.field('taxPct')}
        />
        <TotalFacts invoice={priced} />
        {form.errors.lines ? (
          <Notice tone="danger" title={form.errors.lines} />
        ) : null}
      </Card>
    </FormScreen>
  );
}

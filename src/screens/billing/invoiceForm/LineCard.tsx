import { lineAmount } from '@installbay/domain/billing/totals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AmountField,
  Card,
  Fact,
  Row,
  SectionTitle,
  TextField,
} from '@/components';
import type { FieldBinding, Form } from '@/hooks/useForm';
import { useWording } from '@/i18n/wording';
import {
  linesToSend,
  priceLine,
  type InvoiceValues,
  type LineValues,
} from './invoiceValues';

interface Props {
  form: Form<InvoiceValues>;
  line: LineValues;
  index: number;
}

export function LineCard({ form, line, index }: Props): ReactElement {
  const { t } = useTranslation();
  const { format, locale } = useWording();
  const { lines } = form.values;
  const sentIndex = linesToSend(lines).indexOf(line);

  function field(name: keyof LineValues): FieldBinding<string> {
    return {
      value: line[name],
      error: form.errors[`lines.${sentIndex}.${name}`],
      onChange: text =>
        form.change({
          lines: lines.map(other =>
            other === line ? { ...line, [name]: text } : other,
          ),
        }),
    };
  }

  const remove = {
    label: t('billing.invoiceForm.remove'),
    onPress: () =>
      form.change({ lines: lines.filter(other => other !== line) }),
  };

  return (
    <>
      <SectionTitle
        title={t('billing.invoiceForm.item', { number: index + 1 })}
        action={lines.length > 1 ? remove : undefined}
      />
      <Card>
        <TextField
          label={t('billing.invoiceForm.description')}
          {...field('description')}
        />
        <Row align="flex-start">
          <View style={styles.quantity}>
            <TextField
              label={t('billing.invoiceForm.quantity')}
              keyboard="digits"
              selectTextOnFocus
              {...field('qty')}
            />
          </View>
          <View style={styles.price}>
            <AmountField
              label={t('billing.invoiceForm.unitPrice')}
              {...field('unitPrice')}
            />
          </View>
        </Row>
        <Fact
          label={t('billing.amount')}
          value={format.money(lineAmount(priceLine(line, locale)))}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  quantity: { flex: 3 },
  price: { flex: 5 },
});

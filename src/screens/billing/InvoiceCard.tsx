import { isUnpaid } from '@installbay/domain/billing/invoiceRules';
import type { Invoice } from '@installbay/domain/billing/types';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Column, Divider, Glyph, Row, Text } from '@/components';
import { useDates } from '@/hooks/useDates';
import { useLinks } from '@/hooks/useLinks';
import { useFormat } from '@/i18n/wording';
import { dotted } from '@/utils/dotted';
import { InvoicePills } from './InvoicePills';

export function InvoiceCard({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { dayOf } = useDates();
  const date = isUnpaid(invoice)
    ? t('billing.dueOn', { day: invoice.dueDate })
    : t('billing.invoices.raisedOn', { day: dayOf(invoice.createdAt) });
  const owed =
    invoice.status === 'partial'
      ? t('billing.invoices.stillOwed', { balance: invoice.balance })
      : null;

  return (
    <Card onPress={useLinks().invoice(invoice.id)}>
      <Column gap="tight">
        <Row>
          <Column grows>
            <Text variant="heading">{invoice.number}</Text>
          </Column>
          <InvoicePills invoice={invoice} />
        </Row>
        <Row align="flex-start" gap="tight" wraps>
          <Text variant="strong" numberOfLines={2} style={styles.customer}>
            {invoice.customerName}
          </Text>
          <Text variant="heading">{format.money(invoice.total)}</Text>
        </Row>
      </Column>
      <Divider />
      <Row gap="small">
        <Glyph icon={Calendar} color="muted" size={16} />
        <Column grows>
          <Text variant="secondary">{dotted(date, owed)}</Text>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  // An amount that leaves the name less room than this drops to the next line.
  customer: { flexGrow: 1, flexBasis: 130 },
});

import { lineAmount } from '@installbay/domain/billing/totals';
import type { InvoiceDetail } from '@installbay/domain/billing/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Divider, Fact, SectionTitle, Text } from '@/components';
import { useDates } from '@/hooks/useDates';
import { useFormat } from '@/i18n/wording';
import { TotalFacts } from '../TotalFacts';

export function InvoiceLines({
  invoice,
}: {
  invoice: InvoiceDetail;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { dayOf } = useDates();
  return (
    <>
      <SectionTitle title={t('billing.items')} />
      <Card>
        {invoice.lines.map((line, index) => (
          <Column key={index} gap="hair">
            <Text variant="strong">{line.description}</Text>
            <Fact
              label={`${format.number(line.qty)} × ${format.money(line.unitPrice)}`}
              value={format.money(lineAmount(line))}
            />
          </Column>
        ))}
        <Divider />
        <TotalFacts invoice={invoice} />
        <Divider />
        <Text variant="secondary">
          {t('billing.invoice.raisedBy', {
            name: invoice.createdByName,
            day: dayOf(invoice.createdAt),
          })}
        </Text>
      </Card>
    </>
  );
}

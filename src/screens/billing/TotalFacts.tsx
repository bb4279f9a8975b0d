import { totalsOf, type Priced } from '@installbay/domain/billing/totals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Fact } from '@/components';
import { useFormat } from '@/i18n/wording';

export function TotalFacts({ invoice }: { invoice: Priced }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { subtotal, tax, total } = totalsOf(invoice);
  return (
    <Column gap="small">
      <Fact label={t('billing.subtotal')} value={format.money(subtotal)} />
      <Fact
        label={t('billing.taxAt', { rate: invoice.taxPct })}
        value={format.money(tax)}
      />
      <Fact label={t('billing.total')} value={format.money(total)} isLarge />
    </Column>
  );
}

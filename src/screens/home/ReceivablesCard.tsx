import type { Receivables } from '@installbay/domain/billing/types';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/wording';
import { useStack } from '@/navigation/useStack';
import { HeadlineCard } from './HeadlineCard';

export function ReceivablesCard({
  receivables: { total, invoiceCount },
}: {
  receivables: Receivables;
}): ReactElement {
  const { t } = useTranslation();
  const stack = useStack();
  const format = useFormat();
  return (
    <HeadlineCard
      icon={Wallet}
      label={t('home.receivables')}
      value={format.money(total)}
      caption={t('home.unpaidInvoices', { count: invoiceCount })}
      onPress={() => stack.push('InvoiceList', { status: 'unpaid' })}
    />
  );
}

import { isUnpaid } from '@installbay/domain/billing/invoiceRules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  DetailList,
  Footer,
  Header,
  PendingScreen,
  RECORD_ICONS,
  Screen,
  SectionTitle,
} from '@/components';
import { useList } from '@/hooks/useList';
import { useRead } from '@/hooks/useRead';
import { useSession } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/types';
import { billingService } from '@/services/billing.service';
import { PaymentRow } from '../PaymentRow';
import { InvoiceCopies } from './InvoiceCopies';
import { InvoiceHead } from './InvoiceHead';
import { InvoiceLines } from './InvoiceLines';
import { InvoiceMenu } from './InvoiceMenu';

export function InvoiceScreen({
  route,
  navigation,
}: ScreenProps<'Invoice'>): ReactElement {
  const { t } = useTranslation();
  const { can } = useSession();
  const invoiceId = route.params.id;
  const read = useRead(billingService.getInvoice, invoiceId);
  const payments = useList(billingService.listPayments, { invoiceId });
  const invoice = read.data;
  if (!invoice) {
    return <PendingScreen title={t('billing.invoice.title')} read={read} />;
  }

  return (
    <Screen>
      <Header
        title={t('billing.invoice.title')}
        glows
        actions={<InvoiceMenu invoice={invoice} />}
      />
      <DetailList
        record={read}
        list={payments}
        layout="rows"
        renderHeader={savedAt => (
          <>
            <InvoiceHead invoice={invoice} savedAt={savedAt} />
            <InvoiceCopies invoice={invoice} />
            <InvoiceLines invoice={invoice} />
            <SectionTitle title={t('billing.payments.title')} />
          </>
        )}
        renderItem={payment => <PaymentRow payment={payment} />}
        empty={{
          icon: RECORD_ICONS.payment,
          tone: 'neutral',
          title: t('billing.invoice.noPayments'),
          message: t('billing.invoice.nothingPaid'),
        }}
      />
      {isUnpaid(invoice) && can('billing.write') && (
        <Footer>
          <Button
            label={t('billing.recordPayment')}
            icon={RECORD_ICONS.payment}
            grows
            onPress={() => navigation.push('NewPayment', { invoiceId })}
          />
        </Footer>
      )}
    </Screen>
  );
}

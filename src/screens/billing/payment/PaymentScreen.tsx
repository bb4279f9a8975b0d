import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Body,
  Button,
  FiguresCard,
  Footer,
  Header,
  Hero,
  Identity,
  Notice,
  PendingScreen,
  Pill,
  RECORD_ICONS,
  Screen,
} from '@/components';
import { useDates } from '@/hooks/useDates';
import { useRead } from '@/hooks/useRead';
import { useFormat } from '@/i18n/wording';
import type { ScreenProps } from '@/navigation/types';
import { billingService } from '@/services/billing.service';
import { PaymentMenu } from './PaymentMenu';
import { PaymentFacts, PaymentParties } from './PaymentSections';
import { usePrintReceipt } from './usePrintReceipt';

export function PaymentScreen({ route }: ScreenProps<'Payment'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { dayOf } = useDates();
  const printReceipt = usePrintReceipt();
  const read = useRead(billingService.getPayment, route.params.id);
  const payment = read.data;
  if (!payment) {
    return <PendingScreen title={t('billing.payment.title')} read={read} />;
  }
  const figures = [
    { label: t('billing.amount'), value: format.money(payment.amount) },
    { label: t('billing.method'), value: t(`paymentMethod.${payment.method}`) },
  ];

  return (
    <Screen>
      <Header
        title={t('billing.payment.title')}
        glows
        actions={<PaymentMenu payment={payment} />}
      />
      <Body onRefresh={read.refresh}>
        <Hero card={<FiguresCard figures={figures} />} savedAt={read.savedAt}>
          <Identity
            mark={RECORD_ICONS.payment}
            title={payment.number}
            lines={[
              t('billing.payment.paidOn', { day: dayOf(payment.paidAt) }),
            ]}
            badges={
              payment.reversedAt ? (
                <Pill label={t('billing.reversed')} tone="accent" />
              ) : (
                <Pill label={t('billing.payment.received')} tone="success" />
              )
            }
          />
        </Hero>
        {payment.reversedAt && (
          <Notice
            tone="accent"
            title={t('billing.payment.reversedBy', {
              name: payment.reversedByName,
              when: format.dayAndTime(payment.reversedAt),
            })}
            detail={payment.reverseReason ?? undefined}
          />
        )}
        <PaymentParties payment={payment} />
        <PaymentFacts payment={payment} />
      </Body>
      <Footer>
        <Button
          label={t('billing.payment.printReceipt')}
          icon={Printer}
          grows
          onPress={() => printReceipt(payment)}
        />
      </Footer>
    </Screen>
  );
}

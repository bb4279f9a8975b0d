import type { PaymentDetail } from '@installbay/domain/billing/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Fact,
  Plate,
  RECORD_ICONS,
  RecordRow,
  RowGroup,
  SectionTitle,
} from '@/components';
import { useLinks } from '@/hooks/useLinks';
import { useFormat } from '@/i18n/wording';

interface Props {
  payment: PaymentDetail;
}

/** Who paid, and for what. */
export function PaymentParties({ payment }: Props): ReactElement {
  const { t } = useTranslation();
  const links = useLinks();
  const { vehicleId, plate, invoiceId, invoiceNumber } = payment;

  function describeRenewal(): string {
    const day = payment.expiryAfter;
    if (!day) {
      return t('billing.payment.partOfFee');
    }
    return payment.reversedAt
      ? t('billing.payment.yearTakenBack')
      : t('billing.payment.renewedTo', { day });
  }

  return (
    <RowGroup>
      <RecordRow
        icon={RECORD_ICONS.customer}
        title={payment.customerName}
        onPress={links.customer(payment.customerId)}
      />
      {vehicleId && plate && (
        <RecordRow
          icon={RECORD_ICONS.renewal}
          title={<Plate plate={plate} />}
          subtitle={describeRenewal()}
          onPress={links.vehicle(vehicleId)}
        />
      )}
      {invoiceId && invoiceNumber && (
        <RecordRow
          icon={RECORD_ICONS.invoice}
          title={invoiceNumber}
          subtitle={t('billing.payment.balanceNow', {
            balance: payment.invoiceBalance,
          })}
          onPress={links.invoice(invoiceId)}
        />
      )}
    </RowGroup>
  );
}

export function PaymentFacts({ payment }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { reference, recordedByName, commission } = payment;
  return (
    <>
      <SectionTitle title={t('billing.payment.details')} />
      <Card>
        {reference !== '' && (
          <Fact label={t('billing.reference')} value={reference} />
        )}
        {recordedByName && (
          <Fact
            label={t('billing.payment.recordedBy')}
            value={recordedByName}
          />
        )}
        {commission && !payment.reversedAt && (
          <Fact
            label={t('billing.payment.commission')}
            value={format.money(commission)}
            color="success"
          />
        )}
      </Card>
    </>
  );
}

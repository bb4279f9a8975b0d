import { progressOf } from '@installbay/domain/renewals/instalments';
import { hasFee } from '@installbay/domain/renewals/rules';
import { renewedExpiry } from '@installbay/domain/renewals/timing';
import type { RenewalDetail } from '@installbay/domain/renewals/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Bar, Card, Notice, RowGroup, SectionTitle } from '@/components';
import { useDates } from '@/hooks/useDates';
import { PaymentRow } from '@/screens/billing/PaymentRow';
import type { ExpirySuggestion } from './ChangeExpirySheet';

interface Props {
  renewal: RenewalDetail;
  onRenew(suggestion: ExpirySuggestion): void;
}

export function PartPayments({ renewal, onRenew }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (!renewal.partPayments?.length) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('renewals.partPayments')} />
      {hasFee(renewal) && <Progress renewal={renewal} onRenew={onRenew} />}
      <RowGroup>
        {renewal.partPayments.map(payment => (
          <PaymentRow key={payment.id} payment={payment} />
        ))}
      </RowGroup>
    </>
  );
}

function Progress({
  renewal: { partPayments = [], renewalFee, renewalExpiry },
  onRenew,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { today } = useDates();
  const { paid, left, isCovered } = progressOf(partPayments, renewalFee);
  if (!isCovered) {
    return (
      <Card>
        <Bar
          label={t('renewals.paidSoFar', { paid })}
          value={t('renewals.leftToPay', { left })}
          share={Number(paid) / Number(renewalFee)}
        />
      </Card>
    );
  }
  const expiry = renewedExpiry(renewalExpiry, today);
  const reason = t('renewals.paidInParts');
  return (
    <Notice
      tone="success"
      title={t('renewals.feeCovered')}
      detail={t('renewals.feeCoveredDetail', { paid })}
      actions={[
        {
          label: t('renewals.giveYear', { expiry }),
          onPress: () => onRenew({ expiryAfter: expiry, reason }),
        },
      ]}
    />
  );
}

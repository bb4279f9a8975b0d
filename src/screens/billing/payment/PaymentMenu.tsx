import type { PaymentDetail } from '@installbay/domain/billing/types';
import { isMoreThan } from '@installbay/domain/money';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  MenuButton,
  Plate,
  ReasonSheet,
  RECORD_ICONS,
  RecordRow,
  RowGroup,
} from '@/components';
import { useSession } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';
import { billingService } from '@/services/billing.service';

interface Props {
  payment: PaymentDetail;
}

export function PaymentMenu({ payment }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { can } = useSession();
  const toast = useToast();
  const [isReversing, setIsReversing] = useState(false);
  if (payment.reversedAt || !can('staff.admin')) {
    return null;
  }
  const label = t('billing.reversal.reverse');

  return (
    <>
      <MenuButton
        title={payment.number}
        actions={[
          {
            label,
            icon: Undo,
            isDestructive: true,
            onPress: () => setIsReversing(true),
          },
        ]}
      />
      {isReversing && (
        <ReasonSheet
          id={payment.id}
          endpoint={billingService.reversePayment}
          title={t('billing.reversal.title')}
          message={t('billing.reversal.message')}
          confirmLabel={label}
          onSaved={() =>
            toast(t('billing.reversal.done', { receipt: payment.number }))
          }
          onClose={() => setIsReversing(false)}
        >
          <WhatGoesBack payment={payment} />
        </ReasonSheet>
      )}
    </>
  );
}

function WhatGoesBack({ payment }: Props): ReactElement {
  const { t } = useTranslation();
  const { amount, plate, expiryBefore: day, commission = '0' } = payment;
  return (
    <RowGroup>
      {plate && (
        <RecordRow
          icon={RECORD_ICONS.renewal}
          title={<Plate plate={plate} />}
          subtitle={
            day
              ? t('billing.reversal.expiryGoesBack', { day })
              : t('billing.reversal.expiryStays')
          }
        />
      )}
      {payment.invoiceNumber && (
        <RecordRow
          icon={RECORD_ICONS.invoice}
          title={payment.invoiceNumber}
          subtitle={t('billing.reversal.owedAgain', { amount })}
        />
      )}
      {payment.recordedByName && isMoreThan(commission, '0') && (
        <RecordRow
          icon={RECORD_ICONS.commission}
          title={payment.recordedByName}
          subtitle={t('billing.reversal.commissionGoesBack', { commission })}
        />
      )}
    </RowGroup>
  );
}

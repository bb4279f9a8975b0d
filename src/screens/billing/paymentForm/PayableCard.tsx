import { isPastDue } from '@installbay/domain/billing/invoiceRules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Plate,
  RECORD_ICONS,
  RecordRow,
  RowGroup,
  Text,
  type RecordRowProps,
} from '@/components';
import { useDates } from '@/hooks/useDates';
import { useFormat } from '@/i18n/wording';
import { isRenewal, owedOn, type Payable } from './paymentValues';

export function PayableCard({ payable }: { payable: Payable }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useDates();

  function describe(): RecordRowProps {
    if (!isRenewal(payable)) {
      return {
        icon: RECORD_ICONS.invoice,
        tone: isPastDue(payable, today) ? 'danger' : 'accent',
        title: payable.number,
        subtitle: t('billing.dueOn', { day: payable.dueDate }),
      };
    }
    const day = payable.renewalExpiry;
    const hasExpired = day !== null && day < today;
    return {
      icon: RECORD_ICONS.renewal,
      tone: hasExpired ? 'danger' : 'accent',
      title: <Plate plate={payable.plate} />,
      subtitle:
        day &&
        t(
          hasExpired
            ? 'billing.paymentForm.expired'
            : 'billing.paymentForm.expires',
          { day },
        ),
    };
  }

  return (
    <RowGroup>
      <RecordRow
        {...describe()}
        trailing={
          <>
            <Text variant="label">
              {t(
                isRenewal(payable)
                  ? 'billing.paymentForm.fee'
                  : 'billing.balance',
              )}
            </Text>
            <Text variant="heading">{format.money(owedOn(payable))}</Text>
          </>
        }
      />
    </RowGroup>
  );
}

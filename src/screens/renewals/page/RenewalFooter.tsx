import { whyNotPayRenewal } from '@installbay/domain/billing/paymentRules';
import type { RenewalDetail } from '@installbay/domain/renewals/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Footer } from '@/components';
import { useSession } from '@/hooks/useSession';
import { useStack } from '@/navigation/useStack';

export function RenewalFooter({
  renewal,
}: {
  renewal: RenewalDetail;
}): ReactElement {
  const { t } = useTranslation();
  const stack = useStack();
  const { can } = useSession();
  const { id, plate, customerName } = renewal;
  const takesPayment = can('billing.write') && !whyNotPayRenewal(renewal);
  return (
    <Footer>
      <Button
        label={t('renewals.addFollowUp')}
        look={takesPayment ? 'outline' : 'accent'}
        grows
        onPress={() => stack.push('NewFollowUp', { id, plate, customerName })}
      />
      {takesPayment && (
        <Button
          label={t('renewals.recordPayment')}
          grows
          onPress={() => stack.push('NewPayment', { vehicleId: id })}
        />
      )}
    </Footer>
  );
}

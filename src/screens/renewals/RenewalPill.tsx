import { daysBetween } from '@installbay/domain/days';
import { renewalState } from '@installbay/domain/renewals/timing';
import type { Renewal } from '@installbay/domain/renewals/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill, VehicleStatusPill } from '@/components';
import { useDates } from '@/hooks/useDates';

interface Props {
  renewal: Pick<Renewal, 'status' | 'renewalExpiry'>;
}

/** How near the expiry is, or the status of a vehicle that has nothing to renew. */
export function RenewalPill({
  renewal: { status, renewalExpiry },
}: Props): ReactElement {
  const { t } = useTranslation();
  const { today } = useDates();
  if (status !== 'active' || !renewalExpiry) {
    return <VehicleStatusPill status={status} />;
  }
  if (renewalExpiry === today) {
    return <Pill label={t('renewals.expiresToday')} tone="accent" />;
  }
  const count = Math.abs(daysBetween(today, renewalExpiry));
  switch (renewalState(renewalExpiry, today)) {
    case 'overdue':
      return <Pill label={t('renewals.daysLate', { count })} tone="danger" />;
    case 'due':
      return <Pill label={t('renewals.daysLeft', { count })} tone="accent" />;
    case 'current':
      return <Pill label={t('renewals.upToDate')} tone="success" />;
  }
}

import { renewalState } from '@installbay/domain/renewals/timing';
import type { Vehicle } from '@installbay/domain/vehicles/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill, VehicleStatusPill } from '@/components';
import { useDates } from '@/hooks/useDates';

/** The vehicle's status, unless its renewal is due or overdue, which matters more. */
export function VehiclePill({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const { t } = useTranslation();
  const { today } = useDates();
  const { status, renewalExpiry } = vehicle;
  const state = renewalExpiry ? renewalState(renewalExpiry, today) : 'current';
  if (status !== 'active' || state === 'current') {
    return <VehicleStatusPill status={status} />;
  }
  return (
    <Pill
      label={t(`vehicles.renewalState.${state}`)}
      tone={state === 'overdue' ? 'danger' : 'accent'}
    />
  );
}

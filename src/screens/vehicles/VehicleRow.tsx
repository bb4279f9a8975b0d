import { makeAndModel } from '@installbay/domain/vehicles/labels';
import type { Vehicle } from '@installbay/domain/vehicles/types';
import type { ReactElement } from 'react';
import { RECORD_ICONS, RecordRow } from '@/components';
import { useLinks } from '@/hooks/useLinks';
import { useFormat } from '@/i18n/wording';
import { PlateAndPill } from '@/screens/renewals/PlateAndPill';
import { dotted } from '@/utils/dotted';
import { unbroken } from '@/utils/unbroken';

interface Props {
  vehicle: Vehicle;
  /** In place of the make and model, for a list of everyone's vehicles. */
  namesCustomer?: boolean;
}

export function VehicleRow({ vehicle, namesCustomer }: Props): ReactElement {
  const format = useFormat();
  const { status, renewalExpiry } = vehicle;
  const expiry =
    status === 'active' && renewalExpiry
      ? unbroken(format.day(renewalExpiry))
      : null;
  return (
    <RecordRow
      icon={RECORD_ICONS.vehicle}
      title={<PlateAndPill renewal={vehicle} />}
      subtitle={dotted(
        namesCustomer ? vehicle.customerName : makeAndModel(vehicle),
        expiry,
      )}
      onPress={useLinks().vehicle(vehicle.id)}
    />
  );
}

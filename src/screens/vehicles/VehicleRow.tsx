import { makeAndModel } from '@installbay/domain/vehicles/labels';
import type { Vehicle } from '@installbay/domain/vehicles/types';
import type { ReactElement } from 'react';
import { Plate, RECORD_ICONS, RecordRow, Text } from '@/components';
import { useLinks } from '@/hooks/useLinks';
import { useFormat } from '@/i18n/wording';
import { RenewalPill } from '@/screens/renewals/RenewalPill';

interface Props {
  vehicle: Vehicle;
  /** In place of the make and model, for a list of everyone's vehicles. */
  namesCustomer?: boolean;
}

export function VehicleRow({ vehicle, namesCustomer }: Props): ReactElement {
  const format = useFormat();
  const { status, renewalExpiry } = vehicle;
  return (
    <RecordRow
      icon={RECORD_ICONS.vehicle}
      title={<Plate plate={vehicle.plate} />}
      subtitle={namesCustomer ? vehicle.customerName : makeAndModel(vehicle)}
      trailing={
        <>
          <RenewalPill renewal={vehicle} />
          {status === 'active' && renewalExpiry && (
            <Text variant="secondary">{format.day(renewalExpiry)}</Text>
          )}
        </>
      }
      onPress={useLinks().vehicle(vehicle.id)}
    />
  );
}

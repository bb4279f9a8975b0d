import type { Vehicle } from '@installbay/domain/vehicles/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, type Choice } from '@/components';
import { useNewVehicleForm } from './useNewVehicleForm';
import { VehicleFields } from './VehicleFields';

interface Props {
  /** Without one, the sheet asks whose vehicle it is. */
  customer: Choice | null;
  searched: string;
  onPick(vehicle: Vehicle): void;
  onClose(): void;
}

/** Adds a vehicle without leaving the form that needs one. */
export function NewVehicleSheet({
  customer,
  searched,
  onPick,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const form = useNewVehicleForm({
    customer,
    searched,
    onSaved(vehicle) {
      onClose();
      onPick(vehicle);
    },
  });
  return (
    <ConfirmSheet
      title={t('vehicles.form.newTitle')}
      message={customer?.name}
      confirm={{ label: t('vehicles.form.save'), onPress: form.submit }}
      save={form}
      onClose={onClose}
    >
      <VehicleFields
        field={form.field}
        owner={customer ? undefined : form.field('customer')}
        expiry={form.field('renewalExpiry')}
      />
    </ConfirmSheet>
  );
}

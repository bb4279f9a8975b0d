import { makeAndModel } from '@installbay/domain/vehicles/labels';
import type { Vehicle } from '@installbay/domain/vehicles/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ChoiceField,
  PickerSheet,
  Plate,
  RECORD_ICONS,
  VehicleStatusPill,
  type Choice,
  type Action,
} from '@/components';
import { useList } from '@/hooks/useList';
import { useSearch } from '@/hooks/useSearch';
import { useSession } from '@/hooks/useSession';
import { vehiclesService } from '@/services/vehicles.service';
import { NewVehicleSheet } from './form/NewVehicleSheet';

interface Props {
  /** Null offers every customer's vehicles, for someone who knows only the plate. */
  customer: Choice | null;
  value: Choice | null;
  error?: string;
  onPick(vehicle: Vehicle): void;
}

export function VehicleField(field: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ChoiceField
      label={t('vehicles.vehicle')}
      text={field.value?.name}
      error={field.error}
      renderPicker={close => <VehicleChoices {...field} onClose={close} />}
    />
  );
}

function VehicleChoices({
  customer,
  value,
  onPick,
  onClose,
}: Props & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { can } = useSession();
  const search = useSearch();
  const [isAdding, setIsAdding] = useState(false);
  const vehicles = useList(vehiclesService.listVehicles, {
    customerId: customer?.id,
    q: search.query,
  });
  const add: Action = {
    label: t('vehicles.add'),
    onPress: () => setIsAdding(true),
  };

  if (isAdding) {
    return (
      <NewVehicleSheet
        customer={customer}
        searched={search.text.trim()}
        onPick={onPick}
        onClose={onClose}
      />
    );
  }
  return (
    <PickerSheet
      title={t('vehicles.vehicle')}
      search={search}
      searchHint={t('vehicles.searchHint')}
      list={vehicles}
      pickedId={value?.id}
      empty={{
        icon: RECORD_ICONS.vehicle,
        title: t('vehicles.emptyTitle'),
        message: t('vehicles.emptyMessage'),
      }}
      describe={vehicle => ({
        icon: RECORD_ICONS.vehicle,
        title: <Plate plate={vehicle.plate} />,
        subtitle: customer ? makeAndModel(vehicle) : vehicle.customerName,
        trailing: <VehicleStatusPill status={vehicle.status} />,
      })}
      add={can('customers.write') && add}
      onPick={onPick}
      onClose={onClose}
    />
  );
}

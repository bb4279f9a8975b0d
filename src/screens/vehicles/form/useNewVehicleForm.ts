import { newVehicleSchema } from '@installbay/domain/vehicles/schemas';
import type { Vehicle } from '@installbay/domain/vehicles/types';
import { useTranslation } from 'react-i18next';
import type { Choice } from '@/components';
import { useForm, type Form } from '@/hooks/useForm';
import { useToast } from '@/hooks/useToast';
import { vehiclesService } from '@/services/vehicles.service';

interface NewVehicleValues {
  customer: Choice | null;
  plate: string;
  make: string;
  model: string;
  renewalFee: string;
  renewalExpiry: string;
}

interface Options {
  customer: Choice | null;
  /** A plate that was searched for, so that it need not be typed again. */
  searched?: string;
  onSaved(vehicle: Vehicle): void;
}

export function useNewVehicleForm({
  customer,
  searched = '',
  onSaved,
}: Options): Form<NewVehicleValues> {
  const { t } = useTranslation();
  const toast = useToast();
  return useForm({
    draftName: `vehicle/new/${customer?.id ?? ''}/${searched}`,
    initialValues: {
      customer,
      plate: searched.toUpperCase(),
      make: '',
      model: '',
      renewalFee: '',
      renewalExpiry: '',
    },
    schema: newVehicleSchema,
    toInput: (values, amountIn) => ({
      ...values,
      customerId: values.customer?.id,
      renewalFee: amountIn('renewalFee', values.renewalFee),
    }),
    endpoint: vehiclesService.addVehicle,
    toRequest: input => input,
    onSaved(vehicle) {
      toast(t('vehicles.wasSaved', { plate: vehicle.plate }));
      onSaved(vehicle);
    },
  });
}

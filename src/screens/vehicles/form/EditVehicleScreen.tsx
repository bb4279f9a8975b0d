import type { Instant } from '@installbay/domain/days';
import { hasFee } from '@installbay/domain/renewals/rules';
import { vehicleSchema } from '@installbay/domain/vehicles/schemas';
import type { Vehicle } from '@installbay/domain/vehicles/types';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen, PendingScreen } from '@/components';
import { useForm } from '@/hooks/useForm';
import { useRead } from '@/hooks/useRead';
import { useToast } from '@/hooks/useToast';
import { useFormat } from '@/i18n/wording';
import type { ScreenProps } from '@/navigation/types';
import { useStack } from '@/navigation/useStack';
import { vehiclesService } from '@/services/vehicles.service';
import { VehicleFields } from './VehicleFields';

export function EditVehicleScreen({
  route,
}: ScreenProps<'EditVehicle'>): ReactElement {
  const { t } = useTranslation();
  const read = useRead(vehiclesService.getVehicle, route.params.id);
  return read.data ? (
    <EditVehicleForm vehicle={read.data} savedAt={read.savedAt} />
  ) : (
    <PendingScreen title={t('vehicles.edit')} read={read} shape={[3]} />
  );
}

interface Props {
  vehicle: Vehicle;
  savedAt: Instant | null;
}

function EditVehicleForm({ vehicle, savedAt }: Props): ReactElement {
  const { t } = useTranslation();
  const stack = useStack();
  const toast = useToast();
  const format = useFormat();
  const { id, plate, make, model, renewalFee = '0' } = vehicle;
  const shownFee = hasFee(vehicle) ? format.amount(renewalFee) : '';
  const form = useForm({
    draftName: `vehicle/${id}`,
    initialValues: { plate, make, model, renewalFee: shownFee },
    schema: vehicleSchema,
    toInput: (values, amountIn) => ({
      ...values,
      // An untouched fee is left out, so the server keeps its own. A cleared one is zero.
      renewalFee:
        values.renewalFee === shownFee
          ? null
          : amountIn('renewalFee', values.renewalFee) || '0',
    }),
    endpoint: vehiclesService.editVehicle,
    toRequest: input => ({ id, ...input }),
    onSaved(saved) {
      toast(t('vehicles.wasSaved', { plate: saved.plate }));
      stack.goBack();
    },
  });
  return (
    <FormScreen
      form={form}
      title={t('vehicles.edit')}
      subtitle={vehicle.customerName}
      savedAt={savedAt}
      submit={{ label: t('vehicles.form.save'), icon: CircleCheck }}
    >
      <VehicleFields field={form.field} />
    </FormScreen>
  );
}

import type { Instant } from '@installbay/domain/days';
import { isMoreThan } from '@installbay/domain/money';
import { vehicleSchema } from '@installbay/domain/vehicles/schemas';
import type { Vehicle } from '@installbay/domain/vehicles/types';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, FormScreen, PendingScreen } from '@/components';
import { useForm } from '@/hooks/useForm';
import { useRead } from '@/hooks/useRead';
import { useSession } from '@/hooks/useSession';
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
  const { can } = useSession();
  const { id, plate, make, model, renewalFee: fee = '0' } = vehicle;
  const renewalFee = isMoreThan(fee, '0') ? format.amount(fee) : '';
  const form = useForm({
    draftName: `vehicle/${id}`,
    initialValues: { plate, make, model, renewalFee },
    schema: vehicleSchema,
    toInput: (values, amountIn) => ({
      ...values,
      // A cleared fee is sent as zero, because the server keeps one that is left out.
      renewalFee: can('renewals.work')
        ? amountIn('renewalFee', values.renewalFee) || '0'
        : null,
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
      <Card>
        <VehicleFields field={form.field} />
      </Card>
    </FormScreen>
  );
}

import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components';
import type { ScreenProps } from '@/navigation/types';
import { useNewVehicleForm } from './useNewVehicleForm';
import { VehicleFields } from './VehicleFields';

export function NewVehicleScreen({
  route,
  navigation,
}: ScreenProps<'NewVehicle'>): ReactElement {
  const { t } = useTranslation();
  const customer = route.params?.customer ?? null;
  const form = useNewVehicleForm({
    customer,
    onSaved: ({ id }) => navigation.replace('Vehicle', { id }),
  });
  return (
    <FormScreen
      form={form}
      title={t('vehicles.form.newTitle')}
      subtitle={customer?.name}
      submit={{ label: t('vehicles.form.save'), icon: CircleCheck }}
    >
      <VehicleFields
        field={form.field}
        owner={customer ? undefined : form.field('customer')}
        expiry={form.field('renewalExpiry')}
      />
    </FormScreen>
  );
}

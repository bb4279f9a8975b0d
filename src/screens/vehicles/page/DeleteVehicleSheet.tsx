import type { Vehicle } from '@installbay/domain/vehicles/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components';
import { useSave } from '@/hooks/useSave';
import { useToast } from '@/hooks/useToast';
import { useStack } from '@/navigation/useStack';
import { vehiclesService } from '@/services/vehicles.service';

interface Props {
  vehicle: Vehicle;
  onClose(): void;
}

export function DeleteVehicleSheet({
  vehicle: { id, plate },
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const stack = useStack();
  const toast = useToast();
  const save = useSave(vehiclesService.deleteVehicle, {
    onSaved() {
      toast(t('vehicles.deleting.done', { plate }));
      onClose();
      stack.goBack();
    },
  });
  return (
    <ConfirmSheet
      title={t('vehicles.deleting.title', { plate })}
      message={t('vehicles.deleting.message')}
      confirm={{
        label: t('vehicles.deleting.action'),
        onPress: () => save.run(id),
      }}
      isDestructive
      save={save}
      onClose={onClose}
    />
  );
}

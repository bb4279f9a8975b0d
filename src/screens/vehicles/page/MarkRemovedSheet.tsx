import type { Vehicle } from '@installbay/domain/vehicles/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components';
import { useSave } from '@/hooks/useSave';
import { useToast } from '@/hooks/useToast';
import { vehiclesService } from '@/services/vehicles.service';

interface Props {
  vehicle: Vehicle;
  onClose(): void;
}

export function MarkRemovedSheet({
  vehicle: { id, plate },
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const save = useSave(vehiclesService.markVehicleRemoved, {
    onSaved() {
      toast(t('vehicles.removing.done', { plate }));
      onClose();
    },
  });
  return (
    <ConfirmSheet
      title={t('vehicles.removing.title', { plate })}
      message={t('vehicles.removing.message')}
      confirm={{
        label: t('vehicles.removing.action'),
        onPress: () => save.run(id),
      }}
      save={save}
      onClose={onClose}
    />
  );
}

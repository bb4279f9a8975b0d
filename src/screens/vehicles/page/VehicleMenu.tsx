import {
  whyNotDelete,
  whyNotMarkRemoved,
} from '@installbay/domain/vehicles/rules';
import type { VehicleDetail } from '@installbay/domain/vehicles/types';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuButton, RECORD_ICONS } from '@/components';
import { useStack } from '@/navigation/useStack';
import { DeleteVehicleSheet } from './DeleteVehicleSheet';
import { MarkRemovedSheet } from './MarkRemovedSheet';
import { MoveVehicleSheet } from './MoveVehicleSheet';

type Step = 'move' | 'markRemoved' | 'delete';

export function VehicleMenu({
  vehicle,
}: {
  vehicle: VehicleDetail;
}): ReactElement {
  const { t } = useTranslation();
  const stack = useStack();
  const [step, setStep] = useState<Step | null>(null);
  const sheet = { vehicle, onClose: (): void => setStep(null) };
  return (
    <>
      <MenuButton
        title={vehicle.plate}
        actions={[
          {
            label: t('vehicles.edit'),
            icon: Pencil,
            onPress: () => stack.push('EditVehicle', { id: vehicle.id }),
          },
          {
            label: t('vehicles.moving.action'),
            hint: t('vehicles.moving.hint'),
            icon: ArrowRightLeft,
            onPress: () => setStep('move'),
          },
          !whyNotMarkRemoved(vehicle) && {
            label: t('vehicles.removing.action'),
            hint: t('vehicles.removing.hint'),
            icon: RECORD_ICONS.removal,
            onPress: () => setStep('markRemoved'),
          },
          !whyNotDelete(vehicle) && {
            label: t('vehicles.deleting.action'),
            icon: Trash,
            isDestructive: true,
            onPress: () => setStep('delete'),
          },
        ]}
      />
      {step === 'move' && <MoveVehicleSheet {...sheet} />}
      {step === 'markRemoved' && <MarkRemovedSheet {...sheet} />}
      {step === 'delete' && <DeleteVehicleSheet {...sheet} />}
    </>
  );
}

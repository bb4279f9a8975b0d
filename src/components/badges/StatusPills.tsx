import type { UnitStatus } from '@installbay/domain/stock/types';
import type { VehicleStatus } from '@installbay/domain/vehicles/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '@/theme';
import { Pill } from './Pill';

const UNIT_TONES: Record<UnitStatus, Tone> = {
  in_stock: 'neutral',
  installed: 'success',
  suspended: 'accent',
  faulty: 'danger',
  returned: 'accent',
  lost: 'accent',
};

const VEHICLE_TONES: Record<VehicleStatus, Tone> = {
  pending: 'accent',
  active: 'success',
  removed: 'neutral',
};

export function UnitStatusPill({
  status,
}: {
  status: UnitStatus;
}): ReactElement {
  const { t } = useTranslation();
  return <Pill label={t(`unitStatus.${status}`)} tone={UNIT_TONES[status]} />;
}

export function VehicleStatusPill({
  status,
}: {
  status: VehicleStatus;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Pill label={t(`vehicleStatus.${status}`)} tone={VEHICLE_TONES[status]} />
  );
}

import type { Job } from '@installbay/domain/jobs/types';
import { identifierOf } from '@installbay/domain/stock/labels';
import type { Unit, UnitStatus } from '@installbay/domain/stock/types';
import { makeAndModel } from '@installbay/domain/vehicles/labels';
import type { VehicleStatus } from '@installbay/domain/vehicles/types';
import type { ReactElement } from 'react';
import {
  Change,
  RECORD_ICONS,
  RecordRow,
  UnitRow,
  UnitStatusPill,
  VehicleStatusPill,
} from '@/components';

interface Props {
  unit: Unit;
  from: UnitStatus;
  to: UnitStatus;
  onPress?: () => void;
}

export function UnitChangeRow({
  unit,
  from,
  to,
  onPress,
}: Props): ReactElement {
  return (
    <UnitRow
      unit={unit}
      subtitle={`…${identifierOf(unit).slice(-6)}`}
      trailing={
        <Change
          from={<UnitStatusPill status={from} />}
          to={<UnitStatusPill status={to} />}
        />
      }
      onPress={onPress}
    />
  );
}

export function VehicleChangeRow({
  job,
  to,
}: {
  job: Job;
  to: VehicleStatus;
}): ReactElement {
  return (
    <RecordRow
      icon={RECORD_ICONS.vehicle}
      title={job.plate}
      subtitle={makeAndModel(job)}
      trailing={
        <Change
          from={<VehicleStatusPill status={job.vehicleStatus} />}
          to={<VehicleStatusPill status={to} />}
        />
      }
    />
  );
}

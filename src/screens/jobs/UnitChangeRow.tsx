import { identifierOf } from '@installbay/domain/stock/labels';
import type { Unit, UnitStatus } from '@installbay/domain/stock/types';
import type { ReactElement } from 'react';
import { Change, UnitRow, UnitStatusPill } from '@/components';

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

import {
  groupIdentifier,
  identifierOf,
  productOf,
} from '@installbay/domain/stock/labels';
import type { Unit } from '@installbay/domain/stock/types';
import type { ReactElement } from 'react';
import { RECORD_ICONS } from '../badges/recordIcons';
import { RecordRow, type RecordRowProps } from './RecordRow';

interface Props extends Partial<RecordRowProps> {
  unit: Unit;
}

export function UnitRow({ unit, ...row }: Props): ReactElement {
  return (
    <RecordRow
      icon={RECORD_ICONS[unit.kind]}
      title={productOf(unit)}
      subtitle={groupIdentifier(identifierOf(unit))}
      {...row}
    />
  );
}

import { refusal, type Refusal, type RefusalCode } from '../refusals';
import type { Unit, UnitStatus } from './types';

const WHEREABOUTS: Record<UnitStatus, RefusalCode> = {
  in_stock: 'unitInStock',
  installed: 'unitFitted',
  suspended: 'unitSuspended',
  faulty: 'unitFaulty',
  returned: 'unitReturned',
  lost: 'unitLost',
};

/** Says where a unit is, for whoever expected it to be somewhere else. */
export function whereabouts(unit: Unit): Refusal {
  return refusal(WHEREABOUTS[unit.status], {
    context: unit.kind,
    plate: unit.plate ?? '',
  });
}

/** Another job's hold does not stop a fitting, because this technician has the unit. */
export function whyNotFit(unit: Unit): Refusal | null {
  return unit.status === 'in_stock' ? null : whereabouts(unit);
}

export function whyNotHold(unit: Unit, jobId: string | null): Refusal | null {
  if (unit.status === 'in_stock' && unit.heldBy && unit.heldBy.id !== jobId) {
    return refusal('unitHeld', { context: unit.kind, job: unit.heldBy.number });
  }
  return whyNotFit(unit);
}

import { refusal, type Refusal } from '../refusals';
import { whereabouts } from './availability';
import { hasValidCheckDigit } from './codes';
import { identifierOf } from './labels';
import type { UnitEdit } from './schemas';
import type { Product, Unit, UnitDetail, UnitStatus } from './types';

type StatusChanges = Partial<Record<UnitStatus, UnitStatus[]>>;

/** What a storekeeper may make of a unit that is in no vehicle. */
const LOOSE_CHANGES: StatusChanges = {
  in_stock: ['faulty', 'returned', 'lost', 'suspended'],
  faulty: ['in_stock', 'returned'],
  suspended: ['in_stock', 'returned'],
  returned: ['in_stock'],
  lost: ['in_stock'],
};

/** Only a job moves a unit into or out of a vehicle, so these leave it where it is. */
const FITTED_CHANGES: StatusChanges = {
  installed: ['suspended'],
  suspended: ['installed'],
};

export function canHaveStatus(kind: Unit['kind'], status: UnitStatus): boolean {
  return status !== 'suspended' || kind === 'sim';
}

export function nextStatuses(unit: Unit): UnitStatus[] {
  const changes = unit.vehicleId ? FITTED_CHANGES : LOOSE_CHANGES;
  return (changes[unit.status] ?? []).filter(status =>
    canHaveStatus(unit.kind, status),
  );
}

export function whyNotChangeStatus(
  unit: Unit,
  status: UnitStatus,
): Refusal | null {
  const context = unit.kind;
  if (nextStatuses(unit).includes(status)) {
    return null;
  }
  if (!canHaveStatus(unit.kind, status)) {
    return refusal('deviceNotSuspendable');
  }
  if (unit.plate && status !== unit.status) {
    return refusal('unitNeedsRemoval', { context, plate: unit.plate });
  }
  if (!unit.plate && status === 'installed') {
    return refusal('unitNeedsInstall', { context });
  }
  return whereabouts(unit);
}

/** An install cannot keep a unit that leaves the shelf. A removal keeps its fitted SIM. */
export function holdLostByChange(unit: Unit): Unit['heldBy'] {
  return unit.vehicleId ? null : unit.heldBy;
}

/** A unit with no history has never left the shelf. */
export function whyNotDelete(unit: UnitDetail): Refusal | null {
  return unit.hasHistory
    ? refusal('unitHasHistory', { context: unit.kind })
    : null;
}

/** Past jobs and their slips will show the new identifier, so its history must say why. */
export function isCorrection(unit: UnitDetail, identifier: string): boolean {
  return unit.hasHistory && identifier !== identifierOf(unit);
}

export function whyNotEdit(unit: UnitDetail, edit: UnitEdit): Refusal | null {
  return isCorrection(unit, identifierOf(edit)) && !edit.note
    ? refusal('correctionNeedsNote', { context: unit.kind })
    : null;
}

export function isLow({ inStock, minimum }: Product): boolean {
  return inStock < minimum;
}

/** Only an IMEI is checked, because not every ICCID ends in a check digit. */
export function looksMistyped(identifier: string): boolean {
  return identifier.length === 15 && !hasValidCheckDigit(identifier);
}

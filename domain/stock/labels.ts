import type { Unit, UnitKind } from './types';

export const UNIT_PATHS: Record<UnitKind, string> = {
  device: '/devices',
  sim: '/sims',
};

export function identifierOf(unit: Unit): string {
  return unit.kind === 'device' ? unit.imei : unit.iccid;
}

/** A device's model or a SIM's operator. */
export function productOf(unit: Unit): string {
  return unit.kind === 'device' ? unit.model : unit.operator;
}

/** Groups an IMEI or an ICCID as its label does. */
export function groupIdentifier(identifier: string): string {
  if (identifier.length === 15) {
    return identifier.replace(/^(\d{2})(\d{6})(\d{6})/, '$1 $2 $3 ');
  }
  return identifier.replace(/(\d{4})(?=\d)/g, '$1 ');
}

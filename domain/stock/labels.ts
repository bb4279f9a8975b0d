import { codeKey, searchedDigits } from '../text';
import type { UnitInput } from './schemas';
import type { UnitKind } from './types';

export const UNIT_PATHS: Record<UnitKind, string> = {
  device: '/devices',
  sim: '/sims',
};

/** What each kind calls the three things that describe a unit. */
export const UNIT_FIELDS = {
  device: { identifier: 'imei', alias: 'serial', product: 'model' },
  sim: { identifier: 'iccid', alias: 'msisdn', product: 'operator' },
} as const;

export function identifierOf(unit: UnitInput): string {
  return 'imei' in unit ? unit.imei : unit.iccid;
}

/** A device's serial or a SIM's phone number. */
export function aliasOf(unit: UnitInput): string | null {
  return 'imei' in unit ? unit.serial : unit.msisdn;
}

/** Serials compare without case or spaces, and phone numbers by their digits. */
export function aliasKey(alias: string): string {
  return searchedDigits(alias) ?? codeKey(alias);
}

/** A device's model or a SIM's operator. */
export function productOf(unit: UnitInput): string {
  return 'imei' in unit ? unit.model : unit.operator;
}

/** Groups an IMEI or an ICCID as its label does. */
export function groupIdentifier(identifier: string): string {
  if (identifier.length === 15) {
    return identifier.replace(/^(\d{2})(\d{6})(\d{6})/, '$1 $2 $3 ');
  }
  return identifier.length < 19
    ? identifier
    : identifier.replace(/(\d{4})(?=\d)/g, '$1 ');
}

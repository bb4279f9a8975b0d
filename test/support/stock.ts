import { withCheckDigit } from '../../dev/demo/sampleUnits';
import type { TestCompany } from './company';

export const IMEI = '356938035643809';
export const OTHER_IMEI = '356938035643817';
export const ICCID = '8992300000000012341';

export function pathOf(unit) {
  return `/${unit.kind}s/${unit.id}`;
}

export function manyImeis(count: number) {
  return Array.from({ length: count }, (_, index) =>
    withCheckDigit(`35000000${String(index).padStart(6, '0')}`),
  );
}

/** The body that receives these identifiers as one model. */
export function batchOf(identifiers: string[], product = 'Teltonika FMB920') {
  return { product, units: identifiers.map(identifier => ({ identifier })) };
}

export function markAs({ admin }: TestCompany, unit, status: string) {
  return admin.save(`${pathOf(unit)}/status`, { status, note: 'Stock count' });
}

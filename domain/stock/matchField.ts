import { readCode, type CodeLook } from './codes';
import { aliasKey, aliasOf, identifierOf } from './labels';
import type { Unit, UnitKind } from './types';

export const OTHER_KIND = { device: 'sim', sim: 'device' } as const;

export type FieldMatch =
  | {
      found: 'identifier';
      identifier: string;
      serial: string | null;
      /** An identifier of the other kind that came with it. */
      companion: string | null;
    }
  | { found: 'several'; identifiers: string[] }
  | {
      found: 'none';
      look: CodeLook;
      /** Codes that may still be a unit's serial or phone number. */
      possibleAliases: string[];
    };

const ALIAS_LOOKS: CodeLook[] = ['number', 'text', 'productBarcode'];

/** Takes what fits a device or SIM field from the codes in view. A box shows several. */
export function matchField(codes: string[], kind: UnitKind): FieldMatch {
  const readings = codes.map(readCode);
  const identifiers = [
    ...new Set(readings.flatMap(reading => reading.identifiers[kind])),
  ];
  const companions = [
    ...new Set(
      readings.flatMap(reading => reading.identifiers[OTHER_KIND[kind]]),
    ),
  ];
  const [identifier] = identifiers;

  if (identifier === undefined) {
    const possibleAliases = readings
      .filter(
        reading => reading.text !== '' && ALIAS_LOOKS.includes(reading.look),
      )
      .map(reading => reading.text);
    return {
      found: 'none',
      look: readings[0]?.look ?? 'text',
      possibleAliases,
    };
  }
  if (identifiers.length > 1) {
    return { found: 'several', identifiers };
  }
  return {
    found: 'identifier',
    identifier,
    serial: readings.find(reading => reading.serial)?.serial ?? null,
    companion: companions.length === 1 ? (companions[0] ?? null) : null,
  };
}

/** Whether a scan shows this very unit. It needs no server, so a removal can be checked offline. */
export function namesUnit(match: FieldMatch, unit: Unit): boolean {
  const alias = aliasOf(unit);
  switch (match.found) {
    case 'identifier':
      return match.identifier === identifierOf(unit);
    case 'several':
      return match.identifiers.includes(identifierOf(unit));
    case 'none':
      return (
        alias !== null &&
        match.possibleAliases.map(aliasKey).includes(aliasKey(alias))
      );
  }
}

import * as v from 'valibot';
import { shortText } from '../fields';
import { LIMITS } from '../limits';
import { refusal, type Refusal } from '../refusals';
import { readCode } from './codes';
import { looksMistyped } from './rules';
import type { BatchUnit } from './schemas';
import type { Unit, UnitKind } from './types';

/** Pasted text that holds no identifier. It is shown, so that nothing goes missing unseen. */
export interface UnreadLine {
  text: string;
}

export type BatchLine = BatchUnit | UnreadLine;

export function isUnitLine(line: BatchLine): line is BatchUnit {
  return 'identifier' in line;
}

export function lineKey(line: BatchLine): string {
  return isUnitLine(line) ? line.identifier : line.text;
}

/** Every unit in one code. A serial is kept only where it is clear whose it is. */
export function unitsInCode(code: string, kind: UnitKind): BatchUnit[] {
  const { identifiers, serial } = readCode(code);
  const found = identifiers[kind];
  const isOwnSerial = kind === 'device' && found.length === 1;
  const alias = isOwnSerial && v.is(shortText, serial) ? serial : null;
  return found.map(identifier => ({ identifier, alias }));
}

/** Puts new lines on top. A repeat keeps its place, and may bring the serial that was missing. */
export function addLines(
  batch: BatchLine[],
  incoming: BatchLine[],
): BatchLine[] {
  const lines = new Map(batch.map(line => [lineKey(line), line]));
  for (const line of incoming) {
    const earlier = lines.get(lineKey(line));
    if (!earlier || (isUnitLine(earlier) && !earlier.alias)) {
      lines.set(lineKey(line), line);
    }
  }
  const merged = [...lines.values()];
  return [...merged.slice(batch.length), ...merged.slice(0, batch.length)];
}

export function withoutLine(batch: BatchLine[], line: BatchLine): BatchLine[] {
  return batch.filter(other => lineKey(other) !== lineKey(line));
}

/** Mending a line into one that the batch already has leaves one of them. */
export function replaceLine(
  batch: BatchLine[],
  line: BatchLine,
  unit: BatchUnit,
): BatchLine[] {
  return addLines(
    [],
    batch.map(other => (lineKey(other) === lineKey(line) ? unit : other)),
  );
}

export function whyNotKeep(batch: BatchLine[]): Refusal | null {
  const unitCount = batch.filter(isUnitLine).length;
  const unreadCount = batch.length - unitCount;
  return Math.max(unitCount, unreadCount) > LIMITS.batchUnits
    ? refusal('batchTooLarge', { limit: LIMITS.batchUnits })
    : null;
}

/** By checked identifier: the unit that has it already, or null if it is new. */
export type Findings = ReadonlyMap<string, Unit | null>;

/** Lines that are not checked yet go too, as the server skips whatever it knows. */
export function unitsToReceive(
  batch: BatchLine[],
  findings: Findings,
): BatchUnit[] {
  return batch
    .filter(isUnitLine)
    .filter(line => !findings.get(line.identifier));
}

/** Every unit is on record already, as after a save whose reply was lost. */
export function isAllKnown(batch: BatchLine[], findings: Findings): boolean {
  return batch.some(isUnitLine) && unitsToReceive(batch, findings).length === 0;
}

/** The lines that will be skipped, or that may be mistyped. */
export function linesToReview(
  batch: BatchLine[],
  findings: Findings,
): BatchLine[] {
  return batch.filter(
    line =>
      !isUnitLine(line) ||
      findings.get(line.identifier) ||
      looksMistyped(line.identifier),
  );
}

interface Total {
  state: 'new' | 'unchecked' | 'skipped';
  total: number;
}

export function tally(batch: BatchLine[], findings: Findings): Total[] {
  const units = unitsToReceive(batch, findings);
  const checked = units.filter(unit => findings.has(unit.identifier));
  const totals: Total[] = [
    { state: 'new', total: checked.length },
    { state: 'unchecked', total: units.length - checked.length },
    { state: 'skipped', total: batch.length - units.length },
  ];
  return totals.filter(({ total }) => total > 0);
}

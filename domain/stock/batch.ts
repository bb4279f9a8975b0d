import { LIMITS } from '../limits';
import { refusal, type Refusal } from '../refusals';
import { readCode } from './codes';
import type { BatchUnit } from './schemas';
import type { UnitKind } from './types';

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
  const alias = kind === 'device' && found.length === 1 ? serial : null;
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

export function whyNotKeep(batch: BatchLine[]): Refusal | null {
  const unitCount = batch.filter(isUnitLine).length;
  const unreadCount = batch.length - unitCount;
  return Math.max(unitCount, unreadCount) > LIMITS.batchUnits
    ? refusal('batchTooLarge', { limit: LIMITS.batchUnits })
    : null;
}

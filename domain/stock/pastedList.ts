import * as v from 'valibot';
import { LIMITS } from '../limits';
import { refusal, type Refusal } from '../refusals';
import { digitsOf, tidySpaces } from '../text';
import { unitsInCode, type BatchLine, type UnreadLine } from './batch';
import { readCode } from './codes';
import { BATCH_UNIT_SCHEMAS, type BatchUnit } from './schemas';
import type { UnitKind } from './types';

const ROW_BREAK = /[\r\n\u2028\u2029]+/;
const BLANK_ROW = /^[\s,;"\ufeff]*$/;
// The comma of 3,56938E+14 is a decimal mark.
const ANY_SEPARATOR = /[\t;]|,(?!\d+E\+)/i;
const SEPARATORS = ['\t', ';', ','];
const QUOTED_CELL = /"([^"]*)"/g;
const IDENTIFIER_HEADING = /imei|iccid/i;
// An IMSI has 15 digits too.
const IMSI_HEADING = /imsi/i;
// In English, Spanish or French, as a supplier may not write in the company's language.
const ALIAS_HEADINGS: Record<UnitKind, RegExp> = {
  device: /serial|\bs[eé]rie\b|\bs\/?n\b/i,
  sim: /msisdn|phone|mobile|tel[eé]fono|celular|m[oó]vil\b/i,
};
// A delivery note may head its row numbers "S/N" as well.
const SHORTEST_ALIAS = 5;
// Longer than any shop barcode, and than most serials and phone numbers.
const FEWEST_DIGITS_OF_A_NEAR_MISS = 14;
// Room for a full batch with its headings and its other columns.
const MOST_ROWS = LIMITS.batchUnits * 2;
const MOST_CHARACTERS = LIMITS.batchUnits * 300;

/** What a heading says about the rows under it. */
interface Columns {
  separator: string;
  aliases: number[];
  notIdentifiers: number[];
}

function rowsOf(text: string): string[] {
  return text.split(ROW_BREAK).filter(row => !BLANK_ROW.test(row));
}

/** Refuses a whole inventory without reading it, which would freeze a phone. */
export function whyNotRead(text: string): Refusal | null {
  return text.length > MOST_CHARACTERS || rowsOf(text).length > MOST_ROWS
    ? refusal('batchTooLarge', { limit: LIMITS.batchUnits })
    : null;
}

/** Reads typed identifiers, or a list copied from a spreadsheet, an email or a chat. */
export function readPastedList(text: string, kind: UnitKind): BatchLine[] {
  let columns: Columns | null = null;
  return rowsOf(text).flatMap((row): BatchLine[] => {
    if (unitsInCode(row, kind).length === 0) {
      columns = readHeading(row, kind) ?? columns;
      return [unread(row)];
    }
    return columns ? readTableRow(row, columns, kind) : readRow(row, kind);
  });
}

function unread(text: string): UnreadLine {
  return { text: tidySpaces(text).slice(0, LIMITS.nameLength) };
}

function cellsOf(row: string, separator: string): string[] {
  return row
    .replace(QUOTED_CELL, (_, cell: string) => cell.split(separator).join(' '))
    .split(separator);
}

function readHeading(row: string, kind: UnitKind): Columns | null {
  const separator = SEPARATORS.find(mark => row.includes(mark));
  if (!separator || !IDENTIFIER_HEADING.test(row)) {
    return null;
  }
  const headings = cellsOf(row, separator);
  const headed = (pattern: RegExp): number[] =>
    headings.flatMap((heading, index) =>
      pattern.test(heading) && !IDENTIFIER_HEADING.test(heading) ? [index] : [],
    );
  const aliases = headed(ALIAS_HEADINGS[kind]);
  return {
    separator,
    aliases,
    notIdentifiers: [...aliases, ...headed(IMSI_HEADING)],
  };
}

function readTableRow(
  row: string,
  columns: Columns,
  kind: UnitKind,
): BatchLine[] {
  const cells = cellsOf(row, columns.separator);
  const rest = cells
    .filter((_, index) => !columns.notIdentifiers.includes(index))
    .join('\t');
  const [unit, ...others] = unitsInCode(rest, kind);
  if (!unit) {
    return [unread(row)];
  }
  const aliases = cells.filter((_, index) => columns.aliases.includes(index));
  return [withAlias(unit, aliases, kind), ...others, ...nearMisses(rest, kind)];
}

function withAlias(
  unit: BatchUnit,
  cells: string[],
  kind: UnitKind,
): BatchUnit {
  const candidates = cells
    // A spreadsheet keeps a number as text by writing ="0712" or '0712.
    .map(cell => tidySpaces(cell).replace(/^[=']/, ''))
    .filter(
      alias =>
        alias.length >= SHORTEST_ALIAS && readCode(alias).look !== 'rounded',
    )
    .map(alias => ({ ...unit, alias }));
  return (
    candidates.find(named => v.is(BATCH_UNIT_SCHEMAS[kind], named)) ?? unit
  );
}

function readRow(row: string, kind: UnitKind): BatchLine[] {
  return [...unitsInCode(row, kind), ...nearMisses(row, kind)];
}

/** Numbers that were meant as identifiers, and would otherwise hide behind good neighbours. */
function nearMisses(row: string, kind: UnitKind): UnreadLine[] {
  return row
    .replace(/"/g, '')
    .split(ANY_SEPARATOR)
    .flatMap(cell =>
      unitsInCode(cell, kind).length > 0 ? cell.split(/\s/) : [cell],
    )
    .filter(isNearMiss)
    .map(unread);
}

function isNearMiss(text: string): boolean {
  const { look } = readCode(text);
  return (
    look === 'rounded' ||
    (look === 'number' && digitsOf(text).length >= FEWEST_DIGITS_OF_A_NEAR_MISS)
  );
}

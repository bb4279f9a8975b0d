import { LIMITS } from '@installbay/domain/limits';
import type { Page } from '@installbay/domain/paging';
import { readCode } from '@installbay/domain/stock/codes';
import type { LookUp, UnitFilter } from '@installbay/domain/stock/schemas';
import type { Unit, UnitKind } from '@installbay/domain/stock/types';
import { aliasKey } from '@installbay/domain/stock/labels';
import { expressionBuilder, type Expression, type SqlBool } from 'kysely';
import type { Context } from '../context';
import { readPage } from '../database/paging';
import { containing } from '../database/search';
import type { Tables } from '../database/tables';
import { selectUnits, toUnit } from './unitRows';

export function unitMatches(search: string): Expression<SqlBool> {
  const where = expressionBuilder<Tables, 'units'>();
  const { device, sim } = readCode(search).identifiers;
  const pattern = containing(device[0] ?? sim[0] ?? aliasKey(search));
  return where('units.identifier', 'like', pattern).or(
    'units.aliasKey',
    'like',
    pattern,
  );
}

export async function getUnit(
  { db }: Context,
  kind: UnitKind,
  id: string,
): Promise<Unit> {
  const row = await selectUnits(db)
    .where('units.id', '=', id)
    .where('units.kind', '=', kind)
    .executeTakeFirstOrThrow();
  return toUnit(row);
}

export async function listUnits(
  { db }: Context,
  kind: UnitKind,
  filter: UnitFilter,
): Promise<Page<Unit>> {
  let query = selectUnits(db).where('units.kind', '=', kind);
  if (filter.status) {
    query = query.where('units.status', '=', filter.status);
  }
  if (filter.q) {
    query = query.where(unitMatches(filter.q));
  }
  const page = await readPage(
    query,
    {
      by: 'units.position',
      type: 'integer',
      id: 'units.id',
      direction: 'desc',
    },
    filter,
  );
  return { ...page, items: page.items.map(toUnit) };
}

/** The units that a code names exactly: by identifier, or else by serial or phone number. */
export async function lookUpUnits(
  { db }: Context,
  { code, kind }: LookUp,
): Promise<Page<Unit>> {
  const { identifiers, text } = readCode(code);
  const named = [...identifiers.device, ...identifiers.sim];
  let query = selectUnits(db);
  if (named.length > 0) {
    query = query.where('units.identifier', 'in', named);
  } else {
    query = query.where('units.aliasKey', '=', aliasKey(text));
  }
  if (kind) {
    query = query.where('units.kind', '=', kind);
  }
  const rows = await query.limit(LIMITS.pageRows).execute();
  return { items: rows.map(toUnit), nextCursor: null };
}

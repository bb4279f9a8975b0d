import { LIMITS } from '@installbay/domain/limits';
import type { Page } from '@installbay/domain/paging';
import { readCode } from '@installbay/domain/stock/codes';
import type { LookUp, UnitFilter } from '@installbay/domain/stock/schemas';
import type { Unit, UnitKind, UnitPage } from '@installbay/domain/stock/types';
import { aliasKey } from '@installbay/domain/stock/labels';
import { expressionBuilder, sql, type Expression, type SqlBool } from 'kysely';
import type { Context } from '../context';
import { readPage } from '../database/paging';
import { containing } from '../database/search';
import type { Tables } from '../database/tables';
import { unitsOfProduct } from './products';
import { selectUnits, toUnit } from './unitRows';

function unitMatches(search: string): Expression<SqlBool> {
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

export async function findUnits(
  { db }: Context,
  by: 'units.id' | 'units.identifier',
  values: string[],
): Promise<Unit[]> {
  if (values.length === 0) {
    return [];
  }
  const rows = await selectUnits(db).where(by, 'in', values).execute();
  return rows.map(toUnit);
}

function unitsWith(
  kind: UnitKind,
  { status, productId }: UnitFilter,
): Expression<SqlBool> {
  // Kysely leaves out a filter that is undefined.
  return expressionBuilder<Tables, 'units'>().and({
    'units.kind': kind,
    'units.status': status,
    'units.productId': productId,
  });
}

async function countInStock(
  { db }: Context,
  kind: UnitKind,
  productId?: string,
): Promise<number> {
  const { count } = await db
    .selectFrom('products')
    .select(
      sql<number>`coalesce(sum(${unitsOfProduct('in_stock')}), 0)::integer`.as(
        'count',
      ),
    )
    .where(({ and }) => and({ kind, id: productId }))
    .executeTakeFirstOrThrow();
  return count;
}

export async function listUnits(
  context: Context,
  kind: UnitKind,
  filter: UnitFilter,
): Promise<UnitPage> {
  const { q } = filter;
  const [page, inStockCount] = await Promise.all([
    pageOfUnits(context, kind, filter),
    countInStock(context, kind, filter.productId),
  ]);
  const foundAmong =
    q && page.items.length === 0 ? await findKindMatching(context, q) : null;
  return { ...page, inStockCount, foundAmong };
}

/** The list without its count. */
export async function pageOfUnits(
  { db }: Context,
  kind: UnitKind,
  filter: UnitFilter,
): Promise<Page<Unit>> {
  const units = selectUnits(db).where(unitsWith(kind, filter));
  const page = await readPage(
    filter.q ? units.where(unitMatches(filter.q)) : units,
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

async function findKindMatching(
  { db }: Context,
  search: string,
): Promise<UnitKind | null> {
  const match = await db
    .selectFrom('units')
    .select('kind')
    .where(unitMatches(search))
    .limit(1)
    .executeTakeFirst();
  return match?.kind ?? null;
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
  const rows = await query.limit(sql.lit(LIMITS.pageRows)).execute();
  return { items: rows.map(toUnit), nextCursor: null };
}

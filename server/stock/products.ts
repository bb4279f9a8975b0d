import type { Page } from '@installbay/domain/paging';
import type { ProductFilter } from '@installbay/domain/stock/schemas';
import type { Product, UnitKind } from '@installbay/domain/stock/types';
import { nameKey } from '@installbay/domain/text';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Context } from '../context';
import { readPage } from '../database/paging';
import { containing } from '../database/search';
import type { Tables } from '../database/tables';

export function unitsOfProduct(
  status: 'in_stock' | 'faulty',
): RawBuilder<number> {
  return sql`(
    select coalesce(sum(totals.count), 0) from totals
    where totals.name = ${status} and totals.key = products.id::text
  )`;
}

const inStock = unitsOfProduct('in_stock');

const isLow = sql<boolean>`${inStock} < products.minimum`;

// A misspelt model whose units were all corrected is neither offered nor called low.
const isInUse = sql<boolean>`exists (
  select from units where units.product_id = products.id
)`;

function selectProducts({
  db,
}: Context): SelectQueryBuilder<Tables, 'products', Product> {
  return db
    .selectFrom('products')
    .select(['id', 'kind', 'name', 'minimum', inStock.as('inStock')])
    .where(isInUse);
}

export function getProduct(context: Context, id: string): Promise<Product> {
  return selectProducts(context).where('id', '=', id).executeTakeFirstOrThrow();
}

export function findProductNamed(
  context: Context,
  kind: UnitKind,
  name: string,
): Promise<Product | undefined> {
  return selectProducts(context)
    .where('kind', '=', kind)
    .where('nameKey', '=', nameKey(name))
    .executeTakeFirst();
}

export function listProducts(
  context: Context,
  filter: ProductFilter,
): Promise<Page<Product>> {
  let query = selectProducts(context);
  if (filter.kind) {
    query = query.where('kind', '=', filter.kind);
  }
  if (filter.low) {
    query = query.where(isLow);
  }
  if (filter.q) {
    query = query.where('nameKey', 'like', containing(nameKey(filter.q)));
  }
  return readPage(
    query,
    { by: 'nameKey', type: 'text', id: 'id', direction: 'asc' },
    filter,
  );
}

export function listLowProducts(context: Context): Promise<Product[]> {
  return selectProducts(context)
    .where(isLow)
    .orderBy('inStock')
    .orderBy('nameKey')
    .execute();
}

/**
 * The first spelling of a model or operator stays: `fmb920` joins `FMB920`.
 * This locks the product, which is always done before any unit is locked.
 */
export async function findOrAddProduct(
  { db }: Context,
  kind: UnitKind,
  name: string,
): Promise<string> {
  const { id } = await db
    .insertInto('products')
    .values({ kind, name, nameKey: nameKey(name) })
    // An update that changes nothing, because only an update returns the existing row.
    .onConflict(known =>
      known.columns(['kind', 'nameKey']).doUpdateSet({ kind }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

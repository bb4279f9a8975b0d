import { refusal } from '@installbay/domain/refusals';
import type { ProductInput } from '@installbay/domain/stock/schemas';
import type { Product } from '@installbay/domain/stock/types';
import { nameKey } from '@installbay/domain/text';
import type { Context } from '../context';
import { conflict } from '../http/errors';
import { findProductNamed, getProduct } from './products';

/** Sets a minimum, renames, or merges a misspelt model or operator into the right one. */
export async function editProduct(
  context: Context,
  id: string,
  { name, minimum, merge }: ProductInput,
): Promise<Product> {
  const { db } = context;
  const { kind } = await getProduct(context, id);
  const namesake = await findProductNamed(context, kind, name);
  if (namesake && namesake.id !== id) {
    if (!merge) {
      const values = { context: kind, name: namesake.name };
      throw conflict(refusal('productExists', values), 'name');
    }
    await moveAllUnits(context, id, namesake.id);
    return getProduct(context, namesake.id);
  }
  // One that has no units left may still hold the name.
  await db
    .deleteFrom('products')
    .where('kind', '=', kind)
    .where('nameKey', '=', nameKey(name))
    .where('id', '<>', id)
    .execute();
  await db
    .updateTable('products')
    .set({ name, nameKey: nameKey(name), minimum })
    .where('id', '=', id)
    .execute();
  return getProduct(context, id);
}

async function moveAllUnits(
  { db }: Context,
  fromProductId: string,
  productId: string,
): Promise<void> {
  const lockedInOrder = db
    .selectFrom('units')
    .select('id')
    .where('productId', '=', fromProductId)
    .orderBy('id')
    .forNoKeyUpdate();
  await db
    .updateTable('units')
    .set({ productId })
    .where('id', 'in', lockedInOrder)
    .execute();
}

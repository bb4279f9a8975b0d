import { aliasKey } from '@installbay/domain/stock/labels';
import type { Batch } from '@installbay/domain/stock/schemas';
import type { BatchReceipt, UnitKind } from '@installbay/domain/stock/types';
import type { Context } from '../context';
import { findOrAddProduct } from './products';
import { findUnits } from './queries';

/** Receives the new units and leaves the known ones alone, so that one cannot cost the others. */
export async function receiveBatch(
  context: Context,
  kind: UnitKind,
  { product, units }: Batch,
): Promise<BatchReceipt> {
  const productId = await findOrAddProduct(context, kind, product);
  const rows = units
    .map(({ identifier, alias }) => ({
      kind,
      productId,
      identifier,
      alias,
      aliasKey: alias && aliasKey(alias),
      status: 'in_stock' as const,
      receivedAt: context.today,
    }))
    // In one order, so that two batches that overlap cannot wait for each other.
    .sort((first, second) => first.identifier.localeCompare(second.identifier));
  const added = await context.db
    .insertInto('units')
    .values(rows)
    .onConflict(known => known.column('identifier').doNothing())
    .returning(['id', 'identifier'])
    .execute();
  await recordReceipts(context, added);

  const received = new Set(added.map(unit => unit.identifier));
  const known = units
    .map(unit => unit.identifier)
    .filter(identifier => !received.has(identifier));
  return {
    receivedCount: added.length,
    skipped: await findUnits(context, 'units.identifier', known),
  };
}

async function recordReceipts(
  { db, staff, now }: Context,
  units: { id: string }[],
): Promise<void> {
  if (units.length === 0) {
    return;
  }
  await db
    .insertInto('movements')
    .values(
      units.map(unit => ({
        unitId: unit.id,
        cause: 'receipt',
        toStatus: 'in_stock',
        staffId: staff.id,
        createdAt: now,
      })),
    )
    .execute();
}

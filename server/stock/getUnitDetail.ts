import type { UnitDetail, UnitKind } from '@installbay/domain/stock/types';
import { sql } from 'kysely';
import type { Context } from '../context';
import { selectHolds } from './holds';
import { getUnit } from './queries';

export async function getUnitDetail(
  context: Context,
  kind: UnitKind,
  id: string,
): Promise<UnitDetail> {
  const namesUnit = sql<boolean>`${sql.ref(`jobs.${kind}Id`)} = ${id}`;
  const installCount = sql<number>`(
    select count(*) from jobs
    where ${namesUnit} and type = 'install' and status = 'completed'
  )`;
  const hasHistory = sql<boolean>`(
    exists (select from jobs where ${namesUnit})
    or exists (select from movements where unit_id = ${id} and cause <> 'receipt')
  )`;

  const unit = await getUnit(context, kind, id);
  const hold = await selectHolds(context).where(namesUnit).executeTakeFirst();
  const history = await context.db
    .selectNoFrom([
      installCount.as('installCount'),
      hasHistory.as('hasHistory'),
    ])
    .executeTakeFirstOrThrow();
  return { ...unit, ...history, hold: hold ?? null };
}

import { groupIdentifier } from '@installbay/domain/stock/labels';
import type { UnitKind, UnitStatus } from '@installbay/domain/stock/types';
import { sql } from 'kysely';
import {
  categoryOfRow,
  countColumn,
  CSV_ONLY,
  dateColumn,
  textColumn,
  wordColumn,
} from '../columns';
import type { Report, ReportRow } from '../definition';
import { isDuring } from '../rows';

interface Movement extends ReportRow<'stock'> {
  /** The model or the operator. */
  barLabel: string;
  unitId: string;
  kind: UnitKind;
  identifier: string;
  alias: string | null;
  toStatus: UnitStatus;
  plate: string | null;
  job: string | null;
  person: string;
  note: string | null;
  stockIn: 1 | null;
  stockOut: 1 | null;
}

/** Movements of devices and SIMs. Correcting an identifier moves nothing, so it is left out. */
export const stock: Report<Movement> = {
  name: 'stock',
  measure: 'count',
  categories: ['received', 'fitted', 'removed', 'changed'],
  rareCategories: ['moveUndone'],
  query: (context, range) => sql`
    select movements.position as id, movements.created_at as at, null::numeric as amount,
      case cause
        when 'receipt' then 'received'
        when 'install' then 'fitted'
        when 'removal' then 'removed'
        when 'change' then 'changed'
        when 'undo' then 'moveUndone'
      end as category,
      products.id as bar_id, products.name as bar_label,
      case when to_status = 'in_stock' then 1 end as stock_in,
      case when from_status = 'in_stock' then 1 end as stock_out,
      unit_id, units.kind, units.identifier, units.alias, to_status, movements.note,
      vehicles.plate, jobs.number as job, staff.name as person
    from movements
    left join units on units.id = movements.unit_id
    left join products on products.id = units.product_id
    left join vehicles on vehicles.id = movements.vehicle_id
    left join jobs on jobs.id = movements.job_id
    left join staff on staff.id = movements.staff_id
    where previous_identifier is null and ${isDuring('movements.createdAt', range, context)}`,
  columns: [
    dateColumn(),
    wordColumn('type', 54, row => `unitKind.${row.kind}`),
    textColumn('product', 104, row => row.barLabel),
    textColumn('identifier', 116, row => groupIdentifier(row.identifier)),
    textColumn('alias', CSV_ONLY, row => row.alias),
    wordColumn('movement', 62, categoryOfRow),
    wordColumn('newStatus', 66, row => `unitStatus.${row.toStatus}`),
    textColumn('plate', 62, row => row.plate),
    textColumn('job', 60, row => row.job),
    textColumn('staffMember', 96, row => row.person),
    textColumn('note', CSV_ONLY, row => row.note),
    countColumn('stockIn', 'stockIn'),
    countColumn('stockOut', 'stockOut'),
  ],
  describe: row => ({
    title: row.barLabel,
    detail: groupIdentifier(row.identifier),
    record: { type: 'unit', kind: row.kind, id: row.unitId },
  }),
};

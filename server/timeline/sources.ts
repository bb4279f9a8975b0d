import type { Instant } from '@installbay/domain/days';
import type {
  TimelineEvent,
  TimelineSubject,
} from '@installbay/domain/timeline/types';
import { sql, type RawBuilder } from 'kysely';

/** Every source selects these columns, in this order. */
interface SourceRow {
  id: string;
  at: Instant;
  staffId: string;
  vehicleId: string | null;
  invoiceId: string | null;
  note: string | null;
  event: TimelineEvent;
}

export type Source = RawBuilder<SourceRow>;

export function unionOf(sources: Source[]): Source {
  // Each in the timeline's own order, so that PostgreSQL merges them and reads only one page.
  const ordered = sources.map(
    source => sql`(${source} order by at desc, id desc)`,
  );
  return sql`(${sql.join(ordered, sql` union all `)})`;
}

function belongsTo({ kind, id }: TimelineSubject): RawBuilder<boolean> {
  return sql`${sql.ref(`${kind}Id`)} = ${id}`;
}

/** Everyone's jobs, unless a technician is named. */
export function jobsOf(
  subject: TimelineSubject,
  technicianId?: string,
): Source {
  return sql`
    select id, coalesce(cancelled_at, dated_at) as at,
      coalesce(cancelled_by, technician_id) as staff_id,
      vehicle_id, null::uuid as invoice_id, cancel_reason as note,
      json_build_object(
        'kind', 'job',
        'number', number,
        'type', type,
        'status', case
          when status = 'cancelled' and completed_at is not null then 'undone' else status
        end,
        'alreadyFitted', already_fitted,
        'technicianId', technician_id
      ) as event
    from jobs
    where ${belongsTo(subject)}
      ${technicianId ? sql`and technician_id = ${technicianId}` : sql``}`;
}

export function invoicesOf(customerId: string): Source {
  return sql`
    select id, created_at as at, created_by as staff_id,
      null::uuid as vehicle_id, id as invoice_id, void_reason as note,
      json_build_object('kind', 'invoice', 'total', total::text, 'isVoid', status = 'void') as event
    from invoices
    where customer_id = ${customerId}`;
}

export function paymentsOf(subject: TimelineSubject): Source {
  return sql`
    select id, paid_at as at, recorded_by as staff_id,
      vehicle_id, invoice_id, reverse_reason as note,
      json_build_object(
        'kind', 'payment',
        'amount', amount::text,
        'method', method,
        'expiryAfter', expiry_after,
        'isReversed', reversed_at is not null
      ) as event
    from payments
    where ${belongsTo(subject)}`;
}

export function followUpsOf(subject: TimelineSubject): Source {
  return sql`
    select id, created_at as at, staff_id, vehicle_id, null::uuid as invoice_id, note,
      json_build_object('kind', 'followUp', 'outcome', outcome) as event
    from follow_ups
    where ${belongsTo(subject)}`;
}

export function expiryChangesOf(subject: TimelineSubject): Source {
  return sql`
    select id, created_at as at, staff_id, vehicle_id, null::uuid as invoice_id, reason as note,
      json_build_object('kind', 'expiryChange', 'expiryAfter', expiry_after) as event
    from expiry_changes
    where ${belongsTo(subject)}`;
}

/** A move is in the history of the seller and of the buyer. */
export function vehicleChangesOf(subject: TimelineSubject): Source {
  return sql`
    select id, created_at as at, staff_id, vehicle_id, null::uuid as invoice_id, null::text as note,
      case
        when kind = 'move' then json_build_object(
          'kind', kind,
          'fromName', (select name from customers where customers.id = customer_id),
          'toName', (select name from customers where customers.id = new_customer_id)
        )
        else json_build_object('kind', kind)
      end as event
    from vehicle_changes
    where ${belongsTo(subject)} or new_customer_id = ${subject.id}`;
}

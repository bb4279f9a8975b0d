import type { Page, PageRequest } from '@installbay/domain/paging';
import {
  can,
  PERMISSIONS,
  type Permission,
} from '@installbay/domain/permissions';
import type {
  TimelineItem,
  TimelineSubject,
} from '@installbay/domain/timeline/types';
import type { Context } from '../context';
import { readPage } from '../database/paging';
import {
  expiryChangesOf,
  followUpsOf,
  invoicesOf,
  jobsOf,
  paymentsOf,
  unionOf,
  vehicleChangesOf,
  type Source,
} from './sources';

interface Reader {
  id: string;
  permissions: readonly Permission[];
}

function historySeenBy(reader: Reader, subject: TimelineSubject): Source {
  const sources = [vehicleChangesOf(subject)];
  if (can(reader, 'jobs.assign')) {
    sources.push(jobsOf(subject));
  } else if (can(reader, 'jobs.work')) {
    sources.push(jobsOf(subject, reader.id));
  }
  if (can(reader, 'billing.view')) {
    sources.push(paymentsOf(subject));
  }
  if (can(reader, 'billing.view') && subject.kind === 'customer') {
    sources.push(invoicesOf(subject.id));
  }
  if (can(reader, 'renewals.work')) {
    sources.push(followUpsOf(subject), expiryChangesOf(subject));
  }
  return unionOf(sources);
}

export function listTimeline(
  { db, staff, role }: Context,
  subject: TimelineSubject,
  page: PageRequest,
): Promise<Page<TimelineItem>> {
  const reader = { id: staff.id, permissions: role.permissions };
  // Subqueries rather than joins, so that names are looked up only for the rows of the page.
  const items = db
    .selectFrom(historySeenBy(reader, subject).as('history'))
    .select(({ selectFrom }) => [
      'history.id',
      'history.at',
      'history.event',
      'history.vehicleId',
      'history.note',
      selectFrom('staff')
        .select('staff.name')
        .whereRef('staff.id', '=', 'history.staffId')
        .as('staffName'),
      selectFrom('vehicles')
        .select('vehicles.plate')
        .whereRef('vehicles.id', '=', 'history.vehicleId')
        .as('plate'),
      selectFrom('invoices')
        .select('invoices.number')
        .whereRef('invoices.id', '=', 'history.invoiceId')
        .as('invoiceNumber'),
    ]);
  return readPage(
    items,
    { by: 'history.at', type: 'instant', id: 'history.id', direction: 'desc' },
    page,
  );
}

/** It counts every record, also those that this person may not see. */
export async function hasHistory(
  { db, staff }: Context,
  subject: TimelineSubject,
): Promise<boolean> {
  const reader = { id: staff.id, permissions: PERMISSIONS };
  const first = await db
    .selectFrom(historySeenBy(reader, subject).as('history'))
    .select('history.id')
    .limit(1)
    .executeTakeFirst();
  return first !== undefined;
}

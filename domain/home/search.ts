import * as v from 'valibot';
import type { Invoice } from '../billing/types';
import type { CustomerSummary } from '../customers/types';
import { name } from '../fields';
import type { Job } from '../jobs/types';
import { pageSchema, type Page } from '../paging';
import { can, JOB_PERMISSIONS, type Permission } from '../permissions';
import type { Role } from '../staff/types';
import type { Unit } from '../stock/types';
import type { Vehicle } from '../vehicles/types';

const SEARCH_KINDS = [
  'customer',
  'vehicle',
  'job',
  'invoice',
  'device',
  'sim',
] as const;

export type SearchKind = (typeof SEARCH_KINDS)[number];

const WHO_MAY_SEARCH: Record<SearchKind, Permission[]> = {
  customer: ['customers.view'],
  vehicle: ['customers.view'],
  job: JOB_PERMISSIONS,
  invoice: ['billing.view'],
  device: ['stock.view'],
  sim: ['stock.view'],
};

export function searchableBy(role: Role): SearchKind[] {
  return SEARCH_KINDS.filter(kind => can(role, ...WHO_MAY_SEARCH[kind]));
}

export const searchSchema = v.object({
  ...pageSchema.entries,
  q: name,
  kind: v.optional(v.picklist(SEARCH_KINDS)),
});

export type SearchRequest = v.InferOutput<typeof searchSchema>;

export type Match = { id: string } & (
  | { kind: 'customer'; record: CustomerSummary }
  | { kind: 'vehicle'; record: Vehicle }
  | { kind: 'job'; record: Job }
  | { kind: 'invoice'; record: Invoice }
  | { kind: 'device' | 'sim'; record: Unit }
);

export interface SearchResults extends Page<Match> {
  /** The kinds that have more matches than this reply holds. */
  kindsWithMore: SearchKind[];
}

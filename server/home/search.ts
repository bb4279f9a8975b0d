import {
  searchableBy,
  type Match,
  type SearchKind,
  type SearchRequest,
  type SearchResults,
} from '@installbay/domain/home/search';
import type { Page, PageRequest } from '@installbay/domain/paging';
import { listInvoices } from '../billing/invoiceQueries';
import type { Context } from '../context';
import { pageOfCustomers } from '../customers/queries';
import { notAllowed } from '../http/errors';
import { pageOfJobs } from '../jobs/queries';
import { pageOfUnits } from '../stock/queries';
import { listVehicles } from '../vehicles/queries';

const MATCHES_OF_EACH_KIND = 4;

/** Pages through one kind of record, or gives the first few of each kind that this person may see. */
export async function search(
  context: Context,
  { kind, ...request }: SearchRequest,
): Promise<SearchResults> {
  if (!kind) {
    return searchEveryKind(context, request.q);
  }
  if (!searchableBy(context.role).includes(kind)) {
    throw notAllowed();
  }
  const page = await findMatches(context, kind, request);
  return { ...page, kindsWithMore: page.nextCursor ? [kind] : [] };
}

async function searchEveryKind(
  context: Context,
  q: string,
): Promise<SearchResults> {
  const kinds = searchableBy(context.role);
  const pages = await Promise.all(
    kinds.map(kind =>
      findMatches(context, kind, { q, limit: MATCHES_OF_EACH_KIND }),
    ),
  );
  return {
    items: pages.flatMap(page => page.items),
    nextCursor: null,
    kindsWithMore: kinds.filter((_kind, index) => pages[index]?.nextCursor),
  };
}

/** Each area's own list does the matching, so both always find the same records. */
async function findMatches(
  context: Context,
  kind: SearchKind,
  request: PageRequest,
): Promise<Page<Match>> {
  switch (kind) {
    case 'customer':
      return asMatches(kind, await pageOfCustomers(context, request));
    case 'vehicle':
      return asMatches(kind, await listVehicles(context, request));
    case 'job':
      return asMatches(kind, await pageOfJobs(context, request));
    case 'invoice':
      return asMatches(kind, await listInvoices(context, request));
    case 'device':
    case 'sim':
      return asMatches(kind, await pageOfUnits(context, kind, request));
  }
}

function asMatches<Kind extends SearchKind, Found extends { id: string }>(
  kind: Kind,
  { items, nextCursor }: Page<Found>,
): Page<{ id: string; kind: Kind; record: Found }> {
  return {
    items: items.map(record => ({ id: record.id, kind, record })),
    nextCursor,
  };
}

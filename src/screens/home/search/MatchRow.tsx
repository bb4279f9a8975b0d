import type { Match, SearchKind } from '@installbay/domain/home/search';
import type { ReactElement } from 'react';
import type { ListLayout } from '@/components';
import { InvoiceCard } from '@/screens/billing/InvoiceCard';
import { CustomerRow } from '@/screens/customers/CustomerRow';
import { JobCard } from '@/screens/jobs/JobCard';
import { StockRow } from '@/screens/stock/StockRow';
import { VehicleRow } from '@/screens/vehicles/VehicleRow';

export function layoutOf(kind: SearchKind): ListLayout {
  return kind === 'job' || kind === 'invoice' ? 'cards' : 'rows';
}

/** A record looks here as it does in its own list. */
export function MatchRow({
  match: { kind, record },
}: {
  match: Match;
}): ReactElement {
  switch (kind) {
    case 'customer':
      return <CustomerRow customer={record} />;
    case 'vehicle':
      return <VehicleRow vehicle={record} namesCustomer />;
    case 'job':
      return <JobCard job={record} />;
    case 'invoice':
      return <InvoiceCard invoice={record} />;
    case 'device':
    case 'sim':
      return <StockRow unit={record} />;
  }
}

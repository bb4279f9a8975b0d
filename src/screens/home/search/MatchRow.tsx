import type { Match, SearchKind } from '@installbay/domain/home/search';
import type { ReactElement } from 'react';
import { UnitRow, UnitStatusPill, type ListLayout } from '@/components';
import { useLinks } from '@/hooks/useLinks';
import { InvoiceRow } from '@/screens/billing/InvoiceRow';
import { CustomerRow } from '@/screens/customers/CustomerRow';
import { JobCard } from '@/screens/jobs/JobCard';
import { VehicleRow } from '@/screens/vehicles/VehicleRow';

export function layoutOf(kind: SearchKind): ListLayout {
  return kind === 'job' ? 'cards' : 'rows';
}

/** A record looks here as it does in its own list. */
export function MatchRow({
  match: { kind, record },
}: {
  match: Match;
}): ReactElement {
  const links = useLinks();
  switch (kind) {
    case 'customer':
      return <CustomerRow customer={record} />;
    case 'vehicle':
      return <VehicleRow vehicle={record} namesCustomer />;
    case 'job':
      return <JobCard job={record} />;
    case 'invoice':
      return <InvoiceRow invoice={record} />;
    case 'device':
    case 'sim':
      return (
        <UnitRow
          unit={record}
          trailing={<UnitStatusPill status={record.status} />}
          onPress={links.unit(record)}
        />
      );
  }
}

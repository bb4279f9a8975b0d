import type { Job } from '@installbay/domain/jobs/types';
import { makeAndModel } from '@installbay/domain/vehicles/labels';
import type { ReactElement } from 'react';
import {
  CallButton,
  Plate,
  RECORD_ICONS,
  RecordRow,
  RowGroup,
} from '@/components';
import { useLinks } from '@/hooks/useLinks';

/** The vehicle and its owner, at the head of a job's page. */
export function JobParties({ job }: { job: Job }): ReactElement {
  const links = useLinks();
  return (
    <RowGroup>
      <RecordRow
        icon={RECORD_ICONS.vehicle}
        title={<Plate plate={job.plate} />}
        subtitle={makeAndModel(job)}
        onPress={links.vehicle(job.vehicleId)}
      />
      <RecordRow
        icon={RECORD_ICONS.customer}
        title={job.customerName}
        subtitle={[job.customerPhone, job.customerAddress]
          .filter(Boolean)
          .join('\n')}
        control={
          <CallButton name={job.customerName} phone={job.customerPhone} />
        }
        onPress={links.customer(job.customerId)}
      />
    </RowGroup>
  );
}

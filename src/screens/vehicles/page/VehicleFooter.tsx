import { JOB_PERMISSIONS } from '@installbay/domain/permissions';
import { nextJobType } from '@installbay/domain/vehicles/rules';
import type { VehicleDetail } from '@installbay/domain/vehicles/types';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Footer, Notice, RECORD_ICONS } from '@/components';
import { useLinks } from '@/hooks/useLinks';
import { useSession } from '@/hooks/useSession';
import { useStack } from '@/navigation/useStack';

/** The vehicle's next job: the one that is scheduled, or the one that can be booked. */
export function VehicleFooter({
  vehicle,
}: {
  vehicle: VehicleDetail;
}): ReactElement | null {
  const { t } = useTranslation();
  const stack = useStack();
  const { can } = useSession();
  if (vehicle.scheduledJob) {
    return <ScheduledJobFooter job={vehicle.scheduledJob} />;
  }
  const type = nextJobType(vehicle);
  if (!type || !can(...JOB_PERMISSIONS)) {
    return null;
  }
  const booking = {
    type,
    customer: { id: vehicle.customerId, name: vehicle.customerName },
    vehicle: { id: vehicle.id, name: vehicle.plate },
  };
  return (
    <Footer>
      <Button
        label={t('vehicles.page.book', { context: type })}
        icon={RECORD_ICONS[type]}
        grows
        onPress={() => stack.push('NewJob', booking)}
      />
    </Footer>
  );
}

function ScheduledJobFooter({
  job,
}: {
  job: NonNullable<VehicleDetail['scheduledJob']>;
}): ReactElement {
  const { t } = useTranslation();
  const openJob = useLinks().job(job);
  return (
    <Footer>
      <Column grows>
        {openJob ? (
          <Button
            label={t('vehicles.page.openJob', { job: job.number })}
            icon={Wrench}
            onPress={openJob}
          />
        ) : (
          <Notice
            tone="neutral"
            title={t('vehicles.page.jobScheduled', { job: job.number })}
          />
        )}
      </Column>
    </Footer>
  );
}

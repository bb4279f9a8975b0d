import { whyNotBook } from '@installbay/domain/jobs/rules';
import type { Vehicle } from '@installbay/domain/vehicles/types';
import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Notice,
  SectionTitle,
  type Action,
  type Choice,
} from '@/components';
import type { Form } from '@/hooks/useForm';
import { useLinks } from '@/hooks/useLinks';
import { useRead } from '@/hooks/useRead';
import { useWording } from '@/i18n/wording';
import { CustomerField } from '@/screens/customers/CustomerField';
import { VehicleField } from '@/screens/vehicles/VehicleField';
import { vehiclesService } from '@/services/vehicles.service';
import type { JobValues } from './jobValues';

interface Props {
  form: Form<JobValues>;
}

export function VehicleSection({ form }: Props): ReactElement {
  const { t } = useTranslation();
  const { customer, vehicle } = form.values;
  const { data: current } = useRead(
    vehiclesService.getVehicle,
    vehicle?.id ?? skipToken,
  );

  function pickCustomer(picked: Choice | null): void {
    if (picked?.id !== customer?.id) {
      form.change({ customer: picked, vehicle: null });
    }
  }

  function pickVehicle({ id, plate, customerId, customerName }: Vehicle): void {
    form.change({
      vehicle: { id, name: plate },
      customer: { id: customerId, name: customerName },
    });
  }

  return (
    <>
      <SectionTitle title={t('jobs.vehicleSection')} />
      <Card>
        <CustomerField {...form.field('customer')} onChange={pickCustomer} />
        <VehicleField
          customer={customer}
          value={vehicle}
          error={form.field('vehicle').error}
          onPick={pickVehicle}
        />
        {current && <Obstacle form={form} vehicle={current} />}
      </Card>
    </>
  );
}

/** Why this vehicle cannot take the job, and the way round it. */
function Obstacle({
  form,
  vehicle,
}: Props & { vehicle: Vehicle }): ReactElement | null {
  const { t } = useTranslation();
  const { explain } = useWording();
  const links = useLinks();
  const reason = whyNotBook(vehicle, form.values.type, null);

  function waysRound(): Action[] {
    const { scheduledJob } = vehicle;
    if (scheduledJob) {
      const onPress = links.job(scheduledJob);
      return onPress
        ? [{ label: t('jobs.openJob', { job: scheduledJob.number }), onPress }]
        : [];
    }
    const type = form.values.type === 'install' ? 'removal' : 'install';
    return [
      {
        label: t('jobs.bookInstead', { context: type }),
        onPress: () => form.change({ type }),
      },
    ];
  }

  return (
    reason && (
      <Notice tone="accent" title={explain(reason)} actions={waysRound()} />
    )
  );
}

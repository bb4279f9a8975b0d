import type { Vehicle } from '@installbay/domain/vehicles/types';
import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, SectionTitle, type Choice } from '@/components';
import type { Form } from '@/hooks/useForm';
import { useRead } from '@/hooks/useRead';
import { CustomerField } from '@/screens/customers/CustomerField';
import { VehicleField } from '@/screens/vehicles/VehicleField';
import { vehiclesService } from '@/services/vehicles.service';
import { BookingObstacle } from './BookingObstacle';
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
        {current && <BookingObstacle form={form} vehicle={current} />}
      </Card>
    </>
  );
}

import type { Customer } from '@installbay/domain/customers/types';
import type { Vehicle } from '@installbay/domain/vehicles/types';
import { addVehicle } from '../../server/vehicles/addVehicle';
import type { Story } from './Story';

export function planVehicle(
  story: Story,
  customer: Customer,
  day: number,
  then: (vehicle: Vehicle) => void,
): void {
  const { dice, business } = story;
  const [make, model] = dice.pick(business.vehicleKinds);
  const vehicle = {
    customerId: customer.id,
    plate: dice.fill(business.platePattern),
    make,
    model,
    renewalFee: business.renewalFee,
    renewalExpiry: null,
  };
  story.at(story.moment(day, 10), story.someone('office'), async context =>
    then(await addVehicle(context, vehicle)),
  );
}

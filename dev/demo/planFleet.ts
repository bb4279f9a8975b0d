import type { Customer } from '@installbay/domain/customers/types';
import type { JobType } from '@installbay/domain/jobs/types';
import type { Vehicle } from '@installbay/domain/vehicles/types';
import { addCustomer } from '../../server/customers/addCustomer';
import { cancelJob } from '../../server/jobs/cancelJob';
import { addVehicle } from '../../server/vehicles/addVehicle';
import { planSale } from './planInvoices';
import {
  planBooking,
  planCompletion,
  planInstall,
  type Visit,
} from './planJob';
import { planRenewal } from './planRenewals';
import { planShelf } from './planStock';
import { FITTED_IMEI } from './sampleUnits';
import type { Story } from './Story';

/** The day on which the company began to use the app. */
const FIRST_DAY = -400;

/** The first technician's week, and some of the second's. Each goes to the next customer. */
const THIS_WEEK = [
  { type: 'install', day: 0, hour: 10.5, technician: 0 },
  { type: 'install', day: -1, hour: 15, technician: 0 },
  { type: 'removal', day: 0, hour: 14, technician: 0 },
  { type: 'install', day: 0, hour: 8, technician: 0, ends: 'completed' },
  { type: 'install', day: 0, hour: 9, technician: 1, ends: 'completed' },
  { type: 'install', day: 0, hour: 12, technician: 1 },
  { type: 'install', day: 1, hour: 9, technician: 0 },
  { type: 'install', day: 1, hour: 11, technician: 1 },
  { type: 'install', day: 3, hour: 10, technician: 0 },
  { type: 'install', day: -2, hour: 10, technician: 0, ends: 'completed' },
  { type: 'install', day: -3, hour: 13, technician: 0, ends: 'cancelled' },
] as const;

/** Customers, their vehicles and every job, invoice and renewal on them. */
export function planFleet(story: Story): void {
  const { dice, business } = story;
  planShelf(story);
  [...business.fleetOwners, ...business.privateOwners].forEach(
    (name, index) => {
      const ownsFleet = index < business.fleetOwners.length;
      const day = ownsFleet ? FIRST_DAY : dice.between(FIRST_DAY, -10);
      story.at(story.moment(day, 9), story.someone('office'), async context => {
        const customer = await addCustomer(context, {
          name,
          phone: dice.fill(`${business.phonePrefix} ### ###`),
          email: null,
          address: dice.pick(business.addresses),
        });
        const vehicleCount = ownsFleet ? dice.between(3, 8) : 1;
        for (let count = 0; count < vehicleCount; count += 1) {
          const fittedOn = ownsFleet
            ? dice.between(FIRST_DAY - 300, -4)
            : day + 2;
          planHistory(story, customer, fittedOn);
        }
        const plan = THIS_WEEK[index];
        if (plan) {
          planThisWeek(story, customer, plan);
        }
      });
    },
  );
}

function planVehicle(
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

function someVisit(story: Story, type: JobType, day: number): Visit {
  return {
    type,
    day,
    hour: story.dice.between(8, 15),
    technician: story.someone('technician'),
  };
}

function planHistory(story: Story, customer: Customer, fittedOn: number): void {
  const day = Math.max(fittedOn, FIRST_DAY + 2);
  const wasAlreadyFitted = day > fittedOn;
  const before = wasAlreadyFitted
    ? { alreadyFitted: true, renewalExpiry: story.day(fittedOn + 365) }
    : {};
  planVehicle(story, customer, day - 2, vehicle => {
    planInstall(story, vehicle, someVisit(story, 'install', day), before);
    if (!wasAlreadyFitted) {
      planSale(story, vehicle, day);
    }
    planRenewal(story, vehicle, day);
    if (day < -60 && story.dice.chance(12)) {
      planRemoval(story, vehicle, story.dice.between(day + 30, -10));
    }
  });
}

/** A faulty tracker is replaced two days later. A good one came out because the customer left. */
function planRemoval(story: Story, vehicle: Vehicle, day: number): void {
  const visit = someVisit(story, 'removal', day);
  const deviceOutcome = story.dice.pick([
    'good',
    'faulty',
    'faulty',
    'lost',
  ] as const);
  planBooking(story, vehicle, visit, job =>
    planCompletion(story, job, visit, {
      deviceOutcome,
      simOutcome: deviceOutcome === 'lost' ? 'lost' : 'good',
    }),
  );
  if (deviceOutcome === 'faulty') {
    planInstall(story, vehicle, someVisit(story, 'install', day + 2));
  }
}

function planThisWeek(
  story: Story,
  customer: Customer,
  plan: (typeof THIS_WEEK)[number],
): void {
  const visit = {
    ...plan,
    technician:
      story.cast.technician[plan.technician] ?? story.someone('technician'),
  };
  planVehicle(story, customer, plan.type === 'removal' ? -200 : -6, vehicle => {
    if (plan.type === 'removal') {
      planInstall(story, vehicle, someVisit(story, 'install', -198), {
        imei: FITTED_IMEI,
      });
    }
    if (!('ends' in plan)) {
      planBooking(story, vehicle, visit);
    } else if (plan.ends === 'completed') {
      planInstall(story, vehicle, visit);
      planSale(story, vehicle, plan.day);
    } else {
      planBooking(story, vehicle, visit, job =>
        story.at(story.moment(plan.day, 8), story.someone('office'), context =>
          cancelJob(context, job.id, story.business.cancelReason),
        ),
      );
    }
  });
}

import type { Customer } from '@installbay/domain/customers/types';
import type { Vehicle } from '@installbay/domain/vehicles/types';
import { addCustomer } from '../../server/customers/addCustomer';
import { planSale } from './planInvoices';
import { planBooking, planCompletion, planInstall, someVisit } from './planJob';
import { planRenewal } from './planRenewals';
import { planShelf } from './planStock';
import { planThisWeek, THIS_WEEK } from './planThisWeek';
import { planVehicle } from './planVehicle';
import type { Story } from './Story';

/** The day on which the company began to use the app. */
const FIRST_DAY = -400;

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

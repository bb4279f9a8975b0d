import type { Invoice } from '@installbay/domain/billing/types';
import { daysBetween } from '@installbay/domain/days';
import type { Vehicle } from '@installbay/domain/vehicles/types';
import type { Context } from '../../server/context';
import { addFollowUp } from '../../server/renewals/addFollowUp';
import { getVehicle } from '../../server/vehicles/queries';
import { invoiceVehicle, takePayment } from './planInvoices';
import type { Story } from './Story';
import type { Billing } from './types';

/** Only this recently does a refusal still sit in the queue. */
const OLDEST_REFUSAL = -100;

/** On `day` the office sees when the vehicle expires, and plans how that renewal will go. */
export function planRenewal(story: Story, vehicle: Vehicle, day: number): void {
  story.untilToday(day, 18, 'office', async context => {
    const { renewalExpiry } = await getVehicle(context, vehicle.id);
    if (renewalExpiry) {
      planChase(story, vehicle, daysBetween(story.day(0), renewalExpiry));
    }
  });
}

function planChase(story: Story, vehicle: Vehicle, expiry: number): void {
  const { dice } = story;
  if (expiry > OLDEST_REFUSAL && dice.chance(25)) {
    planCall(story, vehicle, expiry - 5, 'refused');
  } else if (dice.chance(50)) {
    planCall(story, vehicle, expiry - 12, 'unreachable', expiry - 5);
    planCall(story, vehicle, expiry + 2, 'promised', expiry + 12);
    planPayment(story, vehicle, expiry + dice.between(15, 80));
  } else {
    planCall(
      story,
      vehicle,
      expiry - dice.between(10, 20),
      'promised',
      expiry - 3,
    );
    planPayment(story, vehicle, expiry - dice.between(0, 5));
  }
}

function planCall(
  story: Story,
  vehicle: Vehicle,
  day: number,
  outcome: keyof Billing['followUpNotes'],
  nextDay?: number,
): void {
  whileActive(story, vehicle, day, context =>
    addFollowUp(context, vehicle.id, {
      outcome,
      note: story.dice.pick(story.business.billing.followUpNotes[outcome]),
      nextDate: nextDay === undefined ? null : story.day(nextDay),
    }),
  );
}

/** Some customers ask for an invoice first, which the same payment then settles. */
function planPayment(story: Story, vehicle: Vehicle, day: number): void {
  let invoice: Invoice | undefined;
  if (story.dice.chance(25)) {
    whileActive(story, vehicle, day - 8, async context => {
      invoice = await invoiceVehicle(story, context, vehicle, [
        story.business.billing.renewal,
      ]);
    });
  }
  whileActive(story, vehicle, day, async context => {
    const { expiryAfter } = await takePayment(story, context, {
      vehicleId: vehicle.id,
      invoiceId: invoice?.id ?? null,
      amount: invoice?.total ?? story.business.renewalFee,
    });
    if (expiryAfter) {
      planRenewal(story, vehicle, day);
    }
  });
}

function whileActive(
  story: Story,
  vehicle: Vehicle,
  day: number,
  act: (context: Context) => Promise<unknown>,
): void {
  story.untilToday(day, story.dice.between(8, 16), 'office', async context => {
    const { status } = await getVehicle(context, vehicle.id);
    if (status === 'active') {
      await act(context);
    }
  });
}

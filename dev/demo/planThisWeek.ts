import type { Customer } from '@installbay/domain/customers/types';
import { cancelJob } from '../../server/jobs/cancelJob';
import { planSale } from './planInvoices';
import { planBooking, planInstall, someVisit } from './planJob';
import { planVehicle } from './planVehicle';
import { FITTED_IMEI } from './sampleUnits';
import type { Story } from './Story';

/** The first technician's week, and some of the second's. Each goes to the next customer. */
export const THIS_WEEK = [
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

export function planThisWeek(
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

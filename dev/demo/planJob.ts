import type { Completion } from '@installbay/domain/jobs/schemas';
import type { JobDetail, JobType } from '@installbay/domain/jobs/types';
import type { Vehicle } from '@installbay/domain/vehicles/types';
import type { Person } from '../../server/context';
import { bookJob } from '../../server/jobs/bookJob';
import { completeJob } from '../../server/jobs/completeJob';
import { receiveSomeDevice, receiveSomeSim } from './planStock';
import type { Story } from './Story';

export interface Visit {
  type: JobType;
  day: number;
  hour: number;
  technician: Person;
}

export function someVisit(story: Story, type: JobType, day: number): Visit {
  return {
    type,
    day,
    hour: story.dice.between(8, 15),
    technician: story.someone('technician'),
  };
}

/** The office books the visit the evening before, or yesterday if it is still to come. */
export function planBooking(
  story: Story,
  vehicle: Vehicle,
  visit: Visit,
  then?: (job: JobDetail) => void,
): void {
  story.at(
    story.moment(Math.min(visit.day, 0) - 1, 16),
    story.someone('office'),
    async context => {
      const job = await bookJob(context, {
        type: visit.type,
        customerId: vehicle.customerId,
        vehicleId: vehicle.id,
        technicianId: visit.technician.staff.id,
        scheduledAt: story.moment(visit.day, visit.hour).toISOString(),
        deviceId: null,
        simId: null,
        notes:
          visit.type === 'install'
            ? story.dice.pick(story.business.jobNotes)
            : '',
      });
      then?.(job);
    },
  );
}

export function planInstall(
  story: Story,
  vehicle: Vehicle,
  visit: Visit,
  { imei, ...completion }: Completion & { imei?: string } = {},
): void {
  planBooking(story, vehicle, visit, job => {
    story.at(
      story.moment(visit.day - 1, 17),
      story.someone('storekeeper'),
      async context => {
        const device = await receiveSomeDevice(story, context, { imei });
        const sim = await receiveSomeSim(story, context);
        planCompletion(story, job, visit, {
          ...completion,
          deviceId: device.id,
          simId: sim.id,
        });
      },
    );
  });
}

export function planCompletion(
  story: Story,
  job: JobDetail,
  visit: Visit,
  completion: Completion,
): void {
  const person = completion.alreadyFitted
    ? story.someone('office')
    : visit.technician;
  const hour = visit.hour + story.dice.between(25, 70) / 60;
  story.at(story.moment(visit.day, hour), person, context =>
    completeJob(context, job.id, completion),
  );
}

import { can } from '../permissions';
import { refusal, type Refusal } from '../refusals';
import type { RoleSummary, StaffDetail } from './types';

export function whyNotDeleteRole(role: RoleSummary): Refusal | null {
  return role.staffCount > 0
    ? refusal('roleHeld', { role: role.name, count: role.staffCount })
    : null;
}

/** Whether they are booked for jobs that they can no longer do. */
export function hasJobsToReassign(person: StaffDetail): boolean {
  const canWork = person.active && can(person, 'jobs.work');
  return person.scheduledJobCount > 0 && !canWork;
}
